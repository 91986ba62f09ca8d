import { create } from 'zustand';
import { entitlementSchema } from '../domain/schemas';
import type { Entitlement, Tier } from '../domain/schemas';
import { FREE_ENTITLEMENT, tierAt } from '../domain/tiers';
import { persistStore } from './storage';

export const useEntitlement = create<Entitlement>(() => FREE_ENTITLEMENT);

export const loadEntitlement = persistStore('entitlement', useEntitlement, entitlementSchema);

export const currentTier = (): Tier => tierAt(useEntitlement.getState(), new Date());

export const useTier = (): Tier => useEntitlement((entitlement) => tierAt(entitlement, new Date()));
