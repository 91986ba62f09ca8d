import { SAME_TIME, type Bar, type Note, type Voice } from '../readVoices';
import { noteName } from './checkScore';

function strongBeats(bar: Bar): number[] {
  if (bar.length < bar.fullLength - SAME_TIME) return [];
  const beats = Math.round(bar.fullLength / bar.beatLength);
  return beats % 2 === 0 ? [bar.start, bar.start + bar.length / 2] : [bar.start];
}

/** Minor seconds and ninths grate. A major seventh passes, as a chord tone. */
function isHarsh(low: Note, high: Note): boolean {
  return high.pitch > low.pitch && (high.pitch - low.pitch) % 12 === 1;
}

/** Likely wrong notes: harsh intervals struck together on a strong beat and held. A suspension is not one. */
export function findClashes(voices: Voice[]): string[] {
  const notes = voices.flatMap((voice) => voice.notes.map((note) => ({ ...note, voice: voice.id })));
  return (voices[0]?.bars ?? []).flatMap((bar, index) =>
    strongBeats(bar).flatMap((beat) => {
      const struck = notes.filter(
        (note) => Math.abs(note.start - beat) < SAME_TIME && note.length > bar.beatLength / 3 - SAME_TIME,
      );
      const place = `bar ${index + 1} (line ${bar.line}) beat ${Math.round((beat - bar.start) / bar.beatLength) + 1}`;
      return struck.flatMap((low) =>
        struck
          .filter((high) => isHarsh(low, high))
          .map(
            (high) =>
              `${place}: V:${high.voice} ${noteName(high.pitch)} over V:${low.voice} ${noteName(low.pitch)}`,
          ),
      );
    }),
  );
}
