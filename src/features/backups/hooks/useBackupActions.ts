import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { useRef, useState } from 'react';
import { decodeBackup, encodeBackup } from '../../../domain/backups';
import type { Backup } from '../../../domain/backups';
import { LIMITS } from '../../../domain/limits';
import type { Decoded } from '../../../domain/storedFormat';
import { backupsText } from '../../../i18n/backups';
import { pickTextDocument, saveJsonDocument } from '../../../shared/services/documents';
import { showToast } from '../../../shared/services/toast';
import { restoreAsCopy } from '../../../stores/backups/restore';
import { recheckReadiness } from '../../../stores/music/readiness';

/** Short lines, which a mail program has no reason to wrap. */
const SAVED_INDENT = 2;

type ReadBackup = () => Promise<Decoded<Backup>>;

interface BackupActions {
  /** Why the last action failed. */
  problem: string | null;
  restore: (read: ReadBackup) => void;
  save: (read: ReadBackup) => void;
  restoreFromFile: () => void;
}

export function useBackupActions(): BackupActions {
  const navigation = useNavigation();
  const [problem, setProblem] = useState<string | null>(null);
  const isBusy = useRef(false);

  async function withBackup(read: ReadBackup, act: (backup: Backup) => Promise<void> | void): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setProblem(null);
    try {
      const backup = await read();
      if (backup.ok) await act(backup.value);
      else setProblem(backupsText.unreadable[backup.reason]);
    } finally {
      isBusy.current = false;
    }
  }

  function restore(read: ReadBackup): void {
    void withBackup(read, (backup) => {
      // The backup says where its music was then, and perhaps on another device.
      void recheckReadiness(restoreAsCopy(backup).id);
      showToast(backupsText.restored, 'success');
      navigation.navigate('Weddings', { screen: 'WeddingsList' });
    });
  }

  function save(read: ReadBackup): void {
    withBackup(read, (backup) => {
      const title = backupsText.fileName(backup.payload.name, format(backup.createdAt, 'yyyy-MM-dd HHmm'));
      return saveJsonDocument(title, encodeBackup(backup, SAVED_INDENT));
    }).catch(() => setProblem(backupsText.saveFailed));
  }

  function restoreFromFile(): void {
    pickTextDocument(LIMITS.backupFileBytes).then(
      (picked) => {
        if (picked.kind === 'text') restore(async () => decodeBackup(picked.text));
        if (picked.kind === 'tooLarge') setProblem(backupsText.tooLarge(LIMITS.backupFileBytes / 1024 ** 2));
      },
      () => setProblem(backupsText.unreadable.damaged),
    );
  }

  return { problem, restore, save, restoreFromFile };
}
