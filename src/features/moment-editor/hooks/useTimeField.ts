import { useEffect, useEffectEvent } from 'react';
import type { TextInputProps } from 'react-native';
import { useDebounce } from 'use-debounce';
import { readMinutes, readTimeOfDay, type Reading } from '../../../domain/text/typedTimes';
import { LASTS_MIN } from '../../../domain/wedding/limits';
import type { Moment } from '../../../domain/wedding/schemas';
import { dayText } from '../../../i18n/day';
import { momentEditorText as text } from '../../../i18n/momentEditor';
import { minutesOfDay } from '../../../playback/schedule';
import { showToast } from '../../../shared/services/toast';
import { formatTimeOfDay } from '../../../shared/utils/describeTime';
import { useTypedValue } from './useTypedValue';

/** Errors and questions wait for this long a pause in typing, so that half-typed text raises none. */
const PAUSE_MS = 800;

type TimeName = 'startsAt' | 'lastsMin';

interface Format<Value> {
  read: (typed: string) => Reading<Value>;
  show: (value: NonNullable<Value>) => string;
}

const FORMATS: { [Name in TimeName]: Format<Moment[Name]> } = {
  startsAt: { read: readTimeOfDay, show: (time) => formatTimeOfDay(minutesOfDay(time)) },
  lastsMin: {
    read(typed) {
      const { value = NaN, choices = [value] } = readMinutes(typed);
      const allowed = choices.filter((minutes) => minutes >= LASTS_MIN.min && minutes <= LASTS_MIN.max);
      return { value: allowed[0], choices: allowed.length > 1 ? allowed : undefined };
    },
    show: dayText.minutes,
  },
};

/** What to say about text that cannot be read, or can be read in two ways. */
export interface Question {
  message: string;
  answers: { label: string; onPress: () => void }[];
}

export interface TimeField {
  input: TextInputProps;
  /** From a keystroke until a pause. */
  isTyping: boolean;
  question: Question | null;
}

export function useTimeField<Name extends TimeName>(moment: Moment, name: Name): TimeField {
  const { typed, type, finish } = useTypedValue(moment, name);
  const [pausedOn] = useDebounce(typed, PAUSE_MS);
  const isTyping = typed !== undefined && typed !== pausedOn;
  const format: Format<Moment[Name]> = FORMATS[name];
  const show = (value: Moment[Name]): string => (value ? format.show(value) : '');
  const read = (words: string): Reading<Moment[Name]> =>
    words.trim() === '' ? { value: null as Moment[Name] } : format.read(words);
  const { value, choices = [] } = read(typed ?? '');
  const isClear = value !== undefined && choices.length === 0;

  const message =
    value === undefined ? text[name].unreadable : text.ambiguous(typed?.trim() ?? '', show(value));
  // The error leaves with the field, perhaps before the pause has let it show.
  const warnIfUnsaved = useEffectEvent(() => {
    if (value === undefined) showToast(message, 'error');
  });
  useEffect(() => () => warnIfUnsaved(), []);

  const answers = choices.map((choice) => ({
    label: show(choice),
    onPress() {
      type('', choice);
      finish();
    },
  }));

  return {
    input: {
      value: typed ?? show(moment[name]),
      onChangeText: (words) => type(words, read(words).value),
      onBlur: () => isClear && finish(),
    },
    isTyping,
    question: isClear || isTyping ? null : { message, answers },
  };
}
