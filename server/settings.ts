import { resolve } from 'node:path';
import { z } from 'zod';

const count = z.coerce.number('must be a whole number').int('must be a whole number').min(0);

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: count.max(65_535, 'must be at most 65535').default(3000),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TOKEN_SECRET: z.string().min(32, 'must be at least 32 characters').optional(),
  TRUSTED_PROXIES: count.default(0),
  ALLOWED_ORIGINS: z
    .string()
    .transform((list) => list.split(',').map((origin) => origin.trim().replace(/\/$/, '')))
    .default([]),
  REQUESTS_PER_MINUTE: count.min(1, 'must be at least 1').default(1200),
  INSTALLS_PER_HOUR: count.min(1, 'must be at least 1').default(120),
  RENDER_AHEAD: z.stringbool('must be on or off').default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

const MEANINGS: Record<keyof Settings, string> = {
  HOST: 'the address to listen on (127.0.0.1)',
  PORT: 'the port to listen on (3000)',
  DATA_DIR: 'where the database and audio are kept (./data)',
  DATABASE_URL: 'a postgres:// address, to use instead of SQLite',
  TOKEN_SECRET: 'signs tokens (made at first start)',
  TRUSTED_PROXIES: 'how many proxies stand in front (0)',
  ALLOWED_ORIGINS: 'other sites that may call the API, comma-separated',
  REQUESTS_PER_MINUTE: 'API calls from one address (1200)',
  INSTALLS_PER_HOUR: 'new installs from one address (120)',
  RENDER_AHEAD: 'render the Originals before they are asked for: on or off (on)',
  LOG_LEVEL: 'debug, info, warn, error or silent (info)',
};

export function describeSettings(): string {
  return Object.entries(MEANINGS)
    .map(([name, meaning]) => `  ${name.padEnd(21)}${meaning}`)
    .join('\n');
}

/** A variable that is set but empty counts as not set. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  return data;
}
