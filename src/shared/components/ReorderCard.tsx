import { memo, type ReactElement, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';
import { commonText } from '../../i18n/common';
import { colors, radii, spacing, tones } from '../constants';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { isMouse } from './ReorderBrowser';

const HANDLE_WIDTH = 48;
/** A finger that moves sooner means to scroll. */
const HOLD_MS = 250;

/** A new function among these redraws every card. */
export interface CardActions<Item> {
  editable: boolean;
  /** The card's content, between its handle and its options button. */
  renderItem: (item: Item, index: number, marked: boolean) => ReactNode;
  onOptions: (id: string) => void;
  /** Given while cards are being selected, which puts a tick in place of each handle. */
  onToggle?: (id: string) => void;
}

interface Props<Item> extends CardActions<Item> {
  item: Item;
  name: string;
  index: number;
  lifted: boolean;
  marked: boolean;
  onDrag: () => void;
}

/** A numbered card on a thread, with a drag handle before its content and an options button after. */
function NumberedCard<Item extends { id: string }>(props: Props<Item>): ReactElement {
  const { item, name, index, editable, lifted, marked, onDrag, onOptions, onToggle, renderItem } = props;
  const movable = editable && !onToggle;
  return (
    <View>
      <View style={[styles.thread, (index === 0 || lifted) && styles.unthreaded]} />
      <Card
        selected={lifted || marked}
        style={[styles.card, marked && styles.marked, lifted && styles.lifted]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID={`drag-${name}`}
          disabled={!editable}
          delayLongPress={HOLD_MS}
          onPressIn={(event) => movable && isMouse(event) && onDrag()}
          onLongPress={movable ? () => !lifted && onDrag() : undefined}
          onPress={() => onToggle?.(item.id)}
          style={[styles.handle, movable && browserGrip]}
        >
          {onToggle ? (
            <Icon
              name={marked ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={tones[marked ? 'accent' : 'neutral'].text}
            />
          ) : (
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
          )}
          {movable && <Icon name="reorder-two" />}
        </Pressable>
        <View style={styles.content}>{renderItem(item, index, marked)}</View>
        <View style={styles.options}>
          {movable && (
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

const browserGrip: object | null = Platform.OS === 'web' ? { cursor: 'grab', userSelect: 'none' } : null;

const styles = StyleSheet.create({
  thread: {
    width: 2,
    height: spacing.sm,
    marginLeft: HANDLE_WIDTH / 2,
    backgroundColor: tones.accent.border,
  },
  unthreaded: { opacity: 0 },
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  marked: { backgroundColor: tones.accent.tint },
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
