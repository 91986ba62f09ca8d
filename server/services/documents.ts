// The stored form of a wedding, which is also what the API replies with. One from an earlier release is read as
// its client wrote it, and takes today's form at its next write.
import { tombstonesOf } from '../../src/domain/merge/assemble';
import { changedIds, partOf } from '../../src/domain/merge/compare';
import { mergeWeddings } from '../../src/domain/merge/merge';
import { timeOf } from '../../src/domain/merge/values';
import { LIMITS } from '../../src/domain/wedding/limits';
import { weddingSchema, type WeddingRecord } from '../../src/domain/wedding/schemas';
import { findPassedLimit } from '../../src/domain/wedding/weddingLimits';
import { ApiError, megabytes } from '../errors';

function readDocument(document: string): WeddingRecord {
  const wedding = weddingSchema.parse(JSON.parse(document));
  return mergeWeddings(wedding, wedding);
}

/** Adds what the API promises and the records do not hold: a marker for each delete, and `offlineState`. */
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
  const passed = findPassedLimit(wedding, stored);
  if (passed) throw tooLarge(`${LIMITS[passed]} ${passed}`);
}

/** Value times and deleted records do not count. */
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
  // Two copies within the limits can make one that no device could send back, or read.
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
