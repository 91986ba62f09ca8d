import { formatClock, parseClock } from '../../../domain/clockTime';

/** m:ss, with tenths where there are any. */
export function formatTrim(ms: number): string {
  const tenths = Math.floor((ms % 1000) / 100);
  return formatClock(ms - (ms % 1000)) + (tenths > 0 ? `.${tenths}` : '');
}

/** A track's length is shown rounded, and typing it as shown means the track's very end. */
export function parseTrimEnd(text: string, durationMs: number): number | null {
  const ms = parseClock(text);
  if (ms === null) return null;
  const isLengthAsShown =
    ms === parseClock(formatTrim(durationMs)) ||
    (ms > durationMs && ms === parseClock(formatClock(durationMs)));
  return isLengthAsShown ? durationMs : ms;
}
