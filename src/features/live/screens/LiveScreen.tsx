import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { commonText } from '../../../i18n/common';
import { liveText } from '../../../i18n/live';
import { Button, EmptyState, Screen } from '../../../shared/components';
import { closeLive, takeOverLive, useLive } from '../../../stores/live/liveStore';
import { LiveDesk } from '../components/LiveDesk';

function Elsewhere(): ReactElement {
  const text = liveText.elsewhere;
  return (
    <Screen title={commonText.appName}>
      <EmptyState icon="browsers-outline" title={text.title} hint={text.hint}>
        <Button large label={text.takeOver} onPress={() => void takeOverLive()} />
        <Button variant="quiet" label={text.leave} onPress={closeLive} />
      </EmptyState>
    </Screen>
  );
}

export function LiveScreen(): ReactElement | null {
  const navigation = useNavigation();
  const { live, isElsewhere } = useLive();
  const hasEnded = !live && !isElsewhere;
  useEffect(() => {
    if (hasEnded) navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Timeline' }));
  }, [hasEnded, navigation]);
  return isElsewhere ? <Elsewhere /> : live && <LiveDesk live={live} />;
}
