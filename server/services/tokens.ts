import jwt from 'jsonwebtoken';
import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';

import type { Database } from '../database/tables';

const SECRET_NAME = 'token_secret';

export function randomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** Unless one is configured, the first server to start makes the secret and the others read it. */
export async function loadSigningKey(db: Database, configured?: string): Promise<KeyObject> {
  if (configured) return createSecretKey(configured, 'utf8');
  await db
    .insertInto('server_values')
    .values({ name: SECRET_NAME, value: randomSecret() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db
    .selectFrom('server_values')
    .select('value')
    .where('name', '=', SECRET_NAME)
    .executeTakeFirstOrThrow();
  return createSecretKey(value, 'utf8');
}

export function signToken(key: KeyObject, installId: string): string {
  return jwt.sign({}, key, { subject: installId, algorithm: 'HS256', expiresIn: '1h' });
}

/** The install that a token names, if it is ours and has not expired. */
export function readToken(key: KeyObject, token: string): string | undefined {
  try {
    const claims = jwt.verify(token, key, { algorithms: ['HS256'] });
    return typeof claims === 'string' ? undefined : claims.sub;
  } catch {
    return undefined;
  }
}
