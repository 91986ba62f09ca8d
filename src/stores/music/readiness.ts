import { allTracks } from '../../domain/records';
import { audioKey } from '../../domain/replaceAudio';
import type { OfflineState, TrackRef } from '../../domain/schemas';
import { withOfflineStates } from '../../domain/syncCopies';
import { reportFailure } from '../../shared/services/crash-reports';
import { checkTrackAudio } from '../../music/track-audio';
import { onForeground } from '../../shared/utils/onForeground';
import { whenNotLive } from '../live/liveGate';
import { useSettings } from '../persistence/settingsStore';
import { getWedding, getWeddings, putWedding } from '../weddings/weddingsStore';

/** A phone's file calls never yield by themselves. */
const LONGEST_TURN_MS = 8;

/** The newest answer for each piece of audio. Passes overlap, and a slow one must not undo a later one. */
const answers = new Map<string, { pass: number; state: OfflineState }>();
let passCount = 0;
let turnStart = 0;

function answerSince(pass: number, track: TrackRef): OfflineState | undefined {
  const answer = answers.get(audioKey(track));
  return answer && answer.pass >= pass ? answer.state : undefined;
}

async function takeTurn(): Promise<void> {
  if (Date.now() - turnStart > LONGEST_TURN_MS) {
    await new Promise((resolve) => setTimeout(resolve));
    turnStart = Date.now();
  }
  await whenNotLive();
}

async function checkTrack(pass: number, track: TrackRef): Promise<void> {
  const state = await checkTrackAudio(track).catch((error: unknown) => {
    reportFailure('audio', error);
    return 'missing' as const;
  });
  if (!answerSince(pass, track)) answers.set(audioKey(track), { pass, state });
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
  const stateOf = (track: TrackRef): OfflineState => answerSince(pass, track) ?? track.offlineState;
  if (wedding && allTracks(wedding).some((track) => stateOf(track) !== track.offlineState)) {
    putWedding(withOfflineStates(wedding, stateOf));
  }
}

/**
 * Brings `offlineState` up to date in one wedding, or in all of them with the active one first. This is not an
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

/** Checks once the first screen is up, on each return to the app, and whenever another wedding is opened. */
export function watchReadiness(): () => void {
  const recheckAll = (): void => void recheckReadiness();
  const timer = setTimeout(recheckAll);
  const stops = [
    onForeground(recheckAll),
    useSettings.subscribe(({ activeWeddingId: id }, before) => {
      if (id && id !== before.activeWeddingId) void recheckReadiness(id);
    }),
  ];
  return () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
  };
}
