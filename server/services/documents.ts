// A wedding is stored as it was sent. A field that format 1 lacks stays absent rather than taking its default, so
// that a device which has not updated cannot be taken to have reset it.
import { LIMITS } from '../../src/domain/wedding/limits';
import { lastWritten, mergeWeddings } from '../../src/domain/merge/merge';
import { allRecords, indexById } from '../../src/domain/wedding/records';
import { weddingSchema, type Wedding } from '../../src/domain/wedding/schemas';
import type { WeddingRecord } from '../../src/domain/merge/stamps';
import { ADDED_FIELDS, mapRecords } from '../../src/domain/merge/syncCopies';
import { findPassedLimit } from '../../src/domain/wedding/weddingLimits';
import { ApiError, megabytes } from '../errors';

const ADDED = Object.keys(ADDED_FIELDS);

/** Checks a request's wedding, and takes back the defaults that checking adds. `sound` is one device's own. */
export function parseAsSent(body: unknown): Wedding {
  const wedding = weddingSchema.parse(body);
  const sent = indexById(allRecords(body as Wedding));
  return mapRecords(wedding, (record) => {
    const asSent = sent.get(record.id) ?? {};
    for (const field of ADDED)
      if (field === 'sound' || !(field in asSent)) Reflect.deleteProperty(record, field);
    return record;
  });
}

function withFieldsItLacks<Item extends WeddingRecord>(record: Item, other: Item): Item {
  // What was said of one recording does not hold for the one that replaced it.
  if ('sourceId' in record && 'sourceId' in other && record.sourceId !== other.sourceId) return record;
  const lacking = ADDED.filter((field) => field in other && !(field in record)) as (keyof Item)[];
  return lacking.reduce((filled, field) => ({ ...filled, [field]: other[field] }), record);
}

export const mergeDocuments = (stored: Wedding, sent: Wedding): Wedding =>
  mergeWeddings(stored, sent, (first, second) =>
    lastWritten(withFieldsItLacks(first, second), withFieldsItLacks(second, first)),
  );

/** Also for a merge: two copies within the limits can make one that no device could send back, or read. */
export function toDocument(wedding: Wedding, stored?: Wedding): string {
  const document = JSON.stringify(wedding);
  const refuse = (limit: string) =>
    new ApiError('wedding_too_large', `"${wedding.name}" would pass the limit of ${limit}.`);
  if (Buffer.byteLength(document) > LIMITS.requestBytes) throw refuse(megabytes(LIMITS.requestBytes));
  const passed = findPassedLimit(wedding, stored);
  if (passed) throw refuse(`${LIMITS[passed]} ${passed}`);
  return document;
}
