import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatClock } from '../../../domain/text/clockTime';
import { rehearsalText } from '../../../i18n/live';
import { colors, sizes, spacing, tones } from '../../../shared/constants';

interface Props {
  seconds: number;
  lengthSec: number;
  onSeek: (seconds: number) => void;
}

export function SeekBar({ seconds, lengthSec, onSeek }: Props): ReactElement {
  // Freezes the value during a drag, so that playback does not move the thumb.
  const [heldAt, setHeldAt] = useState<number | null>(null);
  return (
    <Slider
      aria-label={rehearsalText.seek}
      aria-valuemin={0}
      aria-valuemax={lengthSec}
      aria-valuenow={seconds}
      aria-valuetext={formatClock(seconds * 1000)}
      value={heldAt ?? seconds}
      maximumValue={Math.max(1, lengthSec - 1)}
      tapToSeek
      onSlidingStart={() => setHeldAt(seconds)}
      onSlidingComplete={(value) => {
        onSeek(value);
        setHeldAt(null);
      }}
      minimumTrackTintColor={colors.accent}
      maximumTrackTintColor={colors.faint}
      thumbTintColor={tones.accent.text}
      style={styles.slider}
    />
  );
}

// The negative margin lets its touch target overlap the text above and below.
const styles = StyleSheet.create({
  slider: { height: sizes.target, marginVertical: -spacing.md, zIndex: 1 },
});
