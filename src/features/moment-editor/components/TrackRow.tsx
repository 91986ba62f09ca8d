import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { fadeExcessMs, trimmedMs } from '../../../domain/wedding/trims';
import { momentEditorText } from '../../../i18n/momentEditor';
import { isolated } from '../../../i18n/names';
import { rulesText } from '../../../i18n/rules';
import { AppText, Badge, Touchable } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { describeGain } from '../../../shared/utils/describeRules';
import { TimeWhilePlaying } from './TimeWhilePlaying';

const text = momentEditorText.track;

interface Props {
  track: TrackRef;
  fadeOutSec: number;
  reachable: boolean;
  /** Left out unless tracks are being selected. */
  selected: boolean | undefined;
  onPress: (trackId: string) => void;
}

function badgesFor({ track, fadeOutSec, reachable }: Props): ComponentProps<typeof Badge>[] {
  const badges: ReturnType<typeof badgesFor> = [];
  if (track.offlineState !== 'ready')
    badges.push({ label: text.states[track.offlineState], tone: 'error', icon: 'alert-circle' });
  if (track.copyName !== undefined)
    badges.push({ label: rulesText.playsCopy(track.copyName), tone: 'info', icon: 'copy' });
  if (!reachable) badges.push({ label: text.unreachable, tone: 'warning', icon: 'warning' });
  if (fadeExcessMs(track, fadeOutSec) > 0)
    badges.push({ label: text.tooShort, tone: 'warning', icon: 'warning' });
  if (trimmedMs(track) < track.durationMs) badges.push({ label: text.trimmed, icon: 'cut' });
  if (track.fadeInSec > 0) badges.push({ label: text.fadeIn(track.fadeInSec), icon: 'trending-up' });
  if (track.loop) badges.push({ label: text.loops, icon: 'repeat' });
  return badges;
}

export const TrackRow = memo(function TrackRow(props: Props): ReactElement {
  const { track, selected, onPress } = props;
  const [length, gain] = [formatClock(trimmedMs(track)), describeGain(track)];
  const badges = badgesFor(props);
  return (
    <Touchable
      aria-label={[track.title, length, gain, track.artist, ...badges.map(({ label }) => label)]
        .filter(Boolean)
        .join(', ')}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      onPress={() => onPress(track.id)}
      style={styles.content}
    >
      <AppText variant="subheading" numberOfLines={1}>
        {track.title}
      </AppText>
      <TimeWhilePlaying track={track}>
        <View style={styles.facts}>
          <AppText variant="detail" tone="neutral" numberOfLines={1} style={styles.artist}>
            {[length, isolated(track.artist)].filter(Boolean).join(' · ')}
          </AppText>
          <AppText variant="caption" tone="neutral" tabular style={styles.gain}>
            {gain}
          </AppText>
        </View>
      </TimeWhilePlaying>
      {badges.length > 0 && (
        <View style={styles.badges}>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  content: { gap: 2, paddingVertical: 10 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  artist: { flex: 1 },
  gain: { fontSize: 11, fontWeight: '400' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
