import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** A calendar day (yyyy-MM-dd) in words, which no country can misread. */
export const formatDay = (day: string): string => format(parseISO(day), 'EEEE d MMMM yyyy');

export const formatDayAndTime = (instant: Date | string): string => format(instant, 'EEE d MMM yyyy, HH:mm');
