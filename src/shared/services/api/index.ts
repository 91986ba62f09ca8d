import { z } from 'zod';
import { catalogueSchema, changesSchema, pairingCodeSchema, syncGroupSchema } from '../../../domain/api';
import { weddingSchema, type Wedding } from '../../../domain/schemas';
import { forgetInstall, openInstall, sendAsInstall as call } from './install';

export { ApiFailure, failureCodeOf, type ApiFailureCode } from './failure';

/** The backend's calls. Each resolves to a validated reply within 15 s a request, or rejects. */
export const api = {
  install: {
    /** Registers if need be. The answer changes only when this device becomes a new install. */
    identify: async () => (await openInstall()).id,
    forget: forgetInstall,
  },
  originals: {
    list: (since?: string) => call({ url: '/originals', params: { since } }, catalogueSchema),
  },
  weddings: {
    changes: (updatedSince?: string) => call({ url: '/weddings', params: { updatedSince } }, changesSchema),
    put: (data: Wedding) => call({ method: 'PUT', url: `/weddings/${data.id}`, data }, weddingSchema),
    remove: (id: string) => call({ method: 'DELETE', url: `/weddings/${id}` }, z.unknown()),
  },
  syncGroup: {
    read: () => call({ url: '/sync-group' }, syncGroupSchema),
    createCode: () => call({ method: 'POST', url: '/sync-group/codes' }, pairingCodeSchema),
    join: (code: string) =>
      call({ method: 'POST', url: '/sync-group/join', data: { code } }, syncGroupSchema),
    leave: () => call({ method: 'POST', url: '/sync-group/leave' }, syncGroupSchema),
  },
};
