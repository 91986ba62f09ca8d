import { indexById } from '../wedding/records';
import type { WeddingRecord } from '../wedding/schemas';
import { childRecords, shownRecords } from './assemble';
import { changedPlan, changedValues, isSameValue, isTrack, timeOf, valuesOf } from './values';
import type { AnyRecord, ChildRecord } from './values';

/** The visible records of `wedding` that `other` does not share, compared by object identity. */
export function changedRecords(wedding: WeddingRecord, other: WeddingRecord): ChildRecord[] {
  const otherMoments = indexById(other.moments);
  return wedding.moments.flatMap((moment) => {
    const counterpart = otherMoments.get(moment.id);
    if (moment === counterpart) return [];
    const shared = new Set(counterpart?.tracks);
    return [moment, ...moment.tracks.filter((track) => !shared.has(track))];
  });
}

function isSameList<Item extends ChildRecord>(first: Item[], second: Item[]): boolean {
  const isSameItem = (item: ChildRecord, other: ChildRecord = item): boolean =>
    changedPlan(item, other).length === 0 &&
    (isTrack(item) || isTrack(other) || isSameList(item.tracks, other.tracks));
  return (
    first === second ||
    (first.length === second.length && first.every((item, index) => isSameItem(item, second[index])))
  );
}

/** Whether two weddings look and sound the same, whatever their ids and history. */
export const isSamePlan = (first: WeddingRecord, second: WeddingRecord): boolean =>
  changedPlan(first, second).length === 0 && isSameList(first.moments, second.moments);

const isSameVersion = (first: AnyRecord, second: AnyRecord): boolean =>
  first === second ||
  valuesOf(first).every(
    (value) => isSameValue(first, second, value) && timeOf(first, value.name) === timeOf(second, value.name),
  );

/** The ids of the records and markers that `after` holds, and `before` lacks or holds in another version. */
export function changedIds(before: WeddingRecord, after: WeddingRecord): string[] {
  const old = indexById([before, ...childRecords(before)]);
  const records = [after, ...childRecords(after)].filter((record) => {
    const was = old.get(record.id);
    return !was || !isSameVersion(was, record);
  });
  const markers = Object.keys(after.deletions).filter((id) => after.deletions[id] !== before.deletions[id]);
  return [...records.map(({ id }) => id), ...markers];
}

/** A partial wedding with only these records and markers, and their parents. It merges like a whole one. */
export function partOf(wedding: WeddingRecord, ids: string[]): WeddingRecord {
  const wanted = new Set(ids);
  const isWanted = ({ id }: ChildRecord): boolean => wanted.has(id);
  const { moments, tracks } = wedding.tombstones;
  return {
    ...wedding,
    moments: wedding.moments
      .map((moment) => ({ ...moment, tracks: moment.tracks.filter(isWanted) }))
      .filter((moment) => isWanted(moment) || moment.tracks.length > 0),
    tombstones: { moments: moments.filter(isWanted), tracks: tracks.filter(isWanted) },
    deletions: Object.fromEntries(Object.entries(wedding.deletions).filter(([id]) => wanted.has(id))),
  };
}

/**
 * Whether the merge overwrote an unsent edit of ours. `sent` is the server's last copy; without it, every value of
 * ours counts as unsent.
 */
export function losesEdit(
  ours: WeddingRecord,
  merged: WeddingRecord,
  sent: WeddingRecord | undefined,
): boolean {
  const kept = indexById([merged, ...shownRecords(merged)]);
  const known = indexById(sent ? [sent, ...childRecords(sent)] : []);
  return [ours, ...shownRecords(ours)].some((record) => {
    const [was, result] = [known.get(record.id), kept.get(record.id)];
    const lost = result ? changedValues(record, result) : valuesOf(record);
    return lost.some(
      ({ name, isPlanned }) =>
        (isPlanned || name === 'position') && timeOf(record, name) > (was ? timeOf(was, name) : 0),
    );
  });
}

export function removesMoment(before: WeddingRecord, after: WeddingRecord): boolean {
  const kept = indexById(after.moments);
  return before.moments.some(({ id }) => !kept.has(id));
}
