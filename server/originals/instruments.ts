export interface Instrument {
  name: string;
  lowest: number;
  highest: number;
  /** Struck or plucked: a note can ring on under the next ones. */
  rings: boolean;
}

const struck = (name: string, lowest: number, highest: number): Instrument => ({
  name,
  lowest,
  highest,
  rings: true,
});
const held = (name: string, lowest: number, highest: number): Instrument => ({
  ...struck(name, lowest, highest),
  rings: false,
});

/** By General MIDI program, counted from 0. Ranges are sounding MIDI pitches; middle C is 60. */
export const INSTRUMENTS: Record<number, Instrument> = {
  0: struck('piano', 21, 108),
  1: struck('bright piano', 21, 108),
  4: struck('electric piano', 28, 103),
  6: struck('harpsichord', 29, 89),
  8: struck('celesta', 48, 108),
  9: struck('glockenspiel', 72, 108),
  11: struck('vibraphone', 53, 89),
  14: struck('tubular bells', 60, 79),
  16: held('drawbar organ', 24, 96),
  19: held('church organ', 24, 96),
  20: held('reed organ', 29, 89),
  24: struck('nylon guitar', 38, 83),
  25: struck('steel guitar', 38, 84),
  26: struck('jazz guitar', 38, 86),
  32: held('plucked double bass', 28, 67),
  40: held('violin', 55, 100),
  41: held('viola', 48, 88),
  42: held('cello', 36, 81),
  43: held('double bass', 28, 67),
  44: held('tremolo strings', 28, 96),
  45: held('pizzicato strings', 28, 96),
  46: struck('harp', 24, 103),
  47: held('timpani', 36, 57),
  48: held('string section', 28, 96),
  49: held('slow string section', 28, 96),
  56: held('trumpet', 52, 86),
  57: held('trombone', 34, 74),
  58: held('tuba', 26, 65),
  60: held('horn', 35, 77),
  61: held('brass section', 36, 86),
  68: held('oboe', 58, 91),
  69: held('cor anglais', 52, 81),
  70: held('bassoon', 34, 75),
  71: held('clarinet', 50, 91),
  73: held('flute', 60, 96),
  74: held('recorder', 60, 96),
};
