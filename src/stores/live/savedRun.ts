import { z } from 'zod';
import { idSchema } from '../../domain/wedding/schemas';
import type { Moment } from '../../domain/wedding/schemas';
import { afterNext, FALSE_START_MS, hasMusic, momentMsOf, visit } from '../../playback/live/history';
import type { History, ResumePoint } from '../../playback/live/history';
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
  /** The song's position in its moment, used to find the next song if this one is removed. */
  position: z.number().optional(),
  isLowered: z.boolean().default(false),
  isRepeating: z.boolean().default(false),
});

/** One wedding's saved Live Mode. It is keyed by moment id, since moments may be reordered before it is resumed. */
const runSchema = z.object({
  at: z.number(),
  hasExited: z.boolean(),
  /** A null id means finished. */
  visits: z.array(z.object({ id: idSchema.nullable(), hasSounded: z.boolean() })),
  heardMs: z.record(idSchema, z.number()),
  waiting: z.record(idSchema, waitingSchema),
  jumpedOver: z.record(idSchema, z.number()),
});
export type SavedRun = z.infer<typeof runSchema>;

/** Formats 1 and 2 kept a single run, without `visits` or `heardMs`. */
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

/** Keyed by wedding id. */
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
    const [heardMs, waiting, playedCount] = [
      history.heardMs[index],
      history.waiting[index],
      history.jumpedOver[index],
    ];
    if (heardMs !== undefined) run.heardMs[id] = heardMs;
    if (playedCount !== undefined) run.jumpedOver[id] = playedCount;
    if (!waiting) continue;
    run.waiting[id] = {
      ...waiting,
      position: tracks.find((track) => track.id === waiting.place.trackId)?.position,
    };
  }
  return run;
}

/** Where the moment resumes. If the saved song has been removed, that is the next song's start, or null with none. */
function waitingIn({ tracks, loopMode }: Moment, saved: z.infer<typeof waitingSchema>): ResumePoint | null {
  const { position = -Infinity, ...waiting } = saved;
  if (tracks.some(({ id }) => id === waiting.place.trackId)) return waiting;
  const wrapsTo = loopMode !== 'off' || waiting.isRepeating ? tracks[0] : undefined;
  const following = tracks.find((track) => track.position >= position) ?? wrapsTo;
  return following ? { ...waiting, place: { ...OPENING, trackId: following.id, offsetMs: 0 } } : null;
}

/** Maps a saved run onto the wedding as it is now, dropping the moments and songs that have been removed. */
export function toHistory(run: SavedRun, moments: Moment[]): History {
  const history: History = { visits: [], heardMs: {}, waiting: {}, jumpedOver: {} };
  const indexes = new Map<string | null, number>();
  for (const [index, moment] of moments.entries()) {
    if (!hasMusic(moment)) continue;
    const [heardMs, saved, playedCount] = [
      run.heardMs[moment.id],
      run.waiting[moment.id],
      run.jumpedOver[moment.id],
    ];
    const waiting = saved && waitingIn(moment, saved);
    indexes.set(moment.id, index);
    if (heardMs !== undefined) history.heardMs[index] = heardMs;
    if (playedCount !== undefined) history.jumpedOver[index] = playedCount;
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
