import { screen } from '@testing-library/react-native';
import { aWedding } from '../../../__tests__/support/fixtures';
import { press, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';

const mockPlayer = { status: 'loading', play: jest.fn(), addListener: () => ({ remove() {} }) };
const mockLoadLibrary = jest.fn(() => ({ useVideoPlayer: () => mockPlayer, VideoView: 'VideoView' }));
jest.mock('expo-video', () => mockLoadLibrary());

test('the video library is loaded only when a tutorial opens, and its player goes with the screen', async () => {
  await renderApp(storedApp([aWedding()]));
  await press('Settings', 'tab');
  await press('Tutorials');
  expect(mockLoadLibrary).not.toHaveBeenCalled();

  await press(/^Set a crossfade/);
  await screen.findByLabelText('Video: Set a crossfade');
  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
  expect(screen.getByText('One track falls while the next one rises.')).toBeOnTheScreen();
  await press('Back');
  expect(screen.queryByLabelText('Video: Set a crossfade', { includeHiddenElements: true })).toBeNull();
});
