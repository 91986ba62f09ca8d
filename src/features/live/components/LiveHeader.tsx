import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText, rehearsalText } from '../../../i18n/live';
import { colors, spacing } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveButton } from './LiveButton';
import { LiveText } from './LiveText';

export function LiveHeader({ live }: { live: Live }): ReactElement {
  const { showsRunningOrder, labelZoom } = useLiveLayout();
  const { moments, name } = live.wedding;
  const { momentIndex, isRehearsal } = live.state;
  const position =
    momentIndex < moments.length
      ? liveText.position(momentIndex + 1, moments.length)
      : liveText.runningOrder.end;
  // As wide as the longest position, so that the button keeps its size.
  const width = (34 + 8 * liveText.position(moments.length, moments.length).length) * labelZoom;

  return (
    <View style={styles.header}>
      <LiveButton live={live} control="exit" label={liveText.exit} icon="close" textSize={14} isMinor />
      <View style={styles.middle}>
        {isRehearsal ? (
          <LiveText size={15} weight="800" color={colors.onFill} style={styles.mark}>
            {rehearsalText.mark}
          </LiveText>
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
  name: { maxWidth: '100%' },
  position: { alignSelf: 'center', flexShrink: 0, paddingHorizontal: spacing.sm },
});
