import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, inputColors, inputLook, invalidLook, type FieldWords } from './FieldFrame';

export function Field({ label, hint, error, style, ...input }: FieldWords & TextInputProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        {...inputColors}
        {...input}
        style={[inputLook, !!error && invalidLook, style]}
      />
    </FieldFrame>
  );
}
