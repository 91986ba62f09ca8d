import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import { planMoment } from '../../../playback/plan';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { LiveText, Zoom } from './LiveText';
import { SeekBar } from './SeekBar';

/** The song and its times. A rehearsal's seek bar spans the whole moment, and there the times do too. */
export function NowPlaying({ live, moment }: { live: Live; moment: Moment }): ReactElement | null {
  const { state, session } = live;
  const zoom = useContext(Zoom);
  const plan = useMemo(() => planMoment(moment), [moment]);
  const index = moment.tracks.findIndex(({ id }) => id === state.trackId);
  const track = moment.tracks[index];
  if (!track) return null;

  const beforeSec = state.isRehearsal ? Math.round((plan.passes[index]?.startMs ?? 0) / 1000) : 0;
  const elapsedSec = beforeSec + state.elapsedSec;
  const lengthSec = state.isRehearsal ? Math.round(plan.durationMs / 1000) : elapsedSec + state.leftSec;
  const elapsed = formatClock(elapsedSec * 1000);
  const left = formatClock(Math.max(0, lengthSec - elapsedSec) * 1000);
  const details = [
    moment.tracks.length > 1 && liveText.trackPosition(index + 1, moment.tracks.length),
    (plan.loops || state.isRepeating) && liveText.repeats,
  ].filter(Boolean);

  return (
    <View style={{ gap: 2 * zoom }}>
      <LiveText size={16} style={styles.title}>
        {track.title}
      </LiveText>
      {state.isRehearsal ? (
        <SeekBar
          seconds={elapsedSec}
          lengthSec={lengthSec}
          onSeek={(seconds) => session.press('seek', { momentMs: seconds * 1000 })}
        />
      ) : (
        <View aria-hidden style={[styles.bar, { height: 6 * zoom }]}>
          <View style={[styles.played, { flex: elapsedSec }]} />
          <View style={{ flex: state.leftSec }} />
        </View>
      )}
      <View style={styles.times}>
        <LiveText
          size={17}
          accessibilityHint={liveText.elapsed(elapsed)}
          testID="elapsed"
          style={styles.time}
        >
          {elapsed}
        </LiveText>
        <LiveText size={12} color={colors.textSoft}>
          {details.join(' · ')}
        </LiveText>
        <LiveText
          size={17}
          accessibilityHint={liveText.remaining(left)}
          testID="remaining"
          style={styles.time}
        >
          {liveText.left(left)}
        </LiveText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
  bar: {
    flexDirection: 'row',
    marginVertical: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  played: { backgroundColor: tones.accent.text },
  times: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.sm },
  time: { flexShrink: 0 },
});
