import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText } from '../../../i18n/live';
import { firstButton } from '../../../playback/liveState';
import { sizes, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveButton } from './LiveButton';

const LONG_LABEL = 18;
const SIDE_WIDTH = 270;

export function LiveControls({ live }: { live: Live }): ReactElement {
  const { scale, sharesRow, isSideBySide } = useLiveLayout();
  const { state, wedding } = live;
  const isFading = state.phase === 'fading';
  const { does, momentIndex } = firstButton(state);
  const name = wedding.moments[momentIndex]?.name ?? '';
  const firstLabel = does === 'play' ? liveText.play(name) : liveText[does];
  const fadeHint = state.fadeSec > 0 ? liveText.fadeLength(state.fadeSec) : undefined;

  const target = { height: Math.round(sizes.liveTarget * Math.max(1, scale)) };
  const main = isSideBySide ? styles.fills : { height: target.height * (sharesRow ? 1 : 1.1) };
  const minor = {
    live,
    textSize: 12,
    isMinor: true,
    style: [styles.third, { height: Math.round(sizes.target * Math.max(1, scale)) }],
  };

  return (
    <View style={[styles.column, isSideBySide && { width: SIDE_WIDTH * scale }]}>
      <LiveButton
        live={live}
        control="playPause"
        label={firstLabel}
        hint={isFading && does === 'resume' ? name : undefined}
        icon={does === 'pause' ? 'pause' : 'play'}
        textSize={firstLabel.length > LONG_LABEL ? 16 : 22}
        lines={sharesRow ? 2 : 3}
        style={main}
      />
      <View
        style={[
          sharesRow ? styles.row : styles.column,
          isSideBySide && styles.fills,
          isSideBySide && !sharesRow && { flexBasis: target.height + spacing.sm },
        ]}
      >
        <LiveButton
          live={live}
          control="fadeOut"
          label={liveText.fadeOut}
          hint={isFading ? liveText.fadingHint : fadeHint}
          icon={sharesRow && isSideBySide ? undefined : 'volume-low'}
          textSize={sharesRow && isSideBySide ? 20 : 22}
          style={sharesRow ? [styles.wide, !isSideBySide && target] : main}
        />
        <LiveButton
          live={live}
          control={isFading ? 'bringBack' : 'next'}
          label={isFading ? liveText.bringBack : liveText.nextMoment}
          textSize={sharesRow ? 16 : 18}
          accent={isFading && tones.success.text}
          style={sharesRow ? styles.narrow : target}
        />
      </View>
      <View style={styles.row}>
        <LiveButton {...minor} control="previous" label={liveText.previousMoment} />
        <LiveButton
          {...minor}
          control="lower"
          label={state.isLowered ? liveText.raise : liveText.lower}
          accent={state.isLowered && tones.warning.text}
        />
        <LiveButton
          {...minor}
          control={isFading ? 'silenceNow' : 'restart'}
          label={isFading ? liveText.silenceNow : liveText.restart}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  fills: { flexGrow: 1, flexBasis: 0, minHeight: sizes.liveTarget },
  wide: { flex: 5 },
  narrow: { flex: 3 },
  third: { flex: 1 },
});
