import { daysUntil } from '../../../domain/countdown';
import type { Wedding } from '../../../domain/schemas';
import { formatDay } from '../../../shared/utils/formatDay';

const UNDATED_RANK = 1e7;

/** The soonest first, then the undated, then the past from the latest back. */
function rank(wedding: Wedding, today: Date): number {
  const days = daysUntil(wedding.date, today);
  if (days === null) return UNDATED_RANK;
  return days >= 0 ? days : UNDATED_RANK - days;
}

const plain = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

/** The weddings whose name or date holds every word of the query, in the list's order. */
export function listWeddings(weddings: Wedding[], query: string, today: Date): Wedding[] {
  const words = plain(query).split(/\s+/);
  return weddings
    .filter(({ name, date }) => {
      const searched = plain(`${name} ${date ? formatDay(date) : ''}`);
      return words.every((word) => searched.includes(word));
    })
    .map((wedding) => ({ wedding, place: rank(wedding, today) }))
    .sort((a, b) => a.place - b.place || a.wedding.name.localeCompare(b.wedding.name))
    .map(({ wedding }) => wedding);
}
