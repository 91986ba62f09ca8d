import { z } from 'zod';
import { catalogueSchema, changesSchema, pairingCodeSchema, syncGroupSchema } from '../../../domain/api';
import type { CatalogueRecord, Changes, PairingCode, SyncGroup } from '../../../domain/api';
import { weddingSchema, type Wedding } from '../../../domain/schemas';
import { forgetInstall, openInstall, sendAsInstall as call } from './install';

export { failureCodeOf, type ApiFailureCode } from './failure';

/** The backend's calls. Each resolves to a validated reply within 15 s a request, or rejects. */
export const api = {
  install: {
    /** Registers if need be. The answer changes only when this device becomes a new install. */
    identify: async (): Promise<string> => (await openInstall()).id,
    forget: forgetInstall,
  },
  originals: {
    list: (since?: string): Promise<CatalogueRecord[]> =>
      call({ url: '/originals', params: { since } }, catalogueSchema),
  },
  weddings: {
    changes: (updatedSince?: string): Promise<Changes> =>
      call({ url: '/weddings', params: { updatedSince } }, changesSchema),
    put: (data: Wedding): Promise<Wedding> =>
      call({ method: 'PUT', url: `/weddings/${data.id}`, data }, weddingSchema),
    remove: (id: string): Promise<unknown> => call({ method: 'DELETE', url: `/weddings/${id}` }, z.unknown()),
  },
  syncGroup: {
    read: (): Promise<SyncGroup> => call({ url: '/sync-group' }, syncGroupSchema),
    createCode: (): Promise<PairingCode> =>
      call({ method: 'POST', url: '/sync-group/codes' }, pairingCodeSchema),
    join: (code: string): Promise<SyncGroup> =>
      call({ method: 'POST', url: '/sync-group/join', data: { code } }, syncGroupSchema),
    leave: (): Promise<SyncGroup> => call({ method: 'POST', url: '/sync-group/leave' }, syncGroupSchema),
  },
};
