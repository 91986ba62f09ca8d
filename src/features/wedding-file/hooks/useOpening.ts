import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ConfirmCopies, LookAlike } from '../../../domain/audio/sameSong';
import type { TrackRecord } from '../../../domain/wedding/schemas';
import { weddingFileText } from '../../../i18n/weddingFile';
import { ImportError } from '../../../music/import';
import type { LookAlikesQuestion } from '../../../shared/components/tracks/LookAlikesDialog';
import { useLongWork, type LongWork, type WorkOptions } from '../../../shared/hooks/useLongWork';
import { useQuestion, type Question } from '../../../shared/hooks/useQuestion';
import { pickDocument } from '../../../shared/services/documents';
import { files, isStorageFull, type OutsideFile } from '../../../shared/services/files';
import { findEditedCopy, openWeddingFile } from '../../../stores/wedding-file/open';
import { readWeddingFile, WeddingFileError } from '../../../stores/wedding-file/read';

const text = weddingFileText.refusals;

export type EarlierCopyQuestion = Question<{ name: string }, 'replace' | 'keep'>;

interface Opening extends Omit<LongWork, 'run'> {
  /** The wedding's name, once the file has been read. */
  name: string | undefined;
  question: EarlierCopyQuestion | null;
  lookAlikes: LookAlikesQuestion | null;
  choose: () => void;
}

function describeFailure(error: unknown): string {
  if (error instanceof WeddingFileError) return error.message;
  if (error instanceof ImportError) return error.reason === 'storageFull' ? text.full : error.message;
  return isStorageFull(error) ? text.full : text.unreadable;
}

/** Opens the wedding file that another app passed in. If there is none, it shows the file picker. */
export function useOpening(
  incoming: { uri: string } | undefined,
  onOpened: (id: string, damaged: TrackRecord[]) => void,
): Opening {
  const { run, ...work } = useLongWork(describeFailure);
  const [question, ask] = useQuestion<EarlierCopyQuestion['subject'], 'replace' | 'keep'>();
  const [lookAlikes, askAboutCopies] = useQuestion<LookAlike[], LookAlike[]>();
  const [name, setName] = useState<string>();

  async function open(picked: OutsideFile, options: WorkOptions): Promise<void> {
    setName(undefined);
    const file = await readWeddingFile(picked);
    setName(file.wedding.name);
    const ours = findEditedCopy(file);
    const answer = ours ? await ask({ name: ours.name }, options.signal) : 'keep';
    if (answer === null) return;
    const confirmCopies: ConfirmCopies = (found) => askAboutCopies(found, options.signal);
    const { id, damaged } = await openWeddingFile(file, answer === 'replace', { ...options, confirmCopies });
    if (!options.signal.aborted) onOpened(id, damaged);
  }

  const start = (file: OutsideFile): void =>
    run((options) => open(file, options).finally(() => files.discardOutside(file).catch(() => undefined)));

  function choose(): void {
    pickDocument().then(
      (picked) => picked && start(picked),
      (error: unknown) => run(() => Promise.reject(error)),
    );
  }

  // A file that arrives while another is being opened cancels that one, and starts once it has stopped.
  const isBusy = work.fraction !== null;
  const started = useRef<typeof incoming>(null);
  const follow = useEffectEvent(() => {
    if (started.current === incoming) return;
    if (isBusy) return work.cancel();
    started.current = incoming;
    if (incoming) start(incoming);
    else choose();
  });
  useEffect(() => follow(), [incoming, isBusy]);
  return { ...work, name, question, lookAlikes, choose };
}
