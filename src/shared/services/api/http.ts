import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';
import type { z } from 'zod';
import { apiErrorSchema } from '../../../domain/api/api';
import { loadAxios, serverAddress } from './connection';
import { ApiFailure } from './failure';

const TIMEOUT_MS = 15_000;
const SIGN_IN_FIRST = 511;

let instance: AxiosInstance | undefined;

async function openInstance(baseURL: string): Promise<AxiosInstance> {
  const axios = await loadAxios();
  return (instance ??= axios.create({ baseURL, timeout: TIMEOUT_MS, validateStatus: null }));
}

/** A wifi network that wants a sign-in answers 511, or sends its own page as if it were the reply. */
export function refuseSignInPage({ status, headers }: Pick<AxiosResponse, 'status' | 'headers'>): void {
  const isWebPage = String(headers['content-type']).startsWith('text/html');
  if (status === SIGN_IN_FIRST || (status < 300 && isWebPage)) throw new ApiFailure('sign_in_page');
}

/** One request. Resolves to the validated reply, or rejects with an `ApiFailure`. */
export async function send<Reply>(request: AxiosRequestConfig, schema: z.ZodType<Reply>): Promise<Reply> {
  const address = serverAddress()?.trim().replace(/\/+$/, '');
  if (!address) throw new ApiFailure('no_address');
  const { status, data, headers } = await openInstance(`${address}/api`)
    .then((http) => http.request<unknown>(request))
    .catch(() => Promise.reject(new ApiFailure('unreachable')));

  refuseSignInPage({ status, headers });
  if (status >= 300) {
    const refusal = apiErrorSchema.safeParse(data).data;
    if (refusal) throw new ApiFailure(refusal.code, refusal.message);
    // A proxy's own error page.
    throw new ApiFailure(status === 401 ? 'unauthorised' : 'unreachable');
  }
  const reply = schema.safeParse(data);
  if (!reply.success) throw new ApiFailure('bad_reply');
  return reply.data;
}
