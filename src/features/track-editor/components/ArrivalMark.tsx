import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText } from '../../../shared/components';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import { toSeconds } from '../utils/trimText';
import { FLAG_HEIGHT } from './Playhead';

interface Props {
  x: number;
  /** The waveform's width. */
  width: number;
  walkMs: number;
}

/** Where the walk ends. Its label stands on the side with more room. */
export function ArrivalMark({ x, width, walkMs }: Props): ReactElement {
  const side =
    x < width / 2 ? { left: x - 1, borderLeftWidth: 2 } : { right: width - x - 1, borderRightWidth: 2 };
  return (
    <View style={[styles.mark, side]}>
      <AppText variant="caption" maxFontSizeMultiplier={1.2} style={styles.label}>
        {trackEditorText.arrive.mark(toSeconds(walkMs))}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    top: FLAG_HEIGHT,
    bottom: 0,
    justifyContent: 'flex-end',
    borderColor: tones.info.text,
  },
  label: {
    margin: spacing.xs,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.sm,
    overflow: 'hidden',
    backgroundColor: tones.info.text,
    color: colors.page,
    fontWeight: '700',
  },
});
