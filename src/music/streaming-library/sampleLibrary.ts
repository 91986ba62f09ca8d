import { z } from 'zod';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import { matchesSearch } from '../../domain/text/text';
import { BUNDLED_IDS, BUNDLED_TRACKS, BundledCopies, type BundledId } from '../bundled';
import { keyValue } from '../../shared/services/key-value';
import type { AuthorisationStatus, LibraryTrack, StreamingLibrary } from './types';

const ACCESS_KEY = 'sample-library';
const NOT_DOWNLOADED_AT_FIRST: BundledId[] = ['jesu-joy', 'wedding-march'];
const WITHOUT_LOUDNESS: BundledId = 'bridal-chorus';

const copies = new BundledCopies('sample-library');

const storeAccess = (status: AuthorisationStatus): Promise<void> =>
  keyValue.set(ACCESS_KEY, encodeEnvelope(status));

function knownId(sourceId: string): BundledId {
  const id = copies.idOf(sourceId);
  if (!id) throw new Error('The sample library has no such track');
  return id;
}

async function describe(id: BundledId): Promise<LibraryTrack> {
  const isDownloaded = !NOT_DOWNLOADED_AT_FIRST.includes(id) || (await copies.has(id));
  return {
    ...BUNDLED_TRACKS[id],
    ...(id === WITHOUT_LOUDNESS && { peakDbfs: null }),
    sourceId: copies.sourceIdOf(id),
    offlineState: isDownloaded ? 'ready' : 'needsDownload',
  };
}

/** A fixed list that behaves as a subscription library does, for platforms where the app can reach none. */
export const sampleLibrary: StreamingLibrary = {
  kind: 'sample',
  async authorisationStatus() {
    const stored = decodeEnvelope((await keyValue.get(ACCESS_KEY)) ?? '', z.enum(['granted', 'denied']));
    return stored.ok ? stored.value : 'undetermined';
  },
  requestAuthorisation: () => storeAccess('granted'),
  revokeAuthorisation: () => storeAccess('denied'),
  async search(query) {
    const tracks = await Promise.all(BUNDLED_IDS.map(describe));
    return tracks.filter(({ title, artist }) => matchesSearch(query, `${title} ${artist}`));
  },
  async availability(sourceId) {
    const id = copies.idOf(sourceId);
    if (!id) return 'missing';
    const isHere = await (NOT_DOWNLOADED_AT_FIRST.includes(id) ? copies.has(id) : copies.tryToKeep(id));
    return isHere ? 'ready' : 'needsDownload';
  },
  download: async (sourceId) => copies.keep(knownId(sourceId)),
  prepareNext: async (sourceId) => copies.open(knownId(sourceId)),
  play: (_sourceId, player) => player.play(),
};
