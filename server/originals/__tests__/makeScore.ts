const HEADER = 'X:1\nT:Trial\nC:Nobody\nG:prelude\nN:piano\nM:4/4\nL:1/4\nQ:1/4=60\nK:C\n';

export const TUNE = 'CEGc | B2AG | F3D | E/F/G A2 | GcBd | c2G2 | AF/D/ B,D | C4 |'.repeat(2);
export const BASS = 'C,4 |'.repeat(16);

/** A score at one quarter note a second; with no arguments it passes every check. */
export const makeScore = (melody = TUNE, bass = BASS, program = 0) =>
  `${HEADER}V:1\n%%MIDI program ${program}\n${melody}\nV:2\n%%MIDI program 0\n${bass}\n`;
