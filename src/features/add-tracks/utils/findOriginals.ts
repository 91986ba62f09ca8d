import MiniSearch from 'minisearch';
import { stemmer } from 'stemmer';
import type { CatalogueRecord } from '../../../domain/api/api';
import { plain } from '../../../domain/text/text';
import { ensembleCues, FILLER_WORDS, occasionsText } from '../../../i18n/occasions';

export type Occasion = keyof typeof occasionsText;
export type OccasionFilter = Occasion | 'all';

export const OCCASIONS = Object.keys(occasionsText) as Occasion[];

const SHORTEST_MISSPELT = 4;
/** How many of a word's letters may be wrong. */
const MISSPELT_SHARE = 0.25;

const isOccasion = (name = ''): name is Occasion => OCCASIONS.includes(name as Occasion);
const wordsOf = (text: string): string[] => plain(text).split(/[\s,.:;!?&/()"“”–—-]+/);

/** Guesses the occasion from a moment's name. */
export function occasionOf(momentName: string): OccasionFilter {
  const name = ` ${wordsOf(momentName).join(' ')} `;
  const named = OCCASIONS.filter((occasion) =>
    occasionsText[occasion].cues.split(', ').some((cue) => name.includes(` ${cue} `)),
  );
  return named.sort((a, b) => occasionsText[a].rank - occasionsText[b].rank)[0] ?? 'all';
}

const describe = (
  { title, composer, keywords, occasion, ensemble = '' }: CatalogueRecord,
  id: number,
): object => ({
  id,
  title,
  composer,
  keywords,
  occasion: isOccasion(occasion) ? occasionsText[occasion].cues : occasion,
  ensemble: [ensemble, ensembleCues[ensemble]].join(' '),
});

type FindOriginals = (typed: string, filter: OccasionFilter) => CatalogueRecord[];

/**
 * Builds the search. The best matches come first, then the newest. A track with no known occasion passes every
 * filter.
 */
export function indexOriginals(catalogue: CatalogueRecord[]): FindOriginals {
  const records = [...catalogue].sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt));
  const index = new MiniSearch({
    fields: ['title', 'composer', 'keywords', 'occasion', 'ensemble'],
    tokenize: wordsOf,
    processTerm: stemmer,
  });
  index.addAll(records.map(describe));
  // Prefix and fuzzy matching apply only to a word that matches no track exactly.
  const isUnknown = (stem: string): boolean =>
    index.search(stem, { processTerm: (same) => same }).length === 0;
  const options = {
    boost: { title: 2, ensemble: 2 },
    prefix: isUnknown,
    fuzzy: (stem: string) => stem.length >= SHORTEST_MISSPELT && isUnknown(stem) && MISSPELT_SHARE,
  };

  function search(typed: string): CatalogueRecord[] {
    const words = wordsOf(typed).filter(Boolean);
    if (words.length === 0) return records;
    const query = words.filter((word) => !FILLER_WORDS.includes(word)).join(' ') || typed;
    const withEveryWord = index.search(query, { ...options, combineWith: 'AND' });
    return (withEveryWord.length > 0 ? withEveryWord : index.search(query, options))
      .sort((a, b) => b.score - a.score || a.id - b.id)
      .flatMap(({ id }) => records[id] ?? []);
  }
  return (typed, filter) =>
    search(typed).filter(({ occasion }) => filter === 'all' || filter === occasion || !isOccasion(occasion));
}
