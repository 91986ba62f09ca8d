import type { ReactElement } from 'react';
import { LIMITS } from '../../../domain/wedding/limits';
import { trackEditorText } from '../../../i18n/trackEditor';
import { AppText, Button, Card, Field } from '../../../shared/components';
import { invalidStyle } from '../../../shared/components/forms/FieldFrame';
import type { TrackDraft } from '../hooks/useTrackDraft';
import { namesFromFile } from '../utils/namesFromFile';

const text = trackEditorText.names;

export function NamesCard({ draft, disabled }: { draft: TrackDraft; disabled: boolean }): ReactElement {
  const { title, artist, fileName } = draft.track;
  const field = { maxLength: LIMITS.trackText, readOnly: disabled, returnKeyType: 'done' } as const;
  return (
    <Card>
      <Field
        {...field}
        label={text.title}
        value={title}
        aria-invalid={draft.lacksTitle}
        placeholder={text.titlePrompt}
        onChangeText={draft.typeTitle}
        onBlur={draft.stopTyping}
        style={draft.lacksTitle && invalidStyle}
      />
      <Field
        {...field}
        label={text.artist}
        value={artist}
        onChangeText={(typed) => draft.set({ artist: typed })}
      />
      {!!fileName && (
        <>
          <AppText variant="detail" tone="neutral">
            {text.file(fileName)}
          </AppText>
          <Button
            variant="quiet"
            label={text.useFile}
            disabled={disabled}
            onPress={() => draft.set(namesFromFile(fileName))}
          />
        </>
      )}
    </Card>
  );
}
