import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { goLiveText } from '../../../i18n/live';
import { settingsText } from '../../../i18n/settings';
import type { TabParams } from '../../../navigation/routes';
import { AppText, Notice, Row, Sheet } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import { startLive } from '../../../stores/live/liveStore';
import { recheckReadiness } from '../../../stores/music/readiness';
import { updateSettings, useSettings } from '../../../stores/persistence/settingsStore';
import { startFastPolling } from '../../../stores/sync/watchSync';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';
import { Checklist, SoundCheck } from '../components/Checklist';
import { ReadinessSummary } from '../components/ReadinessSummary';
import { StartButtons } from '../components/StartButtons';

export function GoLiveScreen(): ReactElement {
  const navigation = useNavigation();
  const wedding = useActiveWedding();
  const asks = useSettings((settings) => settings.askBeforeFading);
  useEffect(() => void recheckReadiness(wedding?.id), [wedding?.id]);
  // Sync more often here, to catch last edits from other devices. Starting never waits for them.
  useEffect(() => startFastPolling(), []);
  const openTab = (screen: keyof TabParams): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  const start = wedding && (
    <StartButtons
      wedding={wedding}
      onStart={(from) => {
        startLive(wedding, from);
        navigation.dispatch(StackActions.replace('Live'));
      }}
    />
  );
  return (
    <Sheet inline title={goLiveText.title} onClose={() => navigation.goBack()} footer={start}>
      {wedding ? (
        <>
          <View style={styles.top}>
            <AppText variant="title" role="heading" style={styles.name}>
              {wedding.name}
            </AppText>
            <SoundCheck wedding={wedding} />
          </View>
          <ReadinessSummary wedding={wedding} onOpen={() => openTab('Readiness')} />
          <Row
            label={settingsText.askBeforeFading}
            detail={asks ? settingsText.askBeforeFadingOn : settingsText.askBeforeFadingOff}
            toggle={{ value: asks, onChange: (askBeforeFading) => updateSettings({ askBeforeFading }) }}
          />
          <Checklist />
        </>
      ) : (
        <Notice
          message={goLiveText.noWedding}
          action={{ label: goLiveText.openWeddings, onPress: () => openTab('Weddings') }}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  top: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: { maxWidth: '100%' },
});
