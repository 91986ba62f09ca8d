import { downloadFile, openSource } from '../../../__tests__/support/sourceSteps';
import { act, screen } from '@testing-library/react-native';
import { standIn } from '../../../__tests__/support/standInServer';
import { pass } from '../../../__tests__/support/tiers';
import { readDownload } from '../../../music/originals';
import { useIsLive } from '../../../stores/live/liveGate';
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
