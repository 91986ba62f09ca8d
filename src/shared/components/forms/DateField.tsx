import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { calendarDay } from '../../../domain/reminders/attention';
import { commonText } from '../../../i18n/common';
import { colors, spacing } from '../../constants';
import { formatDay } from '../../utils/formatDay';
import { AppText } from '../display/AppText';
import type { DateFieldProps } from './DateFieldProps';
import { FieldFrame, inputStyle } from './FieldFrame';
import { Icon } from '../display/Icon';
import { IconButton } from '../buttons/IconButton';
import { Touchable } from '../buttons/Touchable';

export function DateField({ value, onChange, ...words }: DateFieldProps): ReactElement {
  const [picking, setPicking] = useState(false);
  const day = value ? parseISO(value) : null;
  const shown = value ? formatDay(value) : commonText.chooseDate;
  const picker = {
    mode: 'date',
    value: day ?? new Date(),
    onValueChange: (_event: unknown, picked: Date) => onChange(calendarDay(picked)),
  } as const;
  const togglePicker = (): void => {
    Keyboard.dismiss();
    // Opened by a call on Android, where the component would reset to `value` on every render.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(picker);
    else setPicking(!picking);
  };
  return (
    <FieldFrame {...words}>
      <View style={styles.line}>
        <Touchable
          aria-label={words.label}
          aria-valuetext={shown}
          onPress={togglePicker}
          style={[inputStyle, styles.line, styles.grow]}
        >
          <Icon name="calendar-outline" />
          <AppText tone={day ? undefined : 'neutral'} style={styles.grow}>
            {shown}
          </AppText>
        </Touchable>
        {day && <IconButton icon="close" label={commonText.clearDate} onPress={() => onChange(null)} />}
      </View>
      {picking && (
        <DateTimePicker
          testID="date-picker"
          {...picker}
          display="inline"
          themeVariant="dark"
          accentColor={colors.accent}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  grow: { flex: 1 },
});
