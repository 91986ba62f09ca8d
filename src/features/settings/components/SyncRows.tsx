import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { syncText as text } from '../../../i18n/sync';
import { Row } from '../../../shared/components';
import { setSyncOn } from '../../../stores/sync/syncActions';
import { useHasSynced, useSyncStatus } from '../../../stores/sync/syncState';

export function SyncRows(): ReactElement {
  const { navigate } = useNavigation();
  const status = useSyncStatus();
  const hasSynced = useHasSynced();
  const open = (): void => navigate('Sync');
  const words = { label: text.title, detail: text.status[status] };
  if (status === 'locked') return <Row icon="sync" tone="info" {...words} onPress={open} />;
  return (
    <>
      <Row
        icon={status === 'paused' ? 'cloud-offline' : 'sync'}
        tone={status === 'paused' ? 'warning' : 'info'}
        {...words}
        toggle={{ value: status !== 'off', onChange: setSyncOn }}
      />
      {(status !== 'off' || hasSynced) && (
        <Row icon="tablet-landscape" tone="info" label={text.devices} onPress={open} />
      )}
    </>
  );
}
