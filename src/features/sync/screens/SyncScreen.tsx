import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { syncText as text } from '../../../i18n/sync';
import { AppText, Button, EmptyState, Screen } from '../../../shared/components';
import { setSyncOn } from '../../../stores/sync/syncActions';
import { useSyncStatus } from '../../../stores/sync/syncState';
import { EnterCode } from '../components/EnterCode';
import { ShowCode } from '../components/ShowCode';
import { SyncSummary } from '../components/SyncSummary';
import { Unpair } from '../components/Unpair';

export function SyncScreen(): ReactElement {
  const { navigate } = useNavigation();
  const status = useSyncStatus();
  return (
    <Screen title={text.title} back>
      {status === 'locked' || status === 'off' ? (
        <EmptyState icon="sync-outline" {...text[status]}>
          {status === 'locked' ? (
            <Button label={text.unlock} onPress={() => navigate('Purchase')} />
          ) : (
            <Button label={text.turnOn} onPress={() => setSyncOn(true)} />
          )}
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
      )}
    </Screen>
  );
}
