import Sqlite from 'better-sqlite3';
import {
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  type Dialect,
  type DialectAdapter,
} from 'kysely';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';

import { messageOf } from '../errors';
import type { Settings } from '../settings';
import { migrate } from './migrations';
import type { Database, Tables } from './tables';

/** Makes Kysely run migrations in a transaction, so that a killed start leaves no half-made schema. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): DialectAdapter {
    return new AtomicSqliteAdapter();
  }
}

function sqliteDialect(dataDir: string): Dialect {
  const database = new Sqlite(join(dataDir, 'server.sqlite'));
  database.pragma('journal_mode = WAL');
  // A write is acknowledged only once it would survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new AtomicSqliteDialect({ database });
}

function postgresDialect(connectionString: string, log: Logger): Dialect {
  const bigintAsNumber = new TypeOverrides();
  bigintAsNumber.setTypeParser(types.builtins.INT8, Number);
  const pool = new Pool({
    connectionString,
    types: bigintAsNumber,
    connectionTimeoutMillis: 5_000,
    idleTimeoutMillis: 300_000,
    query_timeout: 30_000,
    // A server that vanishes in mid-write must not keep its group locked.
    idle_in_transaction_session_timeout: 30_000,
  });
  // An 'error' event with no listener would end the process. Logging is enough, since the pool reconnects.
  const logLoss = (error: Error) => log.warn(`Lost a database connection: ${error.message}`);
  pool.on('error', logLoss).on('connect', (client) => client.on('error', logLoss));
  return new PostgresDialect({ pool });
}

/** Opens PostgreSQL if DATABASE_URL is set, and SQLite otherwise. It never falls back from one to the other. */
export async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<Database> {
  mkdirSync(DATA_DIR, { recursive: true, mode: 0o700 });
  let db: Database | undefined;
  try {
    db = new Kysely<Tables>({
      dialect: DATABASE_URL ? postgresDialect(DATABASE_URL, log) : sqliteDialect(DATA_DIR),
    });
    await migrate(db);
    return db;
  } catch (cause) {
    await db?.destroy();
    const name = DATABASE_URL
      ? 'the PostgreSQL database in DATABASE_URL'
      : `the SQLite database in ${DATA_DIR}`;
    throw new Error(`Cannot open ${name}: ${messageOf(cause)}`, { cause });
  }
}
