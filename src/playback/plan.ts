import type { Moment, TrackRef } from '../domain/wedding/schemas';
import { endTrimOf, silentAtMs, type EndTrim } from './ending';
import { volumeOf, type MomentLevels } from './loudness';
import { isSpacer, sectionOf, type Section, type SectionStart } from './section';

/** The least crossfade with which Keep playing returns to the first track. */
const KEPT_WRAP_MS = 2000;
/** A join that is planned late leaves this long to load the next track, and then takes this long. */
const LATE_JOIN = { loadMs: 300, lengthMs: 1000 };
/** A Fade Out in the silence after a song still takes this long. */
const SHORTEST_FADE_MS = 200;

export interface PlayableMoment
  extends MomentLevels, Pick<Moment, 'fadeOutSec' | 'crossfadeSec' | 'loopMode'> {
  closeGaps?: boolean;
  /** Set by `repeating`. */
  isKeptPlaying?: boolean;
}

/** How a pass begins, which the pass before it decides. */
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
  /** The time in the file at which the track's own ending is over. Null if it would stop dead. */
  silentAtMs: number | null;
}

export interface MomentPlan {
  /** Each track that can be reached, once. */
  passes: Pass[];
  /** The first time through, with trims, overlaps and what is passed over counted. */
  durationMs: number;
  loops: boolean;
  /** Tracks behind one that repeats. */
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

const isKeptWrap = (moment: PlayableMoment, intoIndex: number): boolean =>
  moment.isKeptPlaying === true && intoIndex === 0;

const closesGap = (moment: PlayableMoment, intoIndex: number): boolean =>
  moment.closeGaps === true || isKeptWrap(moment, intoIndex);

/** The crossfade that the settings ask for after a track. There is no music to join beside a spacer. */
function wantedJoinMs(moment: PlayableMoment, index: number): number {
  const following = followingIndex(moment, index);
  if (following === null) return 0;
  if ([moment.tracks[index], moment.tracks[following]].some((track) => track && isSpacer(track))) return 0;
  return Math.max(moment.crossfadeSec * 1000, isKeptWrap(moment, following) ? KEPT_WRAP_MS : 0);
}

function sectionAt(moment: PlayableMoment, track: TrackRef, index: number, start: SectionStart): Section {
  const following = followingIndex(moment, index);
  const crossfadeMs = moment.crossfadeSec * 1000 || KEPT_WRAP_MS;
  if (following === null) return sectionOf(track, start, 'lastSound', crossfadeMs);
  const endsOnMusic = wantedJoinMs(moment, index) > 0 && closesGap(moment, following);
  return sectionOf(track, start, endsOnMusic ? 'music' : 'file', crossfadeMs);
}

function startOf(moment: PlayableMoment, index: number, entry: PassEntry): SectionStart {
  if (entry.joinInMs > 0 && closesGap(moment, index)) return 'music';
  return entry.startMs === 0 && entry.joinInMs === 0 && !entry.isRepeat ? 'firstSound' : 'file';
}

/** The most that a track can give to one join: half, if it has a join at both ends. */
function joinAllowanceMs(moment: PlayableMoment, index: number): number {
  const track = moment.tracks[index];
  if (!track) return 0;
  const following = followingIndex(moment, index);
  const isJoinedInto = index > 0 || following === index || moment.loopMode === 'moment';
  // The latest start that any of its passes has.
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
          joinAllowanceMs(moment, trackIndex),
          joinAllowanceMs(moment, following),
          lengthMs,
        );

  const fadeInMs = entry.isRepeat ? 0 : track.fadeInSec * 1000;
  const fadeOutMs = moment.fadeOutSec * 1000;
  // Fades that overrun a short track shrink together.
  const fit = Math.min(1, lengthMs / (fadeInMs + fadeOutMs));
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
    rampInMs: Math.max(entry.joinInMs, fadeInMs * fit),
    joinOutMs,
    endTrim,
    closingFadeMs: endTrim === 'fade' ? fadeOutMs * fit : 0,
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

/** A pass that is under way, with the ending of its new plan fitted in after `offsetMs`. */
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

/** The pass under a Fade Out: its own ending ends the moment, unless it has none or its crossfade has begun. */
export function underFadeOut(pass: Pass, offsetMs: number): Pass {
  const { track, fromMs, lengthMs, joinOutMs } = pass;
  if (pass.silentAtMs === null || joinOutMs === null) return pass;
  if (joinOutMs > 0 && offsetMs > lengthMs - joinOutMs) return pass;
  const endMs = Math.max(pass.silentAtMs, fromMs + offsetMs + SHORTEST_FADE_MS);
  return { ...pass, lengthMs: Math.min(endMs, track.trimEndMs) - fromMs, joinOutMs: null };
}

export const unit = (value: number): number => Math.min(1, Math.max(0, value));

/** A raised cosine from 1 to 0: a straight ramp seems to hang and then drop. */
export const fadeLevel = (progress: number): number => (1 + Math.cos(Math.PI * unit(progress))) / 2;

/** A pass's level, from 0 to 1, at a time from its own start. */
export function passLevel(pass: Pass, offsetMs: number): number {
  const leftMs = pass.lengthMs - offsetMs;
  const rising = pass.rampInMs > 0 ? unit(offsetMs / pass.rampInMs) : 1;
  const falling = pass.joinOutMs ? unit(leftMs / pass.joinOutMs) : 1;
  const closing = pass.closingFadeMs > 0 ? fadeLevel(1 - leftMs / pass.closingFadeMs) : 1;
  return Math.min(rising, falling, closing);
}
