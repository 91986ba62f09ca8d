import type { Moment, TrackRef } from '../domain/wedding/schemas';
import { endTrimOf, silentAtMs, type EndTrim } from './ending';
import { volumeOf, type MomentLevels } from './loudness';
import { isSilentTrack, sectionOf, type Section, type SectionStart } from './section';

/** The shortest crossfade from the last track back to the first, after Keep playing. */
const KEEP_PLAYING_CROSSFADE_MS = 2000;
/** For a join that is added near the end of a playing track: the time to load the next one, and the overlap. */
const LATE_JOIN = { loadMs: 300, lengthMs: 1000 };
/** A Fade Out in the silence after a song still takes this long. */
const SHORTEST_FADE_MS = 200;

export interface PlayableMoment
  extends MomentLevels, Pick<Moment, 'fadeOutSec' | 'crossfadeSec' | 'loopMode'> {
  closeGaps?: boolean;
  /** Set by `repeating`. */
  isKeptPlaying?: boolean;
}

/** How a pass begins. It depends on the pass before. */
export interface PassEntry {
  /** From the start of the moment. */
  startMs: number;
  /** The overlap with the pass before. */
  joinInMs: number;
  isRepeat: boolean;
}

/** One playing of a track. */
export interface Pass extends PassEntry, Section {
  track: TrackRef;
  trackIndex: number;
  /** From 0 to 1, on top of the track's gain and the ramps. */
  volume: number;
  rampInMs: number;
  /** The overlap with the pass after, or null where the moment ends. */
  joinOutMs: number | null;
  endTrim: EndTrim;
  /** The fade into an end trim. */
  closingFadeMs: number;
  /** Where in the file the track falls silent by itself. Null if it stops at full level. */
  silentAtMs: number | null;
}

export interface MomentPlan {
  /** Each track that can be reached, once. */
  passes: Pass[];
  /** The length of the first time through, less trims, overlaps and skipped silence. */
  durationMs: number;
  loops: boolean;
  /** Tracks that never play, because an earlier one repeats. */
  unreachable: TrackRef[];
}

export const OPENING: PassEntry = { startMs: 0, joinInMs: 0, isRepeat: false };

/** The moment as it plays after Keep playing: it repeats, with no hole, whatever its settings. */
export const repeating = (moment: PlayableMoment): PlayableMoment => ({
  ...moment,
  loopMode: 'moment',
  isKeptPlaying: true,
});

function followingIndex(moment: PlayableMoment, index: number): number | null {
  if (moment.loopMode === 'track') return 0;
  if (moment.tracks[index]?.loop) return index;
  if (index + 1 < moment.tracks.length) return index + 1;
  return moment.loopMode === 'moment' ? 0 : null;
}

const isKeepPlayingWrap = (moment: PlayableMoment, intoIndex: number): boolean =>
  moment.isKeptPlaying === true && intoIndex === 0;

const closesGap = (moment: PlayableMoment, intoIndex: number): boolean =>
  moment.closeGaps === true || isKeepPlayingWrap(moment, intoIndex);

/** The crossfade that the settings ask for after a track. A silent track is never crossfaded. */
function wantedJoinMs(moment: PlayableMoment, index: number): number {
  const following = followingIndex(moment, index);
  if (following === null) return 0;
  if ([moment.tracks[index], moment.tracks[following]].some((track) => track && isSilentTrack(track)))
    return 0;
  return Math.max(
    moment.crossfadeSec * 1000,
    isKeepPlayingWrap(moment, following) ? KEEP_PLAYING_CROSSFADE_MS : 0,
  );
}

function sectionAt(moment: PlayableMoment, track: TrackRef, index: number, start: SectionStart): Section {
  const following = followingIndex(moment, index);
  const crossfadeMs = moment.crossfadeSec * 1000 || KEEP_PLAYING_CROSSFADE_MS;
  if (following === null) return sectionOf(track, start, 'lastSound', crossfadeMs);
  const endsOnMusic = wantedJoinMs(moment, index) > 0 && closesGap(moment, following);
  return sectionOf(track, start, endsOnMusic ? 'music' : 'file', crossfadeMs);
}

function startOf(moment: PlayableMoment, index: number, entry: PassEntry): SectionStart {
  if (entry.joinInMs > 0 && closesGap(moment, index)) return 'music';
  return entry.startMs === 0 && entry.joinInMs === 0 && !entry.isRepeat ? 'firstSound' : 'file';
}

/** The longest overlap that a track allows: half of its length if it has a join at both ends, or else all of it. */
function maxJoinMs(moment: PlayableMoment, index: number): number {
  const track = moment.tracks[index];
  if (!track) return 0;
  const following = followingIndex(moment, index);
  const isJoinedInto = index > 0 || following === index || moment.loopMode === 'moment';
  // Its passes can start at different points. Take the latest, so that the overlap fits them all.
  const laterStart = index === 0 ? 'firstSound' : 'file';
  const start = isJoinedInto && closesGap(moment, index) ? 'music' : laterStart;
  const { lengthMs } = sectionAt(moment, track, index, start);
  return isJoinedInto && following !== null ? Math.floor(lengthMs / 2) : lengthMs;
}

