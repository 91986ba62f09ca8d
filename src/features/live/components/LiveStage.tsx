import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText } from '../../../i18n/live';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useLiveFeedback } from '../hooks/useLiveFeedback';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { headlineOf, noticeOf, upcomingMoment } from '../utils/liveWords';
import { PHASE_LOOKS } from '../utils/phaseLooks';
import { FadeCountdown } from './FadeCountdown';
import { LiveText } from './LiveText';
import { NowPlaying } from './NowPlaying';
import { PhaseEmblem } from './PhaseEmblem';

const headlineSize = ({ length }: string): number => (length <= 12 ? 36 : length <= 24 ? 27 : 20);

/** What is happening, in the order that a stranger needs it: the state, the moment, its note, the track. */
export function LiveStage({ live: { wedding, state } }: { live: Live }): ReactElement {
  const { scale } = useLiveLayout();
  const { phase, countdown, fadeMs } = state;
  const moment = wedding.moments[state.momentIndex];
  const upcoming = upcomingMoment(wedding.moments, state);
  const headline = headlineOf(wedding.moments, state);
  const status = state.isUnplayable ? liveText.silent : liveText.phase[phase];
  const notice = noticeOf(state);
  const { color } = PHASE_LOOKS[phase];
  // With nothing to play, the notice matters more than the note, and needs its room.
  const note = (!state.isUnplayable && moment?.note) || (notice ? '' : liveText.guidance[phase]);
  const showsCountdown = countdown !== null && phase !== 'leaving';
  useLiveFeedback([status, headline, notice].filter(Boolean).join('. '), countdown === 0);

  return (
    <View testID="stage" style={[styles.stage, { gap: 5 * scale, padding: 10 * scale }]}>
      <View aria-live="polite">
        <View style={styles.status}>
          <View style={[styles.lamp, { backgroundColor: color, width: 9 * scale }]} />
          <LiveText size={14} weight="700" color={color}>
            {status}
          </LiveText>
        </View>
        <LiveText
          role="heading"
          size={headlineSize(headline)}
          weight="800"
          color={colors.onFill}
          numberOfLines={2}
        >
          {headline}
        </LiveText>
      </View>
      {showsCountdown ? (
        <FadeCountdown seconds={countdown} fadeMs={fadeMs} />
      ) : (
        <>
          <View style={styles.noteArea}>
            {!!note && (
              <LiveText
                size={note.length > 70 ? 13 : moment?.note ? 17 : 14}
                weight="500"
                color={moment?.note ? colors.text : colors.textSoft}
                numberOfLines={5}
                style={styles.note}
              >
                {note}
              </LiveText>
            )}
            <PhaseEmblem phase={phase} />
          </View>
          <View aria-live="polite" style={!!notice && styles.notice}>
            {!!notice && (
              <LiveText size={13} weight="700" color={colors.page} numberOfLines={3}>
                {notice}
              </LiveText>
            )}
          </View>
          {moment && <NowPlaying moment={moment} state={state} />}
        </>
      )}
      {moment && (
        <View style={[styles.next, { paddingTop: 6 * scale }]}>
          <LiveText size={15} color={colors.textSoft}>
            {upcoming ? liveText.upNext(upcoming.name) : liveText.lastMoment}
          </LiveText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lamp: { aspectRatio: 1, borderRadius: radii.round },
  noteArea: { flex: 1, overflow: 'hidden' },
  note: { flexShrink: 0 },
  notice: {
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: tones.warning.text,
  },
  next: { borderTopWidth: 1, borderColor: colors.border },
});
