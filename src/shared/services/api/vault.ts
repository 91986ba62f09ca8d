import * as SecureStore from 'expo-secure-store';

const KEY = 'install';
/** Readable under a locked screen, and not copied to a new phone, which would then pass for this one. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text: string): Promise<void> => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: (): Promise<void> => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
