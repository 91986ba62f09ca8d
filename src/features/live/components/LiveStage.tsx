import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText } from '../../../i18n/live';
import type { LiveState } from '../../../playback/liveState';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useFit } from '../hooks/useFit';
import { useLiveFeedback } from '../hooks/useLiveFeedback';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { closingWords, statusOf, troubleOf } from '../utils/liveWords';
import { FadeCountdown } from './FadeCountdown';
import { LiveText, Zoom } from './LiveText';
import { NowPlaying } from './NowPlaying';
import { Stopwatch } from './RehearsalTools';
import { StageNotice } from './StageNotice';
import { UpNext } from './UpNext';

const SMALLEST_RING = 96;

const headlineSize = ({ length }: string): number => (length <= 12 ? 34 : length <= 24 ? 28 : 24);

const noteSize = ({ length }: string): number => (length === 0 ? 13 : length <= 60 ? 18 : 15.5);

function lampColor({ phase, isLowered, countdown }: LiveState): string {
  if (phase === 'playing') return tones[isLowered ? 'warning' : 'success'].text;
  const isWaiting = phase === 'paused' || phase === 'interrupted';
  return phase === 'fading' || (isWaiting && countdown === null) ? tones.warning.text : colors.textSoft;
}

/** What is happening, in the order that a stranger needs it: the state, the moment, its note, its song, what is next. */
export function LiveStage({ live }: { live: Live }): ReactElement {
  const { wedding, state } = live;
  const { moments } = wedding;
  const { phase, countdown, fadeMs } = state;
  // The 0 stays under the name of the moment that has faded, where nobody can take it for a cue.
  const isCounting = countdown !== null;
  const index = isCounting ? state.fadedIndex : state.momentIndex;
  const nextIndex = isCounting && phase !== 'fading' ? state.momentIndex : state.upNext;
  const moment = moments[index];
  const { name, note } = moment ?? closingWords(moments, state);
  const status = statusOf(state);
  const trouble = isCounting ? '' : troubleOf(state);
  const offersMore = state.isEndingSoon && phase !== 'cued';
  const hasNotice = !!trouble || offersMore;
  useLiveFeedback(
    [status, name, trouble, offersMore && liveText.endingSoon].filter(Boolean).join('. '),
    countdown === 0,
  );

  const { stageZoom, scale } = useLiveLayout();
  // Larger type would crowd out the countdown and the next note, just when they are needed.
  const wantedZoom = isCounting ? scale : stageZoom;
  const [room, setRoom] = useState('');
  const subject = [room, wantedZoom, index, isCounting, trouble, offersMore].join();
  const { zoom, nextLines, frame, content } = useFit(wantedZoom, subject);
  const padding = 12 * Math.min(1.5, zoom);
  const color = lampColor(state);

  return (
    <View
      ref={frame}
      testID="stage"
      onLayout={({ nativeEvent: { layout } }) => setRoom(`${layout.width}x${layout.height}`)}
      style={styles.frame}
    >
      <View ref={content} style={[styles.content, { gap: 6 * zoom, padding }]}>
        <Zoom value={zoom}>
          <View>
            <View style={styles.status}>
              <View style={[styles.lamp, { backgroundColor: color, width: 9 * zoom }]} />
              <LiveText aria-live="polite" size={14} weight="700" color={color} style={styles.fill}>
                {status}
              </LiveText>
              {state.stopwatch && <Stopwatch seconds={state.stopwatch.seconds} />}
            </View>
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
                {(!!note || !hasNotice) && (
                  <LiveText
                    size={noteSize(note)}
                    weight="500"
                    color={note ? colors.text : colors.textSoft}
                    numberOfLines={0}
                  >
                    {note.replace(/\s+/g, ' ') || liveText.guidance[phase]}
                  </LiveText>
                )}
              </View>
              <StageNotice live={live} trouble={trouble} offersMore={offersMore} />
              {moment && <NowPlaying live={live} moment={moment} />}
            </>
          )}
          {moment && nextLines > 0 && (
            <UpNext
              moment={moments[nextIndex]}
              isLast={index === moments.length - 1}
              lines={nextLines}
              padding={padding}
            />
          )}
        </Zoom>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  // Out of the flow, so that it takes the height that its words need, and that can be measured.
  content: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    minHeight: '100%',
    overflow: 'hidden',
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lamp: { aspectRatio: 1, borderRadius: radii.round },
  fill: { flex: 1 },
  grows: { flexGrow: 1 },
});
