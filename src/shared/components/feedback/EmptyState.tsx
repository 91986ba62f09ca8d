import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, spacing, tones } from '../../constants';
import { AppText } from '../display/AppText';
import { Card } from '../layout/Card';
import { Icon, type IconName } from '../display/Icon';

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  /** Shows a spinner in place of the icon. */
  loading?: boolean;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  icon = 'musical-notes-outline',
  loading,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.halo}>
        {loading ? (
          <ActivityIndicator size="large" color={tones.accent.text} aria-label={title} />
        ) : (
          <Icon name={icon} size={32} color={tones.accent.text} />
        )}
      </View>
      <AppText variant="heading" centered>
        {title}
      </AppText>
      {!!hint && (
        <AppText tone="neutral" centered style={styles.measure}>
          {hint}
        </AppText>
      )}
      {!!children && <View style={[styles.actions, styles.measure]}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xxl, borderRadius: radii.xl },
  halo: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: tones.accent.tint,
  },
  measure: { maxWidth: 380 },
  actions: { width: '100%', gap: spacing.sm, marginTop: spacing.xs },
});
