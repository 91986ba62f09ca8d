import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { momentNumbers } from '../../../domain/wedding/readiness';
import { liveText, rehearsalText } from '../../../i18n/live';
import { colors, spacing, tones } from '../../../shared/constants';
import { useLive, type Live } from '../../../stores/live/liveStore';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveButton } from './LiveButton';
import { LiveText, useFontSize, Zoom } from './LiveText';

export function LiveHeader({ live }: { live: Live }): ReactElement {
  const { showsRunningOrder } = useLiveLayout();
  const { moments, name } = live.wedding;
  const { momentIndex, isRehearsal } = live.state;
  const mayLock = useLive((store) => store.mayLock);
  const numbers = momentNumbers(moments);
  const [number, count] = [numbers[momentIndex], numbers.filter(Boolean).length];
  const position = number ? liveText.position(number, count) : liveText.runningOrder.end;
  // As wide as the longest position, so that the button keeps its size.
  const width = (2.5 + 0.56 * liveText.position(count, count).length) * useFontSize(14);

  return (
    <View style={styles.header}>
      <LiveButton live={live} control="exit" label={liveText.exit} icon="close" textSize={14} isMinor />
      <View style={styles.middle}>
        {isRehearsal ? (
          <LiveText size={15} weight="800" color={colors.onFill} style={styles.mark}>
            {rehearsalText.mark}
          </LiveText>
        ) : mayLock ? (
          // Not enlarged, or its two lines would push the buttons down.
          <Zoom value={1}>
            <LiveText
              role="alert"
              size={12}
              color={tones.warning.text}
              numberOfLines={2}
              style={styles.warning}
            >
              {liveText.mayLock}
            </LiveText>
          </Zoom>
        ) : (
          <LiveText size={13} color={colors.textSoft} style={styles.name}>
            {name}
          </LiveText>
        )}
      </View>
      {showsRunningOrder ? (
        <LiveText size={14} weight="700" style={styles.position}>
          {position}
        </LiveText>
      ) : (
        <LiveButton
          live={live}
          control="runningOrder"
          label={position}
          name={liveText.runningOrder.title}
          icon="list"
          textSize={14}
          isMinor
          style={{ minWidth: width }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', gap: spacing.sm },
  middle: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { textTransform: 'uppercase', letterSpacing: 0.6 },
  warning: { textAlign: 'center' },
  name: { maxWidth: '100%' },
  position: { alignSelf: 'center', flexShrink: 0, paddingHorizontal: spacing.sm },
});
