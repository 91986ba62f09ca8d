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
    await db
      .updateTable('weddings')
      .set({ document: JSON.stringify(overLimit) })
      .where('id', '=', overLimit.id)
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

  describe('beside a device that has not updated', () => {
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

    test('a file’s name does not pass to the audio with which it replaced that file', async () => {
      Object.assign(wedding.moments[0].tracks[0], { sourceId: 'audio/other.mp3', updatedAt: stamp(2) });
      const { body } = await released.put(wedding).expect(200);
      expect(body.moments[0].tracks[0].fileName).toBeUndefined();
    });

    test('an updated device can still put a field back to its default', async () => {
      const { body } = await updated.put(weddingSchema.parse(withMomentRenamed(wedding, 0, 'Reset', 2)));
      expect(body.moments).toMatchObject([{ closeGaps: true, volumeDb: 0 }]);
    });

    test('what one device measured is not stored', async () => {
      expect(JSON.stringify(await released.pull())).not.toContain('loudnessLufs');
    });
  });
});
