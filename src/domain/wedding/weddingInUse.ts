import type { Wedding } from './schemas';
import { latestStamp } from '../merge/stamps';

/**
 * The wedding that someone is working on: one with moments before an empty one, one still to come before a past
 * one, then the one that is open, then the last to be changed.
 */
export function weddingInUse(
  weddings: Wedding[],
  activeId: string | null,
  today: string,
): Wedding | undefined {
  const rankOf = (wedding: Wedding): string =>
    [wedding.moments.length > 0, (wedding.date ?? today) >= today, wedding.id === activeId]
      .map(Number)
      .join('') + latestStamp(wedding);
  return weddings
    .map((wedding) => ({ wedding, rank: rankOf(wedding) }))
    .sort((a, b) => (a.rank < b.rank ? 1 : -1))[0]?.wedding;
}

/** A read-only wedding on the editable one's day is another copy of it, and would repeat its reminders. */
export function withoutSpareCopies(weddings: Wedding[], editableId: string | null): Wedding[] {
  const editable = weddings.find(({ id }) => id === editableId);
  return editable
    ? weddings.filter((wedding) => wedding === editable || wedding.date !== editable.date)
    : weddings;
}
