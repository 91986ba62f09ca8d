import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { timelineText } from '../../../i18n/timeline';
import { Row } from '../../../shared/components';
import { useTimelineActions } from '../hooks/useTimelineActions';

const text = timelineText.share;

export function ShareOptions({ weddingId }: { weddingId: string }): ReactElement {
  const { navigate } = useNavigation();
  const { showSheet } = useTimelineActions();
  const open = (screen: 'SendWedding' | 'RunningOrderSheet'): void => {
    showSheet(null);
    navigate(screen, { weddingId });
  };
  return (
    <>
      <Row icon="musical-notes" {...text.send} onPress={() => open('SendWedding')} />
      <Row icon="document-text" tone="info" {...text.sheet} onPress={() => open('RunningOrderSheet')} />
    </>
  );
}
