import type { TrackRef } from '../../domain/wedding/schemas';
import type { OutsideFile } from '../../shared/services/files';

/** A picked, downloaded or bundled file, under the name that its user knows it by. */
export type IncomingFile = OutsideFile & { name: string };

/** What a track needs to know about its audio. `sourceId` is the path of the original in app storage. */
export type ImportedAudio = Pick<
  TrackRef,
  'sourceId' | 'title' | 'artist' | 'fileName' | 'durationMs' | 'peakDbfs' | 'gainDb' | 'sound'
>;
