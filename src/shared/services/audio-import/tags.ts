import { fromBlob } from 'strtok3';
import type { ByteSource } from '../files';
import type { AudioStream } from './formats/types';

/** The parser is chosen by this name, since its own guess from the content does not survive bundling. */
const PARSER_PATHS = { mp3: 'a.mp3', aac: 'a.aac', m4a: 'a.m4a', wav: 'a.wav', aif: 'a.aif' };

/** As much of a Blob as the tag reader uses. */
const asBlob = (source: ByteSource): Blob =>
  ({
    size: source.size,
    type: '',
    slice: (start: number, end: number) => ({
      arrayBuffer: async () => (await source.read(start, end - start)).slice().buffer,
    }),
  }) as Blob;

/** Whatever could be read: a broken tag is no reason to refuse the music. */
export async function readTags(
  source: ByteSource,
  extension: AudioStream['extension'],
): Promise<{ title?: string; artist?: string }> {
  let tags: { title?: string; artist?: string } = {};
  try {
    const { parseFromTokenizer } = await import('music-metadata');
    await parseFromTokenizer(fromBlob(asBlob(source), { fileInfo: { path: PARSER_PATHS[extension] } }), {
      skipCovers: true,
      // It sees each tag as it is read, so those before a fault are kept.
      observer: ({ metadata }) => (tags = metadata.common),
    });
  } catch {
    return tags;
  }
  return tags;
}
