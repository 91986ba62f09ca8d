import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { commonText } from '../../i18n/common';
import { colors, radii, spacing, tones } from '../constants';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const HANDLE_WIDTH = 48;

interface Props<Item> {
  item: Item;
  name: string;
  index: number;
  editable: boolean;
  lifted: boolean;
  onDrag: () => void;
  onOptions: (id: string) => void;
  renderItem: (item: Item, index: number) => ReactNode;
}

/** A numbered card on a thread, with a drag handle before its content and an options button after. */
function NumberedCard<Item extends { id: string }>({
  item,
  name,
  index,
  editable,
  lifted,
  onDrag,
  onOptions,
  renderItem,
}: Props<Item>): ReactElement {
  return (
    <View>
      <View style={[styles.thread, (index === 0 || lifted) && styles.unthreaded]} />
      <Card selected={lifted} style={[styles.card, lifted && styles.lifted]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-${name}`}
          disabled={!editable}
          onPressIn={onDrag}
          style={[styles.handle, editable && browserGrip]}
        >
          <View style={styles.number}>
            <AppText
              variant="caption"
              tone="accent"
              tabular
              maxFontSizeMultiplier={1.2}
              style={styles.digits}
            >
              {index + 1}
            </AppText>
          </View>
          {editable && <Icon name="reorder-two" />}
        </Pressable>
        <View style={styles.content}>{renderItem(item, index)}</View>
        <View style={styles.options}>
          {editable && (
            <IconButton
              icon="ellipsis-vertical"
              size={18}
              tone="neutral"
              label={commonText.optionsFor(name)}
              onPress={() => onOptions(item.id)}
            />
          )}
        </View>
      </Card>
    </View>
  );
}

export const ReorderCard = memo(NumberedCard) as typeof NumberedCard;

// Without this a browser scrolls the page under a finger that means to drag.
const browserGrip: object | null =
  Platform.OS === 'web' ? { touchAction: 'none', cursor: 'grab', userSelect: 'none' } : null;

const styles = StyleSheet.create({
  thread: {
    width: 2,
    height: spacing.sm,
    marginLeft: HANDLE_WIDTH / 2,
    backgroundColor: tones.accent.border,
  },
  unthreaded: { opacity: 0 },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  lifted: { backgroundColor: colors.input },
  handle: {
    width: HANDLE_WIDTH,
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  number: {
    minWidth: 24,
    height: 24,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.accent.tint,
  },
  digits: { fontWeight: '700' },
  content: { flex: 1 },
  options: { minWidth: spacing.md, paddingTop: 2 },
});
