import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { BACKUPS_KEPT } from '../../../domain/backupIndex';
import { backupsText } from '../../../i18n/backups';
import { AppText, Button, EmptyState, Notice, Screen, screenContent } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { listBackedUpWeddings, useBackupsMade } from '../../../stores/backups/backupFiles';
import { useSettings } from '../../../stores/persistence/settingsStore';
import { useWeddings } from '../../../stores/weddings/weddingsStore';
import { WeddingBackups } from '../components/WeddingBackups';
import { useBackupActions } from '../hooks/useBackupActions';
import { useStoredQuery } from '../hooks/useStoredQuery';

/** With more weddings than this, only the active one's backups are shown at first. */
const FEW_WEDDINGS = 3;

export function BackupsScreen(): ReactElement {
  const { problem, restoreFromFile } = useBackupActions();
  const byId = useWeddings((state) => state.byId);
  const activeId = useSettings((settings) => settings.activeWeddingId);
  const { data, isError, refetch } = useStoredQuery([useBackupsMade()], listBackedUpWeddings);

  const weddings = (data ?? [])
    .map(({ id, name }) => ({
      id,
      name: byId[id]?.name ?? name ?? backupsText.unnamedWedding,
      isDeleted: !byId[id],
    }))
    .sort(
      (a, b) =>
        Number(b.id === activeId) - Number(a.id === activeId) ||
        a.name.localeCompare(b.name, undefined, { numeric: true }),
    );

  const header = (
    <View style={styles.header}>
      <AppText variant="detail" tone="neutral">
        {backupsText.about(BACKUPS_KEPT)}
      </AppText>
      <Button
        variant="quiet"
        icon="folder-open-outline"
        label={backupsText.restoreFile}
        onPress={restoreFromFile}
      />
      {problem !== null && <Notice tone="error" message={problem} />}
    </View>
  );
  const empty = isError ? (
    <EmptyState icon="alert-circle-outline" title={backupsText.listFailed}>
      <Button label={backupsText.tryAgain} onPress={() => void refetch()} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="time-outline"
      loading={!data}
      title={data ? backupsText.none : backupsText.loading}
      hint={data && backupsText.noneHint}
    />
  );

  return (
    <Screen title={backupsText.title} back scroll={false}>
      <FlatList
        data={weddings}
        contentContainerStyle={screenContent}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        renderItem={({ item }) => (
          <WeddingBackups {...item} startsOpen={weddings.length <= FEW_WEDDINGS || item.id === activeId} />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
