import { assignPositions } from './positions';
import { allRecords, indexById } from './records';
import type { Moment, TrackRef, Wedding } from './schemas';

/** Children, bookkeeping, and the fields that belong to a single device. */
const NOT_CONTENT = new Set(['moments', 'tracks', 'deletions', 'updatedAt', 'offlineState', 'sound']);

/** A record's own shared fields, as text that is equal exactly when they are. */
export const contentOf = (record: Wedding | Moment | TrackRef): string =>
  JSON.stringify(
    record,
    Object.keys(record)
      .filter((key) => !NOT_CONTENT.has(key))
      .sort(),
  );

/** When anything in the wedding last changed. */
export function latestStamp(wedding: Wedding): string {
  const stamps = allRecords(wedding).map((record) => record.updatedAt);
  return [...stamps, ...Object.values(wedding.deletions)].reduce(
    (latest, stamp) => (stamp > latest ? stamp : latest),
    wedding.updatedAt,
  );
}

/**
 * Completes a plain edit with parents, positions, times and delete markers. Untouched records keep their
 * identity, and an edit that changes nothing returns `before` itself.
 */
export function stampChanges(before: Wedding, after: Wedding, now: Date): Wedding {
  // Later than anything seen, so an edit wins over what it replaced even on a slow clock.
  const stamp = new Date(Math.max(now.getTime(), Date.parse(latestStamp(before)) + 1)).toISOString();
  const deletions = { ...before.deletions };

  function stamped<Item extends Wedding | Moment | TrackRef>(old: Item | undefined, item: Item): Item {
    return old && contentOf(old) === contentOf(item) ? item : { ...item, updatedAt: stamp };
  }

  function stampList<Item extends Moment | TrackRef>(
    oldItems: Item[],
    items: Item[],
    complete: (item: Item, old: Item | undefined) => Item,
  ): Item[] {
    if (items === oldItems) return oldItems;
    const oldById = indexById(oldItems);
    const kept = indexById(items);
    for (const { id } of oldItems) if (!kept.has(id)) deletions[id] = stamp;
    const positions = assignPositions(items.map((item) => oldById.get(item.id)?.position ?? null));
    const result = items.map((item, index) => {
      const old = oldById.get(item.id);
      const position = positions[index] ?? 0;
      if (item === old && position === old.position) return old;
      return sameOrNew(old, stamped(old, complete({ ...item, position }, old)));
    });
    return result.length === oldItems.length && result.every((item, i) => item === oldItems[i])
      ? oldItems
      : result;
  }

  const moments = stampList(before.moments, after.moments, (moment, old) => ({
    ...moment,
    weddingId: before.id,
    tracks: stampList(old?.tracks ?? [], moment.tracks, (track) => ({ ...track, momentId: moment.id })),
  }));
  const wedding = stamped(before, { ...after, moments, deletions });
  return moments === before.moments && wedding.updatedAt === before.updatedAt ? before : wedding;
}

function sameOrNew<Item extends object>(old: Item | undefined, item: Item): Item {
  return old && (Object.keys(item) as (keyof Item)[]).every((key) => item[key] === old[key]) ? old : item;
}
