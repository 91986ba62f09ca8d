import { lightFormat } from 'date-fns/lightFormat';

// This file avoids date-fns's `format`, which would add its locale to the browser's first script.
const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

/** A calendar day (yyyy-MM-dd) in words, which no country can misread. Only some engines add the comma. */
export const formatDay = (day: string): string => dayFormat.format(new Date(day)).replace(',', '');

/** "Tue 9 Mar 2027, 09:00", in local time. */
export function formatDayAndTime(instant: Date | string): string {
  const date = new Date(instant);
  const [weekday, month] = date.toDateString().split(' ');
  return `${weekday} ${date.getDate()} ${month} ${lightFormat(date, 'yyyy, HH:mm')}`;
}
