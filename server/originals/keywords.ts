import { INSTRUMENTS } from './instruments';
import { MOODS } from './moods';

/** The standards, best known at weddings first, with the other names that people know them by. */
export const STANDARDS: Record<string, string> = {
  'canon-in-d': "Pachelbel's cannon classical",
  'bridal-chorus': 'here comes the bride, wedding march, Lohengrin, classical',
  'wedding-march': "A Midsummer Night's Dream, classical",
  'air-on-the-g-string': 'classical',
  'jesu-joy': 'Jesus, hymn, classical',
  'trumpet-voluntary': 'classical',
  'ode-to-joy': 'joyful we adore thee, ninth symphony, hymn, classical',
  spring: '4 seasons, la primavera, classical',
  'amazing-grace': 'hymn',
  'gymnopedie-no-1': 'classical',
  'prelude-in-c': 'Well-Tempered Clavier, classical',
  'eine-kleine-nachtmusik': 'a little night music, classical',
  'the-blue-danube': 'waltz, first dance, classical',
  greensleeves: 'what child is this, folk',
  'morning-mood': 'Peer Gynt, classical',
  'te-deum-prelude': 'Eurovision, classical',
  'londonderry-air': 'Danny Boy, Celtic, folk',
  'largo-from-the-new-world': 'going home, classical',
  'simple-gifts': 'Lord of the Dance, Shaker, hymn, folk',
  'minuet-in-g': 'Bach, classical',
  'auld-lang-syne': 'last dance, farewell, Celtic, folk',
};

/** Our own pieces that a couple can dance to slowly. */
export const FIRST_DANCES = [
  'the-slowest-dance-of-the-night',
  'one-more-turn-around-the-floor',
  'the-lane-that-leads-home',
  'the-chandelier-waltz',
  'sweet-pea-waltz',
];

const RANKED_IDS = Object.keys(STANDARDS);
const rankOf = (id: string): number => (id in STANDARDS ? RANKED_IDS.indexOf(id) : RANKED_IDS.length);

export const byPopularity = (one: { id: string }, other: { id: string }): number =>
  rankOf(one.id) - rankOf(other.id);

/** A piece's other names, its moods, and the instruments that play it. */
export function keywordsOf(id: string, abc: string): string {
  const programs = [...abc.matchAll(/MIDI[ =]program (\d+)/g)].map(([, program]) => Number(program));
  const instruments = new Set(programs.map((program) => INSTRUMENTS[program]?.name));
  const moods = Object.keys(MOODS).filter((mood) => MOODS[mood]?.includes(id));
  return [
    id in STANDARDS && `${STANDARDS[id]}, traditional`,
    ...moods,
    FIRST_DANCES.includes(id) && 'slow first dance',
    ...instruments,
  ]
    .filter(Boolean)
    .join(', ');
}
