import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { formatTimeOfDay } from './describeTime';

/** A calendar day (yyyy-MM-dd) in words, which no country can misread. */
export const formatDay = (day: string): string => format(parseISO(day), 'EEEE d MMMM yyyy');

export function formatDayAndTime(instant: Date | string): string {
  const date = new Date(instant);
  return `${format(date, 'EEE d MMM yyyy')}, ${formatTimeOfDay(date.getHours() * 60 + date.getMinutes())}`;
}
