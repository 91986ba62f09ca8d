import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { weddingSchema } from '../domain/schemas';
import type { Moment, Wedding } from '../domain/schemas';
import { useSettings } from './settingsStore';
import { decodeStored, writeStored } from './storage';

const KEY_PREFIX = 'wedding:';

export const useWeddings = create<{ byId: Record<string, Wedding> }>(() => ({ byId: {} }));

export const getWedding = (id: string): Wedding | undefined => useWeddings.getState().byId[id];

export const getWeddings = (): Wedding[] => Object.values(useWeddings.getState().byId);

export const useWedding = (id: string | null | undefined): Wedding | undefined =>
  useWeddings(({ byId }) => (id ? byId[id] : undefined));

export const useActiveWedding = (): Wedding | undefined =>
  useWedding(useSettings((settings) => settings.activeWeddingId));

export const useMoment = (weddingId: string, momentId: string): Moment | undefined =>
  useWeddings(({ byId }) => byId[weddingId]?.moments.find((moment) => moment.id === momentId));

export async function loadWeddings(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const byId: Record<string, Wedding> = {};
  for (const [key, text] of await AsyncStorage.multiGet(keys)) {
    const wedding = decodeStored(key, text ?? '', weddingSchema);
    if (wedding) byId[wedding.id] = wedding;
  }
  useWeddings.setState({ byId });
}

/** Stores a wedding as it is. A user's edit goes through `editWedding` instead. */
export function putWedding(wedding: Wedding): void {
  useWeddings.setState(({ byId }) => ({ byId: { ...byId, [wedding.id]: wedding } }));
  void writeStored(KEY_PREFIX + wedding.id, wedding);
}

/** Forgets a wedding at once. A user's delete goes through `deleteWedding` instead. */
export function dropWedding(id: string): void {
  const { [id]: _dropped, ...byId } = useWeddings.getState().byId;
  useWeddings.setState({ byId });
  void writeStored(KEY_PREFIX + id, null);
  if (useSettings.getState().activeWeddingId === id) {
    useSettings.setState({ activeWeddingId: Object.keys(byId)[0] ?? null });
  }
}
