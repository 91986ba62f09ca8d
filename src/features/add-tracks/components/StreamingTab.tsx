import { useState, type ReactElement } from 'react';
import { useDebounce } from 'use-debounce';
import { unboostedGainDb } from '../../../domain/audio/gain';
import { sourcesText } from '../../../i18n/sources';
import { Button, EmptyState, Notice, Row, SearchField } from '../../../shared/components';
import { streamingLibrary, type LibraryTrack } from '../../../music/streaming-library';
import { setLibraryAccess } from '../../../stores/music/libraryAccess';
import { refreshDeviceQueries, useDeviceQuery } from '../../../stores/music/useDeviceQuery';
import type { SourceTrack } from '../hooks/useAudition';
import type { TabProps } from '../types';
import { SourceTrackList } from './SourceTrackList';

const text = sourcesText.streaming;
const TYPING_PAUSE_MS = 200;

const toTrack = (track: LibraryTrack): SourceTrack => ({
  ...track,
  source: 'streaming',
  gainDb: unboostedGainDb(track.peakDbfs),
});

export function StreamingTab(moment: TabProps): ReactElement {
  const [typed, setTyped] = useState('');
  const [query] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data, isError } = useDeviceQuery(['streamingLibrary', query], async () => {
    const status = await streamingLibrary.authorisationStatus();
    return {
      status,
      tracks: status === 'granted' ? (await streamingLibrary.search(query)).map(toTrack) : [],
    };
  });
  const isGranted = data?.status === 'granted';

  function whenEmpty(): ReactElement {
    if (isError) {
      const action = { label: sourcesText.tryAgain, onPress: refreshDeviceQueries };
      return <Notice tone="error" message={text.failed} action={action} />;
    }
    if (!data) return <EmptyState loading title={text.loading} />;
    if (data.status === 'granted') return <EmptyState {...(query ? sourcesText.noMatch : text.empty)} />;
    return (
      <EmptyState icon="lock-closed-outline" {...text[data.status]}>
        <Button label={text.allow} onPress={() => void setLibraryAccess(true)} />
      </EmptyState>
    );
  }

  return (
    <SourceTrackList
      {...moment}
      tracks={data?.tracks ?? []}
      empty={whenEmpty()}
      header={
        <>
          <Notice {...text.about[streamingLibrary.kind]} />
          {isGranted && streamingLibrary.revokeAuthorisation && (
            <Row label={text.access} toggle={{ value: true, onChange: () => void setLibraryAccess(false) }} />
          )}
          {isGranted && (
            <SearchField
              label={text.search}
              placeholder={text.placeholder}
              value={typed}
              onChangeText={setTyped}
            />
          )}
        </>
      }
    />
  );
}
