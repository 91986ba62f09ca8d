import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SUMMARY_MONTHS } from '../../../domain/reminders/attention';
import { proSummaryText as text } from '../../../i18n/proSummary';
import { remindersText } from '../../../i18n/reminders';
import { Button, EmptyState, Screen } from '../../../shared/components';
import { useTier } from '../../../stores/billing/entitlementStore';
import { AttentionList } from '../components/AttentionList';

export function ProSummaryScreen(): ReactElement {
  const navigation = useNavigation();
  const isPro = useTier() === 'pro';
  // Left mounted behind another tab, the list would go through every wedding on each edit.
  const isShown = useIsFocused();
  return (
    <Screen back title={text.title} subtitle={text.span(SUMMARY_MONTHS)} scroll={!isPro}>
      {isPro && isShown && <AttentionList />}
      {!isPro && (
        <EmptyState icon="briefcase-outline" title={text.locked} hint={text.lockedHint}>
          <Button label={remindersText.seePlans} onPress={() => navigation.navigate('Purchase')} />
        </EmptyState>
      )}
    </Screen>
  );
}
