import type { Voice } from './readVoices';

/** Time for the last chord to die away in the room. */
export const TAIL_SECONDS = 3;

/** Turns a position in whole notes into seconds. A tempo written in any voice governs them all. */
export function createClock(voices: Voice[]): (position: number) => number {
  // Every voice repeats the header's tempo, so the melody's marks come last and win a tie.
  const tempos = [...voices]
    .reverse()
    .flatMap((voice) => voice.tempos)
    .sort((a, b) => a.start - b.start);
  if (tempos[0]?.start !== 0) throw new Error('Q: must give the tempo, such as Q:1/4=72');
  return (position) =>
    tempos.reduce((seconds, tempo, index) => {
      const end = Math.min(position, tempos[index + 1]?.start ?? Infinity);
      return seconds + Math.max(0, end - tempo.start) * tempo.secondsPerWhole;
    }, 0);
}

/** The length of the rendered file, tail included. */
export function durationMsOf(voices: Voice[]): number {
  const end = Math.max(...voices.map((voice) => voice.length));
  return Math.round((createClock(voices)(end) + TAIL_SECONDS) * 1000);
}
