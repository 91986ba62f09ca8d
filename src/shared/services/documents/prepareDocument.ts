import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PrepareDocument } from './types';

/**
 * The receiving app may read the file after the share sheet closes, so it is kept until the next one of its type is
 * written.
 */
export const prepareDocument: PrepareDocument = async ({ name, mimeType, UTI, pieces }) => {
  const folder = new Directory(Paths.cache, 'outgoing', UTI);
  if (folder.exists) folder.delete();
  folder.create({ intermediates: true });
  const file = new File(folder, name);
  try {
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    try {
      for await (const piece of pieces) handle.writeBytes(piece as Uint8Array);
    } finally {
      handle.close();
    }
  } catch (error) {
    folder.delete();
    throw error;
  }
  return () => shareAsync(file.uri, { mimeType, UTI });
};
