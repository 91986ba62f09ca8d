import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Client } from 'pg';

import { findPostgres } from '../../../scripts/support/programs';

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string) => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A real PostgreSQL server with its default settings, in a scratch folder, on loopback. */
export async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'wedding-postgres-'));
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const port = await freePort();
  const password = randomUUID();
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(findPostgres()!, program), ['-D', folder, ...args], { ...user, cwd: folder });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder}`;
  const start = () => run('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', options);
  const stop = () => run('pg_ctl', 'stop', '-m', 'immediate');
  const urlOf = (name: string) => `postgres://tester:${password}@127.0.0.1:${port}/${name}`;

  run('initdb', '--username=tester', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
  start();
  return {
    start,
    stop,
    /** The address of a new, empty database. */
    async createDatabase() {
      const name = `test_${randomUUID().replaceAll('-', '')}`;
      const client = new Client(urlOf('postgres'));
      await client.connect();
      await client.query(`create database ${name}`);
      await client.end();
      return urlOf(name);
    },
    dispose() {
      stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
