import type { ClientRateLimitInfo, Options, Store } from 'express-rate-limit';

import type { Database } from './tables';

/** Keeps rate-limit counts in the database, so that they survive a restart and are shared between servers. */
export class AttemptStore implements Store {
  private windowMs = 0;

  constructor(
    private readonly db: Database,
    readonly prefix: string,
  ) {}

  init({ windowMs }: Options): void {
    this.windowMs = windowMs;
  }

  async increment(client: string): Promise<ClientRateLimitInfo> {
    const now = Date.now();
    await this.db.deleteFrom('attempts').where('resets_at', '<=', now).execute();
    const { hits, resets_at } = await this.db
      .insertInto('attempts')
      .values({ key: this.prefix + client, hits: 1, resets_at: now + this.windowMs })
      .onConflict((conflict) =>
        conflict.column('key').doUpdateSet((row) => ({ hits: row('attempts.hits', '+', 1) })),
      )
      .returning(['hits', 'resets_at'])
      .executeTakeFirstOrThrow();
    return { totalHits: hits, resetTime: new Date(resets_at) };
  }

  /**
   * Runs after the reply is sent, when nothing can catch an error. So errors are ignored, and the attempt stays
   * counted.
   */
  async decrement(client: string): Promise<void> {
    await this.db
      .updateTable('attempts')
      .set((row) => ({ hits: row('hits', '-', 1) }))
      .where('key', '=', this.prefix + client)
      .where('hits', '>', 0)
      .execute()
      .catch(() => undefined);
  }

  async resetKey(client: string): Promise<void> {
    await this.db
      .deleteFrom('attempts')
      .where('key', '=', this.prefix + client)
      .execute();
  }
}
