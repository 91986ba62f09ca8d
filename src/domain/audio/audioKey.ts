import type { TrackRecord } from '../wedding/schemas';

export type AudioAddress = Pick<TrackRecord, 'source' | 'sourceId'>;

/** Equal for tracks that play the same audio. */
export const audioKey = ({ source, sourceId }: AudioAddress): string => `${source} ${sourceId}`;
