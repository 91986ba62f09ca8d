import axios, { type AxiosStatic } from 'axios';

/** There is no default: a build without an address keeps to itself. */
export const serverAddress = (): string | undefined => process.env.EXPO_PUBLIC_SERVER_URL;

export const loadAxios = async (): Promise<AxiosStatic> => axios;

/** React Native itself compresses a string that is sent as gzip. Given bytes, Android drops the header and iOS zips twice. */
export const gzipBody = async (json: string): Promise<string | Uint8Array> => json;
