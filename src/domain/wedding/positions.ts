const SPACING = 1024;

/**
 * Positions for a list in its new order, given the ones it had (null for a new item). As few as possible
 * change, because each changed position is a write that can beat another device's edit of that record.
 */
export function assignPositions(previous: (number | null)[]): number[] {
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
