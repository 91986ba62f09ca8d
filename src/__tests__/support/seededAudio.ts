import { createHash } from 'node:crypto';
import { allTracks } from '../../domain/wedding/records';

/** Where a fixture's track keeps its audio. */
export const seededPathOf = (title: string) => `audio/${createHash('md5').update(title).digest('hex')}.wav`;

/** The files, path to text, that make each ready fixture track in `stored` pass the check at launch. */
export function seededAudio(stored): [string, string][] {
  return Object.entries(stored)
    .flatMap(([key, value]) =>
      key.startsWith('wedding:') && value.data?.moments ? allTracks(value.data) : [],
    )
    .filter(
      ({ title, sourceId, offlineState }) => offlineState === 'ready' && sourceId === seededPathOf(title),
    )
    .flatMap(({ sourceId, durationMs, peakDbfs, gainDb, sound = null }) => {
      const record = {
        version: 3,
        durationMs,
        peakDbfs,
        gainDb,
        sound,
        copy: null,
        frames: null,
        originalPlays: true,
      };
      return [
        [sourceId, 'Not real sound'],
        [sourceId.replace('.wav', '.info.json'), JSON.stringify(record)],
      ];
    });
}
