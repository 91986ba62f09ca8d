import { getDocumentAsync } from 'expo-document-picker';
import { shorten } from '../../../domain/text';
import { files, type OutsideFile } from '../files';
import { shareText } from './shareText';

/** File systems allow 255 bytes, and a character takes up to three. */
const LONGEST_TITLE = 80;
/** Brackets and their like are legal in a name, but Android's file addresses cannot hold them. */
const UNSAFE_IN_NAMES = /[\u0000-\u001f\u007f\u202a-\u202e\u2066-\u2069/\\:*?"<>|%#[\]^`{}\s]+/g;

/** Hands JSON to the user as a file: the share sheet on a phone, a download in a browser. */
export function saveJsonDocument(title: string, json: string): Promise<void> {
  const name = title.replace(UNSAFE_IN_NAMES, ' ').replace(/^[. ]+/, '');
  return shareText(`${shorten(name, LONGEST_TITLE)}.json`, json);
}

type PickedText = { kind: 'cancelled' } | { kind: 'tooLarge' } | { kind: 'text'; text: string };

async function readPicked(file: OutsideFile, maxBytes: number): Promise<PickedText> {
  const source = await files.openOutsideBytes(file);
  if (source.size > maxBytes) return { kind: 'tooLarge' };
  // Not loaded at launch: beside a global `Buffer` it takes Expo's UTF-8-only decoder for Node's, and throws.
  const { legacyHookDecode } = await import('@exodus/bytes/encoding-lite.js');
  return { kind: 'text', text: legacyHookDecode(await source.read(0, source.size)) };
}

/** Offers files of every type, since a mail program may have changed the one that is wanted. */
export async function pickTextDocument(maxBytes: number): Promise<PickedText> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return { kind: 'cancelled' };
  const file = asset.file ? { blob: asset.file } : { uri: asset.uri };
  return readPicked(file, maxBytes).finally(() => files.discardOutside(file).catch(() => undefined));
}
