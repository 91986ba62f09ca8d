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
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Settings = z.infer<typeof settingsSchema>;

/** A variable that is set but empty counts as not set. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.entries(env).filter(([, value]) => value?.trim());
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join()}: ${message}`).join('\n'));
  return data;
}
