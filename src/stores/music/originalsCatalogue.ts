import { useQuery } from '@tanstack/react-query';
import type { CatalogueRecord } from '../../domain/api/api';
import { hasFullAccess } from '../../domain/tiers/tiers';
import { api, failureCodeOf } from '../../shared/services/api';
import { fetchCatalogue, listDownloads, NotServed, readCachedCatalogue } from '../../music/originals';
import type { DownloadedAudio } from '../../music/originals';
import { currentTier } from '../billing/entitlementStore';
import { useDeviceQuery } from './useDeviceQuery';

async function refreshCatalogue(): Promise<CatalogueRecord[]> {
  try {
    return await fetchCatalogue();
  } catch (error) {
    // The server no longer knows this install, so it registers again. On a tier with sync that would drop the pairing,
    // so there the Sync screen asks first.
    if (failureCodeOf(error) !== 'unknown_install' || hasFullAccess(currentTier())) throw error;
    await api.install.forget();
    return fetchCatalogue();
  }
}

export async function findRecord(id: string): Promise<CatalogueRecord> {
  const isWanted = (record: CatalogueRecord): boolean => record.id === id;
  const record = (await readCachedCatalogue()).find(isWanted) ?? (await refreshCatalogue()).find(isWanted);
  if (!record) throw new NotServed('withdrawn');
  return record;
}

interface Catalogue {
  /** The cached entries until the server answers. */
  records: CatalogueRecord[];
  downloads: DownloadedAudio[];
  isLoading: boolean;
  isUnreachable: boolean;
  /** A web page, such as a wifi sign-in, came in place of the catalogue. */
  isIntercepted: boolean;
  retry: () => void;
}

export function useCatalogue(): Catalogue {
  const cached = useQuery({ queryKey: ['cachedOriginals'], queryFn: readCachedCatalogue });
  const fresh = useQuery({ queryKey: ['originals'], queryFn: refreshCatalogue });
  const downloads = useDeviceQuery(['downloadedOriginals'], listDownloads);
  return {
    records: downloads.isPending ? [] : (fresh.data ?? cached.data ?? []),
    downloads: downloads.data ?? [],
    isLoading: fresh.isFetching || cached.isPending || downloads.isPending,
    isUnreachable: fresh.isError,
    isIntercepted: failureCodeOf(fresh.error) === 'sign_in_page',
    retry: () => void fresh.refetch(),
  };
}
