import { Migrator, sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

import type { Database } from './tables';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const key = (column: ColumnDefinitionBuilder) => column.primaryKey().notNull();

/** Migrations run in the order of their names. Never change one that has been released. */
const migrations: Record<string, Migration> = {
  '001-installs-and-sync': {
    async up({ schema }: Kysely<unknown>) {
      await schema
        .createTable('server_values')
        .addColumn('name', 'text', key)
        .addColumn('value', 'text', required)
        .execute();
      await schema
        .createTable('sync_groups')
        .addColumn('id', 'text', key)
        .addColumn('clock', 'bigint', required)
        .addColumn('pairing_code', 'text', (column) => column.unique())
        .addColumn('pairing_expires_at', 'bigint')
        .execute();
      await schema
        .createTable('installs')
        .addColumn('id', 'text', key)
        .addColumn('group_id', 'text', (column) => column.notNull().references('sync_groups.id'))
        .addColumn('refresh_hash', 'text', (column) => column.notNull().unique())
        .addColumn('last_write_at', 'bigint', required)
        .execute();
      await schema.createIndex('installs_by_group').on('installs').column('group_id').execute();
      await schema
        .createTable('weddings')
        .addColumn('group_id', 'text', (column) =>
          column.notNull().references('sync_groups.id').onDelete('cascade'),
        )
        .addColumn('id', 'text', required)
        .addColumn('changed_at', 'bigint', required)
        .addColumn('bytes', 'integer', required)
        .addColumn('document', 'text')
        .addPrimaryKeyConstraint('weddings_key', ['group_id', 'id'])
        .execute();
      await schema
        .createIndex('weddings_by_change')
        .on('weddings')
        .columns(['group_id', 'changed_at', 'bytes'])
        .execute();
      await schema
        .createTable('attempts')
        .addColumn('key', 'text', key)
        .addColumn('hits', 'integer', required)
        .addColumn('resets_at', 'bigint', required)
        .execute();
      await schema.createIndex('attempts_by_reset').on('attempts').column('resets_at').execute();
    },
  },
  '002-originals': {
    async up({ schema }: Kysely<unknown>) {
      await schema
        .createTable('score_listings')
        .addColumn('id', 'text', key)
        .addColumn('added_at', 'bigint', required)
        .execute();
      await schema
        .createTable('published_tracks')
        .addColumn('id', 'text', key)
        .addColumn('added_at', 'bigint', required)
        .addColumn('file_name', 'text', required)
        .addColumn('details', 'text', required)
        // SQLite stores bytes untouched under any type name.
        .addColumn('audio', sql`bytea`, required)
        .execute();
    },
  },
  '003-wedding-history': {
    async up({ schema }: Kysely<unknown>) {
      await schema.alterTable('weddings').addColumn('history', 'text').execute();
    },
  },
  // Empty on purpose, since weddings are converted as they are read. An older server would damage format 3 weddings,
  // and this unknown migration makes it refuse the database.
  '004-wedding-format-3': { up: async () => undefined },
};

/** Refuses a database that a newer version has migrated. */
export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
