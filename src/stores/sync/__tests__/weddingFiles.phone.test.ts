import { aMoment, aWedding } from '../../../__tests__/support/fixtures';
import { standIn } from '../../../__tests__/support/standInServer';
import { updateMoment } from '../../../domain/wedding/changes';
import { openWeddingFile } from '../../wedding-file/open';
import { deleteWedding } from '../../weddings/deletions';
import { editWedding } from '../../weddings/weddingEdits';
import { getWedding, getWeddings } from '../../weddings/weddingsStore';
import { setSyncOn } from '../syncActions';
import { syncNow } from '../watchSync';
import { editElsewhere, pass, problem } from './device';

const wedding = aWedding({ moments: [aMoment()] }, new Date('2027-01-01'));
const { id } = wedding;
const openFile = () =>
  openWeddingFile({ wedding, songs: [] }, false, { signal: new AbortController().signal, onProgress() {} });
const idsOnBothSides = () => [getWeddings(), standIn.weddings()].map((all) => all.map((one) => one.id));

async function turnOn() {
  setSyncOn(true);
  await syncNow();
}

test('one moment, edited differently by the sender and the friend, has both edits after they pair', async () => {
  standIn.put(wedding);
  await openFile();
  editWedding(id, updateMoment(wedding.moments[0].id, { note: 'Friend' }));
  await pass(5000);
  editElsewhere(id, updateMoment(wedding.moments[0].id, { fadeOutSec: 9 }));
  await turnOn();
  for (const { moments } of [getWedding(id), standIn.wedding(id)])
    expect(moments).toMatchObject([{ note: 'Friend', fadeOutSec: 9 }]);
});

test('opened, deleted, opened again and then paired, it is one wedding', async () => {
  standIn.put(wedding);
  await openFile();
  await deleteWedding(id);
  await openFile();
  await turnOn();
  expect(idsOnBothSides()).toEqual([[id], [id]]);
});

test.each([
  ['here, and sent', () => deleteWedding(id).then(syncNow)],
  ['here, and not yet sent', () => deleteWedding(id)],
  ['elsewhere', () => (standIn.remove(id), syncNow())],
])(
  'a wedding that was deleted %s comes back from its file, and can be deleted again',
  async (_how, remove) => {
    await openFile();
    await turnOn();
    await remove();
    expect(getWeddings()).toEqual([]);
    await openFile();
    await syncNow();
    await syncNow();
    expect([idsOnBothSides(), problem()]).toEqual([[[id], [id]], null]);
    standIn.remove(id);
    await syncNow();
    expect(idsOnBothSides()).toEqual([[], []]);
  },
);
