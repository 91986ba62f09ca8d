import {
  leaveForReadiness,
  openSource,
  playLive,
  seeText,
  tracksNow,
} from '../../../__tests__/support/sourceSteps';
import { act } from '@testing-library/react-native';
import { AppState, Linking, Platform } from 'react-native';
import { audioDevice } from '../../../__tests__/support/audioDevice';
import { phoneMedia } from '../../../__tests__/support/mediaLibrary';
import { buttonNames, press, relaunchApp, typeInto } from '../../../__tests__/support/renderApp';
import { pass } from '../../../__tests__/support/tiers';
import { amplitudeOf } from '../../../domain/audio/gain';

jest.useFakeTimers();

const isAndroid = Platform.OS === 'android';

async function openLibrary() {
  await openSource('Streaming library');
  await press('Allow access');
  await seeText('Canon in D');
}

test('nothing is listed before access is given, and search narrows the list', async () => {
  await openSource('Streaming library');
  await seeText(isAndroid ? 'Music on this device' : 'Sample library');
  expect([buttonNames(/^Add /), phoneMedia.prompts]).toEqual([[], []]);
  await press('Allow access');
  await typeInto('Search library', 'string AIR');
  await pass(500);
  await pass(10);
  expect(buttonNames(/^Add /)).toEqual(['Add Air on the G String']);
});

test('a track is heard at the gain that it shows', async () => {
  await openLibrary();
  await press('Add Canon in D');
  await press('Back');
  const [{ gainDb, peakDbfs }] = tracksNow();
  expect(gainDb).toBeCloseTo(isAndroid ? 0 : -3 - peakDbfs);
  expect(buttonNames(/^Canon in D/)[0]).toContain(
    isAndroid ? '0 dB (not measured)' : `${gainDb.toFixed(1)} dB`,
  );
  await playLive();
  expect(audioDevice.sounding()).toMatchObject([{ volume: expect.closeTo(amplitudeOf(gainDb), 3) }]);
});

test('lost access makes tracks unauthorised until Readiness grants it again', async () => {
  await openLibrary();
  await press('Add Canon in D');
  if (isAndroid) phoneMedia.status = 'denied';
  else await press('Library access', 'switch');
  await relaunchApp();
  await pass(10);
  expect(tracksNow()[0].offlineState).toBe('unauthorised');
  await press('Readiness', 'tab');
  await press('Grant access for Canon in D');
  await seeText('No issues');
});

if (isAndroid) {
  test('it asks for audio alone, and lists only audio long enough to be a track', async () => {
    await openLibrary();
    expect(phoneMedia.prompts).toEqual([['audio']]);
    expect(buttonNames(/^Add /)).toEqual(['Add Air on the G String', 'Add Canon in D']);
  });

  test('once Android will not ask again, its settings open and the answer is read on return', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    Object.assign(phoneMedia, { status: 'denied', canAskAgain: false });
    jest.mocked(AppState.addEventListener).mockClear();
    await openSource('Streaming library');
    await press('Allow access');
    expect(openSettings).toHaveBeenCalled();
    phoneMedia.status = 'granted';
    const listeners = jest
      .mocked(AppState.addEventListener)
      .mock.calls.filter(([event]) => event === 'change');
    await act(async () => listeners.forEach(([, listener]) => listener('active')));
    await seeText('Canon in D');
  });

  test('an id that now names a different song is missing, not played', async () => {
    await openLibrary();
    await press('Add Canon in D');
    phoneMedia.assets[0].filename = 'Voice note.mp3';
    await leaveForReadiness();
    await seeText('The file for “Canon in D” is missing.');
  });
} else {
  test('Readiness lists a track that is not downloaded, and downloads it', async () => {
    await openLibrary();
    await press('Add Wedding March');
    await leaveForReadiness();
    await seeText('“Wedding March” is not downloaded.');
    await press('Download Wedding March');
    await seeText('No issues');
  });

  test('a track with no loudness value gets 0 dB', async () => {
    await openLibrary();
    await press('Add Bridal Chorus');
    expect(tracksNow()).toMatchObject([{ peakDbfs: null, gainDb: 0 }]);
  });
}
