import { newMoment } from '../../../domain/wedding/records';
import type { Moment } from '../../../domain/wedding/schemas';
import { timelineText } from '../../../i18n/timeline';
import { newId } from '../../../shared/utils/newId';

const names = timelineText.typical.moments;

type Outline = [name: string, settings?: Partial<Moment>];

/** It loops, so that a few songs cannot run out. */
const background = (lastsMin: number): Partial<Moment> => ({
  lastsMin,
  loopMode: 'moment',
  crossfadeSec: 4,
  matchLoudness: true,
});
const spoken = (lastsMin: number): Partial<Moment> => ({ lastsMin, noMusic: true });
const WALK: Partial<Moment> = { fadeOutSec: 3 };

const CEREMONY: Outline[] = [
  [names.prelude, background(30)],
  [names.processional, WALK],
  [names.entrance, WALK],
  [names.vows, spoken(15)],
  [names.signing, background(10)],
  [names.recessional, WALK],
];
const RECEPTION: Outline[] = [
  [names.drinks, background(90)],
  [names.dinner, background(120)],
  [names.speeches, spoken(30)],
  [names.firstDance],
  [names.party, background(180)],
  [names.lastSong],
];
const ORDERS = { ceremony: CEREMONY, wholeDay: [...CEREMONY, ...RECEPTION] };

export type TypicalOrder = keyof typeof ORDERS;

export const typicalMoments = (order: TypicalOrder): Moment[] =>
  ORDERS[order].map(([name, settings]) => ({ ...newMoment(newId(), name), ...settings }));
