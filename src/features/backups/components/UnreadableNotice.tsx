import { useState, type ReactElement } from 'react';
import type { Backup } from '../../../domain/backups/backups';
import type { Unreadable } from '../../../domain/formats/storedFormat';
import { backupsText } from '../../../i18n/backups';
import { Button, ButtonRow, Notice } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { formatDayAndTime } from '../../../shared/utils/formatDay';
import { findLatestBackup, restoreAsCopy } from '../../../stores/backups/restore';
import { setAside } from '../../../stores/persistence/storage';
import { carryOnWith } from '../../../stores/weddings/editableWedding';
import { getWedding, putWedding, useWedding, weddingIdOf } from '../../../stores/weddings/weddingsStore';
import { saveNow } from '../../../stores/persistence/writeQueue';
import { useStoredQuery } from '../hooks/useStoredQuery';

const text = backupsText.storage;

interface Props {
  storageKey: string;
  reason: Unreadable;
  onDismiss: () => void;
}

export function UnreadableNotice({ storageKey, reason, onDismiss }: Props): ReactElement | null {
  const weddingId = weddingIdOf(storageKey);
  const openCopy = useWedding(weddingId);
  const [isBusy, setIsBusy] = useState(false);
  const { data: backup, isPending } = useStoredQuery(['latest', storageKey], async () =>
    weddingId === null ? null : findLatestBackup(weddingId),
  );
  if (isPending) return null;

  async function putAway(): Promise<void> {
    // A newer version's data stays where that version will look for it.
    if (reason === 'newer') return onDismiss();
    await setAside(storageKey).catch(() => showToast(text.setAsideFailed, 'error'));
    const wedding = getWedding(weddingId ?? '');
    if (wedding) putWedding(wedding);
  }

  async function restore(latest: Backup): Promise<void> {
    setIsBusy(true);
    carryOnWith(restoreAsCopy(latest).id);
    showToast(backupsText.restored, 'success');
    // The unreadable data is set aside only once the copy is saved. Otherwise the next launch offers the backup again.
    if (await saveNow()) await putAway();
    else onDismiss();
  }

  // Sync may have fetched the wedding again, or it was open when its stored copy went bad.
  if (openCopy) {
    const action = reason === 'damaged' ? { label: text.setAside, onPress: () => void putAway() } : undefined;
    const message = `${text.kept[reason]} ${text.notSavingWedding}`;
    return <Notice tone="error" title={text.wedding(openCopy.name)} message={message} action={action} />;
  }

  const weddingAdvice = backup ? text.latestBackup(formatDayAndTime(backup.createdAt)) : text.noBackup;
  return (
    <>
      <Notice
        tone="error"
        title={weddingId === null ? text.otherData : text.wedding(backup?.payload.name ?? null)}
        message={`${text.kept[reason]} ${weddingId === null ? text.notSaving : weddingAdvice}`}
      />
      <ButtonRow>
        <Button variant="quiet" label={text.later} onPress={onDismiss} />
        {backup ? (
          <Button label={text.restoreLatest} disabled={isBusy} onPress={() => void restore(backup)} />
        ) : (
          reason === 'damaged' && <Button label={text.setAside} onPress={() => void putAway()} />
        )}
      </ButtonRow>
    </>
  );
}
