import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { syncText as text } from '../../../i18n/sync';
import { AppText, Icon, Touchable } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';
import { useSyncStatus } from '../../../stores/sync/syncState';

/** Says that the other devices are not getting these edits, and leads to the reason. */
export function SyncPausedBar(): ReactElement | null {
  const { navigate } = useNavigation();
  if (useSyncStatus() !== 'paused') return null;
  return (
    <Touchable
      aria-label={text.status.paused}
      onPress={() => navigate('Tabs', { screen: 'Settings', params: { screen: 'Sync', initial: false } })}
      style={styles.bar}
    >
      <Icon name="cloud-offline" size={18} color={tones.warning.text} />
      <AppText variant="label" tone="warning" maxFontSizeMultiplier={1.4}>
        {text.status.paused}
      </AppText>
      <Icon name="chevron-forward" size={16} color={tones.warning.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    backgroundColor: tones.warning.tint,
  },
});
