import type { AxiosStatic } from 'axios';

/** The backend serves the page, except under `npm run dev`, where Metro does. */
export const serverAddress = (): string | undefined =>
  (__DEV__ && process.env.EXPO_PUBLIC_SERVER_URL) || window.location.origin;

/** Loaded on first use, since the first screen makes no request. */
export const loadAxios = async (): Promise<AxiosStatic> => (await import('axios')).default;

export async function gzipBody(json: string): Promise<string | Uint8Array> {
  const { gzipSync, strToU8 } = await import('fflate');
  return gzipSync(strToU8(json));
}
