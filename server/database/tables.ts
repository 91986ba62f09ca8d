import type { Kysely } from 'kysely';

/** Times are milliseconds since 1970. */
export interface Tables {
  server_values: { name: string; value: string };
  sync_groups: { id: string; clock: number; pairing_code: string | null; pairing_expires_at: number | null };
  installs: { id: string; group_id: string; refresh_hash: string; last_write_at: number };
  /** A row without a document marks a deleted wedding. `history` says which records its last writes changed. */
  weddings: {
    group_id: string;
    id: string;
    changed_at: number;
    bytes: number;
    document: string | null;
    history: string | null;
  };
  score_listings: { id: string; added_at: number };
  published_tracks: { id: string; added_at: number; file_name: string; details: string; audio: Buffer };
  attempts: { key: string; hits: number; resets_at: number };
}

/** A connection pool, or a transaction on it. */
export type Database = Kysely<Tables>;
