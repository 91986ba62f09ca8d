import axios, { type AxiosStatic } from 'axios';

/** There is no default, so a build without an address contacts no server. */
export const serverAddress = (): string | undefined => process.env.EXPO_PUBLIC_SERVER_URL;

export const loadAxios = async (): Promise<AxiosStatic> => axios;

/**
 * Returns the string as it is, because React Native gzips a string body that has `Content-Encoding: gzip`. If it is
 * given compressed bytes, Android drops the header and iOS compresses them again.
 */
export const gzipBody = async (json: string): Promise<string | Uint8Array> => json;
