import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { backupsText } from '../../../i18n/backups';
import { showToast } from '../../../shared/services/toast';
import { backUpWedding } from '../../../stores/persistence/backupFiles';
import { backUpChangesNow } from '../../../stores/backups/useAutomaticBackups';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';

interface CurrentBackups {
  /** True while pending backups are being written, when the list would be out of date. */
  isCatchingUp: boolean;
  isBusy: boolean;
  hasFailed: boolean;
  /** Left out when no wedding is open that can be backed up. */
  backUpNow?: () => void;
}

/** Writes any pending automatic backups when the screen opens, so that each wedding's newest backup is current. */
export function useCurrentBackups(): CurrentBackups {
  const wedding = useActiveWedding();
  const [state, setState] = useState<'catchingUp' | 'busy' | 'idle' | 'failed'>('catchingUp');
  useFocusEffect(
    useCallback(() => {
      setState('catchingUp');
      void backUpChangesNow().then((isDone) => setState(isDone ? 'idle' : 'failed'));
    }, []),
  );

  async function backUpNow(): Promise<void> {
    if (!wedding) return;
    setState('busy');
    try {
      await backUpWedding(wedding, 'manual');
      showToast(backupsText.backedUp(wedding.name), 'success');
      setState('idle');
    } catch {
      setState('failed');
    }
  }

  return {
    isCatchingUp: state === 'catchingUp',
    isBusy: state === 'busy',
    hasFailed: state === 'failed',
    backUpNow: wedding && !wedding.isDemo ? () => void backUpNow() : undefined,
  };
}
