import type { Voice } from '../readVoices';

/** Steps in a compared phrase: long enough that scales and cadences alone rarely match. */
const PHRASE_STEPS = 8;
const LARGEST_SHARE = 0.25;

/** The melody's phrases as intervals and rhythm ratios, so that they match in any key or tempo. */
function phrasesOf(melody: Voice): Set<string> {
  const line = melody.notes
    .filter((note) => !note.isOrnament)
    .filter((note, index, notes) => notes[index + 1]?.start !== note.start);
  const steps = line.flatMap((note, index) => {
    const [before, after] = [line[index - 1], line[index + 1]];
    if (!before || !after) return [];
    const rhythm = (after.start - note.start) / (note.start - before.start);
    return [`${(note.pitch - before.pitch) % 12}:${rhythm.toFixed(1)}`];
  });
  return new Set(
    steps.slice(PHRASE_STEPS - 1).map((_, index) => steps.slice(index, index + PHRASE_STEPS).join()),
  );
}

/** Pairs of pieces in which over a quarter of one's phrases are also the other's. */
export function findSharedMelodies(pieces: { id: string; melody: Voice }[]): string[] {
  const tunes = pieces.map(({ id, melody }) => ({ id, phrases: phrasesOf(melody) }));
  return tunes.flatMap((first, index) =>
    tunes.slice(index + 1).flatMap((second) => {
      const shared = [...first.phrases].filter((phrase) => second.phrases.has(phrase)).length;
      const share = shared / Math.min(first.phrases.size, second.phrases.size);
      return share > LARGEST_SHARE
        ? [`${first.id} and ${second.id} share ${Math.round(share * 100)}% of a melody`]
        : [];
    }),
  );
}
