import type { Moment, TrackRef, Wedding } from './schemas';
import { contentOf } from './stamps';

/** Equal times are settled by content, so that both sides choose the same record. */
function lastWritten<Item extends Wedding | Moment | TrackRef>(ours: Item, theirs: Item): Item {
  if (ours.updatedAt !== theirs.updatedAt) return ours.updatedAt > theirs.updatedAt ? ours : theirs;
  return contentOf(ours) >= contentOf(theirs) ? ours : theirs;
}

/**
 * Merges two copies of one wedding record by record; any order of merges ends the same. A delete is
 * final, since ids are never reused. Each track that `ours` has keeps our `offlineState` and `sound`.
 */
export function mergeWeddings(ours: Wedding, theirs: Wedding): Wedding {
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
    ...lastWritten(first, second),
    tracks: [...first.tracks, ...second.tracks],
  })).map((moment) => ({
    ...moment,
    tracks: mergeLists(moment.tracks, (first, second) => ({
      ...lastWritten(first, second),
      offlineState: first.offlineState,
      sound: first.sound,
    })),
  }));
  return { ...lastWritten(ours, theirs), moments, deletions };
}
