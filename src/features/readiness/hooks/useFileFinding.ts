import { useEffect, useEffectEvent, useState } from 'react';
import { isSameSong } from '../../../domain/audio/sameSong';
import type { TrackRef } from '../../../domain/wedding/schemas';
import { addTracksText } from '../../../i18n/addTracks';
import { readinessText as text } from '../../../i18n/readiness';
import { pickAudioFiles, type IncomingFile } from '../../../music/import';
import { useLongWork, type LongWork, type WorkOptions } from '../../../shared/hooks/useLongWork';
import { useQuestion, type Question } from '../../../shared/hooks/useQuestion';
import { files, isStorageFull } from '../../../shared/services/files';
import { showToast } from '../../../shared/services/toast';
import { useIsLive } from '../../../stores/liveGate';
import { recheckReadiness } from '../../../stores/music/readiness';
import { matchFiles, tryFile, type Matching, type PickedSong, type Verdict } from '../utils/findFiles';

export type ReplaceQuestion = Question<{ track: TrackRef; song: PickedSong }, Verdict>;

export interface FileFinding extends Omit<LongWork, 'run'> {
  question: ReplaceQuestion | null;
  /** How "Find all files" went, if it left something over. */
  matching: (Matching & { wantedCount: number }) | null;
  find: (track: TrackRef) => void;
  findAll: (tracks: TrackRef[]) => void;
}

const describeFailure = (error: unknown): string =>
  isStorageFull(error) ? text.full : (error as Error).message;

/** Lets the user pick files for tracks that cannot play. Going live stops it. */
export function useFileFinding(weddingId: string): FileFinding {
  const { run, ...work } = useLongWork(describeFailure);
  const [question, ask] = useQuestion<ReplaceQuestion['subject'], Verdict>();
  const [matching, setMatching] = useState<FileFinding['matching']>(null);
  const stop = useEffectEvent(work.cancel);
  useEffect(() => useIsLive.subscribe(() => stop()), []);

  function withPicked(
    multiple: boolean,
    act: (picked: [IncomingFile, ...IncomingFile[]], options: WorkOptions) => Promise<void>,
  ): void {
    function start([first, ...others]: IncomingFile[]): void {
      if (!first) return;
      setMatching(null);
      run((options) =>
        act([first, ...others], options).finally(async () => {
          await Promise.allSettled([first, ...others].map(files.discardOutside));
          await recheckReadiness(weddingId);
        }),
      );
    }
    pickAudioFiles({ multiple }).then(start, () => showToast(addTracksText.files.pickerFailed, 'error'));
  }

  const find = (track: TrackRef): void =>
    withPicked(false, async ([file], options) => {
      const judge = async (song: PickedSong): Promise<Verdict | null> =>
        isSameSong(track, song) ? 'same' : ask({ track, song }, options.signal);
      const { song, verdict } = await tryFile({ weddingId, track, file }, judge, options);
      if (verdict)
        showToast(
          verdict === 'same' ? text.found(track.title) : text.replaced(track.title, song.title),
          'success',
        );
    });

  const findAll = (tracks: TrackRef[]): void =>
    withPicked(true, async (picked, options) => {
      const result = await matchFiles(tracks, picked, options);
      if (result.foundCount === tracks.length) showToast(text.foundAll(tracks.length), 'success');
      else setMatching({ ...result, wantedCount: tracks.length });
    });

  return {
    ...work,
    question,
    matching,
    findAll,
    find,
  };
}
