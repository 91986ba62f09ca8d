import type { AxiosStatic } from 'axios';

export const serverAddress = (): string | undefined => window.location.origin;

/** The first screen makes no call, so it does not wait for axios. */
export const loadAxios = async (): Promise<AxiosStatic> => (await import('axios')).default;
