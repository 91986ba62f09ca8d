import { useEffect, useEffectEvent, useState } from 'react';
import type { ConfirmCopies, LookAlike } from '../../../domain/audio/sameSong';
import type { TrackRecord } from '../../../domain/wedding/schemas';
import { weddingFileText } from '../../../i18n/weddingFile';
import { ImportError } from '../../../music/import';
import type { LookAlikesQuestion } from '../../../shared/components/LookAlikesDialog';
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

/** Opens the picker at once, and then the file that is chosen. */
export function useOpening(onOpened: (id: string, damaged: TrackRecord[]) => void): Opening {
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

  function choose(): void {
    pickDocument().then(
      (picked) =>
        picked &&
        run((options) =>
          open(picked, options).finally(() => files.discardOutside(picked).catch(() => undefined)),
        ),
      (error: unknown) => run(() => Promise.reject(error)),
    );
  }

  const start = useEffectEvent(choose);
  useEffect(() => start(), []);
  return { ...work, name, question, lookAlikes, choose };
}
