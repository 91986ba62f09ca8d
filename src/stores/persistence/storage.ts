import type { z } from 'zod';
import type { StoreApi } from 'zustand';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import { files } from '../../shared/services/files';
import { keyValue } from '../../shared/services/key-value';
import { newId } from '../../shared/utils/newId';
import { clearUnreadable, isUnreadable, markUnreadable } from './storageHealth';
import { forgetWrites, queueWrite, saveNow } from './writeQueue';

const SET_ASIDE = 'set-aside';

/** Null for text that cannot be read, which is reported and from then on never overwritten. */
export function decodeStored<Value>(key: string, text: string, schema: z.ZodType<Value>): Value | null {
  const decoded = decodeEnvelope(text, schema);
  if (decoded.ok) return decoded.value;
  markUnreadable(key, decoded.reason);
  return null;
}

/** Clears these keys' pending writes and unreadable flags, before they are loaded again. */
export function forgetKeys(matches: (key: string) => boolean): void {
  forgetWrites(matches);
  clearUnreadable(matches);
}

/** Moves an unreadable value into a file of its own, so that its key can be used again. */
export async function setAside(key: string): Promise<void> {
  const text = await keyValue.get(key);
  if (text !== null) await files.write(`${SET_ASIDE}/${key.replace(/\W.*/, '')}-${newId()}.txt`, text);
  await keyValue.remove(key);
  clearUnreadable((other) => other === key);
  await saveNow();
}

/** A three-way merge: `theirs`, with each field that `ours` has changed since `base`. */
function withOurChanges<State>(theirs: State, base: State, ours: State): State {
  if (!theirs || !base || !ours || typeof ours !== 'object' || Array.isArray(ours)) return ours;
  const fields = Object.keys({ ...base, ...ours }) as (keyof State)[];
  const changed = fields.filter((field) => ours[field] !== base[field]);
  return { ...theirs, ...Object.fromEntries(changed.map((field) => [field, ours[field]])) };
}

/**
 * Keeps a whole store under one key, and returns the function that loads it at launch. Only the fields that
 * this tab changed are written, so that two tabs do not undo each other.
 */
export function persistStore<State>(
  key: string,
  store: StoreApi<State>,
  schema: z.ZodType<State>,
): () => Promise<void> {
  let stopSaving: (() => void) | undefined;
  let saved = store.getInitialState();
  /**
   * The stored text of `saved`, to detect another tab's write. Null after a merge, when storage holds more than
   * `saved`.
   */
  let savedText: string | null = null;

  async function save(): Promise<void> {
    const text = await keyValue.get(key);
    const theirs = text === null || text === savedText ? null : decodeStored(key, text, schema);
    if (isUnreadable(key)) return;
    const ours = store.getState();
    const merged =
      theirs === null ? ours : (schema.safeParse(withOurChanges(theirs, saved, ours)).data ?? ours);
    const mergedText = encodeEnvelope(merged);
    await keyValue.set(key, mergedText);
    saved = ours;
    savedText = merged === ours ? mergedText : null;
  }

  return async () => {
    stopSaving?.();
    forgetKeys((other) => other === key);
    savedText = await keyValue.get(key);
    saved = (savedText === null ? null : decodeStored(key, savedText, schema)) ?? store.getInitialState();
    stopSaving?.();
    store.setState(saved, true);
    stopSaving = store.subscribe(() => queueWrite(key, save));
  };
}
