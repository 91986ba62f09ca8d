import axios from 'axios';
import { File } from 'expo-file-system';
import { fetchFile } from '../fetchFile';

test('a download starts only once the server has the track, however long it takes to render', async () => {
  jest.useFakeTimers();
  jest.spyOn(axios, 'head').mockImplementation(() => new Promise((resolve) => setTimeout(resolve, 40_000)));
  const download = jest.spyOn(File, 'downloadFileAsync');
  const { signal } = new AbortController();
  const fetching = fetchFile('https://music.example/canon.mp3', { signal, onProgress() {} });

  await jest.advanceTimersByTimeAsync(39_000);
  expect(download).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(new File((await fetching).uri ?? '').exists).toBe(true);
});
