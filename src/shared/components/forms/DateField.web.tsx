import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonText } from '../../../i18n/common';
import { colors, spacing } from '../../constants';
import { AppText } from '../display/AppText';
import type { DateFieldProps } from './DateFieldProps';
import { FieldFrame, inputStyle, invalidStyle } from './FieldFrame';

export function DateField({ value, onChange, ...words }: DateFieldProps): ReactElement {
  // A half-typed date reads as empty. Pass it on as '', which no schema accepts, rather than as no date.
  const report = ({ target }: { target: HTMLInputElement }): void =>
    onChange(target.validity.badInput ? '' : target.value || null);
  const [isFocused, setIsFocused] = useState(false);
  // WebKit draws today's date in an empty field.
  const isCovered = value === null && !isFocused;
  return (
    <FieldFrame {...words}>
      <View style={styles.frame}>
        <input
          type="date"
          max="9999-12-31"
          aria-label={words.label}
          aria-invalid={!!words.error}
          value={value ?? ''}
          onChange={report}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false);
            report(event);
          }}
          style={{
            ...inputStyle,
            ...(words.error && invalidStyle),
            borderStyle: 'solid',
            boxSizing: 'border-box',
            colorScheme: 'dark',
            fontFamily: 'system-ui, sans-serif',
            width: '100%',
          }}
        />
        {isCovered && (
          <AppText aria-hidden tone="neutral" style={styles.prompt}>
            {commonText.chooseDate}
          </AppText>
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  prompt: {
    position: 'absolute',
    left: spacing.md,
    minWidth: '60%',
    backgroundColor: colors.input,
    pointerEvents: 'none',
  },
});
