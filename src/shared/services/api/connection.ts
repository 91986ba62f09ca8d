import axios, { type AxiosStatic } from 'axios';

/** There is no default: a build without an address keeps to itself. */
export const serverAddress = (): string | undefined => process.env.EXPO_PUBLIC_SERVER_URL;

export const loadAxios = async (): Promise<AxiosStatic> => axios;
