import { allTracks } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/replaceAudio';
import type { TrackRef } from '../../domain/wedding/schemas';
import { reportFailure } from '../../shared/services/crash-reports';
import { completeStoredAudio, listUnmeasuredAudio } from '../../music/import';
import { checkTrackAudio, readTrackSound, storedPathOf } from '../../music/track-audio';
import { onForeground } from '../../shared/utils/onForeground';
import { whenNotLive } from '../liveGate';
import { useSettings } from '../persistence/settingsStore';
import { getWedding, getWeddings, putWedding } from '../weddings/weddingsStore';
import { outsideLive } from './outsideLive';

/** A phone's file calls never yield by themselves. */
const LONGEST_TURN_MS = 8;

/** What belongs to this device alone. */
type Answer = Pick<TrackRef, 'offlineState' | 'sound'>;

/** The newest answer for each piece of audio. Passes overlap, and a slow one must not undo a later one. */
const answers = new Map<string, { pass: number; answer: Answer }>();
let passCount = 0;
let turnStart = 0;

function answerSince(pass: number, track: TrackRef): Answer | undefined {
  const newest = answers.get(audioKey(track));
  return newest && newest.pass >= pass ? newest.answer : undefined;
}

async function takeTurn(): Promise<void> {
  if (Date.now() - turnStart > LONGEST_TURN_MS) {
    await new Promise((resolve) => setTimeout(resolve));
    turnStart = Date.now();
  }
  await whenNotLive();
}

async function checkTrack(pass: number, track: TrackRef): Promise<void> {
  let answer: Answer = { offlineState: 'missing', sound: null };
  try {
    answer = { offlineState: await checkTrackAudio(track), sound: await readTrackSound(track) };
  } catch (error) {
    reportFailure('audio', error);
  }
  if (!answerSince(pass, track)) answers.set(audioKey(track), { pass, answer });
}

function withAnswer(track: TrackRef, { offlineState, sound }: Answer = track): TrackRef {
  const isSame = offlineState === track.offlineState && JSON.stringify(sound) === JSON.stringify(track.sound);
  return isSame ? track : { ...track, offlineState, sound };
}

async function checkWedding(pass: number, id: string): Promise<void> {
  const before = getWedding(id);
  for (const track of before ? allTracks(before) : []) {
    if (answerSince(pass, track)) continue;
    await takeTurn();
    if (getWedding(id)) await checkTrack(pass, track);
  }
  await whenNotLive();
  const wedding = getWedding(id);
  const checked = (track: TrackRef): TrackRef => withAnswer(track, answerSince(pass, track));
  if (!wedding || allTracks(wedding).every((track) => checked(track) === track)) return;
  const moments = wedding.moments.map((moment) => ({ ...moment, tracks: moment.tracks.map(checked) }));
  putWedding({ ...wedding, moments });
}

/**
 * Brings `offlineState` and `sound` up to date in one wedding, or in all of them with the active one first. This is not an
 * edit: it stamps nothing and works on a read-only wedding. Shared audio is checked once. It never rejects.
 */
export async function recheckReadiness(weddingId?: string): Promise<void> {
  const pass = ++passCount;
  turnStart = Date.now();
  const ids = weddingId
    ? [weddingId]
    : [useSettings.getState().activeWeddingId ?? '', ...getWeddings().map(({ id }) => id)];
  for (const id of new Set(ids)) await checkWedding(pass, id);
}

const completeOutsideLive = (path: string): Promise<void> =>
  outsideLive((signal) => completeStoredAudio(path, { signal })).catch((error: unknown) =>
    reportFailure('audio', error),
  );

/** Tries again for a playback copy that did not fit. The track's `sound` then says whether it still lacks one. */
export async function retryCopy(track: TrackRef): Promise<void> {
  const path = await storedPathOf(track);
  if (path) await completeOutsideLive(path);
  await recheckReadiness();
}

/** Brings what an earlier version stored up to date, a file at a time. */
async function measureEarlierAudio(isWanted: () => boolean): Promise<void> {
  await whenNotLive();
  const paths = await listUnmeasuredAudio();
  for (const path of paths) if (isWanted()) await completeOutsideLive(path);
  if (paths.length > 0 && isWanted()) await recheckReadiness();
}

/** Checks once the first screen is up, on each return to the app, and whenever another wedding is opened. */
export function watchReadiness(): () => void {
  const recheckAll = (): void => void recheckReadiness();
  let isWatching = true;
  const timer = setTimeout(() => {
    recheckReadiness()
      .then(() => measureEarlierAudio(() => isWatching))
      .catch((error: unknown) => reportFailure('audio', error));
  });
  const stops = [
    onForeground(recheckAll),
    useSettings.subscribe(({ activeWeddingId: id }, before) => {
      if (id && id !== before.activeWeddingId) void recheckReadiness(id);
    }),
  ];
  return () => {
    isWatching = false;
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
