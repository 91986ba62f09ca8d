import { useEffect, useRef, useState } from 'react';
import { formatClock } from '../../../domain/clockTime';
import { audioKey, replaceAudio, withAudio } from '../../../domain/replaceAudio';
import type { TrackRef } from '../../../domain/schemas';
import { findTrimProblem } from '../../../domain/trims';
import { addTracksText } from '../../../i18n/addTracks';
import { readinessText as text } from '../../../i18n/readiness';
import { importAudioFile, pickAudioFiles, type IncomingFile } from '../../../music/import';
import { files } from '../../../shared/services/files';
import { showToast } from '../../../shared/services/toast';
import { useIsLive } from '../../../stores/live/liveGate';
import { recheckReadiness } from '../../../stores/music/readiness';
import { editWedding } from '../../../stores/weddings/weddingEdits';

interface FindFile {
  /** From 0 to 1 while a file is being imported. */
  fraction: number | null;
  failure: string | null;
  find: () => void;
}

/** Throws a message for the user if the file cannot stand in. The very same file needs no edit at all. */
async function standIn(
  weddingId: string,
  track: TrackRef,
  file: IncomingFile,
  options: Parameters<typeof importAudioFile>[1],
): Promise<void> {
  const audio = { ...(await importAudioFile(file, options)), source: 'file' } as const;
  const fitted = withAudio(track, audio);
  if (findTrimProblem(fitted))
    throw new Error(text.tooShortForTrims(file.name, formatClock(track.trimStartMs)));
  if (audioKey(audio) !== audioKey(track)) {
    const result = editWedding(weddingId, replaceAudio(track, audio));
    if (!result.ok) throw new Error(result.message);
  }
  const losesTrim = track.trimEndMs < track.durationMs && fitted.trimEndMs < track.trimEndMs;
  if (losesTrim) showToast(text.foundShorter(track.title, formatClock(audio.durationMs)), 'warning');
  else showToast(text.found(track.title), 'success');
  await recheckReadiness();
}

/** Lets the user pick a file for a track whose own has gone. Going live stops the import. */
export function useFindFile(weddingId: string, track: TrackRef): FindFile {
  const [fraction, setFraction] = useState<number | null>(null);
  const [failure, setFailure] = useState<string | null>(null);
  const importing = useRef<AbortController>(null);
  useEffect(() => useIsLive.subscribe(() => importing.current?.abort()), []);

  async function importPicked([file]: IncomingFile[]): Promise<void> {
    if (!file) return;
    const { signal } = (importing.current = new AbortController());
    setFailure(null);
    setFraction(0);
    await standIn(weddingId, track, file, { signal, onProgress: setFraction }).catch((error: Error) =>
      setFailure(error.message),
    );
    setFraction(null);
    await files.discardOutside(file).catch(() => undefined);
  }

  function find(): void {
    pickAudioFiles({ multiple: false }).then(importPicked, () =>
      setFailure(addTracksText.files.pickerFailed),
    );
  }

  return { fraction, failure, find };
}
