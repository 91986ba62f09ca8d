import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Wedding } from '../../../domain/wedding/schemas';
import { timelineText as text } from '../../../i18n/timeline';
import { barButton, Button } from '../../../shared/components';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { useIsShort } from '../../../shared/hooks/useIsShort';
import { useIsWide } from '../../../shared/hooks/useIsWide';

export function DayActions({ wedding }: { wedding: Wedding }): ReactElement {
  const { navigate } = useNavigation();
  const [isNarrow, isShort, isWide] = [useIsNarrow(), useIsShort(), useIsWide()];
  // A small phone has no room for Go Live here, and the tab bar has it just below.
  const hasRoom = isShort ? isWide : !isNarrow;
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
