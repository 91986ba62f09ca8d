import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { hasFullAccess } from '../../../domain/tiers/tiers';
import { syncText as text } from '../../../i18n/sync';
import { AppText, Button, EmptyState, Screen } from '../../../shared/components';
import { useTier } from '../../../stores/billing/entitlementStore';
import { setSyncOn } from '../../../stores/sync/syncActions';
import { useHasSynced, useSyncStatus } from '../../../stores/sync/syncState';
import { EnterCode } from '../components/EnterCode';
import { RemoveFromServer } from '../components/RemoveFromServer';
import { ShowCode } from '../components/ShowCode';
import { SyncSummary } from '../components/SyncSummary';
import { Unpair } from '../components/Unpair';

function SyncControls(): ReactElement {
  const { navigate } = useNavigation();
  const status = useSyncStatus();
  if (!hasFullAccess(useTier())) {
    const hasLapsed = status === 'paused';
    return (
      <EmptyState icon="sync-outline" {...(hasLapsed ? text.lapsed : text.locked)}>
        <Button label={text.unlock} onPress={() => navigate('Purchase')} />
        {hasLapsed && <Button variant="quiet" label={text.turnOff} onPress={() => setSyncOn(false)} />}
      </EmptyState>
    );
  }
  return status === 'off' ? (
    <EmptyState icon="sync-outline" {...text.off}>
      <Button label={text.turnOn} onPress={() => setSyncOn(true)} />
    </EmptyState>
  ) : (
    <>
      <SyncSummary />
      <ShowCode />
      <EnterCode />
      <AppText variant="detail" tone="neutral">
        {text.whatSyncs}
      </AppText>
      <Unpair />
    </>
  );
}

export function SyncScreen(): ReactElement {
  const hasSynced = useHasSynced();
  return (
    <Screen title={text.title} back>
      <SyncControls />
      {hasSynced && <RemoveFromServer />}
    </Screen>
  );
}
