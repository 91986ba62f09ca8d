import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { rehearsalText } from '../../../i18n/live';
import { SliderBar } from '../../../shared/components';
import { spacing } from '../../../shared/constants';

/** At most this many presses of an arrow key cross the bar, however long the moment. */
const STEPS = 200;

interface Props {
  seconds: number;
  lengthSec: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ seconds, lengthSec, onSeek }: Props): ReactElement {
  // During a drag the thumb follows the finger, not the music.
  const [heldAt, setHeldAt] = useState<number | null>(null);
  const value = heldAt ?? seconds;
  const max = Math.max(1, lengthSec - 1);
  return (
    <SliderBar
      label={rehearsalText.seek}
      value={value}
      valueText={formatClock(value * 1000)}
      min={0}
      max={max}
      step={Math.ceil(max / STEPS)}
      onChange={setHeldAt}
      onCommit={(chosen) => {
        onSeek(chosen);
        setHeldAt(null);
      }}
      style={styles.slider}
    />
  );
}

// The negative margin lets its touch target overlap the text above and below.
const styles = StyleSheet.create({
  slider: { marginVertical: -spacing.md, zIndex: 1 },
});
