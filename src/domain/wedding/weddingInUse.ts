import type { Wedding } from './schemas';
import { originalIdOf } from '../backups/backups';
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

/** Leaves out the read-only copies of the editable wedding, which would repeat its reminders. */
export function withoutSpareCopies(weddings: Wedding[], editableId: string | null): Wedding[] {
  const editable = weddings.find(({ id }) => id === editableId);
  const isCopy = (wedding: Wedding): boolean =>
    wedding.date === editable?.date &&
    (originalIdOf(wedding) === originalIdOf(editable) || wedding.name === editable.name);
  return weddings.filter((wedding) => wedding === editable || !isCopy(wedding));
}
