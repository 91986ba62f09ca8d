import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

/** Calendar days in the device's time zone: 0 on the day, negative after it, null with no date. */
export function daysUntil(date: string | null, now: Date): number | null {
  return date === null ? null : differenceInCalendarDays(parseISO(date), now);
}
