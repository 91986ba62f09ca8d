import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Moment } from '../../../domain/wedding/schemas';
import { startTimes } from '../../../playback/schedule';
import { describeStart } from '../../../shared/utils/describeTime';
import { LiveText } from './LiveText';

/** A moment's time of day, if it is known. */
export function StartsAt({ moments, index }: { moments: Moment[]; index: number }): ReactElement | null {
  const start = useMemo(() => startTimes(moments), [moments])[index];
  if (!start) return null;
  return (
    <LiveText size={14} weight="700" style={styles.time}>
      {describeStart(start)}
    </LiveText>
  );
}

const styles = StyleSheet.create({ time: { flexShrink: 0 } });
