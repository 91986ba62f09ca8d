import type { AxiosRequestConfig } from 'axios';
import pLimit from 'p-limit';
import { z } from 'zod';
import { tokensSchema } from '../../../domain/api/api';
import { decodeEnvelope, encodeEnvelope } from '../../../domain/formats/storedFormat';
import { newId } from '../../utils/newId';
import { ApiFailure, failureCodeOf } from './failure';
import { send } from './http';
import { vault } from './vault';

/** `id` is local to the device. It lets other code tell one install from the next without seeing a token. */
const installSchema = tokensSchema.extend({ id: z.string() });
type Install = z.infer<typeof installSchema>;

/** Makes concurrent calls share one token refresh, as `opening` makes them share one registration. */
const oneAtATime = pLimit(1);
let opening: Promise<Install> | undefined;

async function readInstall(): Promise<Install | null> {
  const decoded = decodeEnvelope((await vault.read()) ?? '', installSchema);
  return decoded.ok ? decoded.value : null;
}

async function saveInstall(install: Install): Promise<Install> {
  await vault.write(encodeEnvelope(install));
  return install;
}

async function readOrRegister(): Promise<Install> {
  const stored = await readInstall();
  if (stored) return stored;
  const tokens = await send({ method: 'POST', url: '/installs' }, tokensSchema);
  // Another browser tab may have registered meanwhile.
  return (await readInstall()) ?? saveInstall({ ...tokens, id: newId() });
}

export function openInstall(): Promise<Install> {
  return (opening ??= readOrRegister().finally(() => (opening = undefined)));
}

const refresh = (refused: Install): Promise<Install> =>
  oneAtATime(async () => {
    const install = await openInstall();
    if (install.token !== refused.token) return install;
    const request = {
      method: 'POST',
      url: '/installs/refresh',
      data: { refreshToken: install.refreshToken },
    };
    const tokens = await send(request, tokensSchema).catch(onUnauthorised('unknown_install'));
    return saveInstall({ ...install, ...tokens });
  });

const onUnauthorised =
  (code: ApiFailure['code']) =>
  (error: unknown): never => {
    throw failureCodeOf(error) === 'unauthorised' ? new ApiFailure(code) : error;
  };

/** The next call registers afresh, alone in a new sync group. */
export const forgetInstall = (): Promise<void> => oneAtATime(vault.clear);

/** Sends with the bearer token. A 401 refreshes it once; a second counts as an unreachable server. */
export async function sendAsInstall<Reply>(
  request: AxiosRequestConfig,
  schema: z.ZodType<Reply>,
): Promise<Reply> {
  const sendWith = ({ token }: Install): Promise<Reply> =>
    send({ ...request, headers: { ...request.headers, Authorization: `Bearer ${token}` } }, schema);
  const install = await openInstall();
  try {
    return await sendWith(install);
  } catch (error) {
    if (failureCodeOf(error) !== 'unauthorised') throw error;
    return sendWith(await refresh(install)).catch(onUnauthorised('unreachable'));
  }
}
