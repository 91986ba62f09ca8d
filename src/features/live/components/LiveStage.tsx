import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isNoMusic } from '../../../domain/wedding/readiness';
import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import { emptyBefore, type LiveState } from '../../../playback/live/state';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { useAnnouncement } from '../../../shared/hooks/useAnnouncement';
import type { Live } from '../../../stores/live/liveStore';
import { useFit } from '../hooks/useFit';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { confirmSilence } from '../utils/haptics';
import { closingWords, oneLine, statusOf, troubleOf } from '../utils/liveWords';
import { FadeCountdown } from './FadeCountdown';
import { IgnoredPress } from './IgnoredPress';
import { LiveText, Zoom } from './LiveText';
import { NoMusicMoments } from './NoMusicMoments';
import { NowPlaying } from './NowPlaying';
import { Stopwatch } from './RehearsalTools';
import { StageNotice } from './StageNotice';
import { StartsAt } from './StartsAt';
import { UpNext } from './UpNext';

const SMALLEST_RING = 96;
/** At a zoom of 1. Any narrower, and a word of the headline would break. */
const NARROWEST_STAGE = 290;

const headlineSize = ({ length }: string): number => (length <= 12 ? 34 : length <= 24 ? 28 : 24);

const noteSize = ({ length }: string): number => (length <= 60 ? 18 : 15.5);

function statusColor({ phase, isLowered, countdown }: LiveState): string {
  if (phase === 'playing') return tones[isLowered ? 'warning' : 'success'].text;
  const isWaiting = phase === 'paused' || phase === 'interrupted';
  return phase === 'fading' || (isWaiting && countdown === null) ? tones.warning.text : colors.textSoft;
}

/** Speeches tend to begin over background music, where Fade Out would wrongly move on to the next moment. */
function adviceOn(moment: Moment | undefined, { phase, isLowered, isRehearsal }: LiveState): string {
  if (phase !== 'playing' || isRehearsal) return '';
  if (isLowered) return liveText.afterSpeech;
  return moment && moment.tracks.length > 1 ? liveText.forSpeech : '';
}

/** What is happening, in the order that a stranger needs it: the state, the moment, its note, its song, what is next. */
export function LiveStage({ live }: { live: Live }): ReactElement {
  const { wedding, state } = live;
  const { moments } = wedding;
  const { phase, countdown, fadeMs } = state;
  // While the 0 shows, keep the faded moment's name. Under the next one's name it could be read as "start now".
  const isCounting = countdown !== null;
  const index = isCounting ? state.fadedIndex : state.momentIndex;
  const nextIndex = isCounting && phase !== 'fading' ? state.momentIndex : state.upNext;
  const moment = moments[index];
  const { name, note } = moment ?? closingWords(moments, state);
  const status = statusOf(state);
  const trouble = isCounting ? '' : troubleOf(moments, state);
  const isEnding = state.isEndingSoon && phase !== 'cued';
  const noMusic = isCounting ? [] : emptyBefore(moments, index).filter(isNoMusic);
  const advice = adviceOn(moment, state);
  const practised = moments[state.isRehearsal ? state.practised : index];
  useAnnouncement([status, name, trouble, isEnding && liveText.endingSoon].filter(Boolean).join('. '));
  useEffect(() => {
    if (countdown === 0) confirmSilence();
  }, [countdown]);

  const { stageZoom, scale } = useLiveLayout();
  const [room, setRoom] = useState({ width: Infinity, height: 0 });
  // Larger type would crowd out the countdown and the next note, just when they are needed.
  const wantedZoom = Math.min(isCounting ? scale : stageZoom, room.width / NARROWEST_STAGE);
  const layoutKey = [
    room.width,
    room.height,
    wantedZoom,
    index,
    isCounting,
    trouble,
    advice,
    isEnding,
    phase === 'cued',
  ].join();
  const { zoom, nextLines, frame, content } = useFit(wantedZoom, layoutKey);
  const padding = 12 * Math.min(1.5, zoom);
  const color = statusColor(state);

  return (
    <View
      ref={frame}
      testID="stage"
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
      style={styles.frame}
    >
      <ScrollView bounces={false} contentContainerStyle={styles.grows}>
        <View ref={content} style={[styles.grows, { gap: 6 * zoom, padding }]}>
          <Zoom value={zoom}>
            <View>
              <View style={styles.status}>
                <View style={[styles.statusDot, { backgroundColor: color, width: 9 * zoom }]} />
                <LiveText aria-live="polite" size={14} weight="700" color={color} style={styles.fill}>
                  {status}
                </LiveText>
                {state.stopwatch !== null ? (
                  <Stopwatch seconds={state.stopwatch} />
                ) : (
                  phase === 'cued' && !isCounting && <StartsAt moments={moments} index={index} />
                )}
              </View>
              {phase === 'cued' && (
                <NoMusicMoments moments={noMusic} titleOf={(other) => liveText.after([other])} />
              )}
              <LiveText
                role="heading"
                aria-live="polite"
                size={headlineSize(name)}
                weight="800"
                color={colors.onFill}
                numberOfLines={0}
              >
                {name}
              </LiveText>
            </View>
            {isCounting ? (
              <View style={[styles.grows, { minHeight: SMALLEST_RING * zoom }]}>
                <FadeCountdown seconds={countdown} fadeMs={fadeMs} />
              </View>
            ) : (
              <>
                <View style={styles.grows}>
                  {!!note && (
                    <LiveText size={noteSize(note)} weight="500" numberOfLines={0}>
                      {oneLine(note)}
                    </LiveText>
                  )}
                  {!note && !trouble && nextLines === Infinity && (
                    <LiveText size={14} weight="500" color={colors.textSoft} numberOfLines={0}>
                      {liveText.guidance[phase]}
                    </LiveText>
                  )}
                  {phase === 'finished' && (
                    <NoMusicMoments moments={noMusic} titleOf={liveText.stillToCome} />
                  )}
                </View>
                <StageNotice words={trouble} />
                {practised && <NowPlaying live={live} moment={practised} />}
                {!!advice && (
                  <LiveText size={13.5} weight="500" numberOfLines={0}>
                    {advice}
                  </LiveText>
                )}
              </>
            )}
            {moment && nextLines > 0 && (
              <UpNext
                moments={moments}
                index={index}
                nextIndex={nextIndex}
                lines={nextLines}
                padding={padding}
              />
            )}
          </Zoom>
        </View>
      </ScrollView>
      {!state.dialog && <IgnoredPress state={state} style={styles.answer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  statusDot: { aspectRatio: 1, borderRadius: radii.round },
  answer: { bottom: 0 },
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
});
