import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { startRehearsal, useLive } from '../../../stores/live/liveStore';
import { getWedding } from '../../../stores/weddings/weddingsStore';
import { LiveDesk } from '../components/LiveDesk';

export function RehearsalScreen({ route }: ScreenProps<'Rehearsal'>): ReactElement | null {
  const { weddingId, momentId } = route.params;
  const navigation = useNavigation();
  const live = useLive((store) => store.live);
  useLayoutEffect(() => {
    const wedding = getWedding(weddingId);
    if (wedding)
      startRehearsal(
        wedding,
        Math.max(
          0,
          wedding.moments.findIndex(({ id }) => id === momentId),
        ),
      );
  }, [weddingId, momentId]);
  useEffect(() => {
    // The first render comes before the rehearsal has started, so the store is asked afresh.
    if (!useLive.getState().live) navigation.goBack();
  }, [live?.session, navigation]);
  return live && <LiveDesk live={live} />;
}
