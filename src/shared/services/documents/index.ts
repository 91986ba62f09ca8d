import { getDocumentAsync, type DocumentPickerOptions } from 'expo-document-picker';
import { Platform } from 'react-native';
import { shorten } from '../../../domain/text/text';
import { files, type OutsideFile } from '../files';
import { prepareDocument } from './prepareDocument';

export { prepareDocument };

/** File systems allow 255 bytes, and a character takes up to three. */
const LONGEST_TITLE = 70;
/** Brackets and their like are legal in a name, but Android's file addresses cannot hold them. */
const UNSAFE_IN_NAMES = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]^`{}\s]+/g;

/** A name that every file system takes. Only the title is shortened, so the ending always survives. */
export function fileNameFrom(title: string, ending: string): string {
  const name = title.replace(UNSAFE_IN_NAMES, ' ').replace(/^[. ]+/, '');
  return (shorten(name, LONGEST_TITLE).trimEnd() + ending).trimStart();
}

/** Hands JSON to the user as a file: the share sheet on a phone, a download in a browser. */
export async function saveJsonDocument(name: string, json: string): Promise<void> {
  const pieces = [new TextEncoder().encode(json)];
  const share = await prepareDocument({ name, mimeType: 'application/json', UTI: 'public.json', pieces });
  await share();
}

/** Opens the system's picker. Empty if the user backs out. Pass each file to `files.discardOutside` when done. */
export async function pickFiles(
  options: DocumentPickerOptions = {},
): Promise<(OutsideFile & { name: string })[]> {
  // Android's picker would copy every file on the main thread. iOS needs the copy, since access to the original ends
  // when the picker returns.
  const copyToCacheDirectory = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ ...options, base64: false, copyToCacheDirectory });
  return (assets ?? []).map(({ name, uri, file }) => {
    if (!file) return { name, uri };
    URL.revokeObjectURL(uri);
    return { name, blob: file };
  });
}

/** Picks one file of any type, since a mail program may have changed the type of ours. */
export const pickDocument = async (): Promise<OutsideFile | null> => (await pickFiles())[0] ?? null;

export async function decodeText(bytes: Uint8Array): Promise<string> {
  // Imported on first use. If a global `Buffer` exists when this library loads, it mistakes Expo's UTF-8-only
  // TextDecoder for Node's and throws.
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  return legacyHookDecode(bytes);
}

type PickedText = { kind: 'cancelled' } | { kind: 'tooLarge' } | { kind: 'text'; text: string };

export async function pickTextDocument(maxBytes: number): Promise<PickedText> {
  const file = await pickDocument();
  if (!file) return { kind: 'cancelled' };
  try {
    const source = await files.openOutsideBytes(file);
    if (source.size > maxBytes) return { kind: 'tooLarge' };
    return { kind: 'text', text: await decodeText(await source.read(0, source.size)) };
  } finally {
    await files.discardOutside(file).catch(() => undefined);
  }
}
