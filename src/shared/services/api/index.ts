import type { AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import {
  catalogueSchema,
  pairingCodeSchema,
  revisionSchema,
  revisionsSchema,
  syncGroupSchema,
  weddingUpdateSchema,
} from '../../../domain/api/api';
import type {
  CatalogueRecord,
  PairingCode,
  Revisions,
  SyncGroup,
  WeddingUpdate,
} from '../../../domain/api/api';
import type { WeddingRecord } from '../../../domain/wedding/schemas';
import { gzipBody } from './connection';
import { forgetInstall, openInstall, sendAsInstall as call } from './install';

export { failureCodeOf, type ApiFailureCode } from './failure';

/** Uncompressed, a large wedding's first upload would outlast the timeout on a slow line. */
const bodyOf = async (wedding: WeddingRecord): Promise<AxiosRequestConfig> => ({
  data: await gzipBody(JSON.stringify(wedding)),
  headers: { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' },
  // By default axios parses a JSON string again, to check it.
  transformRequest: [],
});

/** The backend's calls. Each resolves to a validated reply within 15 s a request, or rejects. */
export const api = {
  install: {
    /** The install's id, after registering if necessary. It changes only when this device registers again. */
    identify: async (): Promise<string> => (await openInstall()).id,
    forget: forgetInstall,
  },
  originals: {
    list: (since?: string): Promise<CatalogueRecord[]> =>
      call({ url: '/originals', params: { since } }, catalogueSchema),
  },
  weddings: {
    revisions: (): Promise<Revisions> => call({ url: '/weddings/revisions' }, revisionsSchema),
    read: (id: string, updatedSince?: string): Promise<WeddingUpdate> =>
      call({ url: `/weddings/${id}`, params: { updatedSince } }, weddingUpdateSchema),
    /** Refused unless the server's copy is still at `revision`. Resolves to its new one. */
    async put(wedding: WeddingRecord, revision = 'none'): Promise<string> {
      const request = { method: 'PUT', url: `/weddings/${wedding.id}`, params: { revision } };
      return (await call({ ...request, ...(await bodyOf(wedding)) }, revisionSchema)).revision;
    },
    remove: (id: string): Promise<unknown> => call({ method: 'DELETE', url: `/weddings/${id}` }, z.unknown()),
  },
  syncGroup: {
    read: (): Promise<SyncGroup> => call({ url: '/sync-group' }, syncGroupSchema),
    createCode: (): Promise<PairingCode> =>
      call({ method: 'POST', url: '/sync-group/codes' }, pairingCodeSchema),
    join: (code: string): Promise<SyncGroup> =>
      call({ method: 'POST', url: '/sync-group/join', data: { code } }, syncGroupSchema),
    leave: (): Promise<SyncGroup> => call({ method: 'POST', url: '/sync-group/leave' }, syncGroupSchema),
    erase: (): Promise<unknown> => call({ method: 'DELETE', url: '/sync-group' }, z.unknown()),
  },
};
