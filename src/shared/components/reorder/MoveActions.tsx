import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../../i18n/common';
import { spacing } from '../../constants';
import { AppText } from '../display/AppText';
import { Button } from '../buttons/Button';

const text = commonText.reorder;

interface Props {
  index: number;
  count: number;
  onMove: (toIndex: number) => void;
}

/** Reordering for people who cannot drag, and for long lists. */
export function MoveActions({ index, count, onMove }: Props): ReactElement {
  const moves = [
    { label: text.up, icon: 'chevron-up', to: Math.max(0, index - 1) },
    { label: text.down, icon: 'chevron-down', to: Math.min(count - 1, index + 1) },
    { label: text.first, icon: 'arrow-up', to: 0 },
    { label: text.last, icon: 'arrow-down', to: count - 1 },
  ] as const;
  return (
    <>
      <AppText variant="detail" tone="neutral" aria-live="polite" style={styles.position}>
        {text.position(index + 1, count)}
      </AppText>
      <View style={styles.grid}>
        {moves.map(({ to, ...move }) => (
          <Button
            key={move.label}
            {...move}
            repeats
            variant="quiet"
            disabled={to === index}
            onPress={() => onMove(to)}
            style={styles.cell}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  position: { marginTop: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%', paddingHorizontal: spacing.xs },
});
