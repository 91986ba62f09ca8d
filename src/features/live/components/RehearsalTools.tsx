import { useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { rehearsalText as text } from '../../../i18n/live';
import { Icon } from '../../../shared/components';
import { colors, spacing } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveButton } from './LiveButton';
import { LiveText, Zoom } from './LiveText';

export function RehearsalTools({ live }: { live: Live }): ReactElement {
  const { minorHeight } = useLiveLayout();
  const tool = { live, textSize: 14, isMinor: true, style: styles.tool };
  return (
    <View style={[styles.tools, { height: minorHeight }]}>
      <LiveButton {...tool} control="nextTrack" label={text.nextTrack} />
      <LiveButton {...tool} control="hearEnding" label={text.hearEnding} />
    </View>
  );
}

export function Stopwatch({ seconds }: { seconds: number }): ReactElement {
  const zoom = useContext(Zoom);
  const clock = formatClock(seconds * 1000);
  return (
    <View style={styles.stopwatch}>
      <Icon name="stopwatch-outline" size={15 * zoom} color={colors.text} />
      <LiveText role="timer" aria-label={text.stopwatch} accessibilityHint={clock} size={16} weight="800">
        {clock}
      </LiveText>
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', gap: spacing.sm },
  tool: { flex: 1 },
  stopwatch: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
