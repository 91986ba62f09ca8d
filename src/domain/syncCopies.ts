import { allRecords, indexById } from './records';
import type { OfflineState, TrackRef, Wedding } from './schemas';
import { contentOf } from './stamps';

export const isSynced = (wedding: Wedding): boolean => wedding.syncEnabled && !wedding.isDemo;

export const withOfflineStates = (wedding: Wedding, stateOf: (track: TrackRef) => OfflineState): Wedding => ({
  ...wedding,
  moments: wedding.moments.map((moment) => ({
    ...moment,
    tracks: moment.tracks.map((track) => {
      const offlineState = stateOf(track);
      return offlineState === track.offlineState ? track : { ...track, offlineState };
    }),
  })),
});

/** What the server gets. `offlineState` is one device's own, so every track carries the same value. */
export const toShared = (wedding: Wedding): Wedding => withOfflineStates(wedding, () => 'missing');

/** Whether two copies agree in everything that syncs: content, times and delete markers. */
export function isSameVersion(first: Wedding, second: Wedding): boolean {
  const [ours, theirs] = [indexById(allRecords(first)), allRecords(second)];
  const markers = Object.entries(first.deletions);
  return (
    ours.size === theirs.length &&
    markers.length === Object.keys(second.deletions).length &&
    markers.every(([id, stamp]) => second.deletions[id] === stamp) &&
    theirs.every((record) => {
      const own = ours.get(record.id);
      return own?.updatedAt === record.updatedAt && contentOf(own) === contentOf(record);
    })
  );
}
