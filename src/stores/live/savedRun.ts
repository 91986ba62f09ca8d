import { z } from 'zod';
import { idSchema } from '../../domain/wedding/schemas';
import type { Moment } from '../../domain/wedding/schemas';
import { afterNext, FALSE_START_MS, hasMusic, momentMsOf, visit } from '../../playback/liveHistory';
import type { History, Waiting } from '../../playback/liveHistory';
import { OPENING } from '../../playback/plan';

const placeSchema = z.object({
  trackId: idSchema,
  startMs: z.number(),
  joinInMs: z.number(),
  isRepeat: z.boolean(),
  offsetMs: z.number(),
});

const waitingSchema = z.object({
  place: placeSchema,
  /** The song's position, by which the one after it is found if it is removed. */
  position: z.number().optional(),
  isLowered: z.boolean().default(false),
  isRepeating: z.boolean().default(false),
});

/** One wedding's Live Mode. Moments go by their ids, since the wedding may be edited before it carries on. */
const runSchema = z.object({
  at: z.number(),
  hasExited: z.boolean(),
  /** A null id is the end of the day. */
  visits: z.array(z.object({ id: idSchema.nullable(), hasSounded: z.boolean() })),
  heardMs: z.record(idSchema, z.number()),
  waiting: z.record(idSchema, waitingSchema),
  jumpedOver: z.record(idSchema, z.number()),
});
export type SavedRun = z.infer<typeof runSchema>;

/** Formats 1 and 2 kept a single run, with no steps and no lengths heard. */
const singleRunSchema = z
  .object({
    weddingId: idSchema,
    momentId: idSchema.nullable(),
    place: placeSchema.nullable(),
    at: z.number(),
    hasExited: z.boolean().default(false),
    isLowered: z.boolean().default(false),
    isRepeating: z.boolean().default(false),
    played: z.array(idSchema).default([]),
    otherPlaces: z.record(idSchema, placeSchema).default({}),
  })
  .transform(({ weddingId, momentId, place, at, hasExited, played, otherPlaces, ...settings }) => {
    const visits = [{ id: momentId, hasSounded: place !== null }];
    const run: SavedRun = { at, hasExited, visits, heardMs: {}, waiting: {}, jumpedOver: {} };
    for (const id of played) run.heardMs[id] = FALSE_START_MS;
    for (const [id, other] of Object.entries(otherPlaces)) {
      const isFalseStart = !played.includes(id) && momentMsOf(other) < FALSE_START_MS;
      if (!isFalseStart) run.waiting[id] = { place: other, isLowered: false, isRepeating: false };
    }
    if (momentId && place) run.waiting[momentId] = { place, ...settings };
    for (const [id, waiting] of Object.entries(run.waiting)) run.heardMs[id] = momentMsOf(waiting.place);
    return { [weddingId]: run };
  });

/** By wedding. */
export type SavedRuns = Record<string, SavedRun>;
export const savedRunsSchema: z.ZodType<SavedRuns> = z.union([
  z.record(idSchema, runSchema),
  z.object({ saved: singleRunSchema.nullable() }).transform(({ saved }) => saved ?? {}),
]);

export function toSavedRun(history: History, moments: Moment[], at: number): SavedRun {
  const visits = history.visits.map(({ index, hasSounded }) => ({
    id: moments[index]?.id ?? null,
    hasSounded,
  }));
  const run: SavedRun = { at, hasExited: false, visits, heardMs: {}, waiting: {}, jumpedOver: {} };
  for (const [index, { id, tracks }] of moments.entries()) {
    const [heardMs, waiting, playedThen] = [
      history.heardMs[index],
      history.waiting[index],
      history.jumpedOver[index],
    ];
    if (heardMs !== undefined) run.heardMs[id] = heardMs;
    if (playedThen !== undefined) run.jumpedOver[id] = playedThen;
    if (!waiting) continue;
    run.waiting[id] = {
      ...waiting,
      position: tracks.find((track) => track.id === waiting.place.trackId)?.position,
    };
  }
  return run;
}

/** At the start of the following song, if its own has been removed. Null if there is none. */
function waitingIn({ tracks, loopMode }: Moment, saved: z.infer<typeof waitingSchema>): Waiting | null {
  const { position = -Infinity, ...waiting } = saved;
  if (tracks.some(({ id }) => id === waiting.place.trackId)) return waiting;
  const wrapsTo = loopMode !== 'off' || waiting.isRepeating ? tracks[0] : undefined;
  const following = tracks.find((track) => track.position >= position) ?? wrapsTo;
  return following ? { ...waiting, place: { ...OPENING, trackId: following.id, offsetMs: 0 } } : null;
}

/** The run in the wedding as it is now, less whatever has been edited away. */
export function toHistory(run: SavedRun, moments: Moment[]): History {
  const history: History = { visits: [], heardMs: {}, waiting: {}, jumpedOver: {} };
  const indexes = new Map<string | null, number>();
  for (const [index, moment] of moments.entries()) {
    if (!hasMusic(moment)) continue;
    const [heardMs, saved, playedThen] = [
      run.heardMs[moment.id],
      run.waiting[moment.id],
      run.jumpedOver[moment.id],
    ];
    const waiting = saved && waitingIn(moment, saved);
    indexes.set(moment.id, index);
    if (heardMs !== undefined) history.heardMs[index] = heardMs;
    if (playedThen !== undefined) history.jumpedOver[index] = playedThen;
    if (waiting) history.waiting[index] = waiting;
  }
  for (const { id, hasSounded } of run.visits) {
    const index = indexes.get(id);
    if (index !== undefined && index !== history.visits.at(-1)?.index)
      history.visits.push({ index, hasSounded });
  }

  const id = run.visits.at(-1)?.id;
  if (!id) return visit(history, moments, moments.length);
  const index = indexes.get(id);
  const hasNothingLeft = index === undefined || (id in run.waiting && !(index in history.waiting));
  return hasNothingLeft ? afterNext(history, moments) : history;
}
