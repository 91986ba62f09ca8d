import { format } from 'date-fns/format';
import { useRef, useState } from 'react';
import { decodeSavedBackup, encodeBackup } from '../../../domain/backups/backups';
import type { Backup } from '../../../domain/backups/backups';
import { LIMITS } from '../../../domain/wedding/limits';
import type { WeddingRecord } from '../../../domain/wedding/schemas';
import { SAVED_INDENT, type DecodedDocument } from '../../../domain/formats/weddingDocument';
import { backupsText } from '../../../i18n/backups';
import { fileNameFrom, pickTextDocument, saveJsonDocument } from '../../../shared/services/documents';
import { describeLimit } from '../../../shared/utils/describeRules';
import { restoreAsCopy } from '../../../stores/backups/restore';

type ReadBackup = () => Promise<DecodedDocument<Backup>>;

interface BackupActions {
  /** Why the last action failed. */
  problem: string | null;
  restore: (read: ReadBackup) => void;
  save: (read: ReadBackup) => void;
  restoreFromFile: () => void;
}

export function useBackupActions(onRestored: (copy: WeddingRecord) => void): BackupActions {
  const [problem, setProblem] = useState<string | null>(null);
  const isBusy = useRef(false);

  async function withBackup(read: ReadBackup, act: (backup: Backup) => Promise<void> | void): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    setProblem(null);
    try {
      const backup = await read();
      if (backup.ok) await act(backup.value);
      else if (backup.reason === 'damaged' || backup.reason === 'newer')
        setProblem(backupsText.unreadable[backup.reason]);
      else setProblem(backupsText.overLimit(describeLimit(backup.reason)));
    } finally {
      isBusy.current = false;
    }
  }

  function restore(read: ReadBackup): void {
    void withBackup(read, (backup) => onRestored(restoreAsCopy(backup)));
  }

  function save(read: ReadBackup): void {
    withBackup(read, (backup) => {
      const ending = backupsText.fileEnding(format(backup.createdAt, 'yyyy-MM-dd HHmm'));
      return saveJsonDocument(fileNameFrom(backup.payload.name, ending), encodeBackup(backup, SAVED_INDENT));
    }).catch(() => setProblem(backupsText.saveFailed));
  }

  function restoreFromFile(): void {
    pickTextDocument(LIMITS.backupFileBytes).then(
      (picked) => {
        if (picked.kind === 'text') restore(async () => decodeSavedBackup(picked.text));
        if (picked.kind === 'tooLarge') setProblem(backupsText.tooLarge(LIMITS.backupFileBytes / 1024 ** 2));
      },
      () => setProblem(backupsText.unreadable.damaged),
    );
  }

  return { problem, restore, save, restoreFromFile };
}
