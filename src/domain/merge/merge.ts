import { audioKey } from '../audio/audioKey';
import type { TrackRecord, WeddingRecord } from '../wedding/schemas';
import { findTrimProblem } from '../wedding/trims';
import { assemble, childRecords } from './assemble';
import { fieldsOf, isSameValue, isTrack, RECORDING, timeOf, valuesOf, withTimes } from './values';
import type { AnyRecord, ChildRecord, Value } from './values';

/** Positive if the first record's value wins. Equal times are settled by the values, so every device agrees. */
function compare(first: AnyRecord, second: AnyRecord, value: Value): number {
  const lead = timeOf(first, value.name) - timeOf(second, value.name);
  if (lead !== 0 || isSameValue(first, second, value)) return lead;
  return JSON.stringify(fieldsOf(first, value)) > JSON.stringify(fieldsOf(second, value)) ? 1 : -1;
}

/** The later of each value, unless `overrule` gives a lead of its own. One side is returned if it has them all. */
function mergeValues<Item extends AnyRecord>(
  first: Item,
  second: Item,
  overrule: (value: Value) => number = () => 0,
): Item {
  const values = valuesOf(first);
  const leads = values.map((value) => overrule(value) || compare(first, second, value));
  if (leads.every((lead) => lead >= 0)) return first;
  if (leads.every((lead) => lead <= 0)) return second;
  const winnerOf = (value: Value): Item => ((leads[values.indexOf(value)] ?? 0) >= 0 ? first : second);
  // A track is made anew, or it could keep what this device knows of the recording that lost.
  const merged = isTrack(first) ? { id: first.id } : { ...first };
  for (const value of values) Object.assign(merged, fieldsOf(winnerOf(value), value));
  return withTimes(merged as Item, (value) => timeOf(winnerOf(value), value.name));
}

/** Positive if the first track has a later recording. The same audio is a later one if it was chosen again. */
function compareRecordings(first: TrackRecord, second: TrackRecord): number {
  const [firstTime, secondTime] = [timeOf(first, 'sourceId'), timeOf(second, 'sourceId')];
  if (audioKey(first) !== audioKey(second))
    return firstTime - secondTime || (audioKey(first) > audioKey(second) ? 1 : -1);
  return Number(timeOf(first, 'isReplaced') > secondTime) - Number(timeOf(second, 'isReplaced') > firstTime);
}

const withBothTrims = (track: TrackRecord): TrackRecord =>
  track.crossedTrim ? { ...track, ...track.crossedTrim, crossedTrim: undefined } : track;

/** Where two devices' trims cross, the later one stands. */
function withoutCrossing(track: TrackRecord): TrackRecord {
  if (!findTrimProblem(track)) return track;
  const { trimStartMs, trimEndMs, durationMs } = track;
  const fromStart = { ...track, trimStartMs: 0, crossedTrim: { trimStartMs } };
  const toEnd = { ...track, trimEndMs: durationMs, crossedTrim: { trimEndMs } };
  const isStartLater = timeOf(track, 'trimStartMs') > timeOf(track, 'trimEndMs');
  const choices = isStartLater ? [toEnd, fromStart] : [fromStart, toEnd];
  return choices.find((choice) => !findTrimProblem(choice)) ?? { ...toEnd, trimStartMs: 0 };
}

function mergeRecords(first: ChildRecord, second: ChildRecord): ChildRecord {
  if (first === second) return first;
  if (!isTrack(first) || !isTrack(second)) return mergeValues(first, second);
  const lead = compareRecordings(first, second);
  return withoutCrossing(
    mergeValues(withBothTrims(first), withBothTrims(second), ({ name }) => (RECORDING.has(name) ? lead : 0)),
  );
}

/**
 * The one merge, for the server, sync, tabs and wedding files: the later edit of each value wins. Any order of
 * merges, and any repeat, ends the same. Either side may be a part, since leaving a record out deletes nothing.
 */
export function mergeWeddings(first: WeddingRecord, second: WeddingRecord): WeddingRecord {
  const deletions = { ...first.deletions };
  for (const [id, time] of Object.entries(second.deletions))
    if (time > (deletions[id] ?? '')) deletions[id] = time;
  const records = new Map<string, ChildRecord>();
  for (const record of [...childRecords(first), ...childRecords(second)])
    records.set(record.id, mergeRecords(records.get(record.id) ?? record, record));
  return assemble({ ...mergeValues(first, second), deletions }, records.values());
}
