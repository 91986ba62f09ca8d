export const LIMITS = {
  weddingName: 60,
  momentName: 40,
  note: 140,
  trackText: 200,
  moments: 100,
  tracks: 3000,
  /** For moments and for tracks, separately. Beyond this the oldest are reduced to delete markers. */
  tombstones: 500,
  deleteMarkers: 20_000,
  shortestSectionMs: 1000,
  audioFileBytes: 1024 ** 3,
  backupFileBytes: 10 * 1024 ** 2,
  requestBytes: 2 * 1024 ** 2,
} as const;

export const FADE_OUT_SEC = { min: 2, max: 15, initial: 5 } as const;
/** Zero means off. */
export const CROSSFADE_SEC = { min: 0, max: 10 } as const;
/** A fade-in that is switched off is stored as zero. */
export const FADE_IN_SEC = { min: 0.5, max: 10 } as const;
/** A moment's Volume only turns down. */
export const VOLUME_DB = { min: -20, max: 0 } as const;
export const GAIN_DB = { min: -20, max: 12 } as const;
export const LASTS_MIN = { min: 1, max: 24 * 60 } as const;
