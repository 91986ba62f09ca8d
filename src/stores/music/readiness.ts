import type { AudioStates } from '../../domain/audio/audioStates';
import { changedRecords } from '../../domain/merge/compare';
import { isTrack } from '../../domain/merge/values';
import { allTracks } from '../../domain/wedding/records';
import { audioKey } from '../../domain/audio/audioKey';
import type { AudioState, TrackRecord, TrackRef, Wedding } from '../../domain/wedding/schemas';
import { reportFailure } from '../../shared/services/crash-reports';
import { completeStoredAudio, listUnmeasuredAudio } from '../../music/import';
import { createCheckpoint, type Checkpoint } from '../../music/import/pacing';
import { checkTrackAudio, findCopyInUse, readTrackSound, storedPathOf } from '../../music/track-audio';
import { onForeground } from '../../shared/utils/onForeground';
import { whenNotLive } from '../liveGate';
import { useSettings } from '../persistence/settingsStore';
import { getWedding, getWeddings, putAudioStates, useWeddings } from '../weddings/weddingsStore';
import { outsideLive } from './outsideLive';

/** A phone's file calls are synchronous, so the check yields this often to let the screen draw. */
const YIELD_EVERY_MS = 8;

/**
 * The latest result for each `audioKey`. Passes can overlap, and a slow one must not overwrite a later one's
 * result.
 */
const results = new Map<string, { pass: Pass; state: AudioState }>();
let passCount = 0;

interface Pass {
  number: number;
  checkpoint: Checkpoint;
}

const startPass = (): Pass => ({ number: ++passCount, checkpoint: createCheckpoint({}, YIELD_EVERY_MS) });

const isChecked = (pass: Pass, track: TrackRecord): boolean =>
  (results.get(audioKey(track))?.pass.number ?? 0) >= pass.number;

async function checkTrack(pass: Pass, track: TrackRecord): Promise<void> {
  let state: AudioState = { offlineState: 'missing', sound: null };
  try {
    // An Original from a wedding file is stored as an own copy. It is the same audio, so the track is not labelled as a
    // copy.
    const copy = track.source === 'original' ? null : await findCopyInUse(track);
    state = {
      offlineState: await checkTrackAudio(track),
      sound: await readTrackSound(track),
      copyName: copy?.fileName,
    };
  } catch (error) {
    reportFailure('audio', error);
  }
  if (!isChecked(pass, track)) results.set(audioKey(track), { pass, state });
}

async function checkTracks(pass: Pass, weddingId: string, tracks: TrackRecord[]): Promise<void> {
  for (const track of tracks) {
    if (isChecked(pass, track)) continue;
    await pass.checkpoint();
    await whenNotLive();
    if (!getWedding(weddingId)) return;
    await checkTrack(pass, track);
  }
  await whenNotLive();
  const states: AudioStates = new Map();
  for (const key of tracks.map(audioKey)) {
    const result = results.get(key);
    if (result) states.set(key, result.state);
  }
  putAudioStates(states);
}

/**
 * Checks the audio of one wedding, or of all of them with the active one first. Shared audio is checked once. It
 * never rejects.
 */
export async function recheckReadiness(weddingId?: string): Promise<void> {
  const pass = startPass();
  const ids = weddingId
    ? [weddingId]
    : [useSettings.getState().activeWeddingId ?? '', ...getWeddings().map(({ id }) => id)];
  for (const id of new Set(ids)) await checkTracks(pass, id, allTracks(getWedding(id) ?? { moments: [] }));
}

/** Checks audio that an edit, an undo, a restore or a merge has just added, since its last known state may be stale. */
function checkNewAudio(wedding: Wedding, before: Wedding = { ...wedding, moments: [] }): void {
  const known = new Set(changedRecords(before, wedding).filter(isTrack).map(audioKey));
  const added = changedRecords(wedding, before)
    .filter(isTrack)
    .filter((track) => !known.has(audioKey(track)));
  if (added.length > 0) void checkTracks(startPass(), wedding.id, added);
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

/** Measures again, a file at a time, the audio that an earlier release imported. */
async function measureEarlierAudio(isWanted: () => boolean): Promise<void> {
  await whenNotLive();
  const paths = await listUnmeasuredAudio();
  for (const path of paths) if (isWanted()) await completeOutsideLive(path);
  if (paths.length > 0 && isWanted()) await recheckReadiness();
}

/** Checks once the first screen is up, on each return to the app, and whenever a wedding is opened or gains audio. */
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
    useWeddings.subscribe(({ byId }, before) => {
      for (const wedding of Object.values(byId))
        if (wedding !== before.byId[wedding.id]) checkNewAudio(wedding, before.byId[wedding.id]);
    }),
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
