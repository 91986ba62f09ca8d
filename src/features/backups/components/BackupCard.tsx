import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { BackupEntry } from '../../../domain/backups/backupIndex';
import type { WeddingRecord } from '../../../domain/wedding/schemas';
import { backupsText } from '../../../i18n/backups';
import { AppText, Badge, Button, ButtonRow, Card, Notice } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { formatDayAndTime } from '../../../shared/utils/formatDay';
import { readBackup } from '../../../stores/persistence/backupFiles';
import { useBackupActions } from '../hooks/useBackupActions';

interface Props {
  weddingId: string;
  entry: BackupEntry;
  onRestored: (copy: WeddingRecord) => void;
}

export function BackupCard({ weddingId, entry, onRestored }: Props): ReactElement {
  const { problem, restore, save } = useBackupActions(onRestored);
  const { createdAt, trigger, contents } = entry;
  const read = (): ReturnType<typeof readBackup> => readBackup(weddingId, entry);
  const time = formatDayAndTime(createdAt);
  const details = [backupsText.triggers[trigger]];
  if (contents) details.push(backupsText.contents(contents.moments, contents.tracks));

  return (
    <Card role="group" aria-label={`${time}, ${trigger}`} testID={`backup-${trigger}`}>
      <View style={styles.words}>
        <View style={styles.heading}>
          <AppText variant="label">{time}</AppText>
          <Badge label={trigger} tone={trigger.startsWith('preDelete') ? 'warning' : 'neutral'} />
        </View>
        <AppText variant="detail" tone="neutral">
          {details.join(' · ')}
        </AppText>
      </View>
      {problem !== null && <Notice tone="error" message={problem} />}
      <ButtonRow>
        <Button variant="quiet" label={backupsText.restore} onPress={() => restore(read)} />
        <Button variant="quiet" label={backupsText.save} onPress={() => save(read)} />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: spacing.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
});