export function planPass(moment: PlayableMoment, trackIndex: number, entry: PassEntry): Pass | null {
  const track = moment.tracks[trackIndex];
  if (!track) return null;
  const { fromMs, lengthMs } = sectionAt(moment, track, trackIndex, startOf(moment, trackIndex, entry));
  const following = followingIndex(moment, trackIndex);
  const joinOutMs =
    following === null
      ? null
      : Math.min(
          wantedJoinMs(moment, trackIndex),
          maxJoinMs(moment, trackIndex),
          maxJoinMs(moment, following),
          lengthMs,
        );

  const fadeInMs = entry.isRepeat ? 0 : track.fadeInSec * 1000;
  const fadeOutMs = moment.fadeOutSec * 1000;
  // If the fade-in and fade-out do not both fit, shorten them in proportion.
  const fadeScale = Math.min(1, lengthMs / (fadeInMs + fadeOutMs));
  const endTrim = endTrimOf(
    track,
    following === null ? undefined : moment.tracks[following],
    Boolean(joinOutMs),
  );
  return {
    startMs: entry.startMs,
    joinInMs: entry.joinInMs,
    isRepeat: entry.isRepeat,
    track,
    trackIndex,
    fromMs,
    lengthMs,
    volume: volumeOf(moment, track),
    rampInMs: Math.max(entry.joinInMs, fadeInMs * fadeScale),
    joinOutMs,
    endTrim,
    closingFadeMs: endTrim === 'fade' ? fadeOutMs * fadeScale : 0,
    silentAtMs: silentAtMs(track, endTrim),
  };
}

export function passAfter(moment: PlayableMoment, pass: Pass): Pass | null {
  const index = followingIndex(moment, pass.trackIndex);
  if (index === null || pass.joinOutMs === null) return null;
  return planPass(moment, index, {
    startMs: pass.startMs + pass.lengthMs - pass.joinOutMs,
    joinInMs: pass.joinOutMs,
    isRepeat: pass.isRepeat || index <= pass.trackIndex,
  });
}

export function planMoment(moment: PlayableMoment): MomentPlan {
  const passes: Pass[] = [];
  let pass = planPass(moment, 0, OPENING);
  for (; pass && !pass.isRepeat; pass = passAfter(moment, pass)) passes.push(pass);
  const last = passes.at(-1);
  return {
    passes,
    durationMs: last ? last.startMs + last.lengthMs : 0,
    loops: pass !== null,
    unreachable: moment.tracks.slice(passes.length),
  };
}

/** A track's first pass. One that cannot be reached is planned as if it opened the moment. */
export const firstPassOf = (moment: PlayableMoment, trackIndex: number): Pass | null =>
  planMoment(moment).passes[trackIndex] ?? planPass(moment, trackIndex, OPENING);

/** Gives a playing pass the ending of `replanned`, adjusted to fit in what is left after `offsetMs`. */
export function withEndingOf(pass: Pass, replanned: Pass, offsetMs: number): Pass {
  const { trackIndex, joinOutMs, endTrim, closingFadeMs } = replanned;
  const soonestMs = offsetMs + (joinOutMs ? LATE_JOIN.loadMs : 0);
  const neededMs = soonestMs + Math.min(joinOutMs ?? 0, LATE_JOIN.lengthMs);
  const plannedMs = replanned.fromMs + replanned.lengthMs - pass.fromMs;
  const lengthMs = Math.min(pass.track.trimEndMs - pass.fromMs, Math.max(plannedMs, neededMs));
  // Never zero, which would turn the crossfade into a join of whole files.
  const roomMs = Math.max(1, lengthMs - soonestMs);
  return {
    ...pass,
    trackIndex,
    lengthMs,
    joinOutMs: joinOutMs && Math.min(joinOutMs, roomMs),
    endTrim,
    closingFadeMs: closingFadeMs === pass.closingFadeMs ? closingFadeMs : Math.min(closingFadeMs, roomMs),
    silentAtMs: replanned.silentAtMs,
  };
}

/**
 * The pass as it plays during a Fade Out: no track follows it. It is unchanged if the song would stop at full
 * level, or if its crossfade has begun.
 */
export function underFadeOut(pass: Pass, offsetMs: number): Pass {
  const { track, fromMs, lengthMs, joinOutMs } = pass;
  if (pass.silentAtMs === null || joinOutMs === null) return pass;
  if (joinOutMs > 0 && offsetMs > lengthMs - joinOutMs) return pass;
  const endMs = Math.max(pass.silentAtMs, fromMs + offsetMs + SHORTEST_FADE_MS);
  return { ...pass, lengthMs: Math.min(endMs, track.trimEndMs) - fromMs, joinOutMs: null };
}

export const clamp01 = (value: number): number => Math.min(1, Math.max(0, value));

/** A raised cosine from 1 to 0: a straight ramp seems to hang and then drop. */
export const fadeLevel = (progress: number): number => (1 + Math.cos(Math.PI * clamp01(progress))) / 2;

/** A pass's level, from 0 to 1, at a time from its own start. */
export function passLevel(pass: Pass, offsetMs: number): number {
  const leftMs = pass.lengthMs - offsetMs;
  const rising = pass.rampInMs > 0 ? clamp01(offsetMs / pass.rampInMs) : 1;
  const falling = pass.joinOutMs ? clamp01(leftMs / pass.joinOutMs) : 1;
  const closing = pass.closingFadeMs > 0 ? fadeLevel(1 - leftMs / pass.closingFadeMs) : 1;
  return Math.min(rising, falling, closing);
}
