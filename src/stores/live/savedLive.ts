import { z } from 'zod';
import { create } from 'zustand';
import { idSchema } from '../../domain/wedding/schemas';
import type { Wedding } from '../../domain/wedding/schemas';
import type { Bookmark } from '../../playback/liveHistory';
import { nextWithMusic } from '../../playback/liveState';
import { persistStore } from '../persistence/storage';

const KEPT_FOR_MS = 12 * 60 * 60 * 1000;

const placeSchema = z.object({
  trackId: idSchema,
  startMs: z.number(),
  joinInMs: z.number(),
  isRepeat: z.boolean(),
  offsetMs: z.number(),
});

/** Moments go by their ids, since the wedding may be edited before Live Mode carries on. */
const recordSchema = z.object({
  weddingId: idSchema,
  /** Null after the last moment. */
  momentId: idSchema.nullable(),
  place: placeSchema.nullable(),
  at: z.number(),
  hasExited: z.boolean().default(false),
  isLowered: z.boolean().default(false),
  isRepeating: z.boolean().default(false),
  played: z.array(idSchema).default([]),
  otherPlaces: z.record(idSchema, placeSchema).default({}),
});
const savedSchema = z.object({ saved: recordSchema.nullable() });
type Saved = z.infer<typeof recordSchema>;

const useSavedLive = create<z.infer<typeof savedSchema>>(() => ({ saved: null }));

export const loadSavedLive = persistStore('live', useSavedLive, savedSchema);

export function saveLive({ id, moments }: Wedding, bookmark: Bookmark): void {
  const { momentIndex, played, places, isLowered, isRepeating } = bookmark;
  const { [momentIndex]: place = null, ...others } = places;
  const idOf = (index: number | string): string => moments[Number(index)]?.id ?? '';
  const saved: Saved = {
    weddingId: id,
    momentId: moments[momentIndex]?.id ?? null,
    place,
    at: Date.now(),
    hasExited: false,
    isLowered,
    isRepeating,
    played: played.map(idOf),
    otherPlaces: Object.fromEntries(Object.entries(others).map(([index, other]) => [idOf(index), other])),
  };
  useSavedLive.setState({ saved });
}

/** Writes this tab's record again, with any changes. */
export const resaveLive = (changes: Partial<Saved> = {}): void =>
  useSavedLive.setState(({ saved }) => ({ saved: saved && { ...saved, ...changes, at: Date.now() } }));

export function recentLive(): Saved | null {
  const { saved } = useSavedLive.getState();
  return saved && Date.now() - saved.at < KEPT_FOR_MS ? saved : null;
}

/** Where this wedding's last Live Mode stood, less whatever has been edited away since. */
export function savedBookmark({ id, moments }: Wedding): Bookmark | null {
  const saved = recentLive();
  if (saved?.weddingId !== id) return null;
  const { momentId, isLowered, isRepeating } = saved;
  const played = moments.flatMap((moment, index) => (saved.played.includes(moment.id) ? [index] : []));
  const places = moments.flatMap((moment, index) => {
    const place = moment.id === momentId ? saved.place : saved.otherPlaces[moment.id];
    return place && moment.tracks.some((track) => track.id === place.trackId)
      ? [[index, place] as const]
      : [];
  });
  const index = momentId === null ? moments.length : moments.findIndex((moment) => moment.id === momentId);
  const momentIndex = nextWithMusic(moments, index < 0 ? (played.at(-1) ?? -1) + 1 : index);
  return { momentIndex, played, places: Object.fromEntries(places), isLowered, isRepeating };
}

/** Null where carrying on would be the same as starting, or there is nothing left to play. */
export function carryOnBookmark(wedding: Wedding): Bookmark | null {
  const bookmark = savedBookmark(wedding);
  if (!bookmark || bookmark.momentIndex === wedding.moments.length) return null;
  const { momentIndex, places } = bookmark;
  return momentIndex > nextWithMusic(wedding.moments, 0) || places[momentIndex] ? bookmark : null;
}
