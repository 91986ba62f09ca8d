import { DYNAMIC_MARKS } from '../dynamics';
import { INSTRUMENTS } from '../instruments';
import { barAt, readVoices, SAME_TIME, type Voice } from '../readVoices';
import { headerField, readHeader } from '../scoreHeader';
import { durationMsOf } from '../timing';

const SHORTEST_MS = 60_000;
const LONGEST_MS = 240_000;
const ORNAMENTS = ['trill', 'trillh', 'mordent', 'lowermordent', 'uppermordent', 'pralltriller', 'turn'];
const PLAYED_MARKS = [...DYNAMIC_MARKS, ...ORNAMENTS, 'staccato', 'accent', 'tenuto'];
const UNPLAYED_NOTATION: [pattern: RegExp, name: string][] = [
  [/^P:|\[P:/, 'a part order (P:)'],
  [/^(?![A-Za-z]:|%).*"/, 'a chord symbol or annotation'],
  [/^(?![A-Za-z]:|%).*&/, 'a voice overlay (&)'],
  [/^(?![A-Za-z]:|%).*Z\d/, 'a rest of several bars (Z)'],
  [/^(?![A-Za-z]:|%).*![^!\s]+!\s*:?\|(?!\S*!)/, 'a mark on a bar line'],
  [/^%%MIDI (?!program \d+\s*(%|$)|transpose )/, 'a MIDI directive other than program or transpose'],
];

export function noteName(pitch: number): string {
  return `${'C C# D Eb E F F# G G# A Bb B'.split(' ')[pitch % 12]}${Math.floor(pitch / 12) - 1}`;
}

/** Everything that is wrong with one score; empty when it is fit to publish. */
export function checkScore(id: string, abc: string): string[] {
  const problems = [...checkFields(id, abc), ...checkNotation(abc)];
  try {
    readHeader(abc);
    const voices = readVoices(abc);
    if (voices[0]?.id !== '1' || voices.length < 2) return [...problems, 'needs V:1 first, then more voices'];
    for (const voice of voices) {
      const found = [...voice.warnings, ...checkBars(voice), ...checkRange(voice), ...checkMarks(voice)];
      problems.push(...found.map((problem) => `V:${voice.id} ${problem}`));
    }
    problems.push(...checkTogether(voices[0], voices), ...checkLength(voices));
  } catch (error) {
    problems.push(error instanceof Error ? error.message : String(error));
  }
  return [...new Set(problems)];
}

function checkFields(id: string, abc: string): string[] {
  const missing = [...'XMLQK'].filter((letter) => !headerField(abc, letter));
  return [
    ...(/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id) ? [] : ['the file name must be in kebab-case']),
    ...missing.map((letter) => `the ${letter}: header is missing`),
  ];
}

function checkNotation(abc: string): string[] {
  return abc.split('\n').flatMap((line, index) => {
    // Strips comments, and every !mark! but those before a bar line, so that the notes between two marks are not
    // mistaken for a mark.
    const text = line.replace(/(?<!%)%(?!%).*/, '').replace(/![^!]*!(?!\s*:?\|)/g, '');
    return UNPLAYED_NOTATION.filter(([pattern]) => pattern.test(text)).map(
      ([, name]) => `line ${index + 1}: ${name} is not played`,
    );
  });
}

/** A short bar is allowed as a pickup, as the last bar after one, or as half of a bar split by a repeat. */
function checkBars({ bars }: Voice): string[] {
  const problems: string[] = [];
  const pickup = bars[0]?.length ?? 0;
  for (let index = 0; index < bars.length; index++) {
    const bar = bars[index];
    if (!bar) break;
    const fills = (extra: number): boolean => Math.abs(bar.length + extra - bar.fullLength) < SAME_TIME;
    if (fills(0) || (index === 0 && bar.length < bar.fullLength)) continue;
    if (fills(bars[index + 1]?.length ?? pickup)) {
      index++;
      continue;
    }
    const beats = (length: number): number => Number((length / bar.beatLength).toFixed(2));
    problems.push(`line ${bar.line}: a bar has ${beats(bar.length)} beats, not ${beats(bar.fullLength)}`);
  }
  return problems;
}

function checkRange(voice: Voice): string[] {
  if (!/^%%MIDI program/m.test(voice.abc)) return ['has no %%MIDI program'];
  return voice.notes.flatMap(({ program, pitch, start }) => {
    const instrument = INSTRUMENTS[program];
    if (!instrument) return [`program ${program} is not a known instrument`];
    const { name, lowest, highest } = instrument;
    if (pitch >= lowest && pitch <= highest) return [];
    const range = `${noteName(lowest)} to ${noteName(highest)}`;
    return [`line ${barAt(voice, start)?.line}: ${noteName(pitch)} is outside the ${name}'s range, ${range}`];
  });
}

function checkMarks(voice: Voice): string[] {
  return voice.marks
    .filter((mark) => !PLAYED_MARKS.includes(mark.name))
    .map((mark) => `line ${barAt(voice, mark.start)?.line}: the mark ${mark.name} is not played`);
}

function checkTogether(melody: Voice, voices: Voice[]): string[] {
  return voices
    .filter((voice) => Math.abs(voice.length - melody.length) > SAME_TIME)
    .map(
      (voice) =>
        `V:${voice.id} does not end with V:1 (${voice.bars.length} bars against ${melody.bars.length}, repeats played)`,
    );
}

function checkLength(voices: Voice[]): string[] {
  const durationMs = durationMsOf(voices);
  if (durationMs >= SHORTEST_MS && durationMs <= LONGEST_MS) return [];
  return [`lasts ${Math.round(durationMs / 1000)} s, not 1 to 4 minutes`];
}
