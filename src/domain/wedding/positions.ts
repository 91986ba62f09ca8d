import type { MomentRecord, TrackRecord, WeddingRecord } from './schemas';

const SPACING = 1024;

type Ordered = MomentRecord | TrackRecord;

export const byId = (a: Ordered, b: Ordered): number => (a.id < b.id ? -1 : 1);

export const byPosition = (a: Ordered, b: Ordered): number => a.position - b.position || byId(a, b);

/** Gives each item its parent's id and a position that matches its index. Items that need no change are reused. */
function placed<Item extends Ordered>(items: Item[], momentId?: string): Item[] {
  const isPlaced = (item: Ordered): boolean =>
    item.updatedAt !== '' && (!('momentId' in item) || item.momentId === momentId);
  const follows = (item: Item, previous?: Item): boolean => !previous || byPosition(previous, item) < 0;
  if (items.every((item, index) => isPlaced(item) && follows(item, items[index - 1]))) return items;
  const positions = assignPositions(items.map((item) => (isPlaced(item) ? item.position : null)));
  return items.map((item, index) =>
    isPlaced(item) && item.position === positions[index]
      ? item
      : { ...item, ...(momentId && { momentId }), position: positions[index] },
  );
}

/** Sets each `position` from the order of the edited wedding's arrays. */
export function withPositions(wedding: WeddingRecord, before: WeddingRecord): WeddingRecord {
  const untouched = new Set(before.moments);
  const moments = wedding.moments.map((moment) =>
    untouched.has(moment) ? moment : { ...moment, tracks: placed(moment.tracks, moment.id) },
  );
  return { ...wedding, moments: placed(moments) };
}

/**
 * Positions for a list in its new order, given the ones it had (null for a new item). As few as possible
 * change, because each changed position is a write that can beat another device's edit of that record.
 */
function assignPositions(previous: (number | null)[]): number[] {
  const positions: number[] = [];
  for (const [index, own] of previous.entries()) {
    const floor = positions.at(-1) ?? -Infinity;
    const following = previous[index + 1] ?? null;
    const ceiling = following !== null && following > floor ? following : Infinity;
    const movedEarlier = own !== null && own > ceiling && own > (previous[index + 2] ?? Infinity);
    positions.push(own !== null && own > floor && !movedEarlier ? own : between(floor, ceiling));
  }
  return positions;
}

function between(floor: number, ceiling: number): number {
  if (floor === -Infinity) return ceiling === Infinity ? 0 : ceiling - SPACING;
  return ceiling === Infinity || ceiling - floor < 2 ? floor + SPACING : Math.floor((floor + ceiling) / 2);
}
