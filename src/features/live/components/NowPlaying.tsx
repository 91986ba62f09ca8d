import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/clockTime';
import type { Moment } from '../../../domain/schemas';
import { liveText } from '../../../i18n/live';
import type { LiveState } from '../../../playback/liveState';
import { planMoment } from '../../../playback/plan';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveText } from './LiveText';

export function NowPlaying({ moment, state }: { moment: Moment; state: LiveState }): ReactElement | null {
  const { scale } = useLiveLayout();
  const loops = useMemo(() => planMoment(moment).loops, [moment]);
  const index = moment.tracks.findIndex(({ id }) => id === state.trackId);
  const track = moment.tracks[index];
  if (!track) return null;

  const { elapsedSec, leftSec } = state;
  const elapsed = formatClock(elapsedSec * 1000);
  const left = formatClock(leftSec * 1000);
  const details = [
    moment.tracks.length > 1 && liveText.trackPosition(index + 1, moment.tracks.length),
    loops && liveText.repeats,
  ];
  return (
    <View style={{ gap: spacing.xs * scale }}>
      <LiveText size={16}>{track.title}</LiveText>
      <View aria-hidden style={[styles.bar, { height: 6 * scale }]}>
        <View style={[styles.played, { flex: elapsedSec }]} />
        <View style={{ flex: leftSec }} />
      </View>
      <View style={styles.times}>
        <LiveText size={19} accessibilityHint={liveText.elapsed(elapsed)} testID="elapsed">
          {elapsed}
        </LiveText>
        <LiveText size={12} color={colors.textSoft}>
          {details.filter(Boolean).join(' · ')}
        </LiveText>
        <LiveText size={19} accessibilityHint={liveText.remaining(left)} testID="remaining">
          {liveText.left(left)}
        </LiveText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  played: { backgroundColor: tones.accent.text },
  times: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
});
