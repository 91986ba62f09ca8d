import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import type { StoreApi } from 'zustand';

const FORMAT_VERSION = 1;

interface StorageHealth {
  /** Keys whose contents could not be read. They are never written to. */
  unreadableKeys: string[];
  hasFailedWrite: boolean;
}

export const useStorageHealth = create<StorageHealth>(() => ({ unreadableKeys: [], hasFailedWrite: false }));

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

export function decodeStored<Value>(key: string, text: string, schema: z.ZodType<Value>): Value | null {
  try {
    return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
  } catch {
    useStorageHealth.setState(({ unreadableKeys }) => ({ unreadableKeys: [...unreadableKeys, key] }));
    return null;
  }
}

/** Writes a value, or removes the key for null. */
export async function writeStored(key: string, data: unknown): Promise<void> {
  if (useStorageHealth.getState().unreadableKeys.includes(key)) return;
  try {
    if (data === null) await AsyncStorage.removeItem(key);
    else await AsyncStorage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, data }));
  } catch {
    useStorageHealth.setState({ hasFailedWrite: true });
  }
}

/** Keeps a whole store under one key. Returns the function that loads it at launch. */
export function persistStore<State>(
  key: string,
  store: StoreApi<State>,
  schema: z.ZodType<State>,
): () => Promise<void> {
  let stopSaving: (() => void) | undefined;
  return async () => {
    stopSaving?.();
    const text = await AsyncStorage.getItem(key);
    store.setState((text === null ? null : decodeStored(key, text, schema)) ?? store.getInitialState());
    stopSaving = store.subscribe((state) => void writeStored(key, state));
  };
}
