import { allTracks, indexById } from '../wedding/records';
import { audioKey } from '../audio/replaceAudio';
import type { Moment, TrackRef, Wedding } from '../wedding/schemas';

/** A wedding on either side of one edit. */
export interface Edit {
  before: Wedding;
  after: Wedding;
}

/** A delete is final, so a record comes back under a new id. Each old id leads to the one that followed it. */
export type Successors = Map<string, string>;

/** Children, bookkeeping, one device's own fields, and the switch for sync, which is no part of the plan. */
const NOT_EDITED = new Set(
  'id weddingId momentId moments tracks deletions position updatedAt editedAt offlineState sound syncEnabled'.split(
    ' ',
  ),
);

export function editedFields<Item extends object>(before: Item, after: Item): (keyof Item)[] {
  if (before === after) return [];
  return (Object.keys(before) as (keyof Item & string)[]).filter(
    (field) => !NOT_EDITED.has(field) && before[field] !== after[field],
  );
}

/** The items of the first list that the second lacks. */
export function without<Item extends { id: string }>(items: Item[], others: Item[]): Item[] {
  const ids = indexById(others);
  return items.filter(({ id }) => !ids.has(id));
}

/** A field that has been changed again since, on another device, keeps that value. */
function revertFields<Item extends object>(before: Item, after: Item, current: Item): Item {
  const fields = editedFields(before, after).filter((field) => current[field] === after[field]);
  if (fields.length === 0) return current;
  return { ...current, ...Object.fromEntries(fields.map((field) => [field, before[field]])) };
}

function revertTrack(before: TrackRef, after: TrackRef, current: TrackRef): TrackRef {
  const track = revertFields(before, after, current);
  if (audioKey(track) === audioKey(current)) return track;
  return { ...track, offlineState: before.offlineState, sound: before.sound };
}

/** A track that changes moment is removed and added anew. This pairs the two, as [left, arrived]. */
export function findMoves({ before, after }: Edit): [TrackRef, TrackRef][] {
  const [old, now] = [allTracks(before), allTracks(after)];
  const arrivals = without(now, old);
  return without(old, now).flatMap((left, index) => {
    const arrived = arrivals[index];
    return arrived && audioKey(arrived) === audioKey(left) ? [[left, arrived]] : [];
  });
}

interface ListRules<Item> {
  revert: (before: Item, after: Item, current: Item) => Item;
  /** What comes back for an item that the edit removed, if anything does. */
  revive: (removed: Item) => Item | undefined;
  /** Whether an item that the edit added must stay. */
  stays: (added: Item, current: Item) => boolean;
}

/**
 * Takes one edit back out of the wedding as it is now, and leaves whatever has come from elsewhere since.
 * Adds the ids that it gives out to `successors`.
 */
export function revertEdit(
  edit: Edit,
  wedding: Wedding,
  successors: Successors,
  newId: () => string,
): Wedding {
  function idNow(id: string): string {
    const next = successors.get(id);
    return next ? idNow(next) : id;
  }

  function reborn<Item extends { id: string }>(item: Item, oldId = item.id): Item {
    const id = newId();
    successors.set(idNow(oldId), id);
    return { ...item, id };
  }

  function revertList<Item extends Moment | TrackRef>(
    [before, after, current]: [Item[], Item[], Item[]],
    { revert, revive, stays }: ListRules<Item>,
  ): Item[] {
    if (before === after) return current;
    const [edited, settled] = [indexById(after), indexById(current)];
    for (const added of without(after, before)) {
      const item = settled.get(idNow(added.id));
      if (item && !stays(added, item)) settled.delete(item.id);
    }
    // What was moved or removed goes back behind the nearest item that stood before it and stayed put.
    let run: Item[] = [];
    const runs = new Map<string | null, Item[]>([[null, run]]);
    for (const old of before) {
      const [changed, item] = [edited.get(old.id), settled.get(idNow(old.id))];
      if (!changed) {
        const revived = revive(old);
        if (revived) run.push(revived);
      } else if (item && changed.position === old.position) {
        settled.set(item.id, revert(old, changed, item));
        runs.set(item.id, (run = []));
      } else if (item) {
        settled.delete(item.id);
        run.push(revert(old, changed, item));
      }
    }
    return [
      ...(runs.get(null) ?? []),
      ...[...settled.values()].flatMap((item) => [item, ...(runs.get(item.id) ?? [])]),
    ];
  }

  const [momentsNow, tracksNow] = [indexById(wedding.moments), indexById(allTracks(wedding))];
  const moves = findMoves(edit);
  const arrivalOf = new Map(moves.map(([left, arrived]) => [left.id, arrived.id]));
  const homeless = new Set(
    moves.filter(([left]) => !momentsNow.has(idNow(left.momentId))).map(([, arrived]) => arrived.id),
  );

  const trackRules: ListRules<TrackRef> = {
    revert: revertTrack,
    revive(removed) {
      // A moved track goes back as it is now, with any trim that it has been given since.
      const arrivedId = arrivalOf.get(removed.id);
      const track = arrivedId ? tracksNow.get(idNow(arrivedId)) : removed;
      return track && reborn(track, removed.id);
    },
    stays: ({ id }) => homeless.has(id),
  };

  const moments = revertList([edit.before.moments, edit.after.moments, wedding.moments], {
    revert(before, after, current) {
      const moment = revertFields(before, after, current);
      const tracks = revertList([before.tracks, after.tracks, current.tracks], trackRules);
      return tracks === moment.tracks ? moment : { ...moment, tracks };
    },
    revive: (moment) => ({ ...reborn(moment), tracks: moment.tracks.map((track) => reborn(track)) }),
    stays(added, current) {
      const ownIds = new Set(added.tracks.map(({ id }) => idNow(id)));
      return current.tracks.some(({ id }) => !ownIds.has(id));
    },
  });
  return { ...revertFields(edit.before, edit.after, wedding), moments };
}
