import { useState, type ReactElement } from 'react';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText, Button, Field, Notice, Sheet } from '../../../shared/components';
import { formatTrim, parseSeconds } from '../utils/trimText';

const text = trackEditorText.arrive;

interface Props {
  arrivalMs: number;
  trimEndMs: number;
  onSet: (trimStartMs: number) => void;
  onClose: () => void;
}

/** Asks how long the walk takes, and starts the track that long before `arrivalMs`. */
export function ArriveSheet({ arrivalMs, trimEndMs, onSet, onClose }: Props): ReactElement {
  const [typed, setTyped] = useState('');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const walkMs = parseSeconds(typed);
  const startMs = walkMs ? arrivalMs - walkMs : null;
  const isTooLong = startMs !== null && startMs < 0;
  const unreadable = wasSubmitted && startMs === null ? text.unreadable : undefined;

  const submit = (): void => {
    setWasSubmitted(true);
    if (startMs === null || isTooLong) return;
    // At least 1 ms, since 0 means no trim: a silent opening would then be skipped, and the arrival would come
    // early.
    onSet(Math.max(1, startMs));
    onClose();
  };

  return (
    <Sheet
      title={text.title(formatTrim(arrivalMs))}
      onClose={onClose}
      footer={<Button label={text.confirm} onPress={submit} />}
    >
      <AppText tone="neutral">{text.explanation}</AppText>
      {arrivalMs >= trimEndMs && <Notice tone="warning" message={text.afterEnd(formatTrim(trimEndMs))} />}
      <Field
        autoFocus
        label={text.field}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={submit}
        inputMode="decimal"
        maxLength={12}
        hint={startMs === null || isTooLong ? text.hint : text.startsAt(formatTrim(startMs))}
        error={isTooLong ? text.tooLong(Math.floor(arrivalMs / 1000)) : unreadable}
      />
    </Sheet>
  );
}
