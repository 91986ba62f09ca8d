import { useEffect, useEffectEvent, useState } from 'react';
import { weddingFileText } from '../../../i18n/weddingFile';
import { useLongWork } from '../../../shared/hooks/useLongWork';
import { isStorageFull } from '../../../shared/services/files';
import { whenImported } from '../../../stores/music/fileImport';
import { packWeddingFile, planWeddingFile, type WeddingFilePlan } from '../../../stores/wedding-file/send';
import { getWedding } from '../../../stores/weddings/weddingsStore';

const text = weddingFileText.send;

interface Sending {
  plan: WeddingFilePlan | null;
  fraction: number | null;
  failure: string | null;
  isSent: boolean;
  send: () => void;
}

/**
 * Waits for any import into the wedding, then sends it. If some audio cannot be included, it stops until `send` is
 * called.
 */
export function useSending(weddingId: string): Sending {
  const { fraction, failure, run } = useLongWork((error) => (isStorageFull(error) ? text.full : text.failed));
  const [plan, setPlan] = useState<WeddingFilePlan | null>(null);
  const [share, setShare] = useState<() => Promise<void>>();

  const send = (): void =>
    run(async (options) => {
      if (share) return share();
      await whenImported(weddingId);
      const wedding = getWedding(weddingId);
      if (!wedding) throw new Error('The wedding has gone');
      const planned = plan ?? (await planWeddingFile(wedding));
      setPlan(planned);
      if (!plan && planned.leftBehind.length > 0) return;
      const handOver = await packWeddingFile(planned, options);
      if (options.signal.aborted) return;
      setShare(() => handOver);
      await handOver();
    });

  const start = useEffectEvent(send);
  useEffect(() => start(), []);
  return { plan, fraction, failure, isSent: share !== undefined, send };
}
