import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { readinessText as text } from '../../../i18n/readiness';
import { Button, EmptyState, Screen } from '../../../shared/components';
import { useActiveWedding } from '../../../stores/weddings/weddingsStore';
import { WeddingReadiness } from '../components/WeddingReadiness';

export function ReadinessScreen(): ReactElement {
  const { navigate } = useNavigation();
  const wedding = useActiveWedding();
  return (
    <Screen title={text.title} subtitle={wedding?.name} scroll={!wedding}>
      {wedding ? (
        <WeddingReadiness key={wedding.id} wedding={wedding} />
      ) : (
        <EmptyState icon="shield-outline" {...text.noWedding}>
          <Button label={text.openWeddings} onPress={() => navigate('Weddings')} />
        </EmptyState>
      )}
    </Screen>
  );
}
