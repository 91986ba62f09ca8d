import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { liveText } from '../../../i18n/live';
import { colors, radii, spacing, tones } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { LiveButton } from './LiveButton';
import { LiveText } from './LiveText';

interface Props {
  live: Live;
  trouble: string;
  /** The music is about to end, and can be kept playing. */
  offersMore: boolean;
}

/** Tinted and not filled, so that it is never taken for the bold button. */
export function StageNotice({ live, trouble, offersMore }: Props): ReactElement {
  const words = [trouble, offersMore && liveText.endingSoon].filter(Boolean).join(' ');
  return (
    <View aria-live="polite" style={words ? styles.notice : styles.absent}>
      {!!words && (
        <LiveText size={13} weight="700" color={colors.onFill} numberOfLines={0} style={styles.words}>
          {words}
        </LiveText>
      )}
      {offersMore && (
        <LiveButton
          live={live}
          control="keepPlaying"
          label={liveText.keepPlaying}
          textSize={14}
          isMinor
          accent={tones.warning.text}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.xl,
    backgroundColor: tones.warning.tint,
  },
  // A screen reader announces only a region that was there before its words.
  absent: { position: 'absolute' },
  words: { flex: 1, paddingHorizontal: spacing.sm },
});
