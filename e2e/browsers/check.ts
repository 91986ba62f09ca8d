// Records the main job in the browsers that `npm test` does not drive.
import { setTimeout as wait } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { report, type Measure } from '../../bench/support/report';
import { findProgram } from '../../scripts/support/programs';
import { FADE_OUT_SEC } from '../../src/domain/wedding/limits';
import { encodedTone } from '../support/encodedTones';
import { openRoom, type Room } from '../support/recorder';
import { startServer } from '../support/server';
import { countChanges, findRamp, fullLevel, levelsOf, silencesMs, toDbfs } from '../support/sound';
import { wavTone } from '../support/tones';
import { openFirefox, openWebKit, type Driver } from './drivers';
import { find, goLiveWith, press } from './steps';

const PACKAGES =
  'pulseaudio pulseaudio-utils ffmpeg firefox-esr webkit2gtk-driver xvfb xauth dbus-x11 libasound2-plugins ' +
  'gstreamer1.0-alsa gstreamer1.0-plugins-good gstreamer1.0-plugins-bad gstreamer1.0-libav';

const BROWSERS = {
  firefox: { programs: ['firefox-esr', 'firefox'], open: openFirefox, rampErrorMs: 50, silenceMs: 10 },
  // GStreamer starts unevenly, so here only a real hole fails.
  webkit: { programs: ['WebKitWebDriver'], open: openWebKit, rampErrorMs: 100, silenceMs: 500 },
};
type Browser = (typeof BROWSERS)[keyof typeof BROWSERS];

const CROSSFADE_SEC = 4;
/** The crossfade begins later after the tap than WebKit lets a new element start. */
const FIRST_SEC = 16;
const LOOPED_SEC = 4.1;

const stereo = { rate: 44_100, channels: 2, peakDbfs: -2 };
const moments = () => [
  {
    name: 'Entrance',
    crossfadeSec: CROSSFADE_SEC,
    files: [
      wavTone({ ...stereo, title: 'A quiet one', seconds: FIRST_SEC, hz: 1000, peakDbfs: -12 }),
      encodedTone({ ...stereo, title: 'B loud one', seconds: 40, hz: 2000, peakDbfs: -1 }, 'mp3'),
    ],
  },
  {
    name: 'Dinner',
    loops: true,
    files: [
      wavTone({ ...stereo, title: 'C stereo', seconds: LOOPED_SEC, hz: 1000 }),
      encodedTone({ ...stereo, title: 'D MP3', seconds: LOOPED_SEC, hz: 2000 }, 'variableMp3'),
      wavTone({ ...stereo, title: 'E mono', seconds: LOOPED_SEC, hz: 1000, channels: 1 }),
      encodedTone({ ...stereo, title: 'F AAC', seconds: LOOPED_SEC, hz: 2000 }, 'aac'),
    ],
  },
];

async function hearEntrance(room: Room, driver: Driver, { rampErrorMs }: Browser): Promise<Measure[]> {
  const recording = await room.record(async () => {
    await press(driver, 'Play Entrance');
    await wait((FIRST_SEC + 1) * 1000);
    await press(driver, 'Fade Out.*');
    await wait(FADE_OUT_SEC.initial * 1000);
  });
  const [first, second] = [1000, 2000].map((hz) => levelsOf(recording, hz));
  const peak = (measure: string, levels: number[]) => ({
    measure,
    figure: toDbfs(fullLevel(levels)),
    unit: 'dBFS',
    atLeast: -3.5,
    atMost: -2.5,
  });
  const length = (measure: string, { lengthMs }: { lengthMs: number }, seconds: number) => ({
    measure,
    figure: lengthMs,
    unit: 'ms',
    atLeast: seconds * 1000 - rampErrorMs,
    atMost: seconds * 1000 + rampErrorMs,
  });
  return [
    peak('Peak of a quiet WAV', first),
    peak('Peak of a loud MP3', second),
    length('Crossfade, falling', findRamp(first, 'fall'), CROSSFADE_SEC),
    length('Crossfade, rising', findRamp(second, 'rise'), CROSSFADE_SEC),
    length('Fade Out', findRamp(second, 'fade'), FADE_OUT_SEC.initial),
  ];
}

async function hearDinner(room: Room, driver: Driver, browser: Browser, minutes: number): Promise<Measure[]> {
  const recording = await room.record(async () => {
    await press(driver, 'Play Dinner');
    await wait(minutes * 60_000);
  });
  await find(driver, 'Pause');
  return [
    {
      measure: `Joins in ${minutes} untouched minutes`,
      figure: countChanges(levelsOf(recording, 1000), levelsOf(recording, 2000)),
      unit: 'joins',
      atLeast: Math.floor((minutes * 60) / LOOPED_SEC),
    },
    {
      measure: 'Longest silence in them',
      figure: Math.max(0, ...silencesMs(recording)),
      unit: 'ms',
      atMost: browser.silenceMs,
    },
  ];
}

async function check(name: string, minutes: number): Promise<void> {
  const browser: Browser = BROWSERS[name];
  if (!browser) throw new Error(`Choose from: ${Object.keys(BROWSERS).join(', ')}.`);
  const path = browser.programs.map((program) => findProgram(program)).find(Boolean);
  if (!path || !['pulseaudio', 'parec', 'ffmpeg'].every((program) => findProgram(program)))
    throw new Error(`This check needs Debian's packages: apt install ${PACKAGES}`);

  const [server, room] = await Promise.all([startServer(), openRoom()]);
  const driver = await browser.open(room, path);
  try {
    await driver.open(server.url);
    await goLiveWith(driver, moments());
    report(`${name}, recorded`, [
      ...(await hearEntrance(room, driver, browser)),
      ...(await hearDinner(room, driver, browser, minutes)),
    ]);
  } finally {
    await driver.close();
    await Promise.all([room.close(), server.dispose()]);
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { minutes: { type: 'string', default: '5' } },
    allowPositionals: true,
  });
  for (const name of positionals.length > 0 ? positionals : Object.keys(BROWSERS)) {
    await check(name, Number(values.minutes));
  }
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
