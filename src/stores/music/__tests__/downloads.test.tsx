import { downloadFile, openSource, seeText } from '../../../__tests__/support/sourceSteps';
import { act, screen } from '@testing-library/react-native';
import { press } from '../../../__tests__/support/renderApp';
import { CATALOGUE, standIn } from '../../../__tests__/support/standInServer';
import { pass } from '../../../__tests__/support/tiers';
import { readDownload } from '../../../music/originals';
import { files } from '../../../shared/services/files';
import { useIsLive } from '../../liveGate';
import { startDownload } from '../../../stores/music/downloads';

jest.useFakeTimers();

const setLive = (isLive) => act(async () => useIsLive.setState(isLive));

async function findOriginal() {
  await openSource('Originals');
  const [{ id, title }] = standIn.catalogue;
  await screen.findByText(title);
  return { source: 'original', sourceId: id, title };
}

test('a download whose turn comes during Live Mode fetches nothing until Exit', async () => {
  const track = await findOriginal();
  await setLive(true);
  await act(async () => void startDownload(track));
  await pass(5000);
  expect(downloadFile).not.toHaveBeenCalled();
  await setLive(false);
  await pass(2000);
  expect(await readDownload(track.sourceId)).toBeTruthy();
});

test('a download that arrives during Live Mode is not measured until Exit', async () => {
  const track = await findOriginal();
  await act(async () => void startDownload(track));
  await pass(500);
  await setLive(true);
  await pass(5000);
  expect(downloadFile).toHaveBeenCalledTimes(1);
  expect(await readDownload(track.sourceId)).toBeFalsy();
  await setLive(false);
  await pass(2000);
  expect(await readDownload(track.sourceId)).toBeTruthy();
});

test('going live stops a download that is being measured, and Exit finishes it', async () => {
  const track = await findOriginal();
  const open = files.openOutsideBytes;
  jest
    .spyOn(files, 'openOutsideBytes')
    .mockImplementationOnce((file) => (useIsLive.setState(true), open(file)));
  await act(async () => void startDownload(track));
  await pass(5000);
  expect([useIsLive.getState(), await readDownload(track.sourceId)]).toEqual([true, null]);
  await setLive(false);
  await pass(2000);
  expect(await readDownload(track.sourceId)).toBeTruthy();
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test.each([
  ['before any answer', () => (standIn.delayMs = 600_000)],
  ['part-way', () => CATALOGUE.forEach(() => downloadFile.mockReturnValueOnce(new Promise(() => {})))],
])('three downloads that stall %s fail, and the one that was queued goes ahead', async (_, stall) => {
  standIn.catalogue.push({ ...CATALOGUE[0], id: 'fourth', title: 'Fourth' });
  await findOriginal();
  stall();
  for (const { title } of standIn.catalogue) await press(`Download ${title}`);
  standIn.delayMs = 0;
  await pass(10_000);
  await seeText('Waiting for other downloads to finish');
  await pass(15_000);
  expect(screen.getAllByText(/stopped arriving/)).toHaveLength(3);
  expect(await readDownload('fourth')).toBeTruthy();
});

test('a long render and a slow download are no stall', async () => {
  const track = await findOriginal();
  standIn.rendersUntil = Date.now() + 40_000;
  const finish = downloadFile.getMockImplementation();
  downloadFile.mockImplementationOnce(async (url, draft, options) => {
    for (const bytesWritten of [1, 2, 3]) {
      await new Promise((resolve) => setTimeout(resolve, 15_000));
      options.onProgress({ bytesWritten, totalBytes: 4 });
    }
    return finish(url, draft, options);
  });
  await act(async () => void startDownload(track));
  await pass(39_000);
  expect(downloadFile).not.toHaveBeenCalled();
  await pass(55_000);
  expect(await readDownload(track.sourceId)).toBeTruthy();
});
