import { create } from 'zustand';
import { withAudioStates, type AudioStates } from '../../domain/audio/audioStates';
import {
  encodeStoredWedding,
  storedWeddingSchema,
  type StoredWedding,
} from '../../domain/formats/storedWedding';
import { changedIds } from '../../domain/merge/compare';
import { mergeWeddings } from '../../domain/merge/merge';
import type { Moment, Wedding, WeddingRecord } from '../../domain/wedding/schemas';
import { keyValue } from '../../shared/services/key-value';
import { tabs } from '../../shared/services/tabs';
import { newId } from '../../shared/utils/newId';
import { useSettings } from '../persistence/settingsStore';
import { decodeStored, forgetKeys } from '../persistence/storage';
import { isUnreadable, markUnreadable } from '../persistence/storageHealth';
import { isWaiting, queueWrite } from '../persistence/writeQueue';

const KEY_PREFIX = 'wedding:';

/** Each key's text as this tab last read or wrote it. If storage holds anything else, another tab wrote it. */
let knownTexts = new Map<string, string>();
const localVersions = new Map<string, string>();
const audioStates: AudioStates = new Map();

export const weddingIdOf = (key: string): string | null =>
  key.startsWith(KEY_PREFIX) ? key.slice(KEY_PREFIX.length) : null;

export const useWeddings = create<{ byId: Record<string, Wedding> }>(() => ({ byId: {} }));

export const getWedding = (id: string): Wedding | undefined => useWeddings.getState().byId[id];

export const getWeddings = (): Wedding[] => Object.values(useWeddings.getState().byId);

export const useWedding = (id: string | null | undefined): Wedding | undefined =>
  useWeddings(({ byId }) => (id ? byId[id] : undefined));

export const useActiveWedding = (): Wedding | undefined =>
  useWedding(useSettings((settings) => settings.activeWeddingId));

export const useMoment = (weddingId: string, momentId: string): Moment | undefined =>
  useWeddings(({ byId }) => byId[weddingId]?.moments.find((moment) => moment.id === momentId));

/** Changes whenever the wedding's records do. */
export const localVersionOf = (id: string): string => localVersions.get(id) ?? '';

export const withKnownAudio = (wedding: WeddingRecord): Wedding =>
  withAudioStates(wedding, audioStates, getWedding(wedding.id));

function decodeWedding(key: string, text: string): StoredWedding | null {
  const stored = decodeStored(key, text, storedWeddingSchema);
  if (!stored || stored.wedding.id === weddingIdOf(key)) return stored;
  markUnreadable(key, 'damaged');
  return null;
}

export async function loadWeddings(): Promise<void> {
  forgetKeys((key) => key.startsWith(KEY_PREFIX));
  knownTexts = await keyValue.getAll(KEY_PREFIX);
  const stored = [...knownTexts].flatMap(([key, text]) => decodeWedding(key, text) ?? []);
  audioStates.clear();
  for (const { wedding, localVersion, audio } of stored) {
    localVersions.set(wedding.id, localVersion);
    for (const [key, state] of audio) if (!audioStates.get(key)?.sound) audioStates.set(key, state);
  }
  const joined = stored.map(({ wedding }) => [wedding.id, withAudioStates(wedding, audioStates)]);
  useWeddings.setState({ byId: Object.fromEntries(joined) });
}

function remember(record: WeddingRecord, localVersion: string): void {
  const wedding = withKnownAudio(record);
  localVersions.set(wedding.id, localVersion);
  useWeddings.setState(({ byId }) => ({ byId: { ...byId, [wedding.id]: wedding } }));
}

/** Returns the weddings that changed as a result. */
function rememberAudio(states: AudioStates): Wedding[] {
  const updates = [...states].filter(
    ([key, state]) => JSON.stringify(state) !== JSON.stringify(audioStates.get(key)),
  );
  if (updates.length === 0) return [];
  for (const [key, state] of updates) audioStates.set(key, state);
  const changed = getWeddings()
    .map((wedding) => withAudioStates(wedding, audioStates))
    .filter((wedding) => wedding !== getWedding(wedding.id));
  const changedById = Object.fromEntries(changed.map((wedding) => [wedding.id, wedding]));
  if (changed.length > 0) useWeddings.setState(({ byId }) => ({ byId: { ...byId, ...changedById } }));
  return changed;
}

function forget(id: string): void {
  const { [id]: _dropped, ...byId } = useWeddings.getState().byId;
  useWeddings.setState({ byId });
  if (useSettings.getState().activeWeddingId === id) {
    useSettings.setState({ activeWeddingId: Object.keys(byId)[0] ?? null });
  }
}

/** Merges in what another tab stored. True if this tab has something that the stored copy lacks. */
function mergeStored(key: string, text: string): boolean {
  if (text === knownTexts.get(key)) return false;
  const stored = decodeWedding(key, text);
  if (!stored) return false;
  knownTexts.set(key, text);
  rememberAudio(stored.audio);
  const [ours, theirs] = [getWedding(stored.wedding.id), stored.wedding];
  const merged = ours ? mergeWeddings(ours, theirs) : theirs;
  const hasMore = changedIds(theirs, merged).length > 0;
  remember(merged, hasMore ? newId() : stored.localVersion);
  return hasMore;
}

async function save(id: string): Promise<void> {
  const key = KEY_PREFIX + id;
  const storedText = knownTexts.has(key) && getWedding(id) ? await keyValue.get(key) : null;
  if (storedText !== null && getWedding(id)) mergeStored(key, storedText);
  if (isUnreadable(key)) return;
  const wedding = getWedding(id);
  if (wedding) {
    const text = encodeStoredWedding(wedding, localVersionOf(id));
    await keyValue.set(key, text);
    knownTexts.set(key, text);
  } else {
    await keyValue.remove(key);
    knownTexts.delete(key);
  }
}

const queueSave = (id: string): void => queueWrite(KEY_PREFIX + id, () => save(id));

/** Stores a wedding as it is. A user's edit goes through `editWedding` instead. */
export function putWedding(wedding: WeddingRecord): void {
  remember(wedding, newId());
  queueSave(wedding.id);
}

/** Updates the state of some audio in every wedding that plays it. It is not synced and cannot be undone. */
export function putAudioStates(states: AudioStates): void {
  for (const { id } of rememberAudio(states)) queueSave(id);
}

/** Forgets a wedding at once. A user's delete goes through `deleteWedding` instead. */
export function dropWedding(id: string): void {
  queueSave(id);
  forget(id);
}

async function reloadKey(key: string): Promise<void> {
  const id = weddingIdOf(key);
  if (id === null) return;
  const text = await keyValue.get(key);
  // A pending save will merge the other tab's change itself, or write the wedding back if that tab deleted it.
  if (isWaiting(key)) return;
  if (text === null) {
    if (knownTexts.delete(key)) forget(id);
  } else if (mergeStored(key, text)) queueSave(id);
}

/** Shows other tabs' changes to weddings as they happen. One that is missed is merged at the next save. */
export const followOtherTabs = (): (() => void) =>
  tabs.listen((key) => void reloadKey(key).catch(() => undefined));
