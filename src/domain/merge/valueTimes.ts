import { z } from 'zod';

/** When each of a record's values was last edited, in ms since 1970. `others` covers those that are not named. */
export type ValueTimes = Record<string, number>;

const MOST_VALUES = 32;
const LATEST_TIME = Date.parse('9999-12-31T23:59:59.999Z');

const isValueTime = ([name, time]: [string, number]): boolean =>
  name.length <= 24 && Number.isInteger(time) && time >= 0 && time <= LATEST_TIME;

/** Checked by hand because `z.record` would double the time that a large wedding takes to read. */
export const valueTimesSchema = z.custom<ValueTimes>((times) => {
  const entries = times instanceof Object ? Object.entries<number>(times as ValueTimes) : [];
  return entries.length > 0 && entries.length <= MOST_VALUES && entries.every(isValueTime);
}, 'Expected the times of its values.');

/** Dropped from a record that has no usable value times, so that such a write cannot undelete it. */
const TIMED_ONLY = ['times', 'isDeleted', 'deletedWith', 'isReplaced', 'crossedTrim'];

/**
 * Completes a record that has just been parsed. If its value times are missing, or all older than its `updatedAt`,
 * every value in it was edited then. A field that it leaves out gets its default, as a value that was never edited.
 */
export function withValueTimes<
  Item extends { updatedAt: string; times?: ValueTimes },
  Defaults extends object,
>(record: Item, defaults: Defaults): Item & Defaults {
  const updatedAt = Date.parse(record.updatedAt);
  if (!Object.values(record.times ?? {}).some((time) => time >= updatedAt))
    for (const field of TIMED_ONLY) if (field in record) Reflect.deleteProperty(record, field);
  for (const [field, value] of Object.entries(defaults)) {
    if (Reflect.get(record, field) !== undefined) continue;
    Object.assign(record, { [field]: value, times: { others: updatedAt, ...record.times, [field]: 0 } });
  }
  return record as Item & Defaults;
}
