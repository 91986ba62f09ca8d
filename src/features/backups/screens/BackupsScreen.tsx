import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { naturalOrder } from '../../../domain/text/text';
import { BACKUPS_KEPT } from '../../../domain/backups/backupIndex';
import type { WeddingRecord } from '../../../domain/wedding/schemas';
import { backupsText } from '../../../i18n/backups';
import {
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  Notice,
  Screen,
  screenContent,
} from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { showToast } from '../../../shared/services/toast';
import { listBackedUpWeddings, useBackupChanges } from '../../../stores/persistence/backupFiles';
import { useSettings } from '../../../stores/persistence/settingsStore';
import { useWeddings } from '../../../stores/weddings/weddingsStore';
import { CarryOnDialog } from '../components/CarryOnDialog';
import { WeddingBackups } from '../components/WeddingBackups';
import { useBackupActions } from '../hooks/useBackupActions';
import { useCurrentBackups } from '../hooks/useCurrentBackups';
import { useStoredQuery } from '../hooks/useStoredQuery';

/** With more weddings than this, only the active one's backups are shown at first. */
const FEW_WEDDINGS = 3;

export function BackupsScreen(): ReactElement {
  const navigation = useNavigation();
  const [copy, setCopy] = useState<WeddingRecord>();
  const current = useCurrentBackups();
  const byId = useWeddings((state) => state.byId);
  const activeId = useSettings((settings) => settings.activeWeddingId);
  const { data, isError, refetch } = useStoredQuery([useBackupChanges()], listBackedUpWeddings);

  function showWeddings(): void {
    setCopy(undefined);
    showToast(backupsText.restored, 'success');
    navigation.navigate('Weddings', { screen: 'WeddingsList', pop: true });
  }
  function onRestored(restored: WeddingRecord): void {
    const { activeWeddingId, editableWeddingId } = useSettings.getState();
    const isInUse = activeWeddingId === restored.id && (editableWeddingId ?? restored.id) === restored.id;
    if (isInUse) showWeddings();
    else setCopy(restored);
  }
  const { problem, restoreFromFile } = useBackupActions(onRestored);

  const compare = naturalOrder();
  const weddings = (data ?? [])
    .map(({ id, name }) => ({
      id,
      name: byId[id]?.name ?? name ?? backupsText.unnamedWedding,
      isDeleted: !byId[id],
    }))
    .sort((a, b) => Number(b.id === activeId) - Number(a.id === activeId) || compare(a.name, b.name));

  const header = (
    <View style={styles.header}>
      <AppText variant="detail" tone="neutral">
        {backupsText.about(BACKUPS_KEPT)}
      </AppText>
      <ButtonRow>
        {current.backUpNow && (
          <Button
            icon="time-outline"
            label={backupsText.backUpNow}
            busy={current.isBusy}
            onPress={current.backUpNow}
          />
        )}
        <Button
          variant="quiet"
          icon="folder-open-outline"
          label={backupsText.restoreFile}
          onPress={restoreFromFile}
        />
      </ButtonRow>
      {current.hasFailed && <Notice tone="error" message={backupsText.notCurrent} />}
      {problem !== null && <Notice tone="error" message={problem} />}
    </View>
  );
  const isLoading = !data || current.isCatchingUp;
  const empty = isError ? (
    <EmptyState icon="alert-circle-outline" title={backupsText.listFailed}>
      <Button label={backupsText.tryAgain} onPress={() => void refetch()} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="time-outline"
      loading={isLoading}
      title={isLoading ? backupsText.loading : backupsText.none}
      hint={isLoading ? undefined : backupsText.noneHint}
    />
  );

  return (
    <Screen title={backupsText.title} back scroll={false}>
      <FlatList
        data={current.isCatchingUp ? [] : weddings}
        contentContainerStyle={screenContent}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <WeddingBackups
            {...item}
            onRestored={onRestored}
            startsOpen={weddings.length <= FEW_WEDDINGS || item.id === activeId}
          />
        )}
      />
      {copy && <CarryOnDialog copy={copy} onClose={showWeddings} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
