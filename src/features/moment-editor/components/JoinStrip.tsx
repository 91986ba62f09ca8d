import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { momentEditorText } from '../../../i18n/momentEditor';
import type { Excerpt } from '../../../playback/excerpts';
import { passLevel, type Pass } from '../../../playback/plan';
import { AppText, Badge, Waveform } from '../../../shared/components';
import { colors, radii, spacing, tones, type Tone } from '../../../shared/constants';
import { usePreviewPlayheadMs } from '../../../stores/music/previewStore';
import { useWaveform } from '../../../stores/music/useWaveform';

const text = momentEditorText.crossfade;
const LANE_HEIGHT = 48;
/** Less than this is not worth a caption. */
const MIN_PASSED_OVER_MS = 100;

/** The stretch of the moment that the strip spans. */
interface Span {
  startMs: number;
  endMs: number;
  width: number;
}

const xOf = ({ startMs, endMs, width }: Span, momentMs: number): number =>
  ((momentMs - startMs) / (endMs - startMs)) * width;

const titleOf = ({ track, isRepeat }: Pass): string => (isRepeat ? text.again(track.title) : track.title);

/** The part of a song's waveform that falls in the span, with its level drawn over it as a line. */
function Lane({ pass, span, tone }: { pass: Pass; span: Span; tone: Tone }): ReactElement {
  const { track, startMs, fromMs, lengthMs } = pass;
  const fileStartMs = startMs - fromMs;
  const leftMs = Math.max(span.startMs, fileStartMs);
  const rightMs = Math.min(span.endMs, fileStartMs + track.durationMs);
  // The level is straight between these times.
  const corners = [0, pass.rampInMs, lengthMs - (pass.joinOutMs ?? pass.closingFadeMs), lengthMs];
  const line = corners
    .sort((a, b) => a - b)
    .map((ms) => `${xOf(span, startMs + ms)},${1 + (1 - passLevel(pass, ms)) * (LANE_HEIGHT - 2)}`);
  return (
    <View style={styles.lane}>
      <View style={{ marginLeft: xOf(span, leftMs) }}>
        <Waveform
          bars={useWaveform(track)}
          durationMs={track.durationMs}
          startMs={leftMs - fileStartMs}
          endMs={rightMs - fileStartMs}
          passedOver={{ untilMs: fromMs, fromMs: fromMs + lengthMs }}
          color={tones[tone].solid}
          width={xOf(span, rightMs) - xOf(span, leftMs)}
          height={LANE_HEIGHT}
        />
      </View>
      <Svg width={span.width} height={LANE_HEIGHT} style={StyleSheet.absoluteFill}>
        <Polyline points={line.join(' ')} fill="none" stroke={tones[tone].text} strokeWidth={1.5} />
      </Svg>
    </View>
  );
}

function Playhead({ span }: { span: Span }): ReactElement | null {
  const playheadMs = usePreviewPlayheadMs();
  if (playheadMs === null || playheadMs < span.startMs || playheadMs > span.endMs) return null;
  return <View style={[styles.playhead, { left: xOf(span, playheadMs) }]} />;
}

function Caption({
  pass,
  tone,
  passedOverMs,
}: {
  pass: Pass;
  tone: Tone;
  passedOverMs: number;
}): ReactElement {
  return (
    <View style={[styles.caption, tone === 'info' && styles.mirrored]}>
      <AppText variant="caption" tone={tone} numberOfLines={1} style={styles.title}>
        {titleOf(pass)}
      </AppText>
      {passedOverMs >= MIN_PASSED_OVER_MS && (
        <AppText variant="caption" tone="neutral" tabular>
          {text.passedOver(passedOverMs)}
        </AppText>
      )}
    </View>
  );
}

interface Props {
  from: Pass;
  to: Pass;
  /** What "Hear the crossfade" plays, which is what the strip spans. */
  excerpt: Excerpt;
}

/** The ending of one song above the opening of the next, to scale, with what is passed over shaded. */
export function JoinStrip({ from, to, excerpt }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const startMs = from.startMs + (excerpt.from?.offsetMs ?? 0);
  const span = {
    startMs,
    endMs: startMs + (excerpt.fade?.afterMs ?? 0) + (excerpt.fade?.lengthMs ?? 0),
    width,
  };
  const overlap = { left: xOf(span, to.startMs), width: xOf(span, span.startMs + to.joinInMs) };

  return (
    <View
      accessible
      role="img"
      aria-label={text.picture(titleOf(from), titleOf(to), to.joinInMs)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.strip}
    >
      <Caption pass={from} tone="accent" passedOverMs={from.track.trimEndMs - from.fromMs - from.lengthMs} />
      <View style={styles.lanes}>
        <View style={[styles.overlap, overlap]} />
        <Lane pass={from} span={span} tone="accent" />
        <View style={[styles.length, { left: overlap.left + overlap.width / 2 - width / 2 }]}>
          <View>
            <Badge label={to.joinInMs > 0 ? momentEditorText.seconds(to.joinInMs) : text.gapless} />
          </View>
        </View>
        <Lane pass={to} span={span} tone="info" />
        <Playhead span={span} />
      </View>
      <Caption pass={to} tone="info" passedOverMs={to.fromMs - to.track.trimStartMs} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.xs },
  lanes: {
    gap: 2,
    paddingVertical: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.md,
    backgroundColor: colors.page,
  },
  lane: { height: LANE_HEIGHT },
  overlap: { position: 'absolute', top: 0, bottom: 0, minWidth: 1, backgroundColor: tones.accent.tint },
  length: { alignItems: 'center' },
  playhead: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.text },
  caption: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  mirrored: { flexDirection: 'row-reverse' },
  title: { flexShrink: 1 },
});
