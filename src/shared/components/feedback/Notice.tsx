import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { AppText } from '../display/AppText';
import { Button } from '../buttons/Button';
import { Icon } from '../display/Icon';

const ICONS = {
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
} as const;

interface Props {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  action?: { label: string; onPress: () => void };
  /** Controls, where one action is not enough. */
  children?: ReactNode;
}

export function Notice({ message, title, tone = 'info', action, children }: Props): ReactElement {
  const { tint, border, text } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: tint, borderColor: border }]}>
      <View accessible role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" style={styles.line}>
        <Icon name={ICONS[tone]} color={text} />
        <View style={styles.words}>
          {!!title && <AppText variant="label">{title}</AppText>}
          <AppText style={styles.message}>{message}</AppText>
        </View>
      </View>
      {action && <Button variant="quiet" {...action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.md, borderRadius: radii.md, borderWidth: 1 },
  line: { flexDirection: 'row', gap: spacing.sm },
  words: { flex: 1, gap: 2 },
  message: { fontSize: 14, lineHeight: 20 },
});
