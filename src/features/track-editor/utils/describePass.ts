import { trackEditorText } from '../../../i18n/trackEditor';
import { passAfter, type Pass, type PlayableMoment } from '../../../playback/plan';
import { toSeconds } from './trimText';

const { start, ending, passedOver } = trackEditorText;
/** Nearly every recording opens with a few hundredths of silence, which need no explaining. */
const NOTICEABLE_MS = 300;

export const rampOutMs = (pass: Pass): number => Math.max(pass.closingFadeMs, pass.joinOutMs ?? 0);

export function describeOpening({ rampInMs, joinInMs }: Pass): string {
  if (rampInMs === 0) return start.plain;
  return (rampInMs > joinInMs ? start.fade : start.crossfade)(toSeconds(rampInMs));
}

export const repeatsItself = (moment: PlayableMoment, pass: Pass): boolean =>
  passAfter(moment, pass)?.trackIndex === pass.trackIndex;

export function describeEnding(moment: PlayableMoment, pass: Pass): string {
  if (pass.closingFadeMs > 0) return ending.fade(toSeconds(pass.closingFadeMs));
  if (repeatsItself(moment, pass)) return ending.repeat;
  if (pass.joinOutMs) return ending.crossfade(toSeconds(pass.joinOutMs));
  return pass.endTrim === 'none' ? ending.playsOut : ending.cut;
}

/** What lies within the trims and is still not played. Empty if nothing noticeable does. */
export function describePassedOver({ track, fromMs, lengthMs, joinInMs, joinOutMs }: Pass): string {
  const [openingMs, tailMs] = [fromMs - track.trimStartMs, track.trimEndMs - fromMs - lengthMs];
  const opening = joinInMs > 0 ? passedOver.quietOpening : passedOver.silentOpening;
  const tail = joinOutMs ? passedOver.quietEnding : passedOver.silentEnding;
  const sentences = [
    openingMs >= NOTICEABLE_MS && opening(toSeconds(openingMs)),
    tailMs >= NOTICEABLE_MS && tail(toSeconds(tailMs)),
  ].filter(Boolean);
  return sentences.length > 0 ? [...sentences, passedOver.toKeep].join(' ') : '';
}
