import { gzipSync } from 'node:zlib';

import { revisionsSchema, weddingUpdateSchema } from '../../src/domain/api/api';
import { onBothDatabases } from './support/databases';
import { Device } from './support/device';
import { openApp } from './support/servers';
import { aWedding, momentNames, stamp, withMomentRenamed } from './support/weddings';

onBothDatabases((newDatabase) => {
  let phone: Device;
  let tablet: Device;
  beforeEach(async () => {
    [phone, tablet] = await Device.pair((await openApp(await newDatabase())).url);
  });

  const putAt = (revision, wedding) => phone.put(wedding).query({ revision });
  const list = async () => revisionsSchema.parse((await tablet.call('get', '/weddings/revisions')).body);
  const read = async ({ id }, updatedSince) =>
    weddingUpdateSchema.parse((await tablet.call('get', `/weddings/${id}`).query({ updatedSince })).body);

  test('the list names every wedding and delete of the group, and of no other', async () => {
    const [kept, gone] = [aWedding(), aWedding()];
    const { revision } = (await putAt('none', kept).expect(200)).body;
    await phone.delete(gone);
    const stranger = await Device.install(phone.url);
    await stranger.put(aWedding()).expect(200);
    const { now, weddings, deleted } = await list();
    expect([weddings, Object.keys(deleted)]).toEqual([{ [kept.id]: revision }, [gone.id]]);
    expect(Math.abs(Date.parse(now) - Date.now())).toBeLessThan(10_000);
    await stranger.call('get', `/weddings/${kept.id}`).expect(404);
    await tablet.call('get', `/weddings/${gone.id}`).expect(410);
  });

  test('of several writes made on one revision, one is taken', async () => {
    const wedding = aWedding();
    const { revision } = (await putAt('none', wedding)).body;
    const replies = await Promise.all(
      [1, 2, 3].map((edit) => putAt(revision, withMomentRenamed(wedding, 0, `Edit ${edit}`, edit))),
    );
    expect(replies.map(({ body }) => body.code).sort()).toEqual([
      'wedding_changed',
      'wedding_changed',
      undefined,
    ]);
    await putAt('none', wedding).expect(409);
  });

  test('only a write on the delete’s own revision brings a wedding back', async () => {
    const wedding = aWedding();
    const { revision } = (await putAt('none', wedding)).body;
    await phone.delete(wedding);
    for (const other of ['none', revision]) await putAt(other, wedding).expect(410);
    await putAt((await list()).deleted[wedding.id], wedding).expect(200);
    expect(await tablet.pull()).toMatchObject({ weddings: [wedding], deletedIds: [] });
  });

  test('a reader gets the records that changed since its revision, and no others', async () => {
    const wedding = aWedding('Ours', 3, 4);
    const [first, second, third] = wedding.moments;
    const { revision } = (await putAt('none', wedding)).body;
    const track = { ...second.tracks[2], loop: true, updatedAt: stamp(1) };
    await phone.put({ ...wedding, moments: [{ ...second, tracks: [track] }] }).expect(200);
    const between = (await list()).weddings[wedding.id];
    await phone.put({ ...wedding, moments: [], deletions: { [third.id]: stamp(2) } }).expect(200);

    expect(await read(wedding, revision)).toMatchObject({
      isWhole: false,
      wedding: { moments: [{ id: second.id, tracks: [track] }], deletions: { [third.id]: stamp(2) } },
    });
    expect((await read(wedding, between)).wedding.moments).toEqual([]);
    expect(await read(wedding, undefined)).toMatchObject({
      isWhole: true,
      wedding: { moments: [first, {}] },
    });
  });

  test('a revision that the server never had, or has forgotten, gets the whole wedding', async () => {
    const wedding = aWedding();
    const { revision } = (await putAt('none', wedding)).body;
    for (let edit = 1; edit <= 51; edit++) await phone.put(withMomentRenamed(wedding, 0, 'Edited', edit));
    for (const since of [revision, new Date(Date.parse(revision) - 1).toISOString()]) {
      const update = await read(wedding, since);
      expect([update.isWhole, momentNames(update.wedding)]).toEqual([true, ['Edited', 'Moment 1']]);
    }
  });

  test('a wedding travels compressed both ways, and the limit is on its full size', async () => {
    const putZipped = (wedding) =>
      phone
        .call('put', `/weddings/${wedding.id}`)
        .set({ 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' })
        .serialize((bytes) => bytes)
        .send(gzipSync(JSON.stringify(wedding)));
    const wedding = aWedding('Zoë', 10, 10);
    expect((await putZipped(wedding).expect(200).expect('Content-Encoding', 'gzip')).body).toMatchObject(
      wedding,
    );
    await putZipped({ ...wedding, padding: ' '.repeat(3e6) }).expect(413);
  });
});
