import { lastWritten, mergeWeddings, type MergeRecord } from './merge';
import { allRecords, indexById } from '../wedding/records';
import { audioKey } from '../audio/replaceAudio';
import { trackSchema, type Wedding } from '../wedding/schemas';
import { contentFields, editTimeOf, hasSameFields, latestStamp, SAME_TIME_MS, withTimes } from './stamps';
import type { WeddingRecord } from './stamps';
import { ADDED_FIELDS } from './syncCopies';

export interface Meeting {
  ours: Wedding;
  theirs: Wedding;
  /** The server's copy as this device last saw it, which tells who has changed what. */
  base?: Wedding;
  /** `ours` last synced in format 1, so it has never seen the values of the fields added since. */
  wasFormat1?: boolean;
  /** When a record of each side was edited, on one clock. */
  ourTime: (record: WeddingRecord) => number;
  theirTime: (record: WeddingRecord) => number;
}

type Fields = Partial<Record<string, unknown>>;

const recordsOf = (wedding: Wedding | undefined): Map<string, WeddingRecord> =>
  indexById(wedding ? allRecords(wedding) : []);

/** `later`, with the fields that only `earlier` has changed since they were `was`. */
function combine<Item extends WeddingRecord>(later: Item, earlier: Item, was: Fields): Item {
  const combined = { ...later };
  for (const field of contentFields(earlier))
    if (later[field] === was[field]) combined[field] = earlier[field];
  if (!('sourceId' in later && 'sourceId' in earlier)) return combined;
  // A title or trim made for one recording does not fit another, and two sound trims can cross.
  return audioKey(later) === audioKey(earlier) && trackSchema.safeParse(combined).success ? combined : later;
}

/**
 * Lays the fields that this device changed over the server's copy. Where both changed one field, the later edit
 * wins. Whatever differs from `theirs` in the result is stamped later, so the server's last-write rule takes it.
 */
export function reconcile({ ours, theirs, base, wasFormat1, ourTime, theirTime }: Meeting): Wedding {
  const baseRecords = recordsOf(base);
  const stampMs = Math.max(...[ours, theirs].map((wedding) => Date.parse(latestStamp(wedding)))) + 1;

  const mergeRecord: MergeRecord = (our, their) => {
    if (hasSameFields(our, their)) return lastWritten(our, their);
    const was = baseRecords.get(our.id);
    const haveBothChanged = !was || (our.updatedAt > was.updatedAt && their.updatedAt > was.updatedAt);
    const isTie = our.updatedAt === their.updatedAt;
    if (!haveBothChanged && !isTie) return lastWritten(our, their);

    const lead = haveBothChanged ? ourTime(our) - theirTime(their) : 0;
    const isOursLater = Math.abs(lead) < SAME_TIME_MS ? lastWritten(our, their) === our : lead > 0;
    // One version in two forms has passed through format 1 on one side.
    const known = was && haveBothChanged ? was : isTie || wasFormat1 ? ADDED_FIELDS : {};
    const merged = isOursLater ? combine(our, their, known) : combine(their, our, known);
    const isTheirs = hasSameFields(merged, their) && their.updatedAt >= our.updatedAt;
    return isTheirs ? their : withTimes(merged, stampMs, editTimeOf(our));
  };
  return mergeWeddings(ours, theirs, mergeRecord);
}

/** Whether `merged` lacks something that `side` changed since `base`, or with no base, anything that it holds. */
export function losesEdit(side: Wedding, merged: Wedding, base: Wedding | undefined): boolean {
  const [baseRecords, kept] = [recordsOf(base), recordsOf(merged)];
  return allRecords(side).some((record) => {
    const was = baseRecords.get(record.id);
    if (was && record.updatedAt <= was.updatedAt) return false;
    const [edited, before, after]: Fields[] = [record, was ?? ADDED_FIELDS, kept.get(record.id) ?? {}];
    return contentFields(record).some(
      (field) => edited?.[field] !== before?.[field] && edited?.[field] !== after?.[field],
    );
  });
}
