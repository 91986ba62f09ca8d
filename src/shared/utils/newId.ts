import { getRandomBytes } from 'expo-crypto';
import { v4 } from 'uuid';

// Not randomUUID: a browser withholds it from a page served over plain HTTP on the local network.
export const newId = (): string => v4({ random: getRandomBytes(16) });
