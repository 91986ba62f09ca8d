import { create } from 'zustand';
import { settingsSchema } from '../../domain/wedding/schemas';
import type { Settings } from '../../domain/wedding/schemas';
import { persistStore } from './storage';

export const useSettings = create<Settings>(() => ({
  askBeforeFading: false,
  demoSeen: false,
  activeWeddingId: null,
  editableWeddingId: null,
}));

export const loadSettings = persistStore('settings', useSettings, settingsSchema);

export const updateSettings = (fields: Partial<Settings>): void => useSettings.setState(fields);
