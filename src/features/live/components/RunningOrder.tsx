import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Moment } from '../../../domain/schemas';
import { liveText } from '../../../i18n/live';
import { Icon } from '../../../shared/components';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { useLiveLayout } from '../hooks/useLiveLayout';
import { LiveText } from './LiveText';

const ROW_HEIGHT = 36;
const PAST_ROWS_SHOWN = 2;

/** Nothing here can be pressed or scrolled: it shows as many moments around the present one as fit. */
export const RunningOrder = memo(function RunningOrder(props: {
  moments: Moment[];
  current: number;
}): ReactElement {
  const { moments, current } = props;
  const { scale } = useLiveLayout();
  const [height, setHeight] = useState(0);
  const rowHeight = ROW_HEIGHT * scale;
  const count = Math.max(1, Math.floor(height / rowHeight));
  const first = Math.max(0, Math.min(current - Math.min(PAST_ROWS_SHOWN, count - 1), moments.length - count));

  return (
    <View style={{ width: 176 * scale }}>
      <View style={[styles.row, { height: rowHeight }]}>
        <Icon name="lock-closed" size={12 * scale} color={colors.textSoft} />
        <LiveText size={12} color={colors.textSoft}>
          {liveText.runningOrder}
        </LiveText>
      </View>
      <View
        role="list"
        style={styles.list}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      >
        {moments.slice(first, first + count).map((moment, offset) => {
          const index = first + offset;
          const isEmpty = moment.tracks.length === 0;
          const color = index < current || isEmpty ? colors.textSoft : colors.text;
          return (
            <View
              key={moment.id}
              role="listitem"
              style={[styles.row, { height: rowHeight }, index === current && styles.current]}
            >
              <View style={{ width: 22 * scale }}>
                {index < current && !isEmpty ? (
                  <Icon name="checkmark" size={15 * scale} color={tones.success.text} />
                ) : (
                  <LiveText size={12} color={color}>
                    {index + 1}
                  </LiveText>
                )}
              </View>
              <View style={styles.list}>
                <LiveText size={14} weight={index === current ? '700' : '500'} color={color}>
                  {moment.name}
                </LiveText>
                {isEmpty && (
                  <LiveText size={10} color={color}>
                    {liveText.noMusic}
                  </LiveText>
                )}
              </View>
            </View>
          );
        })}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  current: { borderColor: colors.accent, backgroundColor: tones.accent.tint },
});
