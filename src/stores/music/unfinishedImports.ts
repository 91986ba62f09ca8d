import { z } from 'zod';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import { keyValue } from '../../shared/services/key-value';
import { tabs } from '../../shared/services/tabs';

const KEY_PREFIX = 'import:';

/** Files that were picked but not yet imported, each with its moment's name. */
const awaitedSchema = z.array(z.object({ name: z.string(), moment: z.string(), weddingId: z.string() }));
export type AwaitedFiles = z.infer<typeof awaitedSchema>;

/** Stores what an import has yet to bring in, in case the app is closed. A failure here must not stop the import. */
export async function storeAwaitedFiles(importId: string, awaited: AwaitedFiles): Promise<void> {
  const key = KEY_PREFIX + importId;
  await (awaited.length > 0 ? keyValue.set(key, encodeEnvelope(awaited)) : keyValue.remove(key)).catch(
    () => undefined,
  );
}

/** Empty while another tab is open, since that tab may still be running the imports. */
export async function readUnfinishedImports(): Promise<{ id: string; awaited: AwaitedFiles }[]> {
  if ((await tabs.isAlone()) === false) return [];
  return [...(await keyValue.getAll(KEY_PREFIX))].map(([key, text]) => {
    const awaited = decodeEnvelope(text, awaitedSchema);
    return { id: key.slice(KEY_PREFIX.length), awaited: awaited.ok ? awaited.value : [] };
  });
}
