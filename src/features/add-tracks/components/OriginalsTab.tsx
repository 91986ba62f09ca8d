import { useState, type ReactElement } from 'react';
import type { CatalogueRecord } from '../../../domain/api';
import { indexById } from '../../../domain/records';
import { matchesSearch } from '../../../domain/text';
import { sourcesText } from '../../../i18n/sources';
import { EmptyState, Notice, SearchField } from '../../../shared/components';
import type { DownloadedAudio } from '../../../music/originals';
import { useCatalogue } from '../../../stores/music/originalsCatalogue';
import type { TabProps } from '../types';
import type { SourceTrack } from './SourceTrackCard';
import { SourceTrackList } from './SourceTrackList';

const text = sourcesText.originals;

const newestFirst = (a: CatalogueRecord, b: CatalogueRecord): number =>
  Date.parse(b.addedAt) - Date.parse(a.addedAt);

const toTrack = (record: CatalogueRecord, download?: DownloadedAudio): SourceTrack => ({
  source: 'original',
  sourceId: record.id,
  title: record.title,
  artist: record.composer ?? '',
  tags: [record.occasion, record.ensemble].filter(Boolean).join(', '),
  durationMs: (download ?? record).durationMs,
  peakDbfs: download?.peakDbfs ?? null,
  gainDb: download?.gainDb,
  sound: download?.sound,
  offlineState: download ? 'ready' : 'needsDownload',
});

export function OriginalsTab(moment: TabProps): ReactElement {
  const { records, downloads, isLoading, isUnreachable, retry } = useCatalogue();
  const [query, setQuery] = useState('');
  const downloadsById = indexById(downloads);
  const tracks = [...records]
    .sort(newestFirst)
    .map((record) => toTrack(record, downloadsById.get(record.id)))
    .filter(({ title, artist, tags }) => matchesSearch(query, `${title} ${artist} ${tags}`));

  function whenEmpty(): ReactElement | null {
    if (records.length > 0) return <EmptyState icon="search" {...sourcesText.noMatch} />;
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
              message={records.length > 0 ? text.showingCached : text.nothingCached}
              action={{ label: sourcesText.tryAgain, onPress: retry }}
            />
          )}
          {records.length > 0 && (
            <SearchField
              label={text.search}
              placeholder={text.placeholder}
              hint={text.count(tracks.length)}
              value={query}
              onChangeText={setQuery}
            />
          )}
        </>
      }
    />
  );
}
