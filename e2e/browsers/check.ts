// Records the main job in the browsers that `npm test` does not drive.
import { parseArgs } from 'node:util';
import { report } from '../../bench/support/report';
import { findProgram } from '../../scripts/support/programs';
import { openRoom } from '../support/recorder';
import { startServer } from '../support/server';
import { openFirefox, openWebKit, openWebKitOnDisk } from './drivers';
import { hearSongs } from './songs';
import type { Session } from './steps';
import { hearTones } from './tones';

const PACKAGES =
  'pulseaudio pulseaudio-utils ffmpeg firefox-esr webkit2gtk-driver gjs gir1.2-webkit2-4.1 xdotool xvfb xauth ' +
  'dbus-x11 libasound2-plugins gstreamer1.0-alsa gstreamer1.0-plugins-good gstreamer1.0-plugins-bad ' +
  'gstreamer1.0-libav wesnoth-1.16-music';

const FIREFOX = { programs: ['firefox-esr', 'firefox'], open: openFirefox };
const PRIVATE_WEBKIT = { programs: ['WebKitWebDriver'], open: openWebKit };
const WEBKIT_ON_DISK = { programs: ['gjs'], open: openWebKitOnDisk };

const { values, positionals } = parseArgs({
  options: { minutes: { type: 'string', default: '5' } },
  allowPositionals: true,
});
const minutes = Number(values.minutes);

const CHECKS = [
  { name: 'firefox-tones', ...FIREFOX, hear: hearTones({ minutes, rampErrorMs: 50, silenceMs: 10 }) },
  { name: 'firefox-songs', ...FIREFOX, hear: (session: Session) => hearSongs(session, 50) },
  // GStreamer starts unevenly, so here only a real hole fails.
  { name: 'webkit-tones', ...PRIVATE_WEBKIT, hear: hearTones({ minutes, rampErrorMs: 100, silenceMs: 500 }) },
  // Unlocking a cued element, at the first tap after a reload, costs GStreamer its 200 ms buffer.
  { name: 'webkit-songs', ...WEBKIT_ON_DISK, hear: (session: Session) => hearSongs(session, 300) },
];

async function run({ name, programs, open, hear }: (typeof CHECKS)[number]): Promise<void> {
  const path = programs.map((program) => findProgram(program)).find(Boolean);
  if (!path || !['pulseaudio', 'parec', 'ffmpeg'].every((program) => findProgram(program)))
    throw new Error(`This check needs Debian's packages: apt install ${PACKAGES}`);

  const [server, room] = await Promise.all([startServer(), openRoom()]);
  const driver = await open(room, path);
  try {
    await driver.open(server.url);
    report(`${name}, recorded`, await hear({ room, driver, url: server.url }));
  } finally {
    await driver.close();
    await Promise.all([room.close(), server.dispose()]);
  }
}

async function main(): Promise<void> {
  const chosen = positionals.map((word) => CHECKS.filter(({ name }) => name.includes(word)));
  if (chosen.some(({ length }) => length === 0))
    throw new Error(`Choose from: ${CHECKS.map(({ name }) => name).join(', ')}.`);
  for (const check of chosen.length > 0 ? new Set(chosen.flat()) : CHECKS) await run(check);
}

main().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
