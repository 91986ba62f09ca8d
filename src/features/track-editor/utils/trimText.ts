import { formatClock, parseClock } from '../../../domain/text/clockTime';

/** m:ss.t */
export const formatTenths = (ms: number): string =>
  `${formatClock(ms - (ms % 1000))}.${Math.floor((ms % 1000) / 100)}`;

/** m:ss, with tenths where there are any. */
export const formatTrim = (ms: number): string => formatTenths(ms).replace(/\.0$/, '');

/** A track's length is shown rounded, and typing it as shown means the track's very end. */
export function parseTrimEnd(text: string, durationMs: number): number | null {
  const ms = parseClock(text);
  if (ms === null) return null;
  const isLengthAsShown =
    ms === parseClock(formatTrim(durationMs)) ||
    (ms > durationMs && ms === parseClock(formatClock(durationMs)));
  return isLengthAsShown ? durationMs : ms;
}

/** To the nearest tenth. */
export const toSeconds = (ms: number): number => Math.round(ms / 100) / 10;

const SECONDS = /^(\d+(?:[.,]\d*)?)\s*(?:s|secs?|seconds?)?$/i;

/** Reads "30", "22.5", "30 s" or "1:10" as milliseconds. */
export function parseSeconds(text: string): number | null {
  const seconds = SECONDS.exec(text.normalize('NFKC').trim())?.[1];
  return seconds ? Math.round(Number(seconds.replace(',', '.')) * 1000) : parseClock(text);
}
