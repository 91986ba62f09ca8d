import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Wedding } from '../../../domain/wedding/schemas';
import { timelineText as text } from '../../../i18n/timeline';
import { barButton, Button } from '../../../shared/components';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';

export function DayActions({ wedding }: { wedding: Wedding }): ReactElement {
  const { navigate } = useNavigation();
  // A small phone makes do with the tab bar's Go Live, just below.
  const hasRoom = !useIsNarrow();
  return (
    <>
      <Button
        variant="quiet"
        label={text.rehearse}
        disabled={wedding.moments.every(({ tracks }) => tracks.length === 0)}
        onPress={() => navigate('Rehearsal', { weddingId: wedding.id })}
        style={barButton}
      />
      {hasRoom && <Button label={text.goLive} onPress={() => navigate('GoLive')} style={barButton} />}
    </>
  );
}
