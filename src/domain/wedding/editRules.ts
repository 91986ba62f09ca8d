import { indexById } from './records';
import { momentSchema, trackSchema, weddingSchema } from './schemas';
import type { MomentRecord, TrackRecord, WeddingRecord } from './schemas';
import { fadeExcessMs, findTrimProblem } from './trims';
import type { TrimProblem } from './trims';
import { findExceededLimit, type CountLimit } from './weddingLimits';

export type EditProblem =
  | { kind: 'overLimit'; limit: CountLimit }
  | { kind: TrimProblem; track: TrackRecord }
  | { kind: 'fadesTooLong'; track: TrackRecord; fadeOutSec: number; edited: 'fadeOut' | 'track' }
  | { kind: 'invalid'; field: string };

/**
 * Why an edit must be refused. A wedding that arrived over a limit may stay there but not get worse.
 * An undo may bring back fades that were too long for their track, since they were accepted before.
 */
export function findEditProblem(
  before: WeddingRecord,
  after: WeddingRecord,
  isUndo = false,
): EditProblem | null {
  const limit = findExceededLimit(after, before);
  if (limit) return { kind: 'overLimit', limit };

  const oldMoments = indexById(before.moments);
  for (const moment of after.moments) {
    const old = oldMoments.get(moment.id);
    const problem = moment === old ? null : findMomentProblem(old, moment, isUndo);
    if (problem) return problem;
  }
  return invalidField(
    weddingSchema.safeParse({ ...after, moments: [], tombstones: undefined, deletions: {} }),
  );
}

function findMomentProblem(
  old: MomentRecord | undefined,
  moment: MomentRecord,
  isUndo: boolean,
): EditProblem | null {
  const oldTracks = indexById(old?.tracks ?? []);
  for (const track of moment.tracks) {
    if (track === oldTracks.get(track.id) && moment.fadeOutSec === old?.fadeOutSec) continue;
    const oldTrack = oldTracks.get(track.id);
    if (track !== oldTrack) {
      const kind = findTrimProblem(track);
      const problem = kind ? { kind, track } : invalidField(trackSchema.safeParse(track));
      if (problem) return problem;
    }
    // A track that has just been added or whose audio was replaced is accepted however short it is.
    if (isUndo || !old || !oldTrack || oldTrack.sourceId !== track.sourceId) continue;
    if (fadeExcessMs(track, moment.fadeOutSec) > fadeExcessMs(oldTrack, old.fadeOutSec)) {
      const edited = track === oldTrack ? 'fadeOut' : 'track';
      return { kind: 'fadesTooLong', track, fadeOutSec: moment.fadeOutSec, edited };
    }
  }
  return invalidField(momentSchema.safeParse({ ...moment, tracks: [] }));
}

function invalidField({ error }: { error?: { issues: { path: PropertyKey[] }[] } }): EditProblem | null {
  return error ? { kind: 'invalid', field: String(error.issues[0]?.path[0]) } : null;
}
