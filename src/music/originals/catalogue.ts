import { catalogueSchema, type CatalogueRecord } from '../../domain/api/api';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import { api } from '../../shared/services/api';
import { files } from '../../shared/services/files';
import { listDownloads } from './downloads';

const CACHE_PATH = 'cache/originals.json';

/** Empty if there is none, or it cannot be read. */
export async function readCachedCatalogue(): Promise<CatalogueRecord[]> {
  const cached = decodeEnvelope(await files.readText(CACHE_PATH).catch(() => ''), catalogueSchema);
  return cached.ok ? cached.value : [];
}

/** Asks for all of it, since `since` would miss withdrawn tracks and a server that has moved. */
export async function fetchCatalogue(): Promise<CatalogueRecord[]> {
  const listed = await api.originals.list();
  // A download stays in the list after the library has withdrawn it.
  const withdrawn = new Set((await listDownloads()).map(({ id }) => id));
  for (const { id } of listed) withdrawn.delete(id);
  const records = [...listed, ...(await readCachedCatalogue()).filter(({ id }) => withdrawn.has(id))];
  // A full disk is no reason to hide the list.
  await files.write(CACHE_PATH, encodeEnvelope(records)).catch(() => undefined);
  return records;
}
