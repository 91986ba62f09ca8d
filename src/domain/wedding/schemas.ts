import { z } from 'zod';
import { CROSSFADE_SEC, FADE_IN_SEC, FADE_OUT_SEC, GAIN_DB, LASTS_MIN, LIMITS, VOLUME_DB } from './limits';
import { soundSchema } from '../audio/sound';
import { valueTimesSchema, withValueTimes } from '../merge/valueTimes';
import { isVisible } from '../text/text';

export const idSchema = z.uuid();
/** Always UTC with milliseconds, so that stamps compare as strings. */
export const stampSchema = z.iso.datetime({ precision: 3 });
const storedName = (limit: number): z.ZodString => z.string().trim().min(1).max(limit);
/** A typed name needs a visible character. Stored names are not checked for one, so that old data still opens. */
export const weddingNameSchema = storedName(LIMITS.weddingName).refine(isVisible);
export const momentNameSchema = storedName(LIMITS.momentName).refine(isVisible);
export const weddingDateSchema = z.iso.date().nullable();

/** Checks the size of a list or map before its items, since zod's errors for a million bad items take gigabytes. */
export const atMost = <Value>(count: number, schema: z.ZodType<Value>): z.ZodType<Value> =>
  z
    .unknown()
    .refine(
      (items) => (Array.isArray(items) ? items : Object.keys(items ?? {})).length <= count,
      `There can be at most ${count}.`,
    )
    .pipe(schema);

// `plan` holds the values that the user edits and Undo reverts. `state` holds those that the app maintains. Both
// are merged value by value.

export const TRACK_VALUES = {
  plan: {
    source: z.enum(['streaming', 'file', 'original']),
    sourceId: z.string().min(1).max(1024),
    title: z.string().max(LIMITS.trackText),
    artist: z.string().max(LIMITS.trackText),
    /** The name of the file that the user chose, where there was one. */
    fileName: z.string().max(LIMITS.trackText).optional(),
    durationMs: z.int().positive(),
    trimStartMs: z.int().nonnegative(),
    trimEndMs: z.int().positive(),
    fadeInSec: z.number().min(0).max(FADE_IN_SEC.max),
    /** Whether an end trim fades. Where this was never set, it fades only if it ends the moment. */
    fadeAtEnd: z.boolean().optional(),
    loop: z.boolean(),
    peakDbfs: z.number().nullable(),
    gainDb: z.number().min(GAIN_DB.min).max(GAIN_DB.max),
  },
  state: {
    momentId: idSchema,
    position: z.int(),
    isDeleted: z.boolean().optional(),
    /**
     * Set to its moment's id when that moment is deleted. The track is hidden for as long as it stays in that
     * moment.
     */
    deletedWith: idSchema.nullish(),
    /** Written each time the recording is replaced. Its edit time tells a merge which recording is the later. */
    isReplaced: z.boolean().optional(),
  },
};

export const MOMENT_VALUES = {
  plan: {
    name: storedName(LIMITS.momentName),
    note: z.string().max(LIMITS.note),
    /** A wall-clock time, as HH:mm. */
    startsAt: z.iso.time({ precision: -1 }).nullish(),
    lastsMin: z.int().min(LASTS_MIN.min).max(LASTS_MIN.max).nullish(),
    noMusic: z.boolean().optional(),
    fadeOutSec: z.int().min(FADE_OUT_SEC.min).max(FADE_OUT_SEC.max),
    crossfadeSec: z.int().min(CROSSFADE_SEC.min).max(CROSSFADE_SEC.max),
    loopMode: z.enum(['off', 'track', 'moment']),
    closeGaps: z.boolean().optional(),
    matchLoudness: z.boolean().optional(),
    volumeDb: z.int().min(VOLUME_DB.min).max(VOLUME_DB.max).optional(),
  },
  state: { position: z.int(), isDeleted: z.boolean().optional() },
};

