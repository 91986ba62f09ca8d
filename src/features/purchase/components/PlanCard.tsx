import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Badge, Card, Icon } from '../../../shared/components';
import { spacing, tones } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';

interface Props {
  name: string;
  terms: string;
  benefits: string[];
  /** Set when the user has this plan. */
  badge?: string;
  children: ReactNode;
}

export function PlanCard({ name, terms, benefits, badge, children }: Props): ReactElement {
  const wide = useIsWide();
  return (
    <Card selected={badge !== undefined} style={[styles.card, wide && styles.fill]}>
      <View>
        <View style={styles.header}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {name}
          </AppText>
          {!!badge && <Badge label={badge} tone="success" icon="checkmark-circle" />}
        </View>
        <AppText variant="detail" tone="neutral">
          {terms}
        </AppText>
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} style={styles.benefit}>
          <Icon name="checkmark" color={tones.accent.text} />
          <AppText style={styles.fill}>{benefit}</AppText>
        </View>
      ))}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  header: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: spacing.xs },
  benefit: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
});
