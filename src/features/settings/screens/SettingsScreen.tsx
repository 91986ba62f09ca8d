import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { settingsText as text } from '../../../i18n/settings';
import { purchaseText } from '../../../i18n/purchase';
import { Row, Screen, Section } from '../../../shared/components';
import { restorePurchase, useTier } from '../../../stores/billing/entitlementStore';
import { updateSettings, useSettings } from '../../../stores/persistence/settingsStore';
import { startDemo } from '../../../stores/weddings/demo';
import { SyncRows } from '../components/SyncRows';

export function SettingsScreen(): ReactElement {
  const { navigate } = useNavigation();
  const asks = useSettings((settings) => settings.askBeforeFading);
  const tier = useTier();
  const openDemo = (): void => {
    startDemo();
    navigate('Timeline', { screen: 'TimelineHome', pop: true });
  };
  return (
    <Screen title={text.title}>
      <Section title={text.sections.live}>
        <Row
          icon="hand-left"
          label={text.askBeforeFading}
          detail={asks ? text.askBeforeFadingOn : text.askBeforeFadingOff}
          toggle={{ value: asks, onChange: (askBeforeFading) => updateSettings({ askBeforeFading }) }}
        />
      </Section>
      <Section title={text.sections.weddings}>
        <Row icon="time" tone="success" {...text.backups} onPress={() => navigate('Backups')} />
        <Row icon="server" tone="info" {...text.storage} onPress={() => navigate('Storage')} />
        <Row icon="notifications" tone="warning" {...text.reminders} onPress={() => navigate('Reminders')} />
        <SyncRows />
      </Section>
      <Section title={text.sections.plan}>
        <Row
          icon="diamond"
          label={text.purchase}
          value={text.tiers[tier]}
          onPress={() => navigate('Purchase')}
        />
        <Row
          icon="refresh"
          label={purchaseText.restore}
          chevron={false}
          onPress={() => void restorePurchase()}
        />
      </Section>
      <Section title={text.sections.help}>
        <Row icon="play-circle" tone="info" {...text.tutorials} onPress={() => navigate('Tutorials')} />
        <Row icon="sparkles" {...text.demo} onPress={openDemo} />
      </Section>
    </Screen>
  );
}
