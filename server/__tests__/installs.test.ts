import jwt from 'jsonwebtoken';
import request from 'supertest';

import { onBothDatabases } from './support/databases';
import { Device } from './support/device';
import { moveClock, openApp } from './support/servers';
import { aWedding } from './support/weddings';

onBothDatabases((newDatabase) => {
  test('an expired token is refused, and the refreshed one keeps its weddings', async () => {
    const device = await Device.install((await openApp(await newDatabase())).url);
    await device.put(aWedding()).expect(200);
    moveClock(61);
    expect((await device.call('get', '/weddings').expect(401)).body.code).toBe('unauthorised');
    await device.refresh();
    await device.refresh();
    expect(await device.pullNames()).toEqual(['Our Day']);
  });

  test('a changed secret ends old tokens, but not the install', async () => {
    const database = await newDatabase();
    const before = await openApp(database);
    const device = await Device.install(before.url);
    await device.put(aWedding()).expect(200);

    const after = await openApp({ ...database, DATA_DIR: before.dataDir, TOKEN_SECRET: 's'.repeat(32) });
    const same = new Device(after.url, device.token, device.refreshToken);
    await same.call('get', '/weddings').expect(401);
    await same.refresh();
    expect(await same.pullNames()).toEqual(['Our Day']);
  });

  test('every sync call refuses a token that is missing, unsigned, foreign or for no install', async () => {
    const { url, backend } = await openApp(await newDatabase());
    const real = await Device.install(url);
    const { sub } = jwt.decode(real.token) as { sub: string };
    const tokens = [
      '',
      real.refreshToken,
      jwt.sign({ sub }, '', { algorithm: 'none' }),
      (await Device.install((await openApp(await newDatabase())).url)).token,
      jwt.sign({ sub: 'nobody' }, backend.signingKey),
    ];
    for (const device of tokens.map((token) => new Device(url, token))) {
      await device.put(aWedding()).expect(401);
      await device.delete(aWedding()).expect(401);
      await device.call('get', '/weddings').expect(401);
      await device.call('get', '/sync-group').expect(401);
      await device.call('post', '/sync-group/codes').expect(401);
      await device.call('post', '/sync-group/leave').expect(401);
      await device.join('AAAAAAAA').expect(401);
    }
    await request(url).post('/api/installs/refresh').send({ refreshToken: real.token }).expect(401);
    await request(url).post('/api/installs/refresh').expect(400);
  });

  test('the database does not hold the refresh token', async () => {
    const { url, backend } = await openApp(await newDatabase());
    const { refreshToken } = await Device.install(url);
    const rows = await backend.db.selectFrom('installs').selectAll().execute();
    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(refreshToken);
  });

  test('new installs are limited for an hour', async () => {
    const { url } = await openApp({ ...(await newDatabase()), INSTALLS_PER_HOUR: '2' });
    await Device.install(url);
    await Device.install(url);
    const { body } = await request(url).post('/api/installs').expect(429).expect('Retry-After', /^\d+$/);
    expect(body).toEqual({ code: 'too_many_requests', message: expect.stringContaining('2 in 60 min') });
    moveClock(61);
    await Device.install(url);
  });

  test('requests are limited for each client behind a proxy, and health checks never', async () => {
    const { url } = await openApp({
      ...(await newDatabase()),
      REQUESTS_PER_MINUTE: '1',
      TRUSTED_PROXIES: '1',
    });
    const from = (client: string, path: string) => request(url).get(path).set('X-Forwarded-For', client);
    await from('192.0.2.1', '/api/originals').expect(200);
    await from('192.0.2.1', '/api/originals').expect(429);
    await from('192.0.2.9, 192.0.2.1', '/api/originals').expect(429);
    await from('192.0.2.2', '/api/originals').expect(200);
    await from('192.0.2.1', '/api/health').expect(200, { status: 'ok' });
  });
});
