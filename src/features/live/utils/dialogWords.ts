import type { Moment } from '../../../domain/wedding/schemas';
import { liveText } from '../../../i18n/live';
import type { ConfirmedControl } from '../../../playback/live/controls';
import {
  afterBack,
  afterChoice,
  currentIndex,
  hasMusic,
  hasPlayed,
  nextIndex,
} from '../../../playback/live/history';
import type { History } from '../../../playback/live/history';
import type { LiveState } from '../../../playback/live/state';
import { sentences } from './liveWords';

const { dialogs } = liveText;

interface DialogWords {
  title: string;
  message: string;
  confirmLabel: string;
}

const words = (title: string, confirmLabel: string, ...message: (string | false)[]): DialogWords => ({
  title,
  confirmLabel,
  message: sentences(...message),
});

export function dialogWords(control: ConfirmedControl, moments: Moment[], state: LiveState): DialogWords {
  const { phase, momentIndex, upNext, chosen, history, played } = state;
  const nameOf = (index: number): string => moments[index]?.name ?? '';
  const name = nameOf(momentIndex);
  const isFinished = phase === 'finished';
  const stops = (phase === 'playing' || phase === 'fading') && dialogs.willStop;

  function arriving(index: number): string {
    if (index === moments.length) return dialogs.nothingFollows;
    return (index in history.waiting ? dialogs.willWait : dialogs.willCue)(nameOf(index));
  }
  function leaving(after = history): string | false {
    if (phase === 'playing') return dialogs.willFade(state.fadeSec);
    if (momentIndex in after.waiting) return dialogs.keepsPlace(name);
    const isLeftOut = !played.includes(momentIndex) && nextIndex(after, moments) !== momentIndex;
    return !isFinished && !state.isUnplayable && isLeftOut && dialogs.hasNotPlayed(name);
  }
  function afterwards(after: History): string {
    const next = nextIndex(after, moments);
    const undone = played.filter((index) => !hasPlayed(after, index) && index !== next).map(nameOf);
    return sentences(
      arriving(currentIndex(after)),
      next < moments.length && dialogs.thenNext(nameOf(next)),
      undone.length > 0 && dialogs.falseStart(undone),
    );
  }

  switch (control) {
    case 'fadeOut':
      return words(dialogs.fadeTitle(name), liveText.fadeOut, leaving(), arriving(upNext));
    case 'next':
      return words(dialogs.nextTitle, liveText.nextMoment, leaving(), arriving(upNext));
    case 'choose': {
      const after = afterChoice(history, moments, chosen);
      const again = played.includes(chosen) && dialogs.hasPlayed(nameOf(chosen));
      return words(
        dialogs.chooseTitle(nameOf(chosen)),
        dialogs.choose,
        again,
        leaving(after),
        afterwards(after),
      );
    }
    case 'previous': {
      const after = afterBack(history, moments);
      const target = nameOf(currentIndex(after));
      const stays = hasPlayed(after, momentIndex) && dialogs.staysPlayed(name);
      return words(dialogs.backTitle(target), liveText.backToName(target), stops, stays, afterwards(after));
    }
    case 'restart': {
      if (!isFinished)
        return words(dialogs.restartTitle(name), liveText.restart, stops, dialogs.willRestart(name));
      const first = nameOf(moments.findIndex(hasMusic));
      return words(
        dialogs.restartAllTitle,
        liveText.restart,
        dialogs.clearsTicks,
        dialogs.willRestart(first),
      );
    }
    case 'exit':
      return words(dialogs.exitTitle, liveText.exit, stops, !isFinished && dialogs.canCarryOn);
  }
}
