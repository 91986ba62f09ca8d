import { checkScore } from '../checks/checkScore';
import { checkSound } from '../checks/checkSound';
import { findClashes } from '../checks/findClashes';
import { findSharedMelodies } from '../checks/findSharedMelodies';
import { readVoices } from '../readVoices';
import { BASS, makeScore, TUNE } from './makeScore';

const score = makeScore();

describe('checking a score', () => {
  test.each([
    ['a plain score', score],
    ['a pickup', makeScore(`G | ${TUNE}`, `z | ${BASS}`)],
    ['a pickup made good by the last bar', makeScore(`G | ${TUNE} C3 |]`, `z | ${BASS} C,3 |]`)],
    ['a bar split by a repeat', makeScore(`|: G | ${TUNE} C3 :|`, `|: z | ${BASS} C,3 :|`)],
    ['triplets', makeScore(`(3CDE (3FGA | ${TUNE}`, `C,4 | ${BASS}`)],
    ['voices on different numbers of lines', makeScore(TUNE, BASS.replaceAll('|', '|\n'))],
  ])('accepts %s', (_, abc) => {
    expect(checkScore('trial', abc)).toEqual([]);
  });

  test.each([
    ['an unknown occasion', score.replace('G:prelude', 'G:lunch'), 'G: must be one of'],
    ['an unknown ensemble', score.replace('N:piano', 'N:kazoo'), 'N: must be one of'],
    ['no title', score.replace('T:Trial\n', ''), 'T: must give the title'],
    ['no tempo', score.replace('Q:1/4=60\n', ''), 'Q: must give the tempo'],
    ['no instrument', score.replace('%%MIDI program 0\n', ''), 'V:1 has no %%MIDI program'],
    ['an unknown instrument', makeScore(TUNE, BASS, 127), 'program 127 is not a known instrument'],
    ['a melody alone', score.split('V:2')[0], 'needs V:1 first, then more voices'],
    ['a short bar', score.replace('F3D', 'F2D'), 'V:1 line 12: a bar has 3 beats, not 4'],
    ['a long bar', score.replace('F3D', 'F4D'), 'a bar has 5 beats, not 4'],
    ['two short bars that make no whole one', score.replace('F3D', 'F2 | D'), 'a bar has 2 beats, not 4'],
    ['a short last bar', makeScore(`${TUNE} C3 |]`, `${BASS} C,3 |]`), 'a bar has 3 beats, not 4'],
    ['a voice that stops early', makeScore(`${TUNE} C4 |`), 'V:2 does not end with V:1'],
    ['a repeat in one voice only', makeScore(`|: ${TUNE} C4 :|`, `${BASS} C,4 |`), 'does not end with V:1'],
    ['a piece under a minute', score.replace('=60', '=120'), 'lasts 35 s'],
    ['a piece over four minutes', score.replace('=60', '=15'), 'lasts 259 s'],
    ['a note too low', makeScore(TUNE, BASS, 73), "B3 is outside the flute's range"],
    ['a note too high', makeScore(TUNE, BASS, 58), "C5 is outside the tuba's range"],
    ['a fermata', score.replace('F3D', '!fermata!F3D'), 'the mark fermata is not played'],
    ['a da capo', score.replace('F3D', 'F3D !D.C.!'), 'a mark on a bar line is not played'],
    ['a part order', score.replace('K:C', 'P:AAB\nK:C'), 'a part order (P:) is not played'],
    ['a chord symbol', score.replace('F3D', '"Dm"F3D'), 'a chord symbol or annotation is not played'],
    ['a voice overlay', score.replace('F3D', 'F3D & A4'), 'a voice overlay'],
    ['a rest of several bars', makeScore(TUNE, 'Z16 |'), 'a rest of several bars'],
    ['a drum directive', score.replace('V:2', '%%MIDI drumon\nV:2'), 'a MIDI directive'],
    ['a mark that does not exist', score.replace('F3D', '!loudly!F3D'), 'Unknown decoration'],
  ])('refuses %s', (_, abc, problem) => {
    expect(checkScore('trial', abc).join('\n')).toContain(problem);
  });

  test('refuses an id that is not in kebab-case', () => {
    expect(checkScore('My Tune', score)).toEqual(['the file name must be in kebab-case']);
  });
});

describe('finding clashes', () => {
  const clashes = (melody, bass) => findClashes(readVoices(makeScore(melody, bass)));

  test('reports a minor ninth struck on a strong beat', () => {
    expect(clashes('E2 ^C2 |', 'C,2 C,2 |')).toEqual(['bar 1 (line 12) beat 3: V:1 C#4 over V:2 C3']);
  });

  test('lets passing notes and suspensions through', () => {
    expect(clashes('E F G2 |', 'C, E, C,2 |')).toEqual([]);
    expect(clashes('F4- | F2 E2 |', 'D,4 | E,4 |')).toEqual([]);
  });
});

describe('finding shared melodies', () => {
  const compare = (abc) =>
    findSharedMelodies([
      { id: 'first', melody: readVoices(score)[0] },
      { id: 'second', melody: readVoices(abc)[0] },
    ]);

  test('sees through a change of key, note values and instrument', () => {
    const disguised = makeScore(`%%MIDI transpose 5\n${TUNE}`, BASS, 40).replace('L:1/4', 'L:1/8');
    expect(readVoices(disguised)[0].notes[0]).toMatchObject({ pitch: 65, length: 1 / 8, program: 40 });
    expect(compare(disguised)).toEqual(['first and second share 100% of a melody']);
  });

  test('tells different tunes apart', () => {
    expect(compare(makeScore('E2DC | DEFG | A2cA | G4 | FEDE | C2G2 | EDCB, | C4 |'))).toEqual([]);
  });
});

describe('checking a sound', () => {
  const sampleRate = 8000;
  const tone = (level) => Float32Array.from({ length: 10 * sampleRate }, (_, i) => level * Math.sin(i / 5));
  const problems = (samples, listedMs = 10_000) =>
    checkSound({ channelData: [samples], sampleRate }, listedMs).problems;

  test('accepts a steady tone that ends in silence', () => {
    expect(problems(tone(0.75).fill(0, 8 * sampleRate))).toEqual([]);
  });

  test('reports clipping, a low peak, a dropout and a wrong length', () => {
    expect(problems(tone(1.1))).toContain('clips');
    expect(problems(tone(0.5))).toEqual(['peaks at -6.0 dBFS']);
    expect(problems(tone(0.75).fill(0, 2 * sampleRate, 3 * sampleRate))).toEqual(['drops out at 2.0 s']);
    expect(problems(tone(0.75), 11_000)).toEqual(['lasts 10000 ms but is listed at 11000 ms']);
  });
});
