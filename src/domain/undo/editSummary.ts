import { allTracks, indexById } from '../wedding/records';
import type { Moment, TrackRef } from '../wedding/schemas';
import { editedFields, findMoves, without, type Edit } from './undo';

export type EditSummary =
  | { kind: 'details' | 'momentOrder' }
  | { kind: 'addMoments' | 'removeMoments' | 'addTracks' | 'removeTracks' | 'moveTracks'; names: string[] }
  | { kind: 'moment'; name: string; field: keyof Moment }
  | { kind: 'track' | 'trackOrder'; name: string };

const isReordered = (before: { id: string }[], after: { id: string }[]): boolean =>
  before.some(({ id }, index) => id !== after[index]?.id);

const titlesOf = (tracks: TrackRef[]): string[] => tracks.map(({ title }) => title);

function summariseMoment(before: Moment, after: Moment): EditSummary | null {
  const [field] = editedFields(before, after);
  if (field) return { kind: 'moment', name: before.name, field };
  if (isReordered(before.tracks, after.tracks)) return { kind: 'trackOrder', name: before.name };
  const track = before.tracks.find((old, index) => editedFields(old, after.tracks[index] ?? old).length > 0);
  return track ? { kind: 'track', name: track.title } : null;
}

/** The main thing that an edit did. Null if it left nothing to undo. */
export function summariseEdit(edit: Edit): EditSummary | null {
  const { before, after } = edit;
  const [oldTracks, tracks] = [allTracks(before), allTracks(after)];
  const lists = [
    { kind: 'removeMoments', names: without(before.moments, after.moments).map(({ name }) => name) },
    { kind: 'addMoments', names: without(after.moments, before.moments).map(({ name }) => name) },
    { kind: 'moveTracks', names: findMoves(edit).map(([{ title }]) => title) },
    { kind: 'removeTracks', names: titlesOf(without(oldTracks, tracks)) },
    { kind: 'addTracks', names: titlesOf(without(tracks, oldTracks)) },
  ] as const;
  const listed = lists.find(({ names }) => names.length > 0);
  if (listed) return listed;
  if (isReordered(before.moments, after.moments)) return { kind: 'momentOrder' };

  const moments = indexById(after.moments);
  for (const old of before.moments) {
    const summary = summariseMoment(old, moments.get(old.id) ?? old);
    if (summary) return summary;
  }
  return editedFields(before, after).length > 0 ? { kind: 'details' } : null;
}
