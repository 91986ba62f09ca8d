import type { Moment } from '../../../domain/wedding/schemas';
import { MINUTE_MS, startTimes, timingOf } from '../../../playback/schedule';

/** A moment on the chart of the day, in minutes. */
export interface DayBar {
  moment: Moment;
  start: number;
  length: number;
  /** How much of it the music fills the first time through. */
  music: number;
}

const TICK_STEPS_MIN = [5, 10, 15, 30, 60, 120, 180, 360];

/** A moment with no known start is drawn straight after the one before, or leading up to the first time. */
export function dayBars(moments: Moment[]): DayBar[] {
  const starts = startTimes(moments);
  const sized = moments.map((moment) => {
    const { lengthMs, musicMs } = timingOf(moment);
    const length = (lengthMs ?? musicMs) / MINUTE_MS;
    return { moment, length, music: Math.min(length, musicMs / MINUTE_MS) };
  });
  const firstTimed = Math.max(0, starts.findIndex(Boolean));
  const lead = sized.slice(0, firstTimed).reduce((sum, { length }) => sum + length, 0);
  let end = (starts[firstTimed]?.minutes ?? 0) - lead;
  return sized.map((bar, index) => {
    const start = starts[index]?.minutes ?? end;
    end = start + bar.length;
    return { ...bar, start };
  });
}

/** Round times from `from` to `to` for the axis: about `maxCount` of them, or fewer. */
export function axisTicks(from: number, to: number, maxCount: number): number[] {
  const minStep = (to - from) / maxCount;
  const step = TICK_STEPS_MIN.find((each) => each >= minStep) ?? Math.ceil(minStep / 720) * 720;
  const ticks: number[] = [];
  for (let tick = Math.ceil(from / step) * step; tick <= to; tick += step) ticks.push(tick);
  return ticks;
}
