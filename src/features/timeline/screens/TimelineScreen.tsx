import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useDeferredValue, type ReactElement } from 'react';
import { timelineText as text } from '../../../i18n/timeline';
import { Button, EmptyState, Screen } from '../../../shared/components';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';
import { WeddingOverview } from '../components/WeddingOverview';

export function TimelineScreen(): ReactElement {
  const { navigate } = useNavigation();
  const latest = useActiveWedding();
  // While an editor covers this screen, defer its render so that the editor responds first.
  const deferred = useDeferredValue(latest);
  const wedding = useIsFocused() ? latest : deferred;
  if (wedding) return <WeddingOverview key={wedding.id} wedding={wedding} />;
  return (
    <Screen title={text.title}>
      <EmptyState icon="heart-outline" {...text.noWedding}>
        <Button label={text.openWeddings} onPress={() => navigate('Weddings')} />
      </EmptyState>
    </Screen>
  );
}
