import type { z } from 'zod';
import { allRecords, indexById } from '../wedding/records';
import { momentSchema, trackSchema, weddingSchema } from '../wedding/schemas';
import type { Wedding } from '../wedding/schemas';
import { hasSameFields, type WeddingRecord } from './stamps';

export const isSynced = (wedding: Wedding): boolean => wedding.syncEnabled && !wedding.isDemo;

/** The fields that format 1 lacks, each with the value that its absence stands for. */
export const ADDED_FIELDS: Record<string, unknown> = Object.fromEntries(
  [weddingSchema, momentSchema, trackSchema]
    .flatMap(({ shape }) => Object.entries<z.ZodType>(shape))
    .flatMap(([name, field]) => (field.def.type === 'default' ? [[name, field.parse(undefined)]] : [])),
);

export const mapRecords = (
  wedding: Wedding,
  change: <Item extends WeddingRecord>(record: Item) => Item,
): Wedding => ({
  ...change(wedding),
  moments: wedding.moments.map((moment) => ({ ...change(moment), tracks: moment.tracks.map(change) })),
});

/** Without what belongs to one device, which is neither sent nor taken. */
export const toShared = (wedding: Wedding): Wedding =>
  mapRecords(wedding, (record) =>
    'offlineState' in record ? { ...record, offlineState: 'missing', sound: null } : record,
  );

/** The ids of the records and delete markers that `after` holds and `before` does not hold the same. */
export function changedIds(before: Wedding, after: Wedding): string[] {
  const old = indexById(allRecords(before));
  const records = allRecords(after).filter((record) => {
    const was = old.get(record.id);
    return was?.updatedAt !== record.updatedAt || !hasSameFields(was, record);
  });
  const markers = Object.keys(after.deletions).filter((id) => after.deletions[id] !== before.deletions[id]);
  return [...records.map(({ id }) => id), ...markers];
}

/** Whether two copies agree in everything that syncs: content, stamps and delete markers. */
export const isSameVersion = (first: Wedding, second: Wedding): boolean =>
  changedIds(first, second).length === 0 && changedIds(second, first).length === 0;

/** Some records and markers, inside their parents. A merge takes it like any copy, since only a marker deletes. */
export function partOf(wedding: Wedding, ids: string[]): Wedding {
  const wanted = new Set(ids);
  return {
    ...wedding,
    moments: wedding.moments
      .map((moment) => ({ ...moment, tracks: moment.tracks.filter(({ id }) => wanted.has(id)) }))
      .filter(({ id, tracks }) => wanted.has(id) || tracks.length > 0),
    deletions: Object.fromEntries(Object.entries(wedding.deletions).filter(([id]) => wanted.has(id))),
  };
}
