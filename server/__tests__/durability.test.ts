import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import request from 'supertest';

import { onBothDatabases, onPostgres } from './support/databases';
import { Device } from './support/device';
import { openApp, runCommand, scratchFolder, startProcess } from './support/servers';
import { aMoment, aWedding } from './support/weddings';

const inParallel = (count: number, job: (index: number) => Promise<unknown>) =>
  Promise.all(Array.from({ length: count }, (_, index) => job(index)));

onBothDatabases((newDatabase) => {
  test('killing the server during writes loses nothing it had acknowledged', async () => {
    const server = await startProcess(await newDatabase());
    const device = await Device.install(server.url);
    const acknowledged: string[] = [];
    for (const killAfter of [25, 60]) {
      await inParallel(8, async () => {
        for (;;) {
          const wedding = aWedding('Ours', 8, 5);
          const reply = await device.put(wedding).catch(() => undefined);
          if (!reply) return;
          expect(reply.status).toBe(200);
          if (acknowledged.push(wedding.id) === killAfter) void server.stop('SIGKILL');
        }
      });
      await server.restart();
    }
    expect(acknowledged.length).toBeGreaterThanOrEqual(60);
    expect((await device.pull()).weddings.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
  });

  test('with two servers writing at once, no edit is lost and a polling reader misses none', async () => {
    const database = await newDatabase();
    const first = await startProcess(database);
    const second = await startProcess({ ...database, DATA_DIR: first.dataDir });
    const devices = await Device.pair(first.url, second.url);
    const reader = new Device(second.url, devices[0].token);
    const shared = aWedding('Shared', 0);
    const seen = new Map();
    const read = async () =>
      (await reader.pull()).weddings.forEach((wedding) => seen.set(wedding.id, wedding));

    let isWriting = true;
    const writing = inParallel(8, async (writer) => {
      for (let turn = 0; turn < 10; turn++) {
        await devices[writer % 2].put(aWedding()).expect(200);
        await devices[writer % 2].put({ ...shared, moments: [aMoment(shared.id, turn)] }).expect(200);
      }
    }).finally(() => (isWriting = false));
    while (isWriting) await read();
    await writing;
    await read();
    expect(seen.size).toBe(81);
    expect(seen.get(shared.id).moments).toHaveLength(80);
  });

  test('a database that a newer version has migrated is refused', async () => {
    const database = await newDatabase();
    const { backend, dataDir } = await openApp(database);
    await backend.db
      .insertInto('kysely_migration')
      .values({ name: '999-newer', timestamp: '2999' })
      .execute();
    await expect(openApp({ ...database, DATA_DIR: dataDir })).rejects.toThrow('999-newer');
  });
});

test('a damaged SQLite file stops the start, and is left as it was', async () => {
  const DATA_DIR = scratchFolder();
  const [file, damaged] = [join(DATA_DIR, 'server.sqlite'), 'not a database '.repeat(100)];
  writeFileSync(file, damaged);
  await expect(openApp({ DATA_DIR })).rejects.toThrow(`Cannot open the SQLite database in ${DATA_DIR}`);
  expect(readFileSync(file, 'utf8')).toBe(damaged);
});

onPostgres((newDatabase, postgres) => {
  test('servers that first start together agree on one secret', async () => {
    const database = await newDatabase();
    const [first, second] = await Promise.all([openApp(database), openApp(database)]);
    await new Device(second.url, (await Device.install(first.url)).token).put(aWedding()).expect(200);
  });

  test('an unreachable database is an error, never a fallback, and a running server recovers', async () => {
    const database = await newDatabase();
    const server = await startProcess(database);
    const device = await Device.install(server.url);
    await device.put(aWedding()).expect(200);

    postgres().stop();
    try {
      const DATA_DIR = scratchFolder();
      const { code, stderr } = await runCommand([], { ...database, DATA_DIR, PORT: '0' });
      expect([code, stderr]).toEqual([1, expect.stringContaining('Cannot open the PostgreSQL database')]);
      expect(stderr).not.toContain(new URL(database.DATABASE_URL).password);
      expect(existsSync(join(DATA_DIR, 'server.sqlite'))).toBe(false);
      await request(server.url).get('/api/health').expect(503);
      await device.put(aWedding('Refused')).expect(500);
    } finally {
      postgres().start();
    }
    expect(await device.pullNames()).toEqual(['Our Day']);
  });
});
