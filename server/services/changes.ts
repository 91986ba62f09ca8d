import type { Changes, Revisions } from '../../src/domain/api/api';
import { FORMAT_VERSION } from '../../src/domain/formats/storedFormat';
import type { Database } from '../database/tables';
import { unknownInstall } from './groups';

const PAGE = { changes: 50, bytes: 4 * 1024 ** 2 };

/** The weddings stay as the JSON that was stored, so that a page costs no parsing. */
type ChangesPage = Omit<Changes, 'weddings'> & { documents: string[] };

/** Finds where the page ends from the rows' sizes, without loading any document. */
async function findPage(db: Database, installId: string, since: number) {
  const rows = await db
    .selectFrom('installs')
    .leftJoin('weddings', (join) =>
      join.onRef('weddings.group_id', '=', 'installs.group_id').on('changed_at', '>', since),
    )
    .select(['installs.group_id', 'changed_at', 'bytes'])
    .where('installs.id', '=', installId)
    .orderBy('changed_at')
    .limit(PAGE.changes + 1)
    .execute();
  if (!rows[0]) throw unknownInstall();

  let total = 0;
  const page = rows.slice(0, PAGE.changes).filter(({ bytes }) => (total += bytes ?? 0) <= PAGE.bytes);
  return {
    groupId: rows[0].group_id,
    until: page.at(-1)?.changed_at ?? since,
    hasMore: page.length < rows.length,
  };
}

export async function readChanges(db: Database, installId: string, since: number): Promise<ChangesPage> {
  const { groupId, until, hasMore } = await findPage(db, installId, since);
  // A wedding that changes between the two queries moves past `until`, and so comes with a later page.
  const rows =
    until === since
      ? []
      : await db
          .selectFrom('weddings')
          .select(['id', 'document'])
          .where('group_id', '=', groupId)
          .where('changed_at', '>', since)
          .where('changed_at', '<=', until)
          .orderBy('changed_at')
          .execute();
  return {
    documents: rows.flatMap(({ document }) => document ?? []),
    deletedIds: rows.filter(({ document }) => document === null).map(({ id }) => id),
    cursor: new Date(until).toISOString(),
    hasMore,
  };
}

/**
 * Lists the revision of every wedding in the group. The list is always complete, so a device can find what differs
 * even after either side has lost data.
 */
export async function readRevisions(db: Database, installId: string): Promise<Revisions> {
  // A single query, because if the install changed group between two, its weddings would seem to be gone.
  const rows = await db
    .selectFrom('installs')
    .leftJoin('weddings', 'weddings.group_id', 'installs.group_id')
    .select(['weddings.id', 'changed_at', 'bytes'])
    .where('installs.id', '=', installId)
    .orderBy('changed_at')
    .execute();
  if (rows.length === 0) throw unknownInstall();
  const revisions: Revisions = {
    format: FORMAT_VERSION,
    now: new Date(Date.now()).toISOString(),
    weddings: {},
    deleted: {},
  };
  for (const { id, changed_at, bytes } of rows)
    if (id && changed_at) revisions[bytes ? 'weddings' : 'deleted'][id] = new Date(changed_at).toISOString();
  return revisions;
}
