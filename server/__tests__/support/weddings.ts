import { randomUUID } from 'node:crypto';

import type { Moment, Wedding } from '../../../src/domain/wedding/schemas';

// These have no value times and no optional fields, as the simplest client sends them.

/** A time on a device's clock, in seconds from an arbitrary start. */
export const stamp = (seconds: number) => new Date(Date.UTC(2027, 0, 1) + seconds * 1000).toISOString();

export function aMoment(
  weddingId: string,
  position: number,
  trackCount = 0,
  title = 'Clair de lune, from Suite bergamasque',
): Moment {
  const id = randomUUID();
  const tracks = Array.from({ length: trackCount }, (_, index) => ({
    id: randomUUID(),
    position: index,
    updatedAt: stamp(0),
    momentId: id,
    source: 'file' as const,
    sourceId: `audio/${'5e'.repeat(32)}.mp3`,
    title,
    artist: 'Claude Debussy',
    durationMs: 301_234,
    trimStartMs: 12_345,
    trimEndMs: 290_123,
    fadeInSec: 2.5,
    loop: false,
    peakDbfs: -6.020599913279624,
    gainDb: 3.020599913279624,
    offlineState: 'missing' as const,
  }));
  const fades = { fadeOutSec: 5, crossfadeSec: 0, loopMode: 'off' as const };
  return {
    id,
    position,
    updatedAt: stamp(0),
    weddingId,
    name: `Moment ${position}`,
    note: '',
    ...fades,
    tracks,
  };
}

export function aWedding(name = 'Our Day', moments = 2, tracksEach = 1, title?: string): Wedding {
  const id = randomUUID();
  return {
    id,
    name,
    date: '2027-06-12',
    isDemo: false,
    createdAt: stamp(0),
    updatedAt: stamp(0),
    syncEnabled: true,
    moments: Array.from({ length: moments }, (_, position) => aMoment(id, position, tracksEach, title)),
    deletions: {},
  };
}

export function withMomentRenamed(wedding: Wedding, index: number, name: string, seconds: number): Wedding {
  const renamed = { ...wedding.moments[index], name, updatedAt: stamp(seconds) };
  return { ...wedding, moments: wedding.moments.map((moment, at) => (at === index ? renamed : moment)) };
}

export const momentNames = (wedding: Wedding) => wedding.moments.map(({ name }) => name);
