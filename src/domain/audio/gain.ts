import { GAIN_DB } from '../wedding/limits';
import type { TrackRef } from '../wedding/schemas';

const TARGET_PEAK_DBFS = -3;
/** Stands for digital silence, whose true peak of minus infinity cannot be stored. */
const SILENT_DBFS = -120;

export const amplitudeOf = (decibels: number): number => 10 ** (decibels / 20);

/** Adding 0 turns -0 into 0. */
const toHundredths = (value: number): number => Math.round(value * 100) / 100 + 0;

export const peakDbfsOf = (amplitude: number): number =>
  Math.max(SILENT_DBFS, toHundredths(20 * Math.log10(amplitude)));

export function normalisationGainDb(peakDbfs: number | null): number {
  if (peakDbfs === null || peakDbfs <= SILENT_DBFS) return 0;
  return Math.min(GAIN_DB.max, Math.max(GAIN_DB.min, toHundredths(TARGET_PEAK_DBFS - peakDbfs)));
}

/** The gain for audio that cannot have a boosted copy. */
export const unboostedGainDb = (peakDbfs: number | null): number =>
  Math.min(0, normalisationGainDb(peakDbfs));

/** A player's volume can only turn down. */
export const playerVolume = (gainDb: number): number => Math.min(1, amplitudeOf(gainDb));

type Levelled = Pick<TrackRef, 'peakDbfs' | 'gainDb'> & Partial<Pick<TrackRef, 'sound'>>;

/** The gain that the track has on this device. */
export function heardGainDb({ peakDbfs, gainDb, sound }: Levelled): number {
  if (sound?.lacks === 'boost') return Math.min(0, gainDb);
  // An earlier release stored 0 dB for a file that was too long for a boosted copy. Once measured again, it has that
  // copy.
  return sound && gainDb === 0 ? Math.max(0, normalisationGainDb(peakDbfs)) : gainDb;
}

export type GainKind = 'normalised' | 'limit' | 'silent' | 'unmeasured' | 'unboosted';

export function gainKind(track: Levelled): GainKind {
  const [{ peakDbfs }, gainDb] = [track, heardGainDb(track)];
  if (peakDbfs === null) return 'unmeasured';
  if (peakDbfs <= SILENT_DBFS) return 'silent';
  if (gainDb === 0 && normalisationGainDb(peakDbfs) > 0) return 'unboosted';
  return gainDb === GAIN_DB.max || gainDb === GAIN_DB.min ? 'limit' : 'normalised';
}
