import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText, rehearsalText } from '../../../i18n/live';
import type { Control } from '../../../playback/live/controls';
import type { IconName } from '../../../shared/components';
import { sizes, spacing } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { backIndex } from '../../../playback/live/history';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveButton } from './LiveButton';

const LONG_LABEL = 18;
const SIDE_WIDTH = { phone: 290, tablet: 270 };

function firstButton({ state, wedding }: Live): { label: string; icon?: IconName } {
  const next = wedding.moments[state.upNext];
  switch (state.phase) {
    case 'fading':
      return { label: next ? liveText.isNext(next.name) : liveText.nothingNext };
    case 'playing':
    case 'leaving':
      return { label: liveText.pause, icon: 'pause' };
    case 'paused':
    case 'interrupted':
      return { label: liveText.resume, icon: 'play' };
    default:
      return { label: liveText.play(wedding.moments[state.momentIndex]?.name ?? ''), icon: 'play' };
  }
}

function lastButton({ state, wedding }: Live): { control: Control; label: string; name?: string } {
  if (state.phase === 'fading') return { control: 'silenceNow', label: liveText.silenceNow };
  if (!state.isRehearsal) return { control: 'restart', label: liveText.restart };
  const practised = wedding.moments[state.practised];
  return {
    control: 'again',
    label: rehearsalText.again,
    name: practised && rehearsalText.againName(practised.name),
  };
}

export function LiveControls({ live }: { live: Live }): ReactElement {
  const { scale, sharesRow, isSideBySide, minorHeight, showsRunningOrder } = useLiveLayout();
  const { state, wedding } = live;
  const isFading = state.phase === 'fading';
  const first = firstButton(live);
  const backTo = wedding.moments[backIndex(state.history, wedding.moments)]?.name;
  const fadeHint =
    state.fadeSec > 0 ? liveText.fadeHint(state.fadeSec, wedding.moments[state.upNext]?.name) : undefined;

  const target = { height: Math.round(sizes.liveTarget * Math.max(1, scale)) };
  const width = SIDE_WIDTH[showsRunningOrder ? 'tablet' : 'phone'] * scale;
  const main = isSideBySide ? styles.fills : target;
  const minor = { live, textSize: 14, isMinor: true, style: styles.narrow };

  return (
    <View style={[styles.column, isSideBySide && { width }]}>
      <LiveButton
        live={live}
        control="playPause"
        {...first}
        textSize={first.label.length > LONG_LABEL ? 16 : 22}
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
          icon={sharesRow ? undefined : 'volume-low'}
          textSize={22}
          style={sharesRow ? [styles.widest, !isSideBySide && target] : main}
        />
        <LiveButton
          live={live}
          control={isFading ? 'bringBack' : 'next'}
          label={isFading ? liveText.bringBack : liveText.nextMoment}
          textSize={sharesRow ? 16 : 18}
          isRescue={isFading}
          style={sharesRow ? styles.narrow : target}
        />
      </View>
      <View style={[styles.row, { height: minorHeight }]}>
        <LiveButton
          {...minor}
          control="previous"
          label={backTo ? liveText.backTo : liveText.backToName()}
          hint={backTo}
          name={liveText.backToName(backTo)}
          style={styles.wide}
        />
        <LiveButton
          {...minor}
          control="lower"
          label={state.isLowered ? liveText.raise : liveText.lower}
          isRescue={state.isLowered}
        />
        <LiveButton {...minor} {...lastButton(live)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  fills: { flexGrow: 1, flexBasis: 0, minHeight: sizes.liveTarget },
  widest: { flex: 5 },
  wide: { flex: 4.2 },
  narrow: { flex: 3 },
});
