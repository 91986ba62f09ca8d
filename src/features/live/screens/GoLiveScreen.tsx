import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { goLiveText } from '../../../i18n/live';
import type { TabParams } from '../../../navigation/routes';
import { AppText, Notice, Sheet } from '../../../shared/components';
import { startLive } from '../../../stores/live/liveStore';
import { recheckReadiness } from '../../../stores/music/readiness';
import { syncClosely } from '../../../stores/sync/watchSync';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';
import { Checklist } from '../components/Checklist';
import { ReadinessSummary } from '../components/ReadinessSummary';
import { StartButtons } from '../components/StartButtons';

export function GoLiveScreen(): ReactElement {
  const navigation = useNavigation();
  const wedding = useActiveWedding();
  useEffect(() => void recheckReadiness(wedding?.id), [wedding?.id]);
  // Other devices' edits arrive while the checklist is read. Starting never waits for them.
  useEffect(() => syncClosely(), []);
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
          <AppText variant="title" role="heading">
            {wedding.name}
          </AppText>
          <ReadinessSummary wedding={wedding} onOpen={() => openTab('Readiness')} />
          <Checklist wedding={wedding} />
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
