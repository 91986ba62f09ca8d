import type { z } from 'zod';
import { withoutAudioStates } from '../../domain/audio/audioStates';
import { weddingSchema } from '../../domain/wedding/schemas';
import { revisionSchema } from '../../domain/api/api';
import { decodeEnvelope, encodeEnvelope } from '../../domain/formats/storedFormat';
import { files } from '../../shared/services/files';

const serverCopySchema = revisionSchema.extend({ wedding: weddingSchema });

/** A wedding as the server last had it. What differs from it has yet to be sent. */
export type ServerCopy = z.infer<typeof serverCopySchema>;

const pathOf = (weddingId: string): string => `sync/${weddingId}.json`;

/** Undefined if the copy is missing or damaged. Sync then downloads the whole wedding again. */
export async function readServerCopy(weddingId: string): Promise<ServerCopy | undefined> {
  const decoded = decodeEnvelope(await files.readText(pathOf(weddingId)).catch(() => ''), serverCopySchema);
  return decoded.ok ? decoded.value : undefined;
}

export const writeServerCopy = ({ revision, wedding }: ServerCopy): Promise<void> =>
  files.write(pathOf(wedding.id), encodeEnvelope({ revision, wedding: withoutAudioStates(wedding) }));

export const removeServerCopy = (weddingId: string): Promise<void> =>
  files.remove(pathOf(weddingId)).catch(() => undefined);
