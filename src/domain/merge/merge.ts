import { audioKey } from '../audio/audioKey';
import type { TrackRecord, WeddingRecord } from '../wedding/schemas';
import { findTrimProblem } from '../wedding/trims';
import { assemble, childRecords } from './assemble';
import { fieldsOf, isSameValue, isTrack, RECORDING, timeOf, valuesOf, withTimes } from './values';
import type { AnyRecord, ChildRecord, Value } from './values';

/** Positive if the first record's value wins. Equal times are settled by the values, so every device agrees. */
function compare(first: AnyRecord, second: AnyRecord, value: Value): number {
  const comparison = timeOf(first, value.name) - timeOf(second, value.name);
  if (comparison !== 0 || isSameValue(first, second, value)) return comparison;
  return JSON.stringify(fieldsOf(first, value)) > JSON.stringify(fieldsOf(second, value)) ? 1 : -1;
}

/**
 * Takes each value from the record that edited it later, unless `overrule` picks one (positive for `first`). If one
 * record wins every value, that same object is returned.
 */
function mergeValues<Item extends AnyRecord>(
  first: Item,
  second: Item,
  overrule: (value: Value) => number = () => 0,
): Item {
  const values = valuesOf(first);
  const comparisons = values.map((value) => overrule(value) || compare(first, second, value));
  if (comparisons.every((comparison) => comparison >= 0)) return first;
  if (comparisons.every((comparison) => comparison <= 0)) return second;
  const winnerOf = (value: Value): Item => ((comparisons[values.indexOf(value)] ?? 0) >= 0 ? first : second);
  // A track starts empty, or it could keep the audio state of the recording that lost.
  const merged = isTrack(first) ? { id: first.id } : { ...first };
  for (const value of values) Object.assign(merged, fieldsOf(winnerOf(value), value));
  return withTimes(merged as Item, (value) => timeOf(winnerOf(value), value.name));
}

/**
 * Positive if the first track's recording was chosen later. Where both have the same audio, one is later only if it
 * was replaced and then chosen again.
 */
function compareRecordings(first: TrackRecord, second: TrackRecord): number {
  const [firstTime, secondTime] = [timeOf(first, 'sourceId'), timeOf(second, 'sourceId')];
  if (audioKey(first) !== audioKey(second))
    return firstTime - secondTime || (audioKey(first) > audioKey(second) ? 1 : -1);
  return Number(timeOf(first, 'isReplaced') > secondTime) - Number(timeOf(second, 'isReplaced') > firstTime);
}

/** Puts back the trim that `withoutCrossing` set aside, so that the order of merges does not matter. */
const withBothTrims = (track: TrackRecord): TrackRecord =>
  track.crossedTrim ? { ...track, ...track.crossedTrim, crossedTrim: undefined } : track;

/** If the merged start and end trims cross, keeps the later edit and sets the other aside in `crossedTrim`. */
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
  const comparison = compareRecordings(first, second);
  return withoutCrossing(
    mergeValues(withBothTrims(first), withBothTrims(second), ({ name }) =>
      RECORDING.has(name) ? comparison : 0,
    ),
  );
}

/**
 * Merges two copies of a wedding, for the server, sync, tabs and wedding files. The later edit of each value wins,
 * and the result is the same in any order and however often it is repeated. Either copy may be partial, since
 * leaving a record out does not delete it.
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
