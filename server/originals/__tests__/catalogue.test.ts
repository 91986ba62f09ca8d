import { listScores, readScoreFiles } from '../catalogue';
import { checkScore } from '../checks/checkScore';
import { findSharedMelodies } from '../checks/findSharedMelodies';
import durations from '../durations.json';
import { FIRST_DANCES, STANDARDS } from '../keywords';
import { MOODS } from '../moods';
import { readVoices } from '../readVoices';
import { ENSEMBLES, OCCASIONS } from '../scoreHeader';
import { durationMsOf } from '../timing';

const pieces = readScoreFiles().map((file) => ({ ...file, voices: readVoices(file.abc) }));

test('there are more than 70 pieces, each with its own title, for every occasion and ensemble', () => {
  const scores = listScores();
  expect(scores.length).toBeGreaterThan(70);
  expect(new Set(scores.map((score) => score.title)).size).toBe(scores.length);
  expect(new Set(scores.map((score) => score.occasion))).toEqual(new Set(OCCASIONS));
  expect(new Set(scores.map((score) => score.ensemble))).toEqual(new Set(ENSEMBLES));
});

test('every piece that is given keywords exists', () => {
  expect(pieces.map(({ id }) => id)).toEqual(
    expect.arrayContaining([...Object.keys(STANDARDS), ...FIRST_DANCES]),
  );
});

test('every piece has a mood, and no other is given one', () => {
  expect(new Set(Object.values(MOODS).flat())).toEqual(new Set(pieces.map(({ id }) => id)));
});

test.each(pieces)('$id passes the score checks', ({ id, abc }) => {
  expect(checkScore(id, abc)).toEqual([]);
});

test('no two pieces share a melody', () => {
  expect(findSharedMelodies(pieces.map(({ id, voices }) => ({ id, melody: voices[0] })))).toEqual([]);
});

test('the saved durations are current (npx tsx scripts/check-scores.ts --save-durations)', () => {
  expect(durations).toEqual(
    Object.fromEntries(pieces.map(({ hash, voices }) => [hash, durationMsOf(voices)])),
  );
});
