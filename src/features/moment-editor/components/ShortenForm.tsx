import { useState, type ReactElement } from 'react';
import { formatClock } from '../../../domain/text/clockTime';
import { readSongLength } from '../../../domain/text/typedTimes';
import { shortenTracks } from '../../../domain/wedding/changes';
import type { Moment } from '../../../domain/wedding/schemas';
import { trimmedMs } from '../../../domain/wedding/trims';
import { momentEditorText } from '../../../i18n/momentEditor';
import { Button, Field } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { editWedding } from '../../../stores/weddings/weddingEdits';

const text = momentEditorText.shorten;
const USUAL_LENGTH = '2:30';

interface Props {
  moment: Moment;
  trackIds: ReadonlySet<string>;
  onDone: () => void;
}

export function ShortenForm({ moment, trackIds, onDone }: Props): ReactElement {
  const [typed, setTyped] = useState(USUAL_LENGTH);
  const [error, setError] = useState<string>();
  const lengthMs = readSongLength(typed) ?? 0;
  const length = formatClock(lengthMs);
  const titles = moment.tracks
    .filter((track) => trackIds.has(track.id) && trimmedMs(track) > lengthMs)
    .map(({ title }) => title);

  const shorten = (): void => {
    if (lengthMs === 0) return setError(text.unreadable);
    if (titles.length === 0) return setError(text.effect(0, trackIds.size, length));
    const result = editWedding(moment.weddingId, shortenTracks({ momentId: moment.id, trackIds }, lengthMs));
    if (!result.ok) return setError(result.message);
    showToast(text.done(titles, length), 'success');
    onDone();
  };

  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus
        label={text.label}
        hint={lengthMs > 0 ? text.effect(titles.length, trackIds.size, length) : text.unreadable}
        error={error}
        value={typed}
        maxLength={20}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        onChangeText={(words) => {
          setTyped(words);
          setError(undefined);
        }}
        onSubmitEditing={shorten}
      />
      <Button icon="cut" label={text.action} onPress={shorten} />
    </>
  );
}
