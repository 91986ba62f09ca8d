import type { CatalogueRecord } from '../../../domain/api/api';
import { matchesSearch, plain } from '../../../domain/text/text';
import { ensembleCues, FILLER_WORDS, occasionsText } from '../../../i18n/occasions';

export type Occasion = keyof typeof occasionsText;
export type OccasionFilter = Occasion | 'all';

export const OCCASIONS = Object.keys(occasionsText) as Occasion[];

const isOccasion = (name = ''): name is Occasion => OCCASIONS.includes(name as Occasion);
const wordsOf = (text: string): string[] => plain(text).split(/[\s,.:;!?&/()"“”–—-]+/);

/** The occasion that a moment's name speaks of. */
export function occasionOf(momentName: string): OccasionFilter {
  const name = ` ${wordsOf(momentName).join(' ')} `;
  const named = OCCASIONS.filter((occasion) =>
    occasionsText[occasion].cues.split(', ').some((cue) => name.includes(` ${cue} `)),
  );
  return named.sort((a, b) => occasionsText[a].rank - occasionsText[b].rank)[0] ?? 'all';
}

function describe({ title, composer, keywords, occasion, ensemble = '' }: CatalogueRecord): string {
  const occasionCues = isOccasion(occasion) ? occasionsText[occasion].cues : occasion;
  return [title, composer, keywords, occasionCues, ensemble, ensembleCues[ensemble]].join(' ');
}

/** Matches by title come first, then the newest. A track of no known occasion suits them all. */
export function findOriginals(
  records: CatalogueRecord[],
  typed: string,
  filter: OccasionFilter,
): CatalogueRecord[] {
  const telling = wordsOf(typed).filter((word) => word && !FILLER_WORDS.includes(word));
  const query = telling.length > 0 ? telling.join(' ') : typed;
  const byTitle = ({ title }: CatalogueRecord): number => Number(matchesSearch(query, title));
  return records
    .filter(({ occasion }) => filter === 'all' || filter === occasion || !isOccasion(occasion))
    .filter((record) => matchesSearch(query, describe(record)))
    .sort((a, b) => byTitle(b) - byTitle(a) || Date.parse(b.addedAt) - Date.parse(a.addedAt));
}
