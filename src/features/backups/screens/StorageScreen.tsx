import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { FlatList } from 'react-native';
import { storageText as text } from '../../../i18n/storage';
import { Button, Dialog, EmptyState, Row, Screen, screenContent } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { measureStorage } from '../../../stores/backups/storageUse';
import { StorageCard } from '../components/StorageCard';
import { useStoredQuery } from '../hooks/useStoredQuery';
import { storageItems, type Removal } from '../storageItems';

export function StorageScreen(): ReactElement {
  const { data, isError, refetch } = useStoredQuery(['storage'], measureStorage);
  const [removal, setRemoval] = useState<Removal>();
  const [isRemoving, setIsRemoving] = useState(false);
  // Measures again on focus, since this screen stays mounted while the user deletes a wedding in the Weddings tab.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  async function remove({ run }: Removal, bytesBefore: number): Promise<void> {
    setIsRemoving(true);
    const failure = await run().then(
      (obstacle) => obstacle && text.obstacles[obstacle],
      () => text.removeFailed,
    );
    const after = (await refetch()).data?.bytes ?? bytesBefore;
    showToast(failure || text.removed(bytesBefore - after), failure ? 'error' : 'success');
    setIsRemoving(false);
    setRemoval(undefined);
  }

  if (!data) {
    return (
      <Screen title={text.title} back>
        <EmptyState
          icon="alert-circle-outline"
          loading={!isError}
          title={isError ? text.failed : text.measuring}
        >
          {isError && <Button label={text.tryAgain} onPress={() => void refetch()} />}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={text.title} back scroll={false}>
      <FlatList
        data={storageItems(data)}
        contentContainerStyle={screenContent}
        ListHeaderComponent={
          <Row icon="server" tone="info" label={text.total(data.bytes)} detail={text.about} />
        }
        renderItem={({ item }) => <StorageCard item={item} onRemove={setRemoval} />}
      />
      {removal && (
        <Dialog
          destructive
          busy={isRemoving}
          title={removal.title}
          message={removal.message}
          confirmLabel={removal.label}
          onConfirm={() => void remove(removal, data.bytes)}
          onCancel={() => setRemoval(undefined)}
        />
      )}
    </Screen>
  );
}
