import type { ReactElement } from 'react';
import type { DateFieldProps } from './DateFieldProps';
import { FieldFrame, inputLook, invalidLook } from './FieldFrame';

export function DateField({ value, onChange, ...words }: DateFieldProps): ReactElement {
  // A half-typed date reads as empty. Pass it on as '', which no schema accepts, rather than as no date.
  const report = ({ target }: { target: HTMLInputElement }): void =>
    onChange(target.validity.badInput ? '' : target.value || null);
  return (
    <FieldFrame {...words}>
      <input
        type="date"
        max="9999-12-31"
        aria-label={words.label}
        aria-invalid={!!words.error}
        value={value ?? ''}
        onChange={report}
        onBlur={report}
        style={{
          ...inputLook,
          ...(words.error && invalidLook),
          borderStyle: 'solid',
          boxSizing: 'border-box',
          colorScheme: 'dark',
          fontFamily: 'system-ui, sans-serif',
          width: '100%',
        }}
      />
    </FieldFrame>
  );
}
