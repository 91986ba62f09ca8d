import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sourcesText as text } from '../../../i18n/sources';
import { AppText, Button } from '../../../shared/components';
import { colors, spacing } from '../../../shared/constants';
import type { Audition } from '../hooks/useAudition';

/** Sits below the list, so that Stop stays visible when the track is scrolled or filtered out of view. */
export function AuditionBar({ track, isWaiting, stop }: Audition): ReactElement | null {
  if (!track) return null;
  return (
    <View style={styles.bar}>
      <View aria-live="polite" style={styles.words}>
        <AppText variant="label" numberOfLines={2}>
          {(isWaiting ? text.preparingPreview : text.previewing)(track.title)}
        </AppText>
      </View>
      <Button
        variant="quiet"
        icon="stop"
        label={text.stop}
        accessibilityLabel={text.stopAnyPreview}
        onPress={stop}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  words: { flex: 1 },
});