export const WEDDING_VALUES = {
  plan: { name: storedName(LIMITS.weddingName), date: weddingDateSchema },
  state: {
    isDemo: z.boolean(),
    createdAt: stampSchema,
    syncEnabled: z.boolean(),
    /** In a restored copy, the id of the original wedding, even for a copy of a copy. */
    restoredFrom: idSchema.optional(),
  },
};

export const MOMENT_DEFAULTS = {
  startsAt: null as string | null,
  lastsMin: null as number | null,
  noMusic: false,
  closeGaps: true,
  matchLoudness: false,
  volumeDb: 0,
};

const recordFields = { id: idSchema, updatedAt: stampSchema, times: valueTimesSchema.optional() };

export const trackSchema = z
  .object({
    ...recordFields,
    ...TRACK_VALUES.plan,
    ...TRACK_VALUES.state,
    /** If a merge made the trims cross, the older one is set aside here. Playback ignores it; later merges need it. */
    crossedTrim: z.partialRecord(z.enum(['trimStartMs', 'trimEndMs']), z.int().nonnegative()).optional(),
  })
  .refine(
    (track) =>
      track.trimEndMs <= track.durationMs && track.trimEndMs - track.trimStartMs >= LIMITS.shortestSectionMs,
    'The trimmed section must lie within the track and last at least 1 second.',
  )
  .transform((track) => withValueTimes(track, { fileName: '' }));

const momentWith = (maxTracks: number) =>
  z
    .object({
      ...recordFields,
      ...MOMENT_VALUES.plan,
      ...MOMENT_VALUES.state,
      weddingId: idSchema,
      tracks: atMost(maxTracks, z.array(trackSchema)),
    })
    .transform((moment) => {
      for (const track of moment.tracks) track.momentId = moment.id;
      return withValueTimes(moment, MOMENT_DEFAULTS);
    });

export const momentSchema = momentWith(LIMITS.tracks);

/** A wedding with its moments and tracks in playing order. It reads every released format. */
export const weddingSchema = z
  .object({
    ...recordFields,
    ...WEDDING_VALUES.plan,
    ...WEDDING_VALUES.state,
    moments: z.array(momentSchema),
    /** Deleted records keep their values, so that one which is restored still has the edits made to it elsewhere. */
    tombstones: z
      .object({
        moments: atMost(LIMITS.tombstones, z.array(momentWith(0))),
        tracks: atMost(LIMITS.tombstones, z.array(trackSchema)),
      })
      .default(() => ({ moments: [], tracks: [] })),
    /** Delete markers, for deletes that come with no tombstone. */
    deletions: atMost(2 * LIMITS.deleteMarkers, z.record(idSchema, stampSchema)),
  })
  .transform((wedding) => withValueTimes(wedding, {}));

/** What one device knows of a piece of audio. It is kept by `audioKey`, and never leaves the device. */
export const audioStateSchema = z.object({
  offlineState: z.enum(['ready', 'needsDownload', 'missing', 'unauthorised']),
  /** Null until the audio is measured. */
  sound: soundSchema.nullable().default(null),
  /** Set where another file plays in its place: that file's name, or empty if that is not known. */
  copyName: z.string().optional(),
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
  /** The restored copies that this device has already offered to carry on with. */
  offeredCopyIds: z.array(idSchema).optional(),
  /** How far the server's clock was last seen to be ahead of this device's. */
  serverLeadMs: z.int().optional(),
});

/** The records, as they are stored, synced and sent. */
export type TrackRecord = z.infer<typeof trackSchema>;
export type MomentRecord = z.infer<typeof momentSchema>;
export type WeddingRecord = z.infer<typeof weddingSchema>;

/** The records joined with what this device knows of their audio, as screens and playback read them. */
export type AudioState = z.infer<typeof audioStateSchema>;
export type TrackRef = TrackRecord & AudioState;
export type Moment = Omit<MomentRecord, 'tracks'> & { tracks: TrackRef[] };
export type Wedding = Omit<WeddingRecord, 'moments'> & { moments: Moment[] };

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type OfflineState = TrackRef['offlineState'];
export type Tier = Entitlement['tier'];
