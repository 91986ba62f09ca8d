let audition: { trackId: string; url: string } | null = null;

/** Lets the previewed track with this id stream from the server. A wedding's own tracks never do. */
export function allowAudition(trackId: string, url: string): void {
  audition = { trackId, url };
}

export const auditionUrlOf = (trackId: string): string | null =>
  audition?.trackId === trackId ? audition.url : null;
