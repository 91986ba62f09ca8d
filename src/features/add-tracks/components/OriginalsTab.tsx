import { useMemo, useState, type ReactElement } from 'react';
import type { CatalogueRecord } from '../../../domain/api/api';
import { indexById } from '../../../domain/wedding/records';
import { occasionsText } from '../../../i18n/occasions';
import { sourcesText } from '../../../i18n/sources';
import { Button, EmptyState, Notice, SearchField, Segmented } from '../../../shared/components';
import type { DownloadedAudio } from '../../../music/originals';
import { useCatalogue } from '../../../stores/music/originalsCatalogue';
import { useMoment } from '../../../stores/weddings/weddingsStore';
import type { SourceTrack } from '../hooks/useAudition';
import type { TabProps } from '../types';
import { indexOriginals, occasionOf, OCCASIONS, type OccasionFilter } from '../utils/findOriginals';
import { SourceTrackList } from './SourceTrackList';

const text = sourcesText.originals;

const FILTERS = [
  { value: 'all' as const, label: text.allOccasions },
  ...OCCASIONS.map((value) => ({ value, label: occasionsText[value].label })),
];

const toTrack = (record: CatalogueRecord, download?: DownloadedAudio): SourceTrack => ({
  source: 'original',
  sourceId: record.id,
  title: record.title,
  artist: record.composer ?? '',
  tags: record.ensemble,
  durationMs: (download ?? record).durationMs,
  peakDbfs: download?.peakDbfs ?? null,
  gainDb: download?.gainDb,
  sound: download?.sound,
  previewUrl: download ? undefined : record.fileUrl,
  offlineState: download ? 'ready' : 'needsDownload',
});

export function OriginalsTab(moment: TabProps): ReactElement {
  const { records, downloads, isLoading, isUnreachable, isIntercepted, retry } = useCatalogue();
  const [query, setQuery] = useState('');
  const [chosenFilter, setChosenFilter] = useState<OccasionFilter>();
  const momentName = useMoment(moment.weddingId, moment.momentId)?.name ?? '';
  // The occasion is only guessed from the moment's name, so a search ignores it until the user picks one.
  const filter = chosenFilter ?? (query.trim() ? 'all' : occasionOf(momentName));
  const advice = records.length > 0 ? text.showingCached : text.nothingCached;
  const downloadsById = indexById(downloads);
  const findOriginals = useMemo(() => indexOriginals(records), [records]);
  const tracks = findOriginals(query, filter).map((record) => toTrack(record, downloadsById.get(record.id)));

  function whenEmpty(): ReactElement | null {
    if (records.length > 0) {
      return (
        <EmptyState icon="search" {...sourcesText.noMatch}>
          {filter !== 'all' && <Button label={text.showAll} onPress={() => setChosenFilter('all')} />}
        </EmptyState>
      );
    }
    if (isLoading) return <EmptyState loading title={text.loading} />;
    return isUnreachable ? null : <EmptyState {...text.empty} />;
  }

  return (
    <SourceTrackList
      {...moment}
      tracks={tracks}
      empty={whenEmpty()}
      header={
        <>
          {isUnreachable && (
            <Notice
              tone="warning"
              title={text.unreachable}
              message={isIntercepted ? `${text.intercepted} ${advice}` : advice}
              action={{ label: sourcesText.tryAgain, onPress: retry }}
            />
          )}
          {records.length > 0 && (
            <>
              <SearchField
                label={text.search}
                placeholder={text.placeholder}
                hint={text.count(tracks.length)}
                value={query}
                onChangeText={setQuery}
              />
              <Segmented
                wraps
                label={text.occasion}
                options={FILTERS}
                value={filter}
                onChange={setChosenFilter}
              />
            </>
          )}
        </>
      }
    />
  );
}
