const dayFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeZone: 'UTC' });

/** A calendar day (yyyy-MM-dd) in words, which no country can misread. Only some engines add the comma. */
export const formatDay = (day: string): string => dayFormat.format(new Date(day)).replace(',', '');
