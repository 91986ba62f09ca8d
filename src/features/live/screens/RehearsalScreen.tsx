import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../../navigation/routes';
import { startRehearsal } from '../../../stores/live/liveStore';
import { getWedding } from '../../../stores/weddings/weddingsStore';
import { LiveOrElsewhere } from '../components/LiveOrElsewhere';

export function RehearsalScreen({ route }: ScreenProps<'Rehearsal'>): ReactElement {
  const { weddingId, momentId } = route.params;
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const wedding = getWedding(weddingId);
    const index = wedding?.moments.findIndex(({ id }) => id === momentId) ?? 0;
    if (wedding) startRehearsal(wedding, Math.max(0, index));
  }, [weddingId, momentId]);
  return <LiveOrElsewhere onEnded={navigation.goBack} />;
}
