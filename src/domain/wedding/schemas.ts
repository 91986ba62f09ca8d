import { z } from 'zod';
import { CROSSFADE_SEC, FADE_IN_SEC, FADE_OUT_SEC, GAIN_DB, LIMITS, VOLUME_DB } from './limits';
import { soundSchema } from '../audio/sound';
import { isVisible } from '../text/text';

export const idSchema = z.uuid();
/** Always UTC with milliseconds, so that stamps compare as strings. */
export const stampSchema = z.iso.datetime({ precision: 3 });
const storedName = (limit: number): z.ZodString => z.string().trim().min(1).max(limit);
/** A name that is typed must show. One that is already stored opens even if it does not. */
export const weddingNameSchema = storedName(LIMITS.weddingName).refine(isVisible);
export const momentNameSchema = storedName(LIMITS.momentName).refine(isVisible);
export const weddingDateSchema = z.iso.date().nullable();

const timedRecord = {
  id: idSchema,
  /** Orders a record's versions, so it runs ahead of the clock once any device's clock has. */
  updatedAt: stampSchema,
  /** When the edit was really made, where `updatedAt` does not say. */
  editedAt: stampSchema.optional(),
};
const orderedRecord = { ...timedRecord, position: z.int() };

export const trackSchema = z
  .object({
    ...orderedRecord,
    momentId: idSchema,
    source: z.enum(['streaming', 'file', 'original']),
    sourceId: z.string().min(1).max(1024),
    title: z.string().max(LIMITS.trackText),
    artist: z.string().max(LIMITS.trackText),
    /** The name of the file that the user chose, where there was one. */
    fileName: z.string().max(LIMITS.trackText).default(''),
    durationMs: z.int().positive(),
    trimStartMs: z.int().nonnegative(),
    trimEndMs: z.int().positive(),
    fadeInSec: z.number().min(0).max(FADE_IN_SEC.max),
    loop: z.boolean(),
    peakDbfs: z.number().nullable(),
    gainDb: z.number().min(GAIN_DB.min).max(GAIN_DB.max),
    offlineState: z.enum(['ready', 'needsDownload', 'missing', 'unauthorised']),
    /** Of this device's copy of the audio, so it never syncs. Null until that is measured. */
    sound: soundSchema.nullable().default(null),
  })
  .refine(
    (track) =>
      track.trimEndMs <= track.durationMs && track.trimEndMs - track.trimStartMs >= LIMITS.shortestSectionMs,
    'The trimmed section must lie within the track and last at least 1 second.',
  );

export const momentSchema = z.object({
  ...orderedRecord,
  weddingId: idSchema,
  name: storedName(LIMITS.momentName),
  note: z.string().max(LIMITS.note),
  fadeOutSec: z.int().min(FADE_OUT_SEC.min).max(FADE_OUT_SEC.max),
  crossfadeSec: z.int().min(CROSSFADE_SEC.min).max(CROSSFADE_SEC.max),
  loopMode: z.enum(['off', 'track', 'moment']),
  closeGaps: z.boolean().default(true),
  matchLoudness: z.boolean().default(false),
  volumeDb: z.int().min(VOLUME_DB.min).max(VOLUME_DB.max).default(0),
  tracks: z.array(trackSchema).max(LIMITS.tracks),
});

/**
 * A wedding with its moments and tracks, each in playing order. Every record's `updatedAt` covers its own
 * fields alone, and `deletions` holds when each removed moment or track went.
 */
export const weddingSchema = z.object({
  ...timedRecord,
  name: storedName(LIMITS.weddingName),
  date: weddingDateSchema,
  isDemo: z.boolean(),
  createdAt: stampSchema,
  syncEnabled: z.boolean(),
  moments: z.array(momentSchema),
  deletions: z.record(idSchema, stampSchema),
});

export const entitlementSchema = z.object({
  tier: z.enum(['free', 'full', 'pro']),
  proExpiresAt: stampSchema.nullable(),
  trialUsed: z.boolean(),
  /** What a lapsed Pro falls back to. */
  ownsFullAccess: z.boolean(),
  /** Left out once the subscription is cancelled. */
  renewal: z.enum(['monthly', 'yearly']).optional(),
});

export const settingsSchema = z.object({
  askBeforeFading: z.boolean(),
  demoSeen: z.boolean(),
  activeWeddingId: idSchema.nullable(),
  /** The user's choice when there are more weddings than the tier can edit. */
  editableWeddingId: idSchema.nullable(),
  /** Where leaving the demo returns to. */
  weddingIdBeforeDemo: idSchema.nullish(),
});

export type TrackRef = z.infer<typeof trackSchema>;
export type Moment = z.infer<typeof momentSchema>;
export type Wedding = z.infer<typeof weddingSchema>;
export type Entitlement = z.infer<typeof entitlementSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type OfflineState = TrackRef['offlineState'];
export type Tier = Entitlement['tier'];
