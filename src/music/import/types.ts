import type { TrackRef } from '../../domain/wedding/schemas';
import type { OutsideFile } from '../../shared/services/files';
import type { ZippedFile } from '../../shared/services/zip/readZip';

/** A picked, downloaded or bundled file, under the name that its user knows it by. */
export type IncomingFile = OutsideFile & { name: string; sent?: SentAudio };

/** What a wedding file holds about a song: its content hash, and the sender's info record and waveform. */
export interface SentAudio {
  hash: string;
  record?: ZippedFile;
  waveform?: ZippedFile;
}

/** A file, or a song inside a zip. `folder` is the zip's name and the folders within it. */
export type SongFile = IncomingFile | { name: string; folder?: string; zipped: ZippedFile; sent?: SentAudio };

/** What a track needs to know about its audio. `sourceId` is the path of the original in app storage. */
export type ImportedAudio = Pick<
  TrackRef,
  'sourceId' | 'title' | 'artist' | 'fileName' | 'durationMs' | 'peakDbfs' | 'gainDb' | 'sound'
>;

/** What is known of a file before it is measured. */
export type IdentifiedAudio = Omit<ImportedAudio, 'peakDbfs' | 'gainDb' | 'sound'>;
