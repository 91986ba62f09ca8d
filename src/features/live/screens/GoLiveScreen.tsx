import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { goLiveText } from '../../../i18n/live';
import type { TabParams } from '../../../navigation/routes';
import { Button, Notice, Sheet } from '../../../shared/components';
import { canFade } from '../../../music/output/canFade';
import { startLive } from '../../../stores/live/liveStore';
import { recheckReadiness } from '../../../stores/music/readiness';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';
import { Checklist } from '../components/Checklist';
import { ReadinessSummary } from '../components/ReadinessSummary';

export function GoLiveScreen(): ReactElement {
  const navigation = useNavigation();
  const wedding = useActiveWedding();
  useEffect(() => void recheckReadiness(wedding?.id), [wedding?.id]);
  const openTab = (screen: keyof TabParams): void =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  const start = wedding && (
    <Button
      large
      icon="play"
      label={goLiveText.start}
      onPress={() => {
        startLive(wedding);
        navigation.dispatch(StackActions.replace('Live'));
      }}
    />
  );
  return (
    <Sheet inline title={goLiveText.title} onClose={() => navigation.goBack()} footer={start}>
      {wedding ? (
        <>
          {!canFade() && (
            <Notice tone="error" title={goLiveText.cannotFadeTitle} message={goLiveText.cannotFade} />
          )}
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
