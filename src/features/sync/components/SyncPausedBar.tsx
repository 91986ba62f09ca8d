import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { syncText as text } from '../../../i18n/sync';
import { StatusStrip } from '../../../shared/components';
import { useSyncStatus } from '../../../stores/sync/syncState';

/** Says that the other devices are not getting these edits, and leads to the reason. */
export function SyncPausedBar(): ReactElement | null {
  const { navigate } = useNavigation();
  if (useSyncStatus() !== 'paused') return null;
  return (
    <StatusStrip
      label={text.status.paused}
      icon="cloud-offline"
      tone="warning"
      onPress={() => navigate('Tabs', { screen: 'Settings', params: { screen: 'Sync', initial: false } })}
    />
  );
}
