import { stampChanges } from '../../src/domain/merge/stamps';
import { removeTrack } from '../../src/domain/wedding/changes';
import { weddingSchema } from '../../src/domain/wedding/schemas';
import { onBothDatabases } from './support/databases';
import { Device } from './support/device';
import { openApp } from './support/servers';
import { aWedding, momentNames, stamp, withMomentRenamed } from './support/weddings';

const SOUND = { loudnessLufs: -14, firstSoundMs: 10, musicStartMs: 20, musicEndMs: 300_000 };

/** The same wedding, with the fields of format 2 set by a later edit. */
function inFormat2(wedding) {
  const [moment] = wedding.moments;
  const tracks = [{ ...moment.tracks[0], fileName: 'Clair.mp3', sound: SOUND, updatedAt: stamp(1) }];
  return {
    ...wedding,
    moments: [{ ...moment, closeGaps: false, volumeDb: -6, updatedAt: stamp(1), tracks }],
  };
}

onBothDatabases((newDatabase) => {
  test('a database of the first release opens whole, and its tokens and cursors still work', async () => {
    const database = await newDatabase();
    const { url, dataDir, backend } = await openApp(database);
    const [phone, tablet] = await Device.pair(url);
    const [wedding, overLimit, gone] = [aWedding(), aWedding('Over', 101, 0), aWedding()];
    await phone.put(wedding).expect(200);
    await phone.delete(gone).expect(204);
    await phone.put({ ...overLimit, moments: [] }).expect(200);
    const { db } = backend;
    for (const one of [wedding, overLimit])
      await db
        .updateTable('weddings')
        .set({ document: JSON.stringify(one) })
        .where('id', '=', one.id)
        .execute();
    await tablet.pull();
    // Back to the schema that the released migrations make.
    await db.schema.alterTable('weddings').dropColumn('history').execute();
    await db.deleteFrom('kysely_migration').where('name', '>', '002-originals').execute();

    const reopened = await openApp({ ...database, DATA_DIR: dataDir });
    const upgraded = new Device(reopened.url, phone.token);
    expect(await upgraded.pull()).toMatchObject({ weddings: [wedding, overLimit], deletedIds: [gone.id] });
    await upgraded.put(withMomentRenamed(overLimit, 0, 'Still editable', 1)).expect(200);
    expect(await tablet.pullNames()).toEqual(['Over']);
  });

  describe('a client that leaves out the optional fields', () => {
    let updated: Device;
    let released: Device;
    let wedding;
    beforeEach(async () => {
      [updated, released] = await Device.pair((await openApp(await newDatabase())).url);
      wedding = aWedding('Ours', 1);
      await updated.put(inFormat2(wedding)).expect(200);
    });

    test.each([
      ['sends the same version back', 1],
      ['edits the same records', 2],
    ])('the new fields stay when it %s', async (_how, seconds) => {
      const theirs = withMomentRenamed(wedding, 0, seconds === 1 ? 'Moment 0' : 'Aisle', seconds);
      theirs.moments[0].tracks[0].updatedAt = stamp(seconds);
      const { body } = await released.put(theirs).expect(200);
      expect(momentNames(body)).toEqual(momentNames(theirs));
      expect(body.moments).toMatchObject([
        { closeGaps: false, volumeDb: -6, tracks: [{ fileName: 'Clair.mp3' }] },
      ]);
    });

    test('an updated device can still put a field back to its default', async () => {
      const { body } = await updated.put({
        ...wedding,
        moments: [{ ...wedding.moments[0], closeGaps: true, volumeDb: 0, updatedAt: stamp(2) }],
      });
      expect(body.moments).toMatchObject([{ closeGaps: true, volumeDb: 0 }]);
    });

    test('hears of the app’s deletes by markers, and sending them back changes nothing', async () => {
      const [before] = (await updated.pull()).weddings.map((one) => weddingSchema.parse(one));
      const [{ id, tracks }] = before.moments;
      await updated.put(stampChanges(before, removeTrack(id, tracks[0].id)(before), new Date())).expect(200);
      const [reply] = (await released.pull()).weddings;
      expect([reply.moments[0].tracks, Object.keys(reply.deletions)]).toEqual([[], [tracks[0].id]]);
      await released.put({ ...wedding, deletions: reply.deletions }).expect(200);
      expect((await released.pull()).weddings).toEqual([]);
    });

    test('what one device measured is not stored', async () => {
      expect(JSON.stringify(await released.pull())).not.toContain('loudnessLufs');
    });
  });
});
