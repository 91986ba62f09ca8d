import { daysUntil } from '../../../domain/wedding/countdown';
import type { Wedding } from '../../../domain/wedding/schemas';
import { matchesSearch, naturalOrder } from '../../../domain/text/text';
import { formatDay } from '../../../shared/utils/formatDay';

const UNDATED_RANK = 1e7;

/** The soonest first, then the undated, then the past from the latest back. */
function rank(wedding: Wedding, today: Date): number {
  const days = daysUntil(wedding.date, today);
  if (days === null) return UNDATED_RANK;
  return days >= 0 ? days : UNDATED_RANK - days;
}

/** The weddings whose name or date holds every word of the query, in the list's order. */
export function listWeddings(weddings: Wedding[], query: string, today: Date): Wedding[] {
  const compare = naturalOrder();
  return weddings
    .filter(({ name, date }) => matchesSearch(query, `${name} ${date ? formatDay(date) : ''}`))
    .map((wedding) => ({ wedding, place: rank(wedding, today) }))
    .sort((a, b) => a.place - b.place || compare(a.wedding.name, b.wedding.name))
    .map(({ wedding }) => wedding);
}
