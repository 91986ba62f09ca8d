import { openSource, playLive, seeText, tracksNow, willPick } from './support/sourceSteps';
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { audioDevice } from './support/audioDevice';
import { phoneMedia } from './support/mediaLibrary';
import { returnToApp } from './support/phoneSystem';
import { buttonNames, press, relaunchApp } from './support/renderApp';
import { pass } from './support/tiers';

jest.useFakeTimers();

const states = () => tracksNow().map(({ offlineState }) => offlineState);

async function addLibraryTrack() {
  await openSource('Streaming library');
  await press('Allow access');
  await press('Add Canon in D');
}

async function setInSettings(status) {
  phoneMedia.status = status;
  await returnToApp();
  await pass(100);
}

if (Platform.OS === 'android') {
  test('a change in the system’s settings reaches the list and the tracks on return, with no prompt', async () => {
    await addLibraryTrack();
    await setInSettings('denied');
    expect([buttonNames(/^(Add|Preview) /), states()]).toEqual([[], ['unauthorised']]);
    expect(screen.getByRole('button', { name: 'Allow access' })).toBeVisible();
    await setInSettings('granted');
    await seeText('Air on the G String');
    expect([phoneMedia.prompts.length, states()]).toEqual([1, ['ready']]);
  });

  // Android ends the app when it takes a permission away.
  test('with the permission gone, Live Mode plays the moment’s own file and asks nothing', async () => {
    await addLibraryTrack();
    await press('Files', 'tab');
    willPick({ title: 'Ours', seconds: 6, hz: 400, peakDbfs: -3 });
    await press('Choose files');
    await pass(2000);
    phoneMedia.status = 'denied';
    await relaunchApp();
    await pass(100);
    expect(states()).toEqual(['unauthorised', 'ready']);
    await playLive();
    expect(audioDevice.sounding()).toEqual([
      expect.objectContaining({ uri: expect.not.stringMatching(/^content:/) }),
    ]);
    expect(phoneMedia.prompts).toHaveLength(1);
  });
} else {
  test('an iPhone never asks for the media library, which there holds only photos', async () => {
    await addLibraryTrack();
    expect([phoneMedia.prompts, states()]).toEqual([[], ['ready']]);
  });
}
