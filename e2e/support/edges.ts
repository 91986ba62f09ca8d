// Starts, cuts and endings, each played in Live Mode and measured. A test and a benchmark judge the same figures.
import { expect, type Page } from '@playwright/test';
import { buildWedding, timedPress, watchCountdown, type MomentSetup } from './liveSteps';
import type { Studio } from './recorder';
import { findRamp, firstSoundMs, fullLevel, lastSoundMs, levelsOf, SAMPLE_RATE, silencesMs } from './sound';
import { button, field, goBack, goLive, row } from './steps';
import { changeStoredMoments } from './storedMoments';
import { wavFile, wavTone, type ToneFile } from './tones';

export interface TrimmedMoment extends MomentSetup {
  /** The start and end trim of every track, as typed. */
  trims?: [string, string];
  /** Turns off their Fade at the end. */
  cutsDead?: boolean;
}

async function trimTracks(page: Page, { name, files, trims, cutsDead }: TrimmedMoment): Promise<void> {
  await row(page, name).click();
  for (const file of files) {
    await row(page, file.name.replace(/\.\w+$/, '')).click();
    await field(page, 'Start trim').fill(trims[0]);
    await field(page, 'End trim').fill(trims[1]);
    if (cutsDead) await page.getByRole('switch', { name: 'Fade at the end', checked: true }).click();
    await button(page, 'Save').click();
  }
  await expect(button(page, 'Save')).toBeHidden();
  await goBack(page);
}

export async function goLiveWith(page: Page, moments: TrimmedMoment[]): Promise<void> {
  await buildWedding(page, moments);
  for (const moment of moments) if (moment.trims) await trimTracks(page, moment);
  await goLive(page);
  await page.waitForTimeout(1000);
}

const sine = (hz: number, time: number) => Math.sin(2 * Math.PI * hz * time);
const made = (title: string, seconds: number, sampleAt: (time: number) => number): ToneFile =>
  wavFile(
    { title },
    Float32Array.from({ length: seconds * SAMPLE_RATE }, (_, index) => sampleAt(index / SAMPLE_RATE)),
  );
const nextSong = () => wavTone({ title: 'Second', seconds: 20, hz: 2000, peakDbfs: -3 });
/** Well over the hiss, and reached within a millisecond or two of the music. */
export const MUSIC_FLOOR = 0.02;

const LEAD_INS = {
  tick: (time: number) => (time > 0.1 && time < 0.103 ? 0.2 * sine(3000, time) : 0),
  hiss: (time: number) => 0.004 * sine(1e6 * time, time),
};

/** For each of `runs` plays of a song with 2.5 s of lead-in, 1.5 s of music and 10 s of silence. */
export async function hearPaddedSong(page: Page, studio: Studio, leadIn: keyof typeof LEAD_INS, runs = 1) {
  const files = [
    made('Padded', 14, (time) =>
      time < 2.5 ? LEAD_INS[leadIn](time) : time < 4 ? 0.8 * sine(1000, time) : 0,
    ),
  ];
  await goLiveWith(
    page,
    Array.from({ length: runs + 1 }, (_, run) => ({ name: `Walk ${run}`, files })),
  );
  const plays = [];
  for (let run = 0; run < runs; run++) {
    const at = { play: 0, cued: 0 };
    const recording = await studio.record(async () => {
      at.play = await timedPress(page, `Play Walk ${run}`);
      const cued = await page.waitForFunction(
        (name) => document.querySelector(`[aria-label="${name}"]`) && Date.now(),
        `Play Walk ${run + 1}`,
      );
      at.cued = await cued.jsonValue();
    });
    const [fromMs, untilMs] = [firstSoundMs(recording, MUSIC_FLOOR), lastSoundMs(recording, MUSIC_FLOOR)];
    plays.push({
      tapToSoundMs: recording.startedAt + fromMs - at.play,
      soundMs: untilMs - fromMs,
      endToCuedMs: at.cued - recording.startedAt - untilMs,
    });
    await page.waitForTimeout(1000);
  }
  return plays;
}

