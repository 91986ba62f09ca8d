import type { Moment, TrackRef } from '../domain/schemas';
import { trimmedMs } from '../domain/trims';

export type PlayableMoment = Pick<Moment, 'tracks' | 'fadeOutSec' | 'crossfadeSec' | 'loopMode'>;

/** How a pass begins, which the pass before it decides. */
export interface PassEntry {
  /** From the start of the moment. */
  startMs: number;
  /** The overlap with the pass before. */
  joinInMs: number;
  isRepeat: boolean;
}

/** One playing of a track's trimmed section. */
export interface Pass extends PassEntry {
  track: TrackRef;
  trackIndex: number;
  lengthMs: number;
  rampInMs: number;
  /** The overlap with the pass after, or null where the moment ends. */
  joinOutMs: number | null;
  /** The fade into an end trim that closes the moment. */
  closingFadeMs: number;
}

export interface MomentPlan {
  /** Each track that can be reached, once. */
  passes: Pass[];
  /** The first time through, with trims and overlaps counted. */
  durationMs: number;
  loops: boolean;
  /** Tracks behind one that repeats. */
  unreachable: TrackRef[];
}

export const OPENING: PassEntry = { startMs: 0, joinInMs: 0, isRepeat: false };

function followingIndex(moment: PlayableMoment, index: number): number | null {
  if (moment.loopMode === 'track' || moment.tracks[index]?.loop) return index;
  if (index + 1 < moment.tracks.length) return index + 1;
  return moment.loopMode === 'moment' ? 0 : null;
}

/** The most that a track can give to one join: half, if it has a join at both ends. */
function joinAllowanceMs(moment: PlayableMoment, index: number): number {
  const track = moment.tracks[index];
  const following = followingIndex(moment, index);
  const isJoinedInto = index > 0 || following === index || moment.loopMode === 'moment';
  const lengthMs = track ? trimmedMs(track) : 0;
  return isJoinedInto && following !== null ? Math.floor(lengthMs / 2) : lengthMs;
}

export function planPass(moment: PlayableMoment, trackIndex: number, entry: PassEntry): Pass | null {
  const track = moment.tracks[trackIndex];
  if (!track) return null;
  const lengthMs = trimmedMs(track);
  const following = followingIndex(moment, trackIndex);
  const joinOutMs =
    following === null
      ? null
      : Math.min(
          moment.crossfadeSec * 1000,
          joinAllowanceMs(moment, trackIndex),
          joinAllowanceMs(moment, following),
        );

  const fadeInMs = entry.isRepeat ? 0 : track.fadeInSec * 1000;
  const fadeOutMs = moment.fadeOutSec * 1000;
  // Fades that overrun a short track shrink together.
  const fit = Math.min(1, lengthMs / (fadeInMs + fadeOutMs));
  const closesOnTrim = following === null && track.trimEndMs < track.durationMs;
  return {
    startMs: entry.startMs,
    joinInMs: entry.joinInMs,
    isRepeat: entry.isRepeat,
    track,
    trackIndex,
    lengthMs,
    rampInMs: Math.max(entry.joinInMs, fadeInMs * fit),
    joinOutMs,
    closingFadeMs: closesOnTrim ? fadeOutMs * fit : 0,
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

const unit = (value: number): number => Math.min(1, Math.max(0, value));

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
