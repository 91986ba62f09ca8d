import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/clockTime';
import type { TrackDetails } from '../../../domain/records';
import { isolated } from '../../../i18n/names';
import { sourcesText as text } from '../../../i18n/sources';
import {
  AppText,
  Badge,
  Button,
  Card,
  DownloadButton,
  DownloadStatus,
  IconButton,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { cancelDownload, startDownload, useDownload } from '../../../stores/music/downloads';
import type { TrackChoice } from '../hooks/useTrackChoice';

export interface SourceTrack extends TrackDetails {
  /** What else helps to choose it, such as its instrument. */
  tags?: string;
}

export function SourceTrackCard({
  track,
  choice,
}: {
  track: SourceTrack;
  choice: TrackChoice;
}): ReactElement {
  const { title, artist, durationMs, tags = '' } = track;
  const download = useDownload(track);
  const isReady = track.offlineState === 'ready';
  // A streaming track plays over the network before it is downloaded.
  const plays = isReady || track.source === 'streaming';
  const isPreviewing = choice.isPreviewing(track);
  const uses = choice.usesOf(track);
  const downloadButton = !isReady && (
    <DownloadButton
      title={title}
      isRunning={download.fraction !== undefined}
      onStart={() => void startDownload(track)}
      onCancel={() => cancelDownload(track)}
    />
  );

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="detail" tone="neutral">
            {[artist, tags, formatClock(durationMs)].filter(Boolean).map(isolated).join(' · ')}
          </AppText>
          {uses > 0 && (
            <View aria-live="polite">
              <Badge tone="success" icon="checkmark" label={text.inMoment(uses)} />
            </View>
          )}
        </View>
        {plays ? (
          <>
            <IconButton
              filled
              icon={isPreviewing ? 'stop' : 'play'}
              label={isPreviewing ? text.stopPreview(title) : text.preview(title)}
              onPress={() => choice.togglePreview(track)}
            />
            <Button
              label={text.add}
              accessibilityLabel={text.addTrack(title)}
              onPress={() => choice.add(track)}
            />
          </>
        ) : (
          downloadButton
        )}
      </View>
      {plays && downloadButton && (
        <View style={styles.row}>
          <View style={styles.words}>
            <Badge tone="warning" icon="cloud-outline" label={text.notDownloaded} />
          </View>
          {downloadButton}
        </View>
      )}
      {!isReady && <DownloadStatus title={title} {...download} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, gap: spacing.xs },
});
