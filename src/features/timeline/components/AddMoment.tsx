import { useState, type ReactElement } from 'react';
import { addMoments } from '../../../domain/changes';
import { LIMITS } from '../../../domain/limits';
import { newMoment } from '../../../domain/records';
import { momentNameSchema } from '../../../domain/schemas';
import { commonText } from '../../../i18n/common';
import { timelineText as text } from '../../../i18n/timeline';
import { Button, ButtonRow, Field, Sheet } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { newId } from '../../../shared/utils/newId';
import { checkEdit, editWedding } from '../../../stores/weddings/weddingEdits';

interface Props {
  weddingId: string;
  onAdded: (moment: { id: string }) => void;
}

/** The button, and the sheet that asks for the name. A sheet that is only closed keeps what was typed. */
export function AddMoment({ weddingId, onAdded }: Props): ReactElement {
  const [asking, setAsking] = useState(false);
  const [name, setName] = useState('');
  const [error, setError] = useState<string>();

  const type = (typed: string): void => {
    setName(typed);
    setError(undefined);
  };
  const ask = (): void => {
    const room = checkEdit(weddingId, addMoments([newMoment(newId(), text.newMoment)]));
    if (room.ok) setAsking(true);
    else showToast(room.message, 'warning');
  };
  const finish = (): void => {
    type('');
    setAsking(false);
  };
  const save = (): void => {
    if (!momentNameSchema.safeParse(name).success) return setError(commonText.nameRule(LIMITS.momentName));
    const moment = newMoment(newId(), name);
    const result = editWedding(weddingId, addMoments([moment]));
    if (!result.ok) return setError(result.message);
    finish();
    onAdded(moment);
  };

  return (
    <>
      <Button variant="quiet" icon="add" label={text.addMoment} onPress={ask} />
      <Sheet visible={asking} title={text.newMoment} onClose={() => setAsking(false)}>
        <Field
          autoFocus
          label={commonText.momentName}
          placeholder={text.namePlaceholder}
          value={name}
          error={error}
          onChangeText={type}
          returnKeyType="done"
          onSubmitEditing={save}
        />
        <ButtonRow>
          <Button variant="quiet" label={commonText.cancel} onPress={finish} />
          <Button label={commonText.save} onPress={save} />
        </ButtonRow>
      </Sheet>
    </>
  );
}
