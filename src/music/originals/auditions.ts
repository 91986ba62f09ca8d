let audition: { trackId: string; url: string } | null = null;

/** Lets one track of a preview play from the server. A wedding's own tracks never wait on the network. */
export function allowAudition(trackId: string, url: string): void {
  audition = { trackId, url };
}

export const auditionUrlOf = (trackId: string): string | null =>
  audition?.trackId === trackId ? audition.url : null;
