import { createDynamics, DYNAMIC_MARKS } from './dynamics';
import { INSTRUMENTS } from './instruments';
import { barAt, SAME_TIME, type Note, type Voice } from './readVoices';
import { createClock } from './timing';

export interface PlayedNote {
  voice: number;
  program: number;
  pitch: number;
  velocity: number;
  startSeconds: number;
  endSeconds: number;
}

const STACCATO_SHARE = 0.55;
/** A note ends this much early if the same pitch follows, or the two would sound as one. */
const REPEAT_GAP_SECONDS = 0.045;
const VELOCITY_CHANGE = { downbeat: 3, offbeat: -4, accent: 10, ornament: -6, innerChordNote: -6 };

const isAt = (a: number, b: number): boolean => Math.abs(a - b) < SAME_TIME;

/** Decides how each written note is played: when, how hard and for how long. */
export function performScore(voices: Voice[]): PlayedNote[] {
  const secondsAt = createClock(voices);
  const accompaniment = voices.slice(1).flatMap((voice) => voice.notes);
  return voices.flatMap((voice, index) => {
    const hasDynamics = voice.marks.some((mark) => DYNAMIC_MARKS.includes(mark.name));
    const velocityAt = createDynamics(hasDynamics ? voice.marks : (voices[0]?.marks ?? []));
    return voice.notes.map((note) => {
      const rings = INSTRUMENTS[note.program]?.rings ?? false;
      let end = note.start + note.length * (note.isStaccato ? STACCATO_SHARE : 1);
      if (rings && index > 0 && !note.isStaccato) end = ringingEnd(note, voice, accompaniment);
      const startSeconds = secondsAt(note.start);
      const isRepeated = voice.notes.some((next) => next.pitch === note.pitch && isAt(next.start, end));
      const seconds = secondsAt(end) - startSeconds;
      const gap = isRepeated ? Math.min(REPEAT_GAP_SECONDS, seconds / 4) : 0;
      return {
        voice: index,
        program: note.program,
        pitch: note.pitch,
        velocity: Math.max(20, Math.min(127, Math.round(velocityAt(note.start) + stressOf(note, voice)))),
        startSeconds,
        endSeconds: startSeconds + seconds - gap,
      };
    });
  });
}

function stressOf(note: Note, voice: Voice): number {
  const bar = barAt(voice, note.start);
  if (!bar || note.isOrnament) return VELOCITY_CHANGE.ornament;
  // Counted back from the bar line, so that a pickup is not stressed as a downbeat.
  const intoBar = note.start - bar.start + (bar.start === 0 ? bar.fullLength - bar.length : 0);
  const isOnBeat = isAt(intoBar, Math.round(intoBar / bar.beatLength) * bar.beatLength);
  const isAccented = voice.marks.some((mark) => mark.name === 'accent' && isAt(mark.start, note.start));
  const isInner = voice.notes.some((other) => other.start === note.start && other.pitch > note.pitch);
  return (
    (isAt(intoBar, 0) ? VELOCITY_CHANGE.downbeat : 0) +
    (isOnBeat ? 0 : VELOCITY_CHANGE.offbeat) +
    (isAccented ? VELOCITY_CHANGE.accent : 0) +
    (isInner ? VELOCITY_CHANGE.innerChordNote : 0)
  );
}

/**
 * Imitates the sustain pedal: a note rings to the bar line, or until the accompaniment repeats it or plays a step
 * away.
 */
function ringingEnd(note: Note, voice: Voice, accompaniment: Note[]): number {
  const writtenEnd = note.start + note.length;
  const bar = barAt(voice, note.start);
  if (!bar || !voice.notes.some((next) => isAt(next.start, writtenEnd))) return writtenEnd;
  const dampers = accompaniment.filter((other) => {
    const interval = Math.abs(other.pitch - note.pitch);
    return other.start > writtenEnd - SAME_TIME && (interval === 0 || [1, 2, 10, 11].includes(interval % 12));
  });
  return Math.max(writtenEnd, Math.min(bar.start + bar.length, ...dampers.map((other) => other.start)));
}
