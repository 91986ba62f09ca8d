import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText } from '../../../i18n/live';
import { sizes, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveButton } from './LiveButton';

const LONG_LABEL = 18;

export function LiveControls({ live }: { live: Live }): ReactElement {
  const { scale, sharesRow, isSideBySide } = useLiveLayout();
  const { phase, momentIndex, isUnplayable } = live.state;
  const moment = live.wedding.moments[momentIndex];
  const isFading = phase === 'fading';
  const isSounding = phase === 'playing' || isFading || phase === 'leaving';
  const isPaused = phase === 'paused' || phase === 'interrupted';
  const playLabel = isSounding
    ? liveText.pause
    : isPaused
      ? liveText.resume
      : liveText.play(moment?.name ?? '');
  const target = { height: Math.round(sizes.liveTarget * Math.max(1, scale)) };
  const main = isSideBySide ? styles.fills : { height: target.height * (sharesRow ? 1 : 1.1) };
  const minor = { height: Math.round(sizes.target * scale) };

  return (
    <View style={[styles.controls, isSideBySide && { width: 240 * Math.max(1, scale) }]}>
      <LiveButton
        live={live}
        control="playPause"
        label={playLabel}
        hint={isFading ? liveText.silenceNow : undefined}
        icon={isSounding ? 'pause' : 'play'}
        textSize={playLabel.length > LONG_LABEL ? 16 : 22}
        fill={(isPaused || (phase === 'cued' && !isUnplayable)) && tones.success.text}
        style={main}
      />
      <View
        style={[
          sharesRow ? styles.row : styles.column,
          isSideBySide &&
            (sharesRow ? styles.fills : [styles.fills, { flexBasis: target.height + spacing.sm }]),
        ]}
      >
        <LiveButton
          live={live}
          control="fadeOut"
          label={liveText.fadeOut}
          hint={isFading ? liveText.fadingHint : moment && liveText.fadeLength(moment.fadeOutSec)}
          icon={sharesRow && isSideBySide ? undefined : 'volume-low'}
          textSize={sharesRow && isSideBySide ? 20 : 22}
          fill={phase === 'playing' && tones.warning.text}
          isIgnored={isFading}
          style={sharesRow ? [styles.wide, !isSideBySide && target] : main}
        />
        <LiveButton
          live={live}
          control="next"
          label={liveText.nextMoment}
          textSize={sharesRow ? 16 : 18}
          fill={isUnplayable && tones.success.text}
          isIgnored={isFading}
          style={sharesRow ? styles.narrow : target}
        />
      </View>
      <View style={styles.row}>
        <LiveButton
          live={live}
          control="previous"
          label={liveText.previousMoment}
          textSize={13}
          isMinor
          style={[minor, styles.wide]}
        />
        <LiveButton
          live={live}
          control="restart"
          label={liveText.restart}
          textSize={13}
          isMinor
          style={[minor, styles.narrow]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  fills: { flexGrow: 1, flexBasis: 0, minHeight: sizes.liveTarget },
  wide: { flex: 5 },
  narrow: { flex: 3 },
});
