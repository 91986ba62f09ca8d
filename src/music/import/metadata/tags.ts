import type { IAudioMetadata, IOptions } from 'music-metadata';
import { fromBlob } from 'strtok3';
import type { ByteSource } from '../../../shared/services/files';
import { marker, readChunks } from '../formats/bytes';
import type { AudioStream } from '../formats/types';

export interface Tags {
  title?: string;
  artist?: string;
  composer?: string;
  disc?: number | null;
  track?: number | null;
}

const LONGEST_NAME_BYTES = 1024;

/** Dummy file names that select music-metadata's parser. Its detection by content does not work once bundled. */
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

type Parsed = Partial<Pick<IAudioMetadata, 'common' | 'native'>>;

async function parse(source: ByteSource, extension: AudioStream['extension']): Promise<Parsed> {
  let parsed: Parsed = {};
  const { parseFromTokenizer } = await import('music-metadata');
  const tokenizer = fromBlob(asBlob(source), { fileInfo: { path: PARSER_PATHS[extension] } });
  // The observer sees each tag as it is read, so those before a fault are kept.
  const options: IOptions = { skipCovers: true, observer: ({ metadata }) => (parsed = metadata) };
  return parseFromTokenizer(tokenizer, options).catch(() => parsed);
}

function valuesOf({ native = {} }: Parsed, tagType: RegExp, id: RegExp): string[] {
  const [, tags = []] = Object.entries(native).find(([type]) => tagType.test(type)) ?? [];
  return [...new Set(tags.filter((tag) => id.test(tag.id)).map(({ value }) => String(value)))];
}

/**
 * Reads the title and artist from WAV's INFO or AIFF's text chunks. They state no encoding, and today's tools write
 * UTF-8, which music-metadata does not expect.
 */
async function readOwnNames(source: ByteSource, extension: 'wav' | 'aif', parsed: Parsed): Promise<Tags> {
  const chunks = extension === 'aif' ? await readChunks(source, false) : null;
  async function read(aiffId: string, wavId: RegExp): Promise<string> {
    const chunk = chunks?.get(aiffId);
    const [asLatin1 = ''] = valuesOf(parsed, /^exif/, wavId);
    const bytes = chunk
      ? await source.read(chunk.start, Math.min(chunk.size, LONGEST_NAME_BYTES))
      : marker(asLatin1);
    return new TextDecoder().decode(bytes);
  }
  return { title: await read('NAME', /^INAM/), artist: await read('AUTH', /^IART/) };
}

/** Whatever could be read: a broken tag is no reason to refuse the music. */
export async function readTags(source: ByteSource, extension: AudioStream['extension']): Promise<Tags> {
  try {
    const parsed = await parse(source, extension);
    const others =
      extension === 'wav' || extension === 'aif'
        ? await readOwnNames(source, extension, parsed)
        : parsed.common;
    // The tag reader splits ID3 names at slashes, which would turn AC/DC into AC.
    const id3 = (id: RegExp): string => valuesOf(parsed, /^ID3v2/, id).join('/');
    return {
      title: id3(/^(TIT2|TT2)$/) || others?.title,
      artist: id3(/^(TPE1|TP1)$/) || others?.artist,
      composer: id3(/^(TCOM|TCM)$/) || parsed.common?.composer?.[0],
      disc: parsed.common?.disk.no,
      track: parsed.common?.track.no,
    };
  } catch {
    return {};
  }
}
