import { assignPositions } from '../wedding/positions';
import { allRecords, indexById } from '../wedding/records';
import type { Moment, TrackRef, Wedding } from '../wedding/schemas';

export type WeddingRecord = Wedding | Moment | TrackRef;

/** Children, bookkeeping, and the fields that belong to a single device. */
const NOT_CONTENT = new Set([
  'moments',
  'tracks',
  'deletions',
  'updatedAt',
  'editedAt',
  'offlineState',
  'sound',
]);

/** A stamp this near to the time of its edit stands for that time. */
export const SAME_TIME_MS = 1000;

export const contentFields = <Item extends WeddingRecord>(record: Item): (keyof Item & string)[] =>
  (Object.keys(record) as (keyof Item & string)[]).filter((key) => !NOT_CONTENT.has(key));

/** A record's own shared fields, as text that is equal exactly when they are. */
export const contentOf = (record: WeddingRecord): string =>
  JSON.stringify(record, contentFields(record).sort());

/** Like comparing `contentOf`, without the cost of making the text. */
export function hasSameFields<Item extends WeddingRecord>(first: Item, second: Item): boolean {
  const fields = contentFields(first);
  return fields.length === contentFields(second).length && fields.every((key) => first[key] === second[key]);
}

export const editTimeOf = (record: WeddingRecord): number => Date.parse(record.editedAt ?? record.updatedAt);

export function withTimes<Item extends WeddingRecord>(record: Item, stampMs: number, editTime: number): Item {
  const timed = { ...record, updatedAt: new Date(stampMs).toISOString() };
  if (Math.abs(stampMs - editTime) >= SAME_TIME_MS) timed.editedAt = new Date(editTime).toISOString();
  else if (timed.editedAt) delete timed.editedAt;
  return timed;
}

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
  const stampMs = Math.max(now.getTime(), Date.parse(latestStamp(before)) + 1);
  const stamp = new Date(stampMs).toISOString();
  const deletions = { ...before.deletions };

  function stamped<Item extends WeddingRecord>(old: Item | undefined, item: Item): Item {
    return old && contentOf(old) === contentOf(item) ? item : withTimes(item, stampMs, now.getTime());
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
  if (wedding.updatedAt === before.updatedAt) return moments === before.moments ? before : wedding;
  // "Sync this wedding" is no edit of the name or date, and must not make an old one look recent.
  const isOnlySwitched = contentOf({ ...wedding, syncEnabled: before.syncEnabled }) === contentOf(before);
  return isOnlySwitched ? withTimes(wedding, stampMs, editTimeOf(before)) : wedding;
}

function sameOrNew<Item extends object>(old: Item | undefined, item: Item): Item {
  return old && (Object.keys(item) as (keyof Item)[]).every((key) => item[key] === old[key]) ? old : item;
}
