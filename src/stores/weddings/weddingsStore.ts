import { create } from 'zustand';
import { hasSameContent } from '../../domain/backups/backups';
import { mergeWeddings } from '../../domain/merge/merge';
import { weddingSchema } from '../../domain/wedding/schemas';
import type { Moment, Wedding } from '../../domain/wedding/schemas';
import { encodeEnvelope } from '../../domain/formats/storedFormat';
import { keyValue } from '../../shared/services/key-value';
import { tabs } from '../../shared/services/tabs';
import { useSettings } from '../persistence/settingsStore';
import { decodeStored, forgetKeys } from '../persistence/storage';
import { isUnreadable, markUnreadable } from '../persistence/storageHealth';
import { isWaiting, queueWrite } from '../persistence/writeQueue';

const KEY_PREFIX = 'wedding:';

/** Each key's text as this tab last read or wrote it. Any other text there is another tab's. */
let knownTexts = new Map<string, string>();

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

function decodeWedding(key: string, text: string): Wedding | null {
  const wedding = decodeStored(key, text, weddingSchema);
  if (!wedding || wedding.id === weddingIdOf(key)) return wedding;
  markUnreadable(key, 'damaged');
  return null;
}

export async function loadWeddings(): Promise<void> {
  forgetKeys((key) => key.startsWith(KEY_PREFIX));
  knownTexts = await keyValue.getAll(KEY_PREFIX);
  const byId: Record<string, Wedding> = {};
  for (const [key, text] of knownTexts) {
    const wedding = decodeWedding(key, text);
    if (wedding) byId[wedding.id] = wedding;
  }
  useWeddings.setState({ byId });
}

function remember(wedding: Wedding): void {
  useWeddings.setState(({ byId }) => ({ byId: { ...byId, [wedding.id]: wedding } }));
}

function forget(id: string): void {
  const { [id]: _dropped, ...byId } = useWeddings.getState().byId;
  useWeddings.setState({ byId });
  if (useSettings.getState().activeWeddingId === id) {
    useSettings.setState({ activeWeddingId: Object.keys(byId)[0] ?? null });
  }
}

/** Merges in what another tab stored. True if this tab has something that the stored copy lacks. */
function takeIn(key: string, text: string): boolean {
  if (text === knownTexts.get(key)) return false;
  const theirs = decodeWedding(key, text);
  if (!theirs) return false;
  knownTexts.set(key, text);
  const ours = getWedding(theirs.id);
  // Theirs goes first so that its `offlineState`, the more recently checked, is kept.
  const merged = ours ? mergeWeddings(theirs, ours) : theirs;
  remember(merged);
  return !hasSameContent(merged, theirs);
}

async function save(id: string): Promise<void> {
  const key = KEY_PREFIX + id;
  const storedText = knownTexts.has(key) && getWedding(id) ? await keyValue.get(key) : null;
  if (storedText !== null && getWedding(id)) takeIn(key, storedText);
  if (isUnreadable(key)) return;
  const wedding = getWedding(id);
  if (wedding) {
    const text = encodeEnvelope(wedding);
    await keyValue.set(key, text);
    knownTexts.set(key, text);
  } else {
    await keyValue.remove(key);
    knownTexts.delete(key);
  }
}

const queueSave = (id: string): void => queueWrite(KEY_PREFIX + id, () => save(id));

/** Stores a wedding as it is. A user's edit goes through `editWedding` instead. */
export function putWedding(wedding: Wedding): void {
  remember(wedding);
  queueSave(wedding.id);
}

/** Forgets a wedding at once. A user's delete goes through `deleteWedding` instead. */
export function dropWedding(id: string): void {
  queueSave(id);
  forget(id);
}

async function catchUp(key: string): Promise<void> {
  const id = weddingIdOf(key);
  if (id === null) return;
  const text = await keyValue.get(key);
  // An unsaved edit does its own merging, and outlives another tab's delete.
  if (isWaiting(key)) return;
  if (text === null) {
    if (knownTexts.delete(key)) forget(id);
  } else if (takeIn(key, text)) queueSave(id);
}

/** Shows other tabs' changes to weddings as they happen. One that is missed is merged at the next save. */
export const followOtherTabs = (): (() => void) =>
  tabs.listen((key) => void catchUp(key).catch(() => undefined));
