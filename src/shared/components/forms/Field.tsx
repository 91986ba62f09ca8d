import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { FieldFrame, inputColors, inputStyle, invalidStyle, type FieldLabels } from './FieldFrame';

export function Field({ label, hint, error, style, ...input }: FieldLabels & TextInputProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={!!error}
        {...inputColors}
        {...input}
        style={[inputStyle, !!error && invalidStyle, style]}
      />
    </FieldFrame>
  );
}
