import tracks from '../../../assets/demo/tracks.json';

export type BundledId = keyof typeof tracks;

export const BUNDLED_TRACKS = tracks;
export const BUNDLED_IDS = Object.keys(tracks) as BundledId[];
