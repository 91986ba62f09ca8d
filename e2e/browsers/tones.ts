import { setTimeout as wait } from 'node:timers/promises';
import type { Measure } from '../../bench/support/report';
import { FADE_OUT_SEC } from '../../src/domain/wedding/limits';
import { encodedTone } from '../support/encodedTones';
import { measureQuiet } from '../support/quiet';
import { countChanges, findRamp, fullLevel, levelsOf, silencesMs, toDbfs } from '../support/sound';
import { wavTone } from '../support/tones';
import { find, goLiveWith, press, type Session } from './steps';

interface Limits {
  minutes: number;
  rampErrorMs: number;
  silenceMs: number;
}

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

async function hearEntrance({ room, driver }: Session, { rampErrorMs }: Limits): Promise<Measure[]> {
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

async function hearDinner({ room, driver }: Session, { minutes, silenceMs }: Limits): Promise<Measure[]> {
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
      atMost: silenceMs,
    },
  ];
}

async function hearSilence({ room }: Session): Promise<Measure[]> {
  await wait(1000);
  const { peakDbfs, longestZerosMs } = measureQuiet(await room.record(() => wait(15_000)));
  return [
    { measure: 'Signal between moments', figure: peakDbfs, unit: 'dBFS', atMost: -80 },
    { measure: 'Longest run of 16-bit zeros in it', figure: longestZerosMs, unit: 'ms', atMost: 500 },
  ];
}

export const hearTones =
  (limits: Limits) =>
  async (session: Session): Promise<Measure[]> => {
    await goLiveWith(session.driver, moments());
    return [
      ...(await hearEntrance(session, limits)),
      ...(await hearSilence(session)),
      ...(await hearDinner(session, limits)),
    ];
  };
