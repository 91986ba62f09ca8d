/**
 * The catalogue's occasions, in the order of the day. `cues` are what people call each, in a moment's name or a search.
 * A name with cues of several takes the one with the lowest `rank`: "Bride's dance" is no entrance.
 */
export const occasionsText = {
  prelude: {
    label: 'Prelude',
    rank: 4,
    cues: 'prelude, guests, seating, seated, arrive, arriving, welcome, background, before, pre ceremony, waiting',
  },
  processional: {
    label: 'Processional',
    rank: 5,
    cues: 'processional, procession, entrance, entry, enters, aisle, walking down, walking in, walk in, bride, brides, bridal, bridesmaids, groom, grooms',
  },
  signing: {
    label: 'Signing',
    rank: 3,
    cues: 'signing, register, registry, interlude, unity, candle, vows, rings, communion',
  },
  recessional: {
    label: 'Recessional',
    rank: 2,
    cues: 'recessional, exit, leave, leaving, walking out, walk out, postlude, confetti, just married',
  },
  reception: {
    label: 'Reception',
    rank: 1,
    cues: 'reception, dance, dances, dancing, party, dinner, meal, breakfast, drinks, cocktail, cocktails, cake, toast, toasts, speeches, bouquet, grand entrance',
  },
};

/** What else people call each of the catalogue's ensembles. */
export const ensembleCues: Record<string, string | undefined> = {
  strings: 'violins, cello, string quartet, orchestra',
  brass: 'trumpets, fanfare',
  guitar: 'acoustic',
  organ: 'church',
};

/** Words of a search that say nothing about which piece is meant. */
export const FILLER_WORDS = [
  'a',
  'the',
  'of',
  'in',
  'on',
  'and',
  'by',
  'with',
  'something',
  'for',
  'to',
  'our',
  'my',
  'music',
  'song',
  'songs',
  'instrumental',
];
