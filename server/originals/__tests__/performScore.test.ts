import { performScore } from '../performScore';
import { readVoices } from '../readVoices';
import { durationMsOf } from '../timing';
import { makeScore } from './makeScore';

const play = (melody, bass, voice = 0) =>
  performScore(readVoices(makeScore(melody, bass))).filter((note) => note.voice === voice);

test('a tempo change in the melody also slows a note held across it', () => {
  const [melody, bass] = ['CD [Q:1/4=30]EF | G4 |', 'C,4 | G,,4 |'];
  expect(play(melody, bass).map((note) => note.startSeconds)).toEqual([0, 1, 2, 4, 6]);
  expect(play(melody, bass, 1).map((note) => note.endSeconds)).toEqual([6, 14]);
  expect(durationMsOf(readVoices(makeScore(melody, bass)))).toBe(17_000);
});

test.each(['[Q:1/4=120]D4 |', 'Q:1/4=120\nD4 |'])('a tempo at the start of a line is obeyed: %j', (line) => {
  expect(play(`C4 |\n${line}`, 'C,4 | G,4 |').map((note) => note.endSeconds)).toEqual([4, 6]);
});

test('a dotted tempo counts dotted beats', () => {
  expect(play('[Q:3/8=60]C3 D |', 'C,4 |')[1].startSeconds).toBeCloseTo(2);
});

test('first and second endings are played in order', () => {
  const notes = play('|: C4 |1 D4 :|2 E4 |]', 'C,4 | C,4 | C,4 | C,4 |');
  expect(notes.map((note) => note.pitch)).toEqual([60, 62, 60, 64]);
});

test('a voice can change instrument between lines', () => {
  const notes = play('C4 |\n%%MIDI program 73\nD4 |\n%%MIDI program 0\nE4 |', 'C,4 | C,4 | C,4 |');
  expect(notes.map((note) => note.program)).toEqual([0, 73, 0]);
});

test('a hairpin rises evenly to the next dynamic, and an unmarked voice follows the melody', () => {
  const [melody, bass] = ['!p!!<(!C4 |\nD4 | !<)!!f!E4 |', 'C,4 | G,4 | C,4 |'];
  expect(play(melody, bass).map((note) => note.velocity)).toEqual([66, 81, 96]);
  expect(play(melody, bass, 1).map((note) => note.velocity)).toEqual([66, 81, 96]);
});

test('a broken chord rings to the bar line, and a scale does not', () => {
  expect(play('c4 |', 'C,E,G,C |', 1).map((note) => note.endSeconds)).toEqual([4, 4, 4, 4]);
  expect(play('c4 |', 'C,D,E,F, |', 1).map((note) => note.endSeconds)).toEqual([1, 2, 3, 4]);
});
