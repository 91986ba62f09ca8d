import { MOMENT_VALUES, TRACK_VALUES, WEDDING_VALUES } from '../wedding/schemas';
import type { MomentRecord, TrackRecord, WeddingRecord } from '../wedding/schemas';
import type { ValueTimes } from './valueTimes';

export type ChildRecord = MomentRecord | TrackRecord;
export type AnyRecord = WeddingRecord | ChildRecord;

/**
 * The unit of merging: one field, or a few that must change together. `isPlanned` is true for what the user edits,
 * and false for the app's own state.
 */
export interface Value {
  name: string;
  fields: string[];
  isPlanned: boolean;
}

/** Maps a field to the value that it is merged with. */
const PART_OF: Record<string, string> = {
  momentId: 'position',
  source: 'sourceId',
  durationMs: 'trimEndMs',
  peakDbfs: 'gainDb',
};

/**
 * The values that belong to a track's recording. When one side has replaced the recording, all of them come from
 * that side.
 */
export const RECORDING = new Set(['sourceId', 'title', 'artist', 'trimStartMs', 'trimEndMs', 'gainDb']);

function listValues({ plan, state }: { plan: object; state: object }): Value[] {
  const fields = Object.keys({ ...plan, ...state });
  return fields
    .filter((name) => !(name in PART_OF))
    .map((name) => ({
      name,
      fields: fields.filter((field) => (PART_OF[field] ?? field) === name),
      isPlanned: name in plan,
    }));
}

const VALUES = {
  wedding: listValues(WEDDING_VALUES),
  moment: listValues(MOMENT_VALUES),
  track: listValues(TRACK_VALUES),
};

export const isTrack = (record: AnyRecord): record is TrackRecord => 'momentId' in record;

export const valuesOf = (record: AnyRecord): Value[] =>
  isTrack(record) ? VALUES.track : 'weddingId' in record ? VALUES.moment : VALUES.wedding;

const fieldOf = (record: AnyRecord, field: string): unknown => (record as Record<string, unknown>)[field];

export const fieldsOf = (record: AnyRecord, { fields }: Value): Record<string, unknown> =>
  Object.fromEntries(fields.map((field) => [field, fieldOf(record, field)]));

export const isSameValue = (first: AnyRecord, second: AnyRecord, { fields }: Value): boolean =>
  fields.every((field) => fieldOf(first, field) === fieldOf(second, field));

export const changedValues = (before: AnyRecord, after: AnyRecord): Value[] =>
  before === after ? [] : valuesOf(before).filter((value) => !isSameValue(before, after, value));

export const changedPlan = (before: AnyRecord, after: AnyRecord): Value[] =>
  changedValues(before, after).filter(({ isPlanned }) => isPlanned);

/** Zero for a value that was never edited. */
export const timeOf = (record: AnyRecord, name: string): number =>
  record.times?.[name] ??
  (fieldOf(record, name) === undefined ? 0 : (record.times?.others ?? Date.parse(record.updatedAt)));

/** Sets a record's value times. The median is stored once, as `others`, which keeps a large wedding small. */
export function withTimes<Item extends AnyRecord>(record: Item, timeFor: (value: Value) => number): Item {
  const values = valuesOf(record).map((value) => ({
    name: value.name,
    time: timeFor(value),
    isSet: fieldOf(record, value.name) !== undefined,
  }));
  const sorted = values.flatMap(({ time, isSet }) => (isSet ? time : [])).sort((a, b) => a - b);
  const others = sorted[sorted.length >> 1] ?? 0;
  const times: ValueTimes = { others };
  for (const { name, time, isSet } of values) if (time !== (isSet ? others : 0)) times[name] = time;
  return { ...record, times, updatedAt: new Date(Math.max(...Object.values(times))).toISOString() };
}
