// Every request of the app's client goes to the stand-in, and the keychain is a map.
import axios from 'axios';
import { standIn } from './standInServer';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockKeychain.get(key) ?? null,
  setItemAsync: async (key, text) => void mockKeychain.set(key, text),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(() => ({ remove: jest.fn() })) }));

axios.defaults.adapter = standIn.adapter;

beforeEach(() => {
  process.env.EXPO_PUBLIC_SERVER_URL = standIn.address;
  standIn.reset();
  mockKeychain.clear();
});
