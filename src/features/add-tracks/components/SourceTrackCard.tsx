import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { addTracksText } from '../../../i18n/addTracks';
import { isolated } from '../../../i18n/names';
import { sourcesText as text } from '../../../i18n/sources';
import { AppText, Badge, Button, Card, DownloadStatus, IconButton } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { cancelDownload, startDownload, useDownload } from '../../../stores/music/downloads';
import type { Audition, SourceTrack } from '../hooks/useAudition';
import type { TrackChoice } from '../hooks/useTrackChoice';

interface Props {
  track: SourceTrack;
  choice: TrackChoice;
  audition: Audition;
}

export function SourceTrackCard({ track, choice, audition }: Props): ReactElement {
  const { title, artist, durationMs, tags = '' } = track;
  const download = useDownload(track);
  const isPreviewing = audition.track?.sourceId === track.sourceId;
  const isDownloading = download.fraction !== undefined;
  const uses = choice.usesOf(track);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <IconButton
          filled
          icon={isPreviewing ? 'stop' : 'play'}
          label={isPreviewing ? text.stopPreview(title) : text.preview(title)}
          onPress={isPreviewing ? audition.stop : () => audition.start(track)}
        />
        <View style={styles.words}>
          <AppText variant="label">{title}</AppText>
          <AppText variant="detail" tone="neutral" numberOfLines={1}>
            {[formatClock(durationMs), tags, artist].filter(Boolean).map(isolated).join(' · ')}
          </AppText>
          {uses > 0 && (
            <View aria-live="polite" style={styles.badges}>
              <Badge tone="success" icon="checkmark" label={text.inMoment(uses)} />
              {track.offlineState !== 'ready' && (
                <Badge tone="warning" icon="cloud-outline" label={text.notDownloaded} />
              )}
            </View>
          )}
        </View>
        {track.offlineState !== 'ready' && (
          <IconButton
            tone="neutral"
            icon={isDownloading ? 'close' : 'cloud-download-outline'}
            label={isDownloading ? text.cancelDownload(title) : text.downloadTrack(title)}
            onPress={() => void (isDownloading ? cancelDownload : startDownload)(track)}
          />
        )}
        <Button
          label={choice.isReplacing ? addTracksText.replace.use : text.add}
          accessibilityLabel={(choice.isReplacing ? addTracksText.replace.useTrack : text.addTrack)(title)}
          onPress={() => choice.choose(track)}
        />
      </View>
      <DownloadStatus title={title} {...download} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm, gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  words: { flex: 1, gap: 2, paddingLeft: spacing.sm },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
