import { keyValue } from '../key-value';

const KEY = 'install';

/** A browser has no keychain; its storage is private to the page's origin. */
export const vault = {
  read: (): Promise<string | null> => keyValue.get(KEY),
  write: (text: string): Promise<void> => keyValue.set(KEY, text),
  clear: (): Promise<void> => keyValue.remove(KEY),
};
