import { withPositions } from '../wedding/positions';
import { indexById } from '../wedding/records';
import type { TrackRecord, WeddingRecord } from '../wedding/schemas';
import { assemble, childRecords, isDeleted, markerTime, tombstonesOf } from './assemble';
import { changedRecords } from './compare';
import { changedValues, isTrack, RECORDING, timeOf, withTimes } from './values';
import type { AnyRecord, ChildRecord } from './values';

/** When anything in the wedding last changed. */
export const latestStamp = (wedding: WeddingRecord): string =>
  childRecords(wedding).reduce(
    (latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest),
    wedding.updatedAt,
  );

/** Fields that get a new time whenever an edit sets them, even to the value that they already had. */
type State = Partial<Pick<TrackRecord, 'isDeleted' | 'deletedWith' | 'isReplaced'>>;

/**
 * Stamps each changed value with `time`, or with 1 ms after its old time if that is later, so that the edit always
 * wins.
 */
function stamp<Item extends AnyRecord>(
  old: Item,
  edited: Item,
  time: number,
  alsoEdited: string[] = [],
): Item {
  const names = new Set([...changedValues(old, edited).map(({ name }) => name), ...alsoEdited]);
  if (names.size === 0) return old;
  return withTimes(edited, ({ name }) =>
    names.has(name) ? Math.max(time, timeOf(old, name) + 1) : timeOf(old, name),
  );
}

function stampTrack(old: TrackRecord, track: TrackRecord, time: number, state: State): TrackRecord {
  const { isDeleted: wasDeleted, deletedWith, isReplaced } = old;
  const edited = {
    ...track,
    isDeleted: wasDeleted,
    deletedWith,
    isReplaced,
    ...state,
    crossedTrim: undefined,
  };
  const changed = [...changedValues(old, edited).map(({ name }) => name), ...Object.keys(state)];
  if (changed.length === 0) return old;
  if (changed.includes('sourceId')) {
    const replacedAt = Math.max(time, timeOf(old, 'sourceId') + 1);
    return stamp(old, { ...edited, isReplaced: true }, replacedAt, [
      ...changed,
      ...RECORDING,
      'fileName',
      'isReplaced',
    ]);
  }
  // Editing the track accepts the trims that it shows, so a trim that was set aside in `crossedTrim` is overwritten.
  return stamp(old, edited, time, [...changed, ...Object.keys(old.crossedTrim ?? {})]);
}

function stampNew(record: ChildRecord, time: number): ChildRecord {
  // A copy must not inherit the state of its original.
  const state = isTrack(record) && { deletedWith: null, isReplaced: undefined, crossedTrim: undefined };
  const created = { ...record, ...state, isDeleted: undefined, times: { others: time } };
  return withTimes(created, ({ name }) => timeOf(created, name));
}

/**
 * Turns an edited wedding into one that can be merged, by setting parent ids, positions, value times and
 * tombstones. Unchanged records stay the same objects, and an edit that changes nothing returns `before` itself.
 */
export function stampChanges(before: WeddingRecord, plain: WeddingRecord, now: Date): WeddingRecord {
  const { moments, tombstones, deletions } = before;
  const after = withPositions(plain, before);
  const [shown, edited] = [
    indexById(changedRecords(before, after)),
    indexById(changedRecords(after, before)),
  ];
  const deleted = indexById(tombstonesOf(before));
  const stamped = new Map<string, ChildRecord>();

  function write(old: ChildRecord, record: ChildRecord, state: State): void {
    const time = Math.max(now.getTime(), markerTime(deletions, old.id) + 1);
    const result =
      isTrack(old) && isTrack(record)
        ? stampTrack(old, record, time, state)
        : stamp(old, { ...record, isDeleted: old.isDeleted, ...state }, time, Object.keys(state));
    if (result !== old) stamped.set(old.id, result);
  }

  // Bringing a moment back removes its delete marker. The tracks that are not brought back need `deletedWith` to stay
  // hidden.
  for (const track of tombstones.tracks)
    if (track.momentId in deletions && edited.has(track.momentId) && !edited.has(track.id))
      write(track, track, { deletedWith: track.momentId });

  for (const [id, record] of edited) {
    // If only a delete marker is left, there is no old record to compare with, so the returning one keeps its own
    // times.
    const old = shown.get(id) ?? deleted.get(id) ?? (id in deletions ? record : undefined);
    if (!old) {
      stamped.set(id, stampNew(record, now.getTime()));
      continue;
    }
    const arrives = isTrack(record) && isTrack(old) && (!shown.has(id) || old.momentId !== record.momentId);
    write(old, record, {
      ...(isDeleted(deletions, old) && { isDeleted: false }),
      ...(arrives && { deletedWith: null }),
    });
  }

  for (const [id, old] of shown) {
    if (edited.has(id)) continue;
    write(
      old,
      old,
      isTrack(old) && !edited.has(old.momentId) ? { deletedWith: old.momentId } : { isDeleted: true },
    );
  }

  const wedding = stamp(before, { ...after, moments, tombstones, deletions }, now.getTime());
  if (stamped.size === 0) return wedding;
  const added = [...stamped.values()].filter(({ id }) => !shown.has(id) && !deleted.has(id));
  return assemble(wedding, [...childRecords(before).map((old) => stamped.get(old.id) ?? old), ...added]);
}
