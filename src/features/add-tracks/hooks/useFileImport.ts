import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { addTracks } from '../../../domain/changes';
import { newTrack } from '../../../domain/records';
import { addTracksText } from '../../../i18n/addTracks';
import { importAudioFile, pickAudioFiles, type IncomingFile } from '../../../music/import';
import { files } from '../../../shared/services/files';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { recheckReadiness } from '../../../stores/music/readiness';
import { editWedding } from '../../../stores/weddings/weddingEdits';
import type { TabProps } from '../types';

const text = addTracksText.files;

export interface FileImport {
  progress: { fileName: string; index: number; count: number; fraction: number } | null;
  /** How the last batch went, if some of it was refused. */
  outcome: { addedCount: number; failures: string[] } | null;
  choose: () => void;
  stop: () => void;
}

/** Picks files and adds them to a moment one by one. Leaving the screen stops it, so it never runs in Live Mode. */
export function useFileImport({ weddingId, momentId }: TabProps): FileImport {
  const navigation = useNavigation();
  const [progress, setProgress] = useState<FileImport['progress']>(null);
  const [outcome, setOutcome] = useState<FileImport['outcome']>(null);
  const batch = useRef<AbortController>(null);
  useEffect(() => () => batch.current?.abort(), []);

  async function addFile(
    file: IncomingFile,
    signal: AbortSignal,
    onProgress: (fraction: number) => void,
  ): Promise<void> {
    const audio = await importAudioFile(file, { signal, onProgress });
    const result = editWedding(
      weddingId,
      addTracks(momentId, [newTrack(newId(), { ...audio, source: 'file' })]),
    );
    if (!result.ok) throw new Error(text.notAdded(file.name, result.message));
  }

  async function addFiles(picked: IncomingFile[]): Promise<void> {
    const { signal } = (batch.current = new AbortController());
    const failures: string[] = [];
    let addedCount = 0;
    setOutcome(null);
    for (const [index, file] of picked.entries()) {
      const report = (fraction: number): void =>
        setProgress({ fileName: file.name, index, count: picked.length, fraction });
      try {
        report(0);
        await addFile(file, signal, report);
        addedCount += 1;
      } catch (error) {
        if (!signal.aborted) failures.push((error as Error).message);
      }
      await files.discardOutside(file).catch(() => undefined);
    }
    setProgress(null);
    // One of these may be the file that another track was missing.
    void recheckReadiness(weddingId);
    if (failures.length > 0) setOutcome({ addedCount, failures });
    if (signal.aborted) showToast(text.stopped(addedCount));
    else if (failures.length === 0) navigation.goBack();
  }

  function choose(): void {
    pickAudioFiles({ multiple: true }).then(
      (picked) => (picked.length > 0 ? addFiles(picked) : undefined),
      () => setOutcome({ addedCount: 0, failures: [text.pickerFailed] }),
    );
  }

  return { progress, outcome, choose, stop: () => batch.current?.abort() };
}
