import { audioKey } from '../audio/replaceAudio';
import type { Moment, TrackRef, Wedding } from '../wedding/schemas';
import { contentOf, hasSameFields, type WeddingRecord } from './stamps';

/** Makes one record of two versions. Its children and this device's own fields are dealt with afterwards. */
export type MergeRecord = <Item extends WeddingRecord>(ours: Item, theirs: Item) => Item;

/** Equal times are settled by content, so that both sides choose the same record. */
export const lastWritten: MergeRecord = (ours, theirs) => {
  if (ours.updatedAt !== theirs.updatedAt) return ours.updatedAt > theirs.updatedAt ? ours : theirs;
  return hasSameFields(ours, theirs) || contentOf(ours) >= contentOf(theirs) ? ours : theirs;
};

/**
 * Merges two copies of one wedding record by record; by last write, any order of merges ends the same. A delete
 * is final, since ids are never reused. A track keeps our `offlineState` and `sound` while it plays our audio.
 */
export function mergeWeddings(ours: Wedding, theirs: Wedding, mergeRecord = lastWritten): Wedding {
  const deletions = { ...ours.deletions };
  for (const [id, stamp] of Object.entries(theirs.deletions)) {
    if (stamp > (deletions[id] ?? '')) deletions[id] = stamp;
  }

  function mergeLists<Item extends Moment | TrackRef>(
    items: Item[],
    mergePair: (first: Item, second: Item) => Item,
  ): Item[] {
    const merged = new Map<string, Item>();
    for (const item of items) {
      if (item.id in deletions) continue;
      const first = merged.get(item.id);
      merged.set(item.id, first ? mergePair(first, item) : item);
    }
    return [...merged.values()].sort((a, b) => a.position - b.position || (a.id < b.id ? -1 : 1));
  }

  const moments = mergeLists([...ours.moments, ...theirs.moments], (first, second) => ({
    ...mergeRecord(first, second),
    tracks: [...first.tracks, ...second.tracks],
  })).map((moment) => ({
    ...moment,
    tracks: mergeLists(moment.tracks, (first, second) => {
      const track = mergeRecord(first, second);
      const { offlineState, sound } = audioKey(track) === audioKey(first) ? first : second;
      return { ...track, offlineState, sound };
    }),
  }));
  return { ...mergeRecord(ours, theirs), moments, deletions };
}
