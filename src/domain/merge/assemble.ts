import { byId, byPosition } from '../wedding/positions';
import { LIMITS } from '../wedding/limits';
import type { MomentRecord, TrackRecord, WeddingRecord } from '../wedding/schemas';
import { isTrack, timeOf, type ChildRecord } from './values';

type Markers = WeddingRecord['deletions'];

export const markerTime = (markers: Markers, id: string): number =>
  id in markers ? Date.parse(markers[id] ?? '') : 0;

/** Whether a delete marker applies. An edit of the record's `isDeleted` at the marker's time or later overrides it. */
const isMarked = (markers: Markers, record: ChildRecord): boolean =>
  record.id in markers && markerTime(markers, record.id) > timeOf(record, 'isDeleted');

export const isDeleted = (markers: Markers, record: ChildRecord): boolean =>
  record.isDeleted === true || isMarked(markers, record);

/**
 * Whether a track was deleted with its moment. A delete marker does not list the moment's tracks, so it hides every
 * track that was not put there after the delete.
 */
const isHiddenWith = (markers: Markers, moment: MomentRecord, track: TrackRecord): boolean =>
  track.deletedWith === moment.id ||
  (isMarked(markers, moment) && markerTime(markers, moment.id) >= timeOf(track, 'deletedWith'));

const isSameList = <Item>(first: Item[], second: Item[]): boolean =>
  first.length === second.length && first.every((item, index) => item === second[index]);

/** The same moment if it already has these tracks, so that screens can tell what has not changed. */
function withTracks(moment: MomentRecord, weddingId: string, tracks: TrackRecord[]): MomentRecord {
  const isSame = isSameList(moment.tracks, tracks) || isSameList(moment.tracks, tracks.sort(byPosition));
  if (isSame && moment.weddingId === weddingId) return moment;
  return { ...moment, weddingId, tracks: isSame ? moment.tracks : tracks };
}

/** Keeps the latest tombstones, and adds a delete marker to `markers` for each one that it drops. */
function keepLatest<Item extends ChildRecord>(tombstones: Item[], markers: Markers): Item[] {
  tombstones.sort((a, b) => (a.updatedAt === b.updatedAt ? byId(a, b) : a.updatedAt > b.updatedAt ? -1 : 1));
  for (const old of tombstones.splice(LIMITS.tombstones)) {
    const time = Math.max(markerTime(markers, old.id), timeOf(old, 'isDeleted'), timeOf(old, 'deletedWith'));
    markers[old.id] = new Date(time).toISOString();
  }
  return tombstones;
}

function keepLatestMarkers(markers: Markers): Markers {
  const entries = Object.entries(markers);
  if (entries.length <= LIMITS.deleteMarkers) return markers;
  entries.sort(([idA, timeA], [idB, timeB]) => (timeA + idA > timeB + idB ? -1 : 1));
  return Object.fromEntries(entries.slice(0, LIMITS.deleteMarkers));
}

export const shownRecords = ({ moments }: WeddingRecord): ChildRecord[] =>
  moments.flatMap((moment) => [moment, ...moment.tracks]);

export const tombstonesOf = ({ tombstones }: WeddingRecord): ChildRecord[] => [
  ...tombstones.moments,
  ...tombstones.tracks,
];

export const childRecords = (wedding: WeddingRecord): ChildRecord[] => [
  ...shownRecords(wedding),
  ...tombstonesOf(wedding),
];

/**
 * Rebuilds a wedding from a flat list of records. Visible ones are sorted under their parents, and deleted ones
 * become tombstones. A deleted moment stays visible while it holds a track that was not deleted with it.
 */
export function assemble(wedding: WeddingRecord, records: Iterable<ChildRecord>): WeddingRecord {
  const markers = { ...wedding.deletions };
  const moments = new Map<string, { moment: MomentRecord; tracks: TrackRecord[] }>();
  const tracks: TrackRecord[] = [];
  for (const record of records) {
    if (record.id in markers && !isMarked(markers, record)) delete markers[record.id];
    if (isTrack(record)) tracks.push(record);
    else moments.set(record.id, { moment: record, tracks: [] });
  }

  const deleted: WeddingRecord['tombstones'] = { moments: [], tracks: [] };
  for (const track of tracks) {
    const parent = moments.get(track.momentId);
    const isShown = parent && !isDeleted(markers, track) && !isHiddenWith(markers, parent.moment, track);
    (isShown ? parent : deleted).tracks.push(track);
  }
  const shown: MomentRecord[] = [];
  for (const { moment, tracks: own } of moments.values()) {
    const isShown = own.length > 0 || !isDeleted(markers, moment);
    (isShown ? shown : deleted.moments).push(withTracks(moment, wedding.id, own));
  }
  return {
    ...wedding,
    moments: isSameList(wedding.moments, shown.sort(byPosition)) ? wedding.moments : shown,
    tombstones: {
      moments: keepLatest(deleted.moments, markers),
      tracks: keepLatest(deleted.tracks, markers),
    },
    deletions: keepLatestMarkers(markers),
  };
}
