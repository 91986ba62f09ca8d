import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Wedding } from '../../../domain/wedding/schemas';
import { timelineText as text } from '../../../i18n/timeline';
import { barButton, Button } from '../../../shared/components';
import { sizes } from '../../../shared/constants';

export function DayActions({ wedding }: { wedding: Wedding }): ReactElement {
  const { navigate } = useNavigation();
  // The tab bar's Go Live is just below.
  const hasRoom = useWindowDimensions().width >= sizes.phone;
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
