import { dayText } from '../../i18n/day';
import { MINUTE_MS, type StartTime } from '../../playback/schedule';

// Formatted in UTC, so that daylight saving cannot shift the time.
const timeFormat = new Intl.DateTimeFormat(undefined, { timeStyle: 'short', timeZone: 'UTC' });

/** Minutes from midnight as the device shows times: "2:30 PM" or "14:30". */
export const formatTimeOfDay = (minutes: number): string =>
  timeFormat.format(minutes * MINUTE_MS).replace(/\s/g, ' ');

/** "2:30 PM", or "about 2:30 PM". */
export const describeStart = ({ minutes, isEstimate }: StartTime): string =>
  (isEstimate ? `${dayText.about} ` : '') + formatTimeOfDay(minutes);
