import { findPostgres } from '../../../scripts/support/programs';
import { startPostgres } from './postgres';

/** Gives the settings that point a server at a new, empty database. */
export type NewDatabase = () => Promise<Record<string, string>>;
type Postgres = Awaited<ReturnType<typeof startPostgres>>;

/** Skipped where PostgreSQL is not installed, which `npm test` reports. */
export function onPostgres(suite: (newDatabase: NewDatabase, postgres: () => Postgres) => void) {
  (findPostgres() ? describe : describe.skip)('on PostgreSQL', () => {
    let postgres: Postgres;
    beforeAll(async () => {
      postgres = await startPostgres();
    });
    afterAll(() => postgres.dispose());
    suite(
      async () => ({ DATABASE_URL: await postgres.createDatabase() }),
      () => postgres,
    );
  });
}

export function onBothDatabases(suite: (newDatabase: NewDatabase) => void) {
  describe('on SQLite', () => suite(async () => ({})));
  onPostgres(suite);
}
