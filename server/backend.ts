import type { KeyObject } from 'node:crypto';
import { pino, type Logger } from 'pino';

import { openDatabase } from './database/openDatabase';
import type { Database } from './database/tables';
import { listScores } from './originals/catalogue';
import { Originals } from './services/originals';
import { loadSigningKey } from './services/tokens';
import type { Settings } from './settings';

/** What routes and commands work with. */
export interface Backend {
  settings: Settings;
  log: Logger;
  db: Database;
  signingKey: KeyObject;
  originals: Originals;
  close(): Promise<void>;
}

export async function openBackend(settings: Settings, scores = listScores()): Promise<Backend> {
  const log = pino({ level: settings.LOG_LEVEL }, process.stderr);
  const db = await openDatabase(settings, log);
  const signingKey = await loadSigningKey(db, settings.TOKEN_SECRET);
  const originals = await Originals.open(db, settings.DATA_DIR, scores);
  async function close() {
    originals.stopRendering();
    await db.destroy();
  }
  return { settings, log, db, signingKey, originals, close };
}
