import { z } from 'zod';
import { FORMAT_VERSION } from '../formats/storedFormat';
import { idSchema, stampSchema, weddingSchema } from '../wedding/schemas';

/** Each refusal of the API, with its HTTP status. */
export const API_ERROR_STATUS = {
  invalid_request: 400,
  unauthorised: 401,
  not_found: 404,
  pairing_code_invalid: 404,
  already_paired: 409,
  wedding_changed: 409,
  wedding_deleted: 410,
  request_too_large: 413,
  wedding_too_large: 413,
  storage_full: 413,
  range_not_satisfiable: 416,
  too_many_requests: 429,
  server_error: 500,
  database_unreachable: 503,
} as const;

export type ApiErrorCode = keyof typeof API_ERROR_STATUS;

export const apiErrorSchema = z.object({
  code: z.enum(Object.keys(API_ERROR_STATUS) as ApiErrorCode[]),
  message: z.string(),
});

const instantSchema = z.iso.datetime({ offset: true });

/** The reply to POST /installs and POST /installs/refresh. */
export const tokensSchema = z.object({ token: z.string(), refreshToken: z.string() });
export const refreshRequestSchema = tokensSchema.pick({ refreshToken: true });

export const catalogueQuerySchema = z.object({ since: instantSchema.optional() });
export const catalogueRecordSchema = z.object({
  id: z.string().regex(/^[\w-]+$/),
  title: z.string(),
  durationMs: z.int().positive(),
  fileUrl: z.url({ protocol: /^https?$/ }),
  addedAt: instantSchema,
  /** The peak level that its publisher gave. The app measures each download itself. */
  peakDbfs: z.number().optional(),
  composer: z.string().optional(),
  occasion: z.string().optional(),
  ensemble: z.string().optional(),
  /** Extra search terms. */
  keywords: z.string().optional(),
});
/** The reply to GET /originals, oldest first. */
export const catalogueSchema = z.array(catalogueRecordSchema);

export const changesQuerySchema = z.object({ updatedSince: instantSchema.optional() });
/** The reply to GET /weddings. PUT /weddings/:id takes and returns a plain wedding. */
export const changesSchema = z.object({
  weddings: z.array(weddingSchema),
  deletedIds: z.array(idSchema),
  /** The next call's `updatedSince`. It stays valid across joining and leaving a group. */
  cursor: stampSchema,
  hasMore: z.boolean(),
});

/** The reply to GET /weddings/revisions. A revision is when a wedding last changed, on the server's clock. */
export const revisionsSchema = z.object({
  /** An older server would drop fields that it does not know, so the app does not sync with one. */
  format: z.int().min(FORMAT_VERSION),
  now: stampSchema,
  weddings: z.record(idSchema, stampSchema),
  deleted: z.record(idSchema, stampSchema),
});
/**
 * Makes a PUT conditional: it succeeds only if the wedding is still at `revision`, or for `none` if the server has
 * no copy. Giving the revision of a delete brings the deleted wedding back.
 */
export const putQuerySchema = z.object({ revision: z.union([stampSchema, z.literal('none')]).optional() });
/** The reply to a conditional PUT. */
export const revisionSchema = z.object({ revision: stampSchema });
/**
 * The reply to GET /weddings/:id. Unless `isWhole`, `wedding` holds only what changed after `updatedSince`. It is
 * left unparsed so that the caller can check the size limits first.
 */
export const weddingUpdateSchema = revisionSchema.extend({ isWhole: z.boolean(), wedding: z.unknown() });

/** No 0, 1, I, L, O or U, which are misread. */
export const PAIRING_CODE = { alphabet: '23456789ABCDEFGHJKMNPQRSTVWXYZ', length: 8, minutes: 10 } as const;

/** The reply to POST /sync-group/codes. */
export const pairingCodeSchema = z.object({ code: z.string(), expiresAt: stampSchema });
/** Takes a code as people type it: in any case, with spaces or hyphens. */
export const joinRequestSchema = z.object({
  code: z
    .string()
    .transform((typed) => typed.replace(/[^\p{L}\p{N}]/gu, '').toUpperCase())
    .pipe(z.string().length(PAIRING_CODE.length, `A pairing code has ${PAIRING_CODE.length} characters.`)),
});
/** The reply to GET /sync-group, POST /sync-group/join and POST /sync-group/leave. */
export const syncGroupSchema = z.object({ deviceCount: z.int().positive() });

export type ApiErrorReply = z.infer<typeof apiErrorSchema>;
export type Tokens = z.infer<typeof tokensSchema>;
export type CatalogueRecord = z.infer<typeof catalogueRecordSchema>;
export type Changes = z.infer<typeof changesSchema>;
export type Revisions = z.infer<typeof revisionsSchema>;
export type WeddingUpdate = z.infer<typeof weddingUpdateSchema>;
export type PairingCode = z.infer<typeof pairingCodeSchema>;
export type SyncGroup = z.infer<typeof syncGroupSchema>;
