import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BACKUPS_KEPT } from '../../../domain/backups/backupIndex';
import type { WeddingRecord } from '../../../domain/wedding/schemas';
import { backupsText } from '../../../i18n/backups';
import { AppText, Badge, Icon, Notice, Touchable } from '../../../shared/components';
import { sizes, spacing } from '../../../shared/constants';
import { readIndex, useBackupChanges } from '../../../stores/persistence/backupFiles';
import { useStoredQuery } from '../hooks/useStoredQuery';
import { BackupCard } from './BackupCard';

interface Props {
  id: string;
  name: string;
  isDeleted: boolean;
  startsOpen: boolean;
  onRestored: (copy: WeddingRecord) => void;
}

/** A wedding's name, which opens and closes the list of its backups. */
export function WeddingBackups({ id, name, isDeleted, startsOpen, onRestored }: Props): ReactElement {
  const [choice, setChoice] = useState<boolean>();
  const isOpen = choice ?? startsOpen;
  return (
    <View style={styles.group}>
      <Touchable
        aria-label={backupsText.backupsOf(name, isDeleted)}
        aria-expanded={isOpen}
        onPress={() => setChoice(!isOpen)}
        style={styles.heading}
      >
        <AppText variant="heading" style={styles.name}>
          {name}
        </AppText>
        <View>{isDeleted && <Badge label={backupsText.deleted} tone="error" />}</View>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />
      </Touchable>
      {isOpen && <BackupCards id={id} onRestored={onRestored} />}
    </View>
  );
}

function BackupCards({ id: weddingId, onRestored }: Pick<Props, 'id' | 'onRestored'>): ReactElement {
  const { data, isError, refetch } = useStoredQuery([weddingId, useBackupChanges()], () =>
    readIndex(weddingId),
  );
  if (isError) {
    const action = { label: backupsText.tryAgain, onPress: () => void refetch() };
    return <Notice tone="error" message={backupsText.listFailed} action={action} />;
  }
  if (!data?.entries.length)
    return <AppText tone="neutral">{data ? backupsText.none : backupsText.loading}</AppText>;
  return (
    <>
      {data.entries.slice(0, BACKUPS_KEPT).map((entry) => (
        <BackupCard
          key={`${entry.serial} ${entry.createdAt}`}
          weddingId={weddingId}
          entry={entry}
          onRestored={onRestored}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: sizes.target },
  name: { flex: 1 },
});
