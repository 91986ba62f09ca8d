import { onBothDatabases } from './support/databases';
import { Device } from './support/device';
import { moveClock, openApp } from './support/servers';
import { aWedding, momentNames, withMomentRenamed } from './support/weddings';

onBothDatabases((newDatabase) => {
  let settings: Record<string, string>;
  let url: string;
  let phone: Device;
  let tablet: Device;
  beforeEach(async () => {
    const database = await newDatabase();
    const app = await openApp(database);
    ({ url } = app);
    settings = { ...database, DATA_DIR: app.dataDir };
    [phone, tablet] = [await Device.install(url), await Device.install(url)];
  });

  test('both devices get each other’s weddings, from the cursors they already had', async () => {
    await phone.put(aWedding('Older')).expect(200);
    await tablet.put(aWedding('Joiner')).expect(200);
    await phone.put(aWedding('Newer')).expect(200);
    await Promise.all([phone.pull(), tablet.pull()]);
    moveClock(-5);

    await tablet.join(await phone.code()).expect(200, { deviceCount: 2 });
    await phone.call('get', '/sync-group').expect(200, { deviceCount: 2 });
    expect(await phone.pullNames()).toEqual(['Joiner', 'Newer', 'Older']);
    expect(await tablet.pullNames()).toEqual(['Joiner', 'Newer', 'Older']);
    await phone.put(aWedding('After')).expect(200);
    expect(await tablet.pullNames()).toEqual(['After']);
  });

  test('a wedding that both sides hold is merged, and one that a side deleted stays', async () => {
    const [shared, phoneDeleted, tabletDeleted] = [
      aWedding('Shared'),
      aWedding('Kept 1'),
      aWedding('Kept 2'),
    ];
    await phone.put(withMomentRenamed(shared, 0, 'Entrance', 1));
    await tablet.put(withMomentRenamed(shared, 1, 'Signing', 1));
    await Promise.all([phone.delete(phoneDeleted), tablet.put(phoneDeleted)]);
    await Promise.all([tablet.delete(tabletDeleted), phone.put(tabletDeleted)]);

    await tablet.join(await phone.code()).expect(200);
    const { weddings, deletedIds } = await phone.pull();
    expect(weddings.map(({ name }) => name).sort()).toEqual(['Kept 1', 'Kept 2', 'Shared']);
    expect(momentNames(weddings.find(({ id }) => id === shared.id)!)).toEqual(['Entrance', 'Signing']);
    expect(deletedIds).toEqual([]);
  });

  test('a code works as people type it', async () => {
    const code = (await phone.code()).toLowerCase();
    await tablet.join(` ${code.slice(0, 4)}–${code.slice(4)}\n`).expect(200);
  });

  test('of several devices racing for one code, one joins', async () => {
    const code = await phone.code();
    const others = await Promise.all([1, 2, 3, 4].map(() => Device.install(url)));
    const replies = await Promise.all(others.map((device) => device.join(code)));
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404, 404]);
  });

  test('two devices that join each other at once end in one group', async () => {
    await Promise.all([phone.put(aWedding('A')), tablet.put(aWedding('B'))]);
    const [phoneCode, tabletCode] = [await phone.code(), await tablet.code()];
    const replies = await Promise.all([phone.join(tabletCode), tablet.join(phoneCode)]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 404]);
    expect([await phone.pullNames(), await tablet.pullNames()]).toEqual([
      ['A', 'B'],
      ['A', 'B'],
    ]);
  });

  test('weddings sent while a device joins are not left behind', async () => {
    const code = await phone.code();
    const put = () => tablet.put(aWedding()).expect(200);
    await Promise.all([put(), put(), put(), tablet.join(code).expect(200), put(), put(), put()]);
    expect(await phone.pullNames()).toHaveLength(6);
  });

  test('a code ends after ten minutes, or when a newer one is made', async () => {
    const [replaced, expired] = [await phone.code(), await phone.code()];
    expect((await tablet.join(replaced).expect(404)).body.code).toBe('pairing_code_invalid');
    moveClock(10);
    await tablet.join(expired).expect(404);
    const fresh = await phone.code();
    moveClock(9.9);
    await tablet.join(fresh).expect(200);
  });

  test('typing its own code tells a device so, and does not use the code up', async () => {
    const code = await phone.code();
    expect((await phone.join(code).expect(409)).body.code).toBe('already_paired');
    await tablet.join(code).expect(200);
  });

  test('ten wrong codes stop an address for 15 minutes, for any install on any server', async () => {
    for (let guess = 0; guess < 10; guess++) await tablet.join('AAAAAAAA').expect(404);
    const another = await Device.install((await openApp(settings)).url);
    await another.join(await phone.code()).expect(429);
    moveClock(15);
    await another.join(await phone.code()).expect(200);
  });

  test('right codes do not count as guesses', async () => {
    for (let deviceCount = 2; deviceCount <= 13; deviceCount++) {
      await (await Device.install(url)).join(await phone.code()).expect(200, { deviceCount });
    }
  });

  test('a device that leaves keeps its weddings, shares nothing more, and cannot come back by its code', async () => {
    await tablet.join(await phone.code()).expect(200);
    const before = aWedding('Before');
    await phone.put(before).expect(200);
    const code = await tablet.code();
    await tablet.leave();
    await tablet.leave();

    await phone.delete(before).expect(204);
    await phone.put(aWedding('Phone')).expect(200);
    await tablet.put(aWedding('Tablet')).expect(200);
    expect(await phone.pullNames()).toEqual(['Phone']);
    expect(await tablet.pullNames()).toEqual(['Before', 'Tablet']);
    await tablet.join(code).expect(404);
  });

  test('a paired device that types a third one’s code brings its partner along', async () => {
    await tablet.join(await phone.code()).expect(200);
    await tablet.put(aWedding('Ours')).expect(200);
    await tablet.pull();
    const planner = await Device.install(url);
    await planner.put(aWedding('Client')).expect(200);
    await phone.join(await planner.code()).expect(200, { deviceCount: 3 });
    await planner.put(aWedding('Later')).expect(200);
    for (const device of [phone, tablet, planner])
      expect(await device.pullNames()).toEqual(['Client', 'Later', 'Ours']);
  });

  test('two pairs that join while all four write end as one group, with every wedding', async () => {
    await tablet.join(await phone.code()).expect(200);
    const devices = [phone, tablet, ...(await Device.pair(url))];
    const code = await devices[2].code();
    const writes = () => devices.map((device) => device.put(aWedding()).expect(200));
    await Promise.all([...writes(), phone.join(code).expect(200, { deviceCount: 4 }), ...writes()]);
    for (const device of devices) expect(await device.pullNames()).toHaveLength(8);
  });

  test('erasing a group removes its weddings and its devices, and no other group’s', async () => {
    const { url, backend } = await openApp(settings);
    const [own, partner] = await Device.pair(url);
    await own.put(aWedding('Private')).expect(200);
    await phone.put(aWedding('Stranger')).expect(200);
    await own.call('delete', '/sync-group').expect(204);
    await partner.put(aWedding('Private')).expect(401);
    await partner.call('get', '/weddings/revisions').expect(401);
    const rows = await backend.db.selectFrom('weddings').select('document').execute();
    expect(rows).toEqual([{ document: expect.stringContaining('Stranger') }]);
  });
});
