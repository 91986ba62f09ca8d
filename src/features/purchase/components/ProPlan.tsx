import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import type { Entitlement } from '../../../domain/wedding/schemas';
import type { ProPeriod } from '../../../domain/tiers/subscription';
import { purchaseText } from '../../../i18n/purchase';
import { AppText, Button, ButtonRow } from '../../../shared/components';
import { useEntitlement } from '../../../stores/billing/entitlementStore';
import { PlanCard } from './PlanCard';

const PERIODS: ProPeriod[] = ['monthly', 'yearly'];
const text = purchaseText.pro;

function describeSubscription({ tier, proExpiresAt, renewal }: Entitlement): string | null {
  if (proExpiresAt === null) return null;
  const day = format(proExpiresAt, 'd MMMM yyyy');
  if (tier !== 'pro') return text.ended(day);
  return renewal ? text.renews(renewal, day) : text.ends(day);
}

export function ProPlan({ onStart }: { onStart: (period: ProPeriod) => void }): ReactElement {
  const entitlement = useEntitlement();
  const isActive = entitlement.tier === 'pro';
  const status = describeSubscription(entitlement);
  return (
    <PlanCard
      name={purchaseText.plans.pro}
      terms={text.terms(!entitlement.trialUsed)}
      benefits={text.benefits}
      badge={isActive ? text.active : undefined}
    >
      {!!status && <AppText variant="label">{status}</AppText>}
      <ButtonRow>
        {PERIODS.map((period) => (
          <Button
            key={period}
            variant="quiet"
            label={(isActive ? text.change : text.start)[period]}
            disabled={entitlement.renewal === period}
            onPress={() => onStart(period)}
          />
        ))}
      </ButtonRow>
    </PlanCard>
  );
}
