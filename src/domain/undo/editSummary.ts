import { changedRecords } from '../merge/compare';
import { changedPlan, isTrack, type ChildRecord } from '../merge/values';
import { indexById } from '../wedding/records';
import type { Edit } from './undo';

export type EditSummary =
  | { kind: 'details' | 'momentOrder' | 'weddingFile' }
  | {
      kind: 'addMoments' | 'removeMoments' | 'addTracks' | 'removeTracks' | 'moveTracks' | 'editTracks';
      names: string[];
    }
  | { kind: 'moment'; name: string; field: string }
  | { kind: 'trackOrder'; name: string };

const isReordered = (before: { id: string }[], after: { id: string }[]): boolean =>
  before.some(({ id }, index) => id !== after[index]?.id);

const momentNames = (records: ChildRecord[]): string[] =>
  records.flatMap((record) => (isTrack(record) ? [] : record.name));
const trackTitles = (records: ChildRecord[]): string[] => records.filter(isTrack).map(({ title }) => title);
const parentOf = (record: ChildRecord): string => (isTrack(record) ? record.momentId : '');

/** The main thing that an edit did. Null if it left nothing to undo. */
export function summariseEdit({ before, after }: Edit): EditSummary | null {
  const [old, edited] = [changedRecords(before, after), changedRecords(after, before)];
  const [was, became] = [indexById(old), indexById(edited)];
  const [removed, added] = [old.filter(({ id }) => !became.has(id)), edited.filter(({ id }) => !was.has(id))];
  const now = (record: ChildRecord): ChildRecord => became.get(record.id) ?? record;
  const lists = [
    { kind: 'removeMoments', names: momentNames(removed) },
    { kind: 'addMoments', names: momentNames(added) },
    {
      kind: 'moveTracks',
      names: trackTitles(old.filter((track) => parentOf(track) !== parentOf(now(track)))),
    },
    { kind: 'removeTracks', names: trackTitles(removed) },
    { kind: 'addTracks', names: trackTitles(added) },
    {
      kind: 'editTracks',
      names: trackTitles(old.filter((track) => changedPlan(track, now(track)).length > 0)),
    },
  ] as const;
  const listed = lists.find(({ names }) => names.length > 0);
  if (listed) return listed;
  if (isReordered(before.moments, after.moments)) return { kind: 'momentOrder' };

  for (const [index, moment] of before.moments.entries()) {
    const { name, tracks } = moment;
    const changed = after.moments[index] ?? moment;
    const [value] = changedPlan(moment, changed);
    if (value) return { kind: 'moment', name, field: value.name };
    if (tracks !== changed.tracks && isReordered(tracks, changed.tracks)) return { kind: 'trackOrder', name };
  }
  return changedPlan(before, after).length > 0 ? { kind: 'details' } : null;
}
