const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** m:ss, or h:mm:ss from an hour up, to the nearest second. */
export function formatClock(ms: number): string {
  const seconds = Math.round(ms / 1000);
  const minutes = Math.floor(seconds / 60);
  const lead = minutes < 60 ? `${minutes}` : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

const WHOLE_SECONDS = /^\d+$/;
const CLOCK = /^(?:(\d+):([0-5]\d)|(\d*)):([0-5]\d(?:[.,]\d{1,3})?)$/;

/** Reads "45", "0:45", "0:45.5" or "1:02:03". "0.45" could be two different times, so it gives null. */
export function parseClock(text: string): number | null {
  const typed = text
    .normalize('NFKC')
    .replace(/\s*:\s*/g, ':')
    .trim();
  if (WHOLE_SECONDS.test(typed)) return Number(typed) * 1000;
  const match = CLOCK.exec(typed);
  if (!match) return null;
  const [, hours = '0', minutesAfterHours, minutesAlone, seconds = ''] = match;
  const minutes = Number(hours) * 60 + Number(minutesAfterHours ?? minutesAlone);
  return Math.round((minutes * 60 + Number(seconds.replace(',', '.'))) * 1000);
}
