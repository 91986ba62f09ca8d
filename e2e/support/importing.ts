import type { Page } from '@playwright/test';

import type { TrackRef } from '../../src/domain/wedding/schemas';
import { pickFiles, type PickedFiles } from './picker';
import { button } from './steps';

/** On the Files tab, hands files to the system picker. */
export const chooseFiles = (page: Page, files: PickedFiles) => pickFiles(button(page, 'Choose files'), files);

/** The tracks of the only wedding, as the app has saved them. */
export function savedTracks(page: Page): Promise<TrackRef[]> {
  return page.evaluate(() => {
    const key = Object.keys(localStorage).find((name) => name.startsWith('wedding:'));
    const { moments, audio } = JSON.parse(localStorage[key]).data;
    const tracks = moments.flatMap((moment) => moment.tracks);
    return tracks.map((track) => ({ ...track, ...audio?.[`${track.source} ${track.sourceId}`] }));
  });
}

/** The path and size of each file in one folder of the browser's app storage. */
function storedFiles(page: Page, folder: string): Promise<{ path: string; size: number }[]> {
  return page.evaluate(async (prefix) => {
    if (!(await indexedDB.databases()).some(({ name }) => name === 'wedding-music-files')) return [];
    const opening = indexedDB.open('wedding-music-files');
    await new Promise((resolve) => opening.addEventListener('success', resolve));
    const store = opening.result.transaction('files-v1').objectStore('files-v1');
    const [paths, blobs] = [store.getAllKeys(), store.getAll()];
    await new Promise((resolve) => blobs.addEventListener('success', resolve));
    return (paths.result as string[])
      .map((path, index) => ({ path, size: blobs.result[index].size }))
      .filter(({ path }) => path.startsWith(prefix));
  }, `${folder}/`);
}

export const storedAudioPaths = async (page: Page, folder = 'audio'): Promise<string[]> =>
  (await storedFiles(page, folder)).map(({ path }) => path);

export const storedAudioBytes = async (page: Page): Promise<number> =>
  (await storedFiles(page, 'audio')).reduce((total, { size }) => total + size, 0);

/** The opening bytes of a file in the browser's app storage. */
export async function storedBytes(page: Page, path: string, length: number): Promise<Buffer> {
  const dataUrl = await page.evaluate(
    async (wanted) => {
      const opening = indexedDB.open('wedding-music-files');
      await new Promise((resolve) => opening.addEventListener('success', resolve));
      const finding = opening.result.transaction('files-v1').objectStore('files-v1').get(wanted.path);
      await new Promise((resolve) => finding.addEventListener('success', resolve));
      const reader = new FileReader();
      reader.readAsDataURL(finding.result.slice(0, wanted.length));
      await new Promise((resolve) => reader.addEventListener('load', resolve));
      return reader.result as string;
    },
    { path, length },
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Lets `whatPlays` see the app's players, which are not in the page's tree. Call it before the page opens. */
export async function watchPlayers(page: Page): Promise<void> {
  await page.addInitScript(`{
    const seen = (window.seenByTest = { players: new Set(), blobs: new Map(), gains: new Map() });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () { seen.players.add(this); return play.call(this); };
    const { connect } = AudioNode.prototype;
    MediaElementAudioSourceNode.prototype.connect = function (node) { seen.gains.set(this.mediaElement, node.gain); return connect.call(this, node); };
    const { createObjectURL } = URL;
    URL.createObjectURL = (blob) => { const uri = createObjectURL(blob); seen.blobs.set(uri, blob); return uri; };
  }`);
}

export interface Playing {
  positionMs: number;
  /** The length of the audio, as the player reckons it. */
  durationMs: number;
  /** The peak of the audio that the player was given, at the player's volume. Null for silence. */
  peakDbfs: number | null;
}

/** Waits until a track has played for a moment past `fromMs`, and measures it at the given rate. */
export async function whatPlays(page: Page, { fromMs = 0, sampleRate = 48_000 } = {}): Promise<Playing> {
  const found = await page.waitForFunction((fromSec) => {
    const { players, blobs, gains } = window['seenByTest'];
    // A player may begin part-way, and its gain shows only once the graph has run.
    const player = [...players].find(
      ({ paused, loop, played, currentTime }) =>
        !paused && !loop && played.length > 0 && currentTime > Math.max(fromSec, played.start(0)) + 0.25,
    );
    if (!player) return null;
    return {
      blob: blobs.get(player.src) ?? fetch(player.src),
      volume: gains.get(player).value,
      positionMs: player.currentTime * 1000,
      durationMs: player.duration * 1000,
    };
  }, fromMs / 1000);
  return found.evaluate(async ({ blob, volume, ...times }, rate) => {
    const audio = await new OfflineAudioContext(1, 1, rate).decodeAudioData(await (await blob).arrayBuffer());
    let peak = 0;
    for (let channel = 0; channel < audio.numberOfChannels; channel += 1) {
      for (const sample of audio.getChannelData(channel)) peak = Math.max(peak, Math.abs(sample));
    }
    return { ...times, peakDbfs: peak > 0 ? 20 * Math.log10(peak * volume) : null };
  }, sampleRate);
}
