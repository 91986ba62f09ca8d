import { liveRig } from '../../__tests__/support/liveRig';
import { Latency } from '../latency';
import { MomentPlayer } from '../momentPlayer';

export const total = (levels) => Object.values<number>(levels).reduce((sum, level) => sum + level, 0);

/** One moment's player, with no session above it, on the real adapter and a fake device. */
export async function playerRig(moment, { from = null, ...options } = {}) {
  const { output, device, wait, levels, positionOf, now, lock } = await liveRig([], options);
  moment.tracks.forEach(({ title, durationMs }) => device.durations.set(title, durationMs));
  const told = { failed: [], interruptions: 0, ending: null, place: null };
  const player = new MomentPlayer(moment, from, output, new Latency(), {
    onProgress: () => undefined,
    onTrackFailed: ({ title }) => told.failed.push(title),
    onInterrupted() {
      told.interruptions++;
      told.place = player.place();
      player.dispose();
    },
    onEnd: (ending) => (told.ending = ending),
  });
  await wait(500);

  /** Lets time pass, and gives the overall level every 20 ms. */
  async function trace(ms: number) {
    const totals = [];
    for (let passedMs = 0; passedMs < ms; passedMs += 20) {
      await wait(20);
      const volumes = device.sounding().map(({ volume }) => volume);
      // At a gapless seam the old deck and the new are both at the level, but only one is heard.
      totals.push(
        volumes.length > 1 && volumes[0] === volumes[1] && !moment.crossfadeSec ? volumes[0] : total(volumes),
      );
    }
    return totals;
  }

  const play = (ms: number) => (player.play(), wait(ms));
  const titles = () => device.history.map(({ uri }) => uri).join('');
  return { player, device, told, wait, play, trace, titles, levels, positionOf, now, lock };
}

/** The largest rise and the largest fall from one level to the next. */
export function stepsOf(levels: number[]) {
  const steps = levels.slice(1).map((level, at) => level - levels[at]);
  return { rise: Math.max(0, ...steps), fall: -Math.min(0, ...steps) };
}

/** What import would measure in a song whose music runs between these seconds. */
export const sound = (musicStart: number, musicEnd: number, fields = {}) => ({
  sound: {
    loudnessLufs: -14,
    firstSoundMs: musicStart * 1000,
    musicStartMs: musicStart * 1000,
    musicEndMs: musicEnd * 1000,
    ...fields,
  },
});
