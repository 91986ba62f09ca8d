import { audioKey } from '../audio/audioKey';
import { withAudio } from '../audio/replaceAudio';
import { shownRecords, tombstonesOf } from '../merge/assemble';
import { changedRecords } from '../merge/compare';
import { changedPlan, changedValues, fieldsOf, isTrack, RECORDING } from '../merge/values';
import type { AnyRecord, ChildRecord } from '../merge/values';
import { byPosition } from '../wedding/positions';
import { indexById } from '../wedding/records';
import type { MomentRecord, WeddingRecord } from '../wedding/schemas';

export interface Edit {
  before: WeddingRecord;
  after: WeddingRecord;
}

/** Ignores length and gain, which the app itself updates when an Original is downloaded. */
function isEditedSince(added: ChildRecord, current: ChildRecord): boolean {
  if (!isTrack(added) || !isTrack(current)) return changedPlan(added, current).length > 0;
  if (added.momentId !== current.momentId || audioKey(added) !== audioKey(current)) return true;
  return changedPlan(withAudio(added, current), current).length > 0;
}

function nest(records: ChildRecord[]): MomentRecord[] {
  records.sort(byPosition);
  const moments = indexById<MomentRecord>(
    records.flatMap((record) => (isTrack(record) ? [] : { ...record, tracks: [] })),
  );
  for (const record of records) if (isTrack(record)) moments.get(record.momentId)?.tracks.push(record);
  return [...moments.values()];
}

/**
 * Reverts one edit in the wedding as it is now. Anything that has been changed elsewhere since is kept, and
 * `onSkipped` is called.
 */
export function revertEdit(
  { before, after }: Edit,
  wedding: WeddingRecord,
  onSkipped: () => void,
): WeddingRecord {
  const [was, became] = [indexById(changedRecords(before, after)), indexById(changedRecords(after, before))];
  const [current, tombstones] = [indexById(shownRecords(wedding)), indexById(tombstonesOf(wedding))];
  const tombstonesThen = indexById(tombstonesOf(after));
  const records = new Map(current);

  function revert<Item extends AnyRecord>(old: Item, edited: Item, now: Item): Item {
    const changed = changedValues(old, edited).filter(
      ({ name, isPlanned }) => isPlanned || name === 'position',
    );
    const since = changedValues(edited, now).map(({ name }) => name);
    // A title or trim must not pass from one recording to another.
    const isReplaced = since.includes('sourceId') || changed.some(({ name }) => name === 'sourceId');
    const keepsRecording = isReplaced && isTrack(edited) && isTrack(now) && isEditedSince(edited, now);
    const reverted = changed.filter(({ name }) =>
      isReplaced && RECORDING.has(name) ? !keepsRecording : !since.includes(name),
    );
    if (reverted.length < changed.length) onSkipped();
    return reverted.length === 0
      ? now
      : Object.assign({ ...now }, ...reverted.map((value) => fieldsOf(old, value)));
  }

  for (const [id, old] of was) {
    const [edited, now, tombstone] = [became.get(id), current.get(id), tombstones.get(id)];
    const wentWithMoment = isTrack(old) && !became.has(old.momentId);
    if (edited && now) records.set(id, revert(old, edited, now));
    else if (edited && changedValues(old, edited).length > 0) onSkipped();
    else if (!edited && !now && !(wentWithMoment && tombstone?.isDeleted))
      records.set(id, tombstone ? revert(old, tombstonesThen.get(id) ?? old, tombstone) : old);
  }

  function isUntouched(record: ChildRecord): boolean {
    const added = became.get(record.id);
    return !!added && !isEditedSince(added, record) && (isTrack(record) || record.tracks.every(isUntouched));
  }
  // Remove what the edit added. Moments come before their tracks here, so a moment that is kept keeps its tracks.
  for (const id of became.keys()) {
    const now = current.get(id);
    if (was.has(id) || !now) continue;
    const staysWithMoment = isTrack(now) && !was.has(now.momentId) && records.has(now.momentId);
    if (isUntouched(now) && !staysWithMoment) records.delete(id);
    else onSkipped();
  }

  // A track cannot go back to a moment that has gone.
  for (const record of [...records.values()]) {
    if (!isTrack(record) || records.has(record.momentId)) continue;
    const now = current.get(record.id);
    const moment = now && isTrack(now) && current.get(now.momentId);
    if (moment) records.set(now.id, now).set(moment.id, records.get(moment.id) ?? moment);
    onSkipped();
  }
  return { ...revert(before, after, wedding), moments: nest([...records.values()]) };
}