/** A 55 Hz note, looped between trims that fall near its crests. Its own largest step is 0.005 of full scale. */
export async function hearBassLoop(
  page: Page,
  studio: Studio,
  trims: [string, string],
  loopSec: number,
  seams: number,
) {
  const files = [made('Bass', 20, (time) => 0.8 * Math.cos(2 * Math.PI * 55 * time))];
  await goLiveWith(page, [{ name: 'Loop', files, trims, loops: true, fadeOutSec: 2 }]);
  const recording = await studio.record(async () => {
    await button(page, 'Play Loop').click();
    await page.waitForTimeout(seams * loopSec * 1000 + 300);
  });
  const { samples } = recording;
  const first = (firstSoundMs(recording) / 1000) * SAMPLE_RATE;
  /** Around Play, and then around each seam. */
  const edges = Array.from({ length: seams + 1 }, () => ({ step: 0, peak: 0 }));
  for (let index = 1; index < samples.length; index++) {
    const edge = edges[Math.min(seams, Math.max(0, Math.round((index - first) / (loopSec * SAMPLE_RATE))))];
    edge.step = Math.max(edge.step, Math.abs(samples[index] - samples[index - 1]));
    edge.peak = Math.max(edge.peak, Math.abs(samples[index]));
  }
  return { edges, silenceMs: Math.max(0, ...silencesMs(recording)), samples };
}

/** An end trim with a fade-out of 2 s, and another song after it with the crossfade off. */
export async function hearEndTrim(page: Page, studio: Studio) {
  const files = [wavTone({ title: 'First', seconds: 20, peakDbfs: -3 }), nextSong()];
  await goLiveWith(page, [{ name: 'Dance', files, trims: ['0:00', '0:03'], fadeOutSec: 2 }]);
  const recording = await studio.record(async () => {
    await button(page, 'Play Dance').click();
    await page.waitForTimeout(3500);
  });
  const fade = findRamp(levelsOf(recording, 1000), 'fade');
  return { fadeMs: fade.lengthMs, nextLevel: fullLevel(levelsOf(recording, 2000)) };
}

/** A Fade Out of 5 s, tapped 1.3 s before the end of a 4 s song that either dies away or runs into an 8 s fade-in. */
export async function hearFadeBeforeJoin(page: Page, studio: Studio, join: 'dying ending' | 'fade-in') {
  const levelAt = (time: number) => (join === 'fade-in' ? 1 : Math.min(1, 10 ** (2 - time)));
  const files = [made('First', 4, (time) => 0.8 * levelAt(time) * sine(1000, time)), nextSong()];
  await buildWedding(page, [
    { name: 'Dinner', files },
    { name: 'Party', files: [nextSong()] },
  ]);
  if (join === 'fade-in') await setFadeIn(page, 'Second', 8);
  await goLive(page);
  await page.waitForTimeout(1000);
  let countedFrom = NaN;
  const recording = await studio.record(async () => {
    const playedAt = await timedPress(page, 'Play Dinner');
    const countdown = await watchCountdown(page);
    await page.waitForTimeout(playedAt + 2700 - Date.now());
    await button(page, 'Fade Out').click();
    countedFrom = Number((await countdown())[0].shown);
  });
  // Held for 50 ms, since another tone's edge shows at every pitch for a frame or two.
  const held = levelsOf(recording, 2000).map((_, frame, all) => Math.min(...all.slice(frame, frame + 10)));
  const nextLevel = Math.max(...held);
  return { countedFrom, nextShare: nextLevel / fullLevel(levelsOf(recording, 1000)) };
}

async function setFadeIn(page: Page, title: string, seconds: number): Promise<void> {
  await changeStoredMoments(page, (moments) =>
    moments.map((stored) => ({
      ...stored,
      tracks: stored.tracks.map((track) =>
        track.title === title ? { ...track, fadeInSec: seconds } : track,
      ),
    })),
  );
}
