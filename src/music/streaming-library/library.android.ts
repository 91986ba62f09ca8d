import {
  Asset,
  AssetField,
  getPermissionsAsync,
  MediaType,
  Query,
  requestPermissionsAsync,
  type AssetMetadata,
} from 'expo-media-library';
import { Linking } from 'react-native';
import { LIMITS } from '../../domain/wedding/limits';
import { matchesSearch, naturalOrder } from '../../domain/text/text';
import { trackNames } from '../import/metadata/names';
import type { LibraryTrack, StreamingLibrary } from './types';

/** Android's id and the file's name, because on another phone the same id is a different song. */
const SOURCE_ID = /^(content:\/\/media\/\S+) (.+)$/s;

const readPermission = (): ReturnType<typeof getPermissionsAsync> => getPermissionsAsync(false, ['audio']);

function toTracks({ id, filename, duration }: AssetMetadata): LibraryTrack[] {
  if (!filename || !duration || duration < LIMITS.shortestSectionMs) return [];
  const names = trackNames({}, filename);
  return [
    { sourceId: `${id} ${filename}`, ...names, durationMs: duration, peakDbfs: null, offlineState: 'ready' },
  ];
}

async function locate(sourceId: string): Promise<string | null> {
  const [, uri, filename] = SOURCE_ID.exec(sourceId) ?? [];
  try {
    return uri && (await new Asset(uri).getFilename()) === filename ? uri : null;
  } catch {
    return null;
  }
}

/** The audio files that Android has indexed. It gives their names and lengths, and no tags or loudness. */
export const streamingLibrary: StreamingLibrary = {
  kind: 'device',
  authorisationStatus: async () => (await readPermission()).status,
  async requestAuthorisation() {
    const { granted, canAskAgain } = await readPermission();
    if (granted) return;
    // After a second refusal Android shows no prompt.
    await (canAskAgain ? requestPermissionsAsync(false, ['audio']) : Linking.openSettings());
  },
  async search(query) {
    const found = await new Query().eq(AssetField.MEDIA_TYPE, MediaType.AUDIO).exeForMetadata();
    const compare = naturalOrder();
    return found
      .flatMap(toTracks)
      .filter(({ title }) => matchesSearch(query, title))
      .sort((a, b) => compare(a.title, b.title));
  },
  availability: async (sourceId) => ((await locate(sourceId)) ? 'ready' : 'missing'),
  download: async () => undefined,
  async prepareNext(sourceId) {
    const uri = await locate(sourceId);
    if (!uri) throw new Error('The library no longer has this track');
    return { uri, close: () => undefined };
  },
  play: (_sourceId, player) => player.play(),
};
