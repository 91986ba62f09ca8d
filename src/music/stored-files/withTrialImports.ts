import { holdingStoredAudio, importAudioFile } from '../import';
import { hashOf, listStoredHashes, removeStoredAudio } from '.';

export type TrialAudio = Awaited<ReturnType<typeof importAudioFile>>;

export interface Trial {
  importFile: typeof importAudioFile;
  keep: (audio: TrialAudio) => void;
}

/** For imports that may turn out unwanted. When `work` ends, what it brought in and did not keep is removed. */
export function withTrialImports<Result>(work: (trial: Trial) => Promise<Result>): Promise<Result> {
  return holdingStoredAudio(async () => {
    const kept = await listStoredHashes();
    const imported: string[] = [];
    try {
      return await work({
        async importFile(file, options) {
          const audio = await importAudioFile(file, options);
          imported.push(hashOf(audio.sourceId));
          return audio;
        },
        keep: ({ sourceId }) => void kept.add(hashOf(sourceId)),
      });
    } finally {
      // What cannot be removed now goes with the clean-up at the next launch.
      const unwanted = imported.filter((hash) => !kept.has(hash));
      if (unwanted.length > 0) await removeStoredAudio(async () => unwanted).catch(() => undefined);
    }
  });
}
