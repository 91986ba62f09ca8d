// A document is a wedding's JSON, as the database stores it and the API returns it. One that an earlier release stored
// is converted when it is parsed, and saved in the current format at its next write.
import { tombstonesOf } from '../../src/domain/merge/assemble';
import { changedIds, partOf } from '../../src/domain/merge/compare';
import { mergeWeddings } from '../../src/domain/merge/merge';
import { timeOf } from '../../src/domain/merge/values';
import { LIMITS } from '../../src/domain/wedding/limits';
import { weddingSchema, type WeddingRecord } from '../../src/domain/wedding/schemas';
import { findExceededLimit } from '../../src/domain/wedding/weddingLimits';
import { ApiError, megabytes } from '../errors';

function readDocument(document: string): WeddingRecord {
  const wedding = weddingSchema.parse(JSON.parse(document));
  // Merging a wedding with itself normalises it: records are sorted, and delete markers are applied.
  return mergeWeddings(wedding, wedding);
}

/** Adds the API's fields that the records lack: a delete marker for each deleted record, and `offlineState`. */
function toReply(wedding: WeddingRecord): object {
  const deletions = { ...wedding.deletions };
  for (const record of tombstonesOf(wedding))
    if (record.isDeleted) deletions[record.id] ??= new Date(timeOf(record, 'isDeleted')).toISOString();
  const moments = wedding.moments.map((moment) => ({
    ...moment,
    tracks: moment.tracks.map((track) => ({ ...track, offlineState: 'missing' })),
  }));
  return { ...wedding, moments, deletions };
}

const tooLarge = (limit: string): ApiError =>
  new ApiError('wedding_too_large', `The wedding would pass the limit of ${limit}.`);

function checkCounts(wedding: unknown, stored: WeddingRecord | undefined): void {
  const passed = findExceededLimit(wedding, stored);
  if (passed) throw tooLarge(`${LIMITS[passed]} ${passed}`);
}

/** The size that counts towards the limit, which leaves out value times and deleted records. */
const bytesOf = (wedding: WeddingRecord | undefined): number =>
  Buffer.byteLength(
    JSON.stringify(wedding?.moments ?? [], (key, value) => (key === 'times' ? undefined : value)),
  );

/** Merges unchecked JSON into a stored document, if there is one, and says which records that changed. */
export function mergeIntoDocument(
  id: string,
  json: unknown,
  storedDocument?: string | null,
): { document: string; ids: string[] } {
  const stored = storedDocument ? readDocument(storedDocument) : undefined;
  checkCounts(json, stored);
  const sent = weddingSchema.parse(json);
  if (sent.id !== id) throw new ApiError('invalid_request', 'id: it differs from the id in the path.');
  // Two copies that are each within the limits can merge into one that is over them, so the result is checked too.
  const merged = mergeWeddings(stored ?? sent, sent);
  checkCounts(merged, stored);
  const document = JSON.stringify(toReply(merged));
  const isLarge = Buffer.byteLength(document) > LIMITS.requestBytes;
  if (isLarge && bytesOf(merged) > Math.max(LIMITS.requestBytes, bytesOf(stored)))
    throw tooLarge(megabytes(LIMITS.requestBytes));
  return { document, ids: stored ? changedIds(stored, merged) : [id] };
}

export const partOfDocument = (document: string, ids: string[]): object =>
  toReply(partOf(readDocument(document), ids));
