import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';
import type { IncomingFile } from './types';

const MEDIA_TYPES = ['audio/*', 'application/zip', 'application/x-zip-compressed'];
/** A browser filters by extension too, and knows no type for some of these. */
const EXTENSIONS = ['.mp3', '.m4a', '.wav', '.aif', '.aiff', '.aifc', '.zip'];
const TYPES = Platform.OS === 'web' ? [...MEDIA_TYPES, ...EXTENSIONS] : MEDIA_TYPES;

/** Opens the system's picker. Empty if the user backs out. Pass each file to `files.discardOutside` when done. */
export async function pickAudioFiles({ multiple }: { multiple: boolean }): Promise<IncomingFile[]> {
  // Android's picker would copy every file on the main thread. iOS needs the copy, since access to the original ends
  // when the picker returns.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ type: TYPES, multiple, base64: false, copyToCacheDirectory });
  return (assets ?? []).map(({ name, uri, file }) => {
    if (!file) return { name, uri };
    URL.revokeObjectURL(uri);
    return { name, blob: file };
  });
}
