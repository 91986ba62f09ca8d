import { useContext, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText, rehearsalText } from '../../../i18n/live';
import { momentMsOf } from '../../../playback/live/history';
import { isAvailable } from '../../../playback/live/state';
import { planMoment } from '../../../playback/plan';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { LiveButton } from './LiveButton';
import { LiveText, useFontSize, Zoom } from './LiveText';
import { SeekBar } from './SeekBar';

interface Props {
  live: Live;
  /** In a rehearsal, this may be the moment last played instead of the cued one. */
  moment: Moment;
}

/** The song, its times and how long the music lasts. A rehearsal's seek bar and times span the whole moment. */
export function NowPlaying({ live, moment }: Props): ReactElement | null {
  const { state, session, wedding } = live;
  const zoom = useContext(Zoom);
  const keepPlayingWidth = 5.6 * useFontSize(14);
  const plan = useMemo(() => planMoment(moment), [moment]);
  const showsLastPlayed = state.isRehearsal && state.practised !== state.momentIndex;
  const index = moment.tracks.findIndex(({ id }) => id === state.trackId);
  const track = moment.tracks[index];
  if (!track && !showsLastPlayed) return null;

  const totalSec = Math.round(plan.durationMs / 1000);
  const leftAtMs = momentMsOf(state.history.waiting[state.practised]?.place) || plan.durationMs;
  const beforeSec = Math.round((plan.passes[index]?.startMs ?? 0) / 1000);
  const momentSec = track ? beforeSec + state.elapsedSec : Math.floor(leftAtMs / 1000);
  const musicLeftSec = state.leftSec + state.afterTrackSec;
  const [elapsedSec, leftSec] = state.isRehearsal
    ? [momentSec, Math.max(0, totalSec - momentSec)]
    : [state.elapsedSec, state.leftSec];
  const elapsed = formatClock(elapsedSec * 1000);
  const left = formatClock(leftSec * 1000);
  const isCued = state.phase === 'cued';
  const isEnding = state.isEndingSoon && !isCued;
  const describeLeft = isCued ? liveText.musicLasts : liveText.musicEndsIn;

  return (
    <View style={styles.row}>
      <View style={[styles.song, { gap: 2 * zoom }]}>
        <LiveText size={16} style={styles.title}>
          {track ? track.title : rehearsalText.justWalked(moment.name)}
        </LiveText>
        {state.isRehearsal ? (
          <SeekBar
            seconds={elapsedSec}
            lengthSec={totalSec}
            onSeek={(seconds) => session.press('seek', { momentMs: seconds * 1000 })}
          />
        ) : (
          <View aria-hidden style={[styles.bar, { height: 6 * zoom }]}>
            <View style={[styles.played, { flex: elapsedSec }]} />
            <View style={{ flex: leftSec }} />
          </View>
        )}
        <View style={styles.row}>
          <LiveText
            size={16}
            accessibilityHint={liveText.elapsed(elapsed)}
            testID="elapsed"
            style={styles.time}
          >
            {elapsed}
          </LiveText>
          {track && moment.tracks.length > 1 && (
            <LiveText size={13} weight="500" color={colors.textSoft}>
              {liveText.trackPosition(index + 1, moment.tracks.length)}
            </LiveText>
          )}
          <LiveText
            size={16}
            accessibilityHint={liveText.remaining(left)}
            testID="remaining"
            style={styles.time}
          >
            {liveText.left(left)}
          </LiveText>
        </View>
        {track && (
          <LiveText
            size={16}
            weight="800"
            color={isEnding ? tones.warning.text : colors.onFill}
            numberOfLines={0}
          >
            {musicLeftSec === Infinity ? liveText.repeats : describeLeft(musicLeftSec)}
          </LiveText>
        )}
      </View>
      {track && isAvailable('keepPlaying', state, wedding.moments) && (
        <LiveButton
          live={live}
          control="keepPlaying"
          label={liveText.keepPlaying}
          textSize={14}
          isMinor
          isRescue={isEnding}
          style={{ width: keepPlayingWidth, height: 0.72 * keepPlayingWidth }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: spacing.md },
  song: { flex: 1 },
  title: { alignSelf: 'flex-start', maxWidth: '100%' },
  bar: {
    flexDirection: 'row',
    marginVertical: 2,
    borderRadius: radii.round,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  played: { backgroundColor: tones.accent.text },
  time: { flexShrink: 0 },
});
