import { useEffect, useEffectEvent, useState } from 'react';
import type { LookAlike } from '../../../domain/audio/sameSong';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { addTracksText } from '../../../i18n/addTracks';
import { readinessText as text } from '../../../i18n/readiness';
import {
  listSongs,
  pickAudioFiles,
  type IdentifiedAudio,
  type IncomingFile,
  type SongFile,
} from '../../../music/import';
import type { LookAlikesQuestion } from '../../../shared/components/tracks/LookAlikesDialog';
import { useLongWork, type LongWork, type WorkOptions } from '../../../shared/hooks/useLongWork';
import { useQuestion, type Question } from '../../../shared/hooks/useQuestion';
import { files, isStorageFull } from '../../../shared/services/files';
import { showToast } from '../../../shared/services/toast';
import { useIsLive } from '../../../stores/liveGate';
import { recheckReadiness } from '../../../stores/music/readiness';
import { matchFiles, tryFile, type Matching, type Verdict } from '../../../stores/music/findFiles';

export type ReplaceQuestion = Question<{ track: TrackRef; song: IdentifiedAudio }, Verdict>;

export interface FileFinding extends Omit<LongWork, 'run'> {
  question: ReplaceQuestion | null;
  lookAlikes: LookAlikesQuestion | null;
  /** The result of "Find all files", if some songs are still missing. */
  matching: (Matching & { wantedCount: number }) | null;
  /** Opens the file picker. Given a list of tracks, it lets the user pick several files. */
  find: (wanted: TrackRef | TrackRef[]) => void;
}

const describeFailure = (error: unknown): string =>
  isStorageFull(error) ? text.full : (error as Error).message;

/** Lets the user pick files for tracks that cannot play. Going live stops it. */
export function useFileFinding(weddingId: string): FileFinding {
  const { run, ...work } = useLongWork(describeFailure);
  const [question, ask] = useQuestion<ReplaceQuestion['subject'], Verdict>();
  const [lookAlikes, askAboutCopies] = useQuestion<LookAlike[], LookAlike[]>();
  const [matching, setMatching] = useState<FileFinding['matching']>(null);
  const stop = useEffectEvent(work.cancel);
  useEffect(() => useIsLive.subscribe(() => stop()), []);

  async function tryOne(track: TrackRef, file: SongFile, options: WorkOptions): Promise<void> {
    const { song, verdict } = await tryFile(
      { weddingId, track, file },
      (chosen) => ask({ track, song: chosen }, options.signal),
      options,
    );
    if (verdict)
      showToast(
        verdict === 'same' ? text.found(track.title) : text.replaced(track.title, song.title),
        'success',
      );
  }

  async function search(
    wanted: TrackRef | TrackRef[],
    picked: IncomingFile[],
    options: WorkOptions,
  ): Promise<void> {
    const { songs, failures } = await listSongs(picked);
    if (!Array.isArray(wanted) && songs[0] && songs.length === 1) return tryOne(wanted, songs[0], options);
    const tracks = [wanted].flat();
    const result = await matchFiles(tracks, songs, (found) => askAboutCopies(found, options.signal), options);
    if (result.foundCount === tracks.length) showToast(text.foundAll(tracks.length), 'success');
    else setMatching({ ...result, failures: [...failures, ...result.failures], wantedCount: tracks.length });
  }

  function find(wanted: TrackRef | TrackRef[]): void {
    function start(picked: IncomingFile[]): void {
      if (picked.length === 0) return;
      setMatching(null);
      run((options) =>
        search(wanted, picked, options).finally(async () => {
          await Promise.allSettled(picked.map(files.discardOutside));
          await recheckReadiness(weddingId);
        }),
      );
    }
    pickAudioFiles({ multiple: Array.isArray(wanted) }).then(start, () =>
      showToast(addTracksText.files.pickerFailed, 'error'),
    );
  }

  return { ...work, question, lookAlikes, matching, find };
}
