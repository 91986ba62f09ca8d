import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { purchaseText as text } from '../../../i18n/purchase';
import { AppText, Button, Notice, Screen } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { billing, billingSimulator, type PurchaseOutcome } from '../../../shared/services/billing';
import { showToast } from '../../../shared/services/toast';
import { restorePurchase, useEntitlement } from '../../../stores/billing/entitlementStore';
import { PlanCard } from '../components/PlanCard';
import { ProPlan } from '../components/ProPlan';
import { TestBilling } from '../components/TestBilling';

const TONES = { purchased: 'success', cancelled: 'info', refused: 'error' } as const;

export function PurchaseScreen(): ReactElement {
  const { tier, ownsFullAccess } = useEntitlement();
  const wide = useIsWide();
  const [nextOutcome, setNextOutcome] = useState<PurchaseOutcome>('purchased');

  async function purchase(start: () => Promise<PurchaseOutcome>): Promise<void> {
    billingSimulator.answerNextPurchase(nextOutcome);
    setNextOutcome('purchased');
    const outcome = await start();
    showToast(text.outcomes[outcome], TONES[outcome]);
  }

  const fullBadge = ownsFullAccess ? text.full.owned : text.full.included;
  return (
    <Screen back wide={wide} title={text.title} subtitle={text.yourPlan(text.plans[tier])}>
      <Notice message={text.noPayment} />
      <View style={[styles.plans, wide && styles.sideBySide]}>
        <PlanCard
          name={text.plans.full}
          terms={text.full.terms}
          benefits={text.full.benefits}
          badge={tier === 'free' ? undefined : fullBadge}
        >
          {tier === 'pro' && (
            <AppText variant="label">
              {ownsFullAccess ? text.full.staysAfterPro : text.full.buyBesidePro}
            </AppText>
          )}
          {!ownsFullAccess && (
            <Button label={text.full.buy} onPress={() => void purchase(() => billing.buyFull())} />
          )}
        </PlanCard>
        <ProPlan onStart={(period) => void purchase(() => billing.startPro(period))} />
      </View>
      <Button variant="quiet" label={text.restore} onPress={() => void restorePurchase()} />
      <TestBilling nextOutcome={nextOutcome} onChooseOutcome={setNextOutcome} />
    </Screen>
  );
}

const styles = StyleSheet.create({ plans: { gap: spacing.md }, sideBySide: { flexDirection: 'row' } });
