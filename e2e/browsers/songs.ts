// Real songs are megabytes long, which tones are not, and a player treats those differently.
import { existsSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { converted } from '../../bench/support/realSongs';
import type { Measure } from '../../bench/support/report';
import { firstSoundMs, lastSoundMs } from '../support/sound';
import { decodeSong, songMsAt } from './locate';
import { confirm, find, goLiveWith, press, type Session } from './steps';

const FOLDER = '/usr/share/games/wesnoth/1.16/data/core/music';
/** From the midst of each piece, so that its first sample is heard. */
const EXCERPT = ['-ss', '40', '-t', '170'];
const SONGS = [
  { name: 'Trimmed MP3', piece: 'battle', format: 'mp3', rate: ['-q:a', '0'], trims: [20, 150] },
  { name: 'Whole M4A', piece: 'wanderer', format: 'm4a', rate: ['-b:a', '256k'] },
  { name: 'Trimmed M4A', piece: 'knolls', format: 'm4a', rate: ['-b:a', '256k'], trims: [20, 150] },
];
const RELOADS = 3;
const HEARD_MS = 2500;
/** Past Resume's ramp. */
const SETTLED_MS = 800;

/** Presses a button that starts the song, then Pause. Gives the stretch of the song that was heard. */
async function hear({ room, driver }: Session, song: Float32Array, name: string) {
  await find(driver, name);
  // An operator takes longer than this, in which the song loads.
  await wait(1500);
  const middle = await find(driver, name);
  let tappedAt = 0;
  const recording = await room.record(async () => {
    tappedAt = Date.now();
    await driver.tap(...middle);
    await wait(HEARD_MS);
    await press(driver, 'Pause');
  });
  const firstMs = firstSoundMs(recording);
  const fromMs = songMsAt(song, recording, firstMs + SETTLED_MS) - SETTLED_MS;
  return {
    delayMs: recording.startedAt + firstMs - tappedAt,
    fromMs,
    toMs: fromMs + lastSoundMs(recording) - firstMs,
  };
}

/** Plays each song after a reload, then resumes it, at once and after more reloads. */
export async function hearSongs(session: Session, startErrorMs: number): Promise<Measure[]> {
  const { driver, url } = session;
  if (!existsSync(FOLDER)) throw new Error("This check needs Debian's wesnoth-1.16-music.");
  const paths = await Promise.all(
    SONGS.map(({ piece, format, rate }) =>
      converted(`${FOLDER}/${piece}.ogg`, format, [...EXCERPT, ...rate]),
    ),
  );
  const filesOf = (path: string) => [{ name: basename(path), mimeType: '', buffer: readFileSync(path) }];
  await goLiveWith(
    driver,
    SONGS.map(({ name, trims }, index) => ({ name, trims, files: filesOf(paths[index]) })),
  );

  const measures: Measure[] = [];
  for (const [index, { name, trims: [startSec] = [0] }] of SONGS.entries()) {
    const song = decodeSong(paths[index]);
    await driver.open(url);
    const heard = [await hear(session, song, `Play ${name}`), await hear(session, song, 'Resume')];
    for (let reload = 0; reload < RELOADS; reload++) {
      await driver.open(url);
      heard.push(await hear(session, song, 'Resume'));
    }
    const resumeErrors = heard.slice(1).map(({ fromMs }, before) => Math.abs(fromMs - heard[before].toMs));
    const worst = (what: string, figures: number[], atMost: number): Measure => ({
      measure: `${name}: ${what}`,
      figure: Math.max(...figures),
      unit: 'ms',
      atMost,
    });
    measures.push(
      worst('start missed by', [Math.abs(heard[0].fromMs - startSec * 1000)], startErrorMs),
      // Pause ramps down for 300 ms past the place that it keeps.
      worst('Resume missed by, worst', resumeErrors, 600),
      worst(
        'tap to sound, worst',
        heard.map(({ delayMs }) => delayMs),
        1000,
      ),
    );
    if (index < SONGS.length - 1) await confirm(driver, 'Next Moment');
  }
  return measures;
}
