import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../../i18n/common';
import { Card, DragHandle, Icon, IconButton, NumberBadge, type DragState } from '../../../shared/components';
import { colors, spacing, tones } from '../../../shared/constants';
import { TrackRow } from './TrackRow';

interface Props extends ComponentProps<typeof TrackRow>, DragState {
  index: number;
  editable: boolean;
  onOptions: (trackId: string) => void;
}

/** A track between its drag handle and its options. While tracks are being selected, the handle is a tick. */
export const TrackCard = memo(function TrackCard(props: Props): ReactElement {
  const { index, editable, isLifted, onDrag, onOptions, ...row } = props;
  const { track, selected, onPress } = row;
  const isSelecting = selected !== undefined;
  const movable = editable && !isSelecting;
  return (
    <Card
      selected={isLifted || selected}
      style={[styles.card, selected && styles.selected, isLifted && styles.lifted]}
    >
      <DragHandle
        name={track.title}
        isLifted={isLifted}
        onDrag={movable ? onDrag : undefined}
        onPress={isSelecting ? () => onPress(track.id) : undefined}
        style={styles.handle}
      >
        {isSelecting ? (
          <Icon
            name={selected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={tones[selected ? 'accent' : 'neutral'].text}
          />
        ) : (
          <NumberBadge number={index + 1} />
        )}
        {movable && <Icon name="reorder-two" />}
      </DragHandle>
      <View style={styles.content}>
        <TrackRow {...row} />
      </View>
      <View style={styles.options}>
        {movable && (
          <IconButton
            icon="ellipsis-vertical"
            size={18}
            tone="neutral"
            label={commonText.optionsFor(track.title)}
            onPress={() => onOptions(track.id)}
          />
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0, marginTop: spacing.sm },
  selected: { backgroundColor: tones.accent.tint },
  lifted: { backgroundColor: colors.input },
  handle: { width: 48, alignItems: 'center', gap: 2, paddingTop: spacing.md, paddingBottom: spacing.xs },
  content: { flex: 1 },
  options: { minWidth: spacing.md, paddingTop: 2 },
});
