import { useState, type ReactElement, type ReactNode } from 'react';
import { LIMITS } from '../../../domain/wedding/limits';
import { momentNameSchema } from '../../../domain/wedding/schemas';
import { commonText } from '../../../i18n/common';
import { timelineText as text } from '../../../i18n/timeline';
import { Button, ButtonRow, Field } from '../../../shared/components';
import type { EditResult } from '../../../stores/weddings/weddingEdits';

interface Props {
  typed: string;
  onType: (typed: string) => void;
  onSave: (name: string) => EditResult;
  /** After a save, and on Cancel. */
  onFinish: () => void;
  /** More of the form, under the name. */
  children?: ReactNode;
}

export function MomentNameForm({ typed, onType, onSave, onFinish, children }: Props): ReactElement {
  const [refused, setRefused] = useState<{ typed: string; message: string }>();
  const save = (): void => {
    const name = momentNameSchema.safeParse(typed).data;
    const result = name
      ? onSave(name)
      : ({ ok: false, message: commonText.nameRule(LIMITS.momentName) } as const);
    if (result.ok) onFinish();
    else setRefused({ typed, message: result.message });
  };
  return (
    <>
      <Field
        autoFocus
        selectTextOnFocus
        label={commonText.momentName}
        placeholder={text.namePlaceholder}
        value={typed}
        maxLength={LIMITS.momentName}
        error={refused?.typed === typed ? refused.message : undefined}
        onChangeText={onType}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      {children}
      <ButtonRow>
        <Button variant="quiet" label={commonText.cancel} onPress={onFinish} />
        <Button label={commonText.save} onPress={save} />
      </ButtonRow>
    </>
  );
}
