import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { addTracksText } from '../../../i18n/addTracks';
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
  const uses = choice.usesOf(track);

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
        <IconButton
          filled
          icon={isPreviewing ? 'stop' : 'play'}
          label={isPreviewing ? text.stopPreview(title) : text.preview(title)}
          onPress={isPreviewing ? audition.stop : () => audition.start(track)}
        />
        <Button
          label={choice.isReplacing ? addTracksText.replace.use : text.add}
          accessibilityLabel={(choice.isReplacing ? addTracksText.replace.useTrack : text.addTrack)(title)}
          onPress={() => choice.choose(track)}
        />
      </View>
      {track.offlineState !== 'ready' && (
        <>
          <View style={styles.row}>
            <View style={styles.words}>
              <Badge
                tone={uses > 0 ? 'warning' : 'neutral'}
                icon="cloud-outline"
                label={text.notDownloaded}
              />
            </View>
            <DownloadButton
              title={title}
              isRunning={download.fraction !== undefined}
              onStart={() => void startDownload(track)}
              onCancel={() => cancelDownload(track)}
            />
          </View>
          <DownloadStatus title={title} {...download} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  words: { flex: 1, gap: spacing.xs },
});
