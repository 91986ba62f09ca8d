import { randomUUID } from 'node:crypto';
import { newMoment, newTrack, newWedding } from '../../domain/wedding/records';
import type { Moment, TrackRef, Wedding } from '../../domain/wedding/schemas';
import { stampChanges } from '../../domain/merge/stamps';
import { seededPathOf } from './seededAudio';

export function aTrack(fields: Partial<TrackRef> = {}): TrackRef {
  const { title = 'Canon', durationMs = 180_000 } = fields;
  const details = {
    source: 'file',
    sourceId: seededPathOf(title),
    title,
    artist: '',
    durationMs,
    peakDbfs: -3,
  } as const;
  return { ...newTrack(randomUUID(), details), ...fields };
}

export const aMoment = (fields: Partial<Moment> = {}): Moment => ({
  ...newMoment(randomUUID(), 'Entrance'),
  ...fields,
});

/** A valid, stamped wedding. */
export function aWedding({ moments = [], ...fields }: Partial<Wedding> = {}, now = new Date()): Wedding {
  const empty = { ...newWedding(randomUUID(), { name: 'Our Day', date: null }, now), ...fields };
  return stampChanges(empty, { ...empty, moments }, now);
}
