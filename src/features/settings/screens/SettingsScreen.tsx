import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { settingsText as text } from '../../../i18n/settings';
import { purchaseText } from '../../../i18n/purchase';
import { Row, Screen } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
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
      <View style={styles.group}>
        <Row
          icon="hand-left"
          label={text.askBeforeFading}
          detail={asks ? text.askBeforeFadingOn : text.askBeforeFadingOff}
          toggle={{ value: asks, onChange: (askBeforeFading) => updateSettings({ askBeforeFading }) }}
        />
      </View>
      <View style={styles.group}>
        <Row icon="time" tone="success" label={text.backups} onPress={() => navigate('Backups')} />
        <Row icon="server" tone="info" label={text.storage} onPress={() => navigate('Storage')} />
        <Row
          icon="notifications"
          tone="warning"
          label={text.reminders}
          onPress={() => navigate('Reminders')}
        />
        <SyncRows />
      </View>
      <View style={styles.group}>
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
      </View>
      <View style={styles.group}>
        <Row icon="play-circle" tone="info" label={text.tutorials} onPress={() => navigate('Tutorials')} />
        <Row icon="sparkles" label={text.demo} onPress={openDemo} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs } });
