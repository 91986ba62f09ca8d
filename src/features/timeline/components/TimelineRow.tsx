import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { isAfterMidnight } from '../../../playback/schedule';
import { DragHandle, Icon, NumberBadge, type DragState } from '../../../shared/components';
import { colors, radii, sizes, spacing, tones } from '../../../shared/constants';
import { MomentCard } from './MomentCard';
import { StartLabel } from './StartLabel';

interface Props extends ComponentProps<typeof MomentCard>, DragState {
  /** Null for a moment with no music, which is not counted. */
  number: number | null;
  /** Whether any moment of the day has a time. If none has, numbers stand in their place. */
  hasTimes: boolean;
  isFirst: boolean;
  isLast: boolean;
}

function Marker({ number, hasTimes, start }: Props): ReactElement {
  if (start && isAfterMidnight(start)) return <Icon name="moon" size={12} color={tones.accent.text} />;
  if (number === null) return <View style={[styles.dot, styles.hollow]} />;
  return hasTimes ? <View style={styles.dot} /> : <NumberBadge number={number} />;
}

/** A moment's card. Its time and its marker on the timeline are the drag handle. */
function Row(props: Props): ReactElement {
  const { moment, start, editable, hasTimes, isFirst, isLast, isLifted, onDrag } = props;
  return (
    <View style={styles.row}>
      <DragHandle
        name={moment.name}
        isLifted={isLifted}
        onDrag={editable ? onDrag : undefined}
        style={styles.handle}
      >
        {hasTimes && <StartLabel start={start} lastsMin={props.number === null ? null : moment.lastsMin} />}
        <View style={[styles.rail, !hasTimes && styles.numberedRail]}>
          <View style={[styles.lineAbove, !isFirst && !isLifted && styles.line]} />
          <View style={[styles.lineBelow, !isLast && !isLifted && styles.line]} />
          <View style={styles.markerPlace}>
            <View style={styles.marker}>
              <Marker {...props} />
            </View>
          </View>
        </View>
      </DragHandle>
      <MomentCard {...props} />
    </View>
  );
}

// `start` is compared by value, since every edit makes a new object for each row.
export const TimelineRow = memo(
  Row,
  ({ start: oldStart, ...old }, { start, ...next }) => shallow(old, next) && shallow(oldStart, start),
);

/** Level with the middle of a card's first line. */
const MARKER_Y = 23;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -spacing.md },
  handle: { flexDirection: 'row' },
  rail: { width: spacing.xl, alignItems: 'center' },
  numberedRail: { width: sizes.target, marginLeft: spacing.xs },
  lineAbove: { height: MARKER_Y },
  lineBelow: { flex: 1 },
  line: { width: 2, backgroundColor: tones.accent.border },
  markerPlace: { position: 'absolute', top: 0, height: 2 * MARKER_Y, justifyContent: 'center' },
  marker: { paddingVertical: 2, backgroundColor: colors.page },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.accent },
  hollow: { borderWidth: 1.5, borderColor: colors.textSecondary, backgroundColor: colors.page },
});
