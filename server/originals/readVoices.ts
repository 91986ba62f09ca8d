import abcjs, { type TuneObject } from 'abcjs';

/** Positions and lengths in this file are in whole notes from the start, with repeats played out. */
export interface Note {
  pitch: number;
  start: number;
  length: number;
  program: number;
  isStaccato: boolean;
  /** A grace note, or part of a trill, mordent or turn. */
  isOrnament: boolean;
}

export interface Bar {
  start: number;
  length: number;
  /** The length of a complete bar in this metre. */
  fullLength: number;
  beatLength: number;
  /** The line of the score file on which the bar ends. */
  line: number;
}

export interface Mark {
  name: string;
  start: number;
}

interface Tempo {
  start: number;
  secondsPerWhole: number;
}

export interface Voice {
  id: string;
  abc: string;
  notes: Note[];
  bars: Bar[];
  marks: Mark[];
  tempos: Tempo[];
  length: number;
  warnings: string[];
}

interface WrittenTempo {
  bpm?: number;
  duration?: number[];
}

interface Written extends WrittenTempo {
  el_type: string;
  startChar: number;
  decoration?: string[];
  tempo?: WrittenTempo;
}

type Played =
  | { el_type: 'note'; duration: number; elem: Written }
  | { el_type: 'meter'; num: number | string; den: number | string }
  | { el_type: 'bar' };

/** abcjs rounds triplets, so positions closer than this are the same. */
export const SAME_TIME = 1e-3;

// abcjs exports its repeat expander without a type.
const { sequence } = abcjs.synth as unknown as { sequence: (tune: TuneObject) => Played[][] };

/** Each voice is parsed alone, since abcjs mixes up voices that have different numbers of lines. */
export function readVoices(abc: string): Voice[] {
  const lines = abc.split(/\r?\n/);
  let owner: string | undefined;
  const keyLine = lines.findIndex((line) => line.startsWith('K:'));
  const owners = lines.map((line, index) => {
    owner = /^\[?V:\s*(\w+)/.exec(line)?.[1] ?? owner;
    return index <= keyLine && /^[A-UW-Z]:/.test(line) ? undefined : owner;
  });
  return [...new Set(owners)]
    .filter((id) => id !== undefined)
    .map((id) => {
      const isKept = (line: string, index: number): boolean =>
        (owners[index] ?? id) === id && line.trim() !== '' && !/^%%(score|staves)/.test(line);
      // Other voices' lines become comments, which keeps the file's line numbers.
      return readVoice(id, lines.map((line, index) => (isKept(line, index) ? line : '%')).join('\n'));
    });
}

function readVoice(id: string, abc: string): Voice {
  const [tune] = abcjs.parseOnly(abc);
  moveTemposOntoNotes(tune);
  const warnings = (tune.warnings ?? []).map((warning) => warning.replace(/<[^>]+>/g, ''));
  return { id, abc, warnings, ...readTimeline(tune, abc), notes: readNotes(tune) };
}

/**
 * abcjs lets voices drift apart at a tempo change. So tempo marks are hidden from it by moving each onto the next
 * note, and `createClock` applies them to all voices.
 */
function moveTemposOntoNotes(tune: TuneObject): void {
  let pending: WrittenTempo | undefined = tune.metaText.tempo;
  for (const staff of tune.lines.flatMap((line) => line.staff ?? [])) {
    const voices = (staff.voices ?? []) as Written[][];
    voices.forEach((elements, index) => {
      for (const element of elements) {
        if (element.el_type === 'tempo') pending = element;
        if (element.el_type !== 'note') continue;
        element.tempo = pending;
        pending = undefined;
      }
      voices[index] = elements.filter((element) => element.el_type !== 'tempo');
    });
  }
}

function readTimeline(tune: TuneObject, abc: string): Pick<Voice, 'bars' | 'marks' | 'tempos' | 'length'> {
  const bars: Bar[] = [];
  const marks: Mark[] = [];
  const tempos: Tempo[] = [];
  let metre = { fullLength: 1, beatLength: 1 / 4 };
  let position = 0;
  let barStart = 0;
  let lastChar = 0;
  const closeBar = (): void => {
    if (position === barStart) return;
    const line = abc.slice(0, lastChar).split('\n').length;
    bars.push({ start: barStart, length: position - barStart, ...metre, line });
    barStart = position;
  };
  for (const played of sequence(tune)[0] ?? []) {
    if (played.el_type === 'bar') closeBar();
    if (played.el_type === 'meter') {
      const [count, unit] = [Number(played.num), Number(played.den)];
      metre = { fullLength: count / unit, beatLength: (unit >= 8 && count % 3 === 0 ? 3 : 1) / unit };
    }
    if (played.el_type !== 'note') continue;
    const { tempo, decoration = [], startChar } = played.elem;
    if (tempo?.bpm) {
      tempos.push({ start: position, secondsPerWhole: 60 / tempo.bpm / (tempo.duration?.[0] ?? 1 / 4) });
    }
    marks.push(...decoration.map((name) => ({ name, start: position })));
    position += played.duration;
    lastChar = startChar;
  }
  closeBar();
  return { bars, marks, tempos, length: position };
}

function readNotes(tune: TuneObject): Note[] {
  const [track = []] = tune.setUpAudio({ chordsOff: true }).tracks;
  return track
    .filter((item) => item.cmd === 'note')
    .map((item) => ({
      pitch: item.pitch,
      start: item.start,
      length: item.duration,
      program: item.instrument,
      isStaccato: item.endType === 'staccato',
      isOrnament: 'style' in item,
    }))
    .sort((a, b) => a.start - b.start || a.pitch - b.pitch);
}

export function barAt(voice: Voice, position: number): Bar | undefined {
  return voice.bars.findLast((bar) => bar.start < position + SAME_TIME);
}
