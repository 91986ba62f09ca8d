import type { Moment } from '../domain/wedding/schemas';
import { planMoment } from './plan';

export const MINUTE_MS = 60_000;
const DAY_MIN = 24 * 60;
const EVENING_MIN = 18 * 60;
const MORNING_MIN = 6 * 60;
/** Music counts as too short only if it lacks more than this time and more than this share of the moment. */
const ALLOWED_SHORTAGE = { ms: 2 * MINUTE_MS, share: 1 / 5 };

/** A moment whose music ends well before the moment does. */
export interface Shortage {
  moment: Moment;
  musicMin: number;
  lastsMin: number;
}

export interface MomentTiming {
  /** The length of its music, the first time through. */
  musicMs: number;
  loops: boolean;
  /** How many tracks never play, because an earlier one repeats. */
  unreachableCount: number;
  /** Lasts about, or else the length of music that does not loop. */
  lengthMs: number | null;
  shortage: Shortage | null;
  /** About how many times looped music is heard in Lasts about. */
  playCount: number | null;
}

function measure(moment: Moment): MomentTiming {
  const { durationMs: musicMs, loops, unreachable } = planMoment(moment);
  const music = { musicMs, loops, unreachableCount: unreachable.length };
  const runsOut = musicMs > 0 && !loops;
  const { lastsMin } = moment;
  if (!lastsMin) return { ...music, lengthMs: runsOut ? musicMs : null, shortage: null, playCount: null };

  const lengthMs = lastsMin * MINUTE_MS;
  const allowedMs = Math.max(ALLOWED_SHORTAGE.ms, lengthMs * ALLOWED_SHORTAGE.share);
  const isShort = runsOut && lengthMs - musicMs > allowedMs;
  return {
    ...music,
    lengthMs,
    shortage: isShort ? { moment, musicMin: Math.round(musicMs / MINUTE_MS), lastsMin } : null,
    playCount: loops ? Math.max(1, Math.round(lengthMs / musicMs)) : null,
  };
}

// An edit leaves the other moments as the same objects, so only the edited one is planned again.
const timings = new WeakMap<Moment, MomentTiming>();

export function timingOf(moment: Moment): MomentTiming {
  const timing = timings.get(moment) ?? measure(moment);
  timings.set(moment, timing);
  return timing;
}

export const shortagesIn = (moments: readonly Moment[]): Shortage[] =>
  moments.flatMap((moment) => timingOf(moment).shortage ?? []);

export interface StartTime {
  /** From the midnight that begins the wedding day, so 1440 and up is after midnight. */
  minutes: number;
  /** It follows from the moment before, and is shown as "about". */
  isEstimate: boolean;
  /** It is earlier than the last time that was set before it. */
  isOutOfOrder: boolean;
}

export const minutesOfDay = (time: string): number => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

export const isAfterMidnight = ({ minutes }: StartTime): boolean => minutes >= DAY_MIN;

/** Each moment's start, or null where it is unknown. It is only displayed: nothing plays by the clock. */
export function startTimes(moments: readonly Moment[]): (StartTime | null)[] {
  let lastSet = 0;
  let lastShown = 0;
  let previousEnd: number | null = null;
  return moments.map((moment) => {
    let own = moment.startsAt ? minutesOfDay(moment.startsAt) : null;
    if (own !== null && own < MORNING_MIN && lastShown >= EVENING_MIN) own += DAY_MIN;
    const start = own ?? previousEnd;
    if (start === null) return null;

    const isOutOfOrder = own !== null && own < lastSet;
    const { lengthMs } = timingOf(moment);
    previousEnd = lengthMs === null ? null : start + lengthMs / MINUTE_MS;
    lastSet = own ?? lastSet;
    lastShown = Math.round(start);
    return { minutes: lastShown, isEstimate: own === null, isOutOfOrder };
  });
}
