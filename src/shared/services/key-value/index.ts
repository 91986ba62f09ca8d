import AsyncStorage from '@react-native-async-storage/async-storage';
import { files, isStorageFull } from '../files';

/** Android cannot read back a value of over 2 MB, and a character takes up to three bytes. */
const LONGEST_VALUE = 600_000;
const OVERFLOW = 'overflow';

/**
 * Keys known to have an overflow file. `remove` deletes that file first, or a crash could bring its older value
 * back.
 */
const overflowed = new Set<string>();

const pathOf = (key: string): string => `${OVERFLOW}/${key.replace(/[^\w-]/g, '.')}`;

async function readOverflow(key: string): Promise<string | null> {
  if (!(await files.exists(pathOf(key)))) return null;
  overflowed.add(key);
  return files.readText(pathOf(key));
}

async function trySetInAsyncStorage(key: string, text: string): Promise<boolean> {
  if (text.length > LONGEST_VALUE) return false;
  try {
    await AsyncStorage.setItem(key, text);
    return true;
  } catch (error) {
    if (isStorageFull(error)) return false;
    throw error;
  }
}

/**
 * AsyncStorage without its size limits (about 5 MB in a browser): a value that does not fit goes to a file. If a
 * key is in both, AsyncStorage's value is read, so an interrupted write always leaves a complete value.
 */
export const keyValue = {
  async get(key: string): Promise<string | null> {
    return (await AsyncStorage.getItem(key)) ?? readOverflow(key);
  },

  /** Every value whose key is the prefix and an id. */
  async getAll(prefix: string): Promise<Map<string, string>> {
    const readValues = async (): ReturnType<typeof AsyncStorage.multiGet> =>
      AsyncStorage.multiGet((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)));
    const [paths, values] = await Promise.all([files.list(OVERFLOW), readValues()]);
    const found = new Map<string, string>();
    for (const [key, text] of values) if (text !== null) found.set(key, text);
    await Promise.all(
      paths.map(async (path) => {
        if (!path.startsWith(pathOf(prefix))) return;
        const key = prefix + path.slice(pathOf(prefix).length);
        overflowed.add(key);
        if (!found.has(key)) found.set(key, await files.readText(path));
      }),
    );
    return found;
  },

  async set(key: string, text: string): Promise<void> {
    if (await trySetInAsyncStorage(key, text)) return;
    overflowed.add(key);
    await files.write(pathOf(key), text);
    await AsyncStorage.removeItem(key);
  },

  async remove(key: string): Promise<void> {
    if (overflowed.has(key)) await files.remove(pathOf(key));
    await AsyncStorage.removeItem(key);
    // Another tab, or an earlier launch, may have left one.
    await files.remove(pathOf(key));
    overflowed.delete(key);
  },
};
