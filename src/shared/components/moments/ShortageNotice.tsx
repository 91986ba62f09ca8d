import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Moment } from '../../../domain/wedding/schemas';
import { dayText } from '../../../i18n/day';
import type { Shortage } from '../../../playback/schedule';
import { Button } from '../buttons/Button';
import { ButtonRow } from '../buttons/ButtonRow';
import { Notice } from '../feedback/Notice';

const text = dayText.shortage;

interface Props {
  shortage: Shortage;
  /** Left out for a read-only wedding, which is offered no fix. */
  onRepeat?: (moment: Moment) => void;
}

export function ShortageNotice({ shortage, onRepeat }: Props): ReactElement {
  const { navigate } = useNavigation();
  const { moment } = shortage;
  return (
    <Notice tone="warning" title={text.title(moment.name, shortage)} message={text.message(shortage)}>
      {onRepeat && (
        <ButtonRow>
          <Button variant="quiet" icon="repeat" label={text.repeat} onPress={() => onRepeat(moment)} />
          <Button
            variant="quiet"
            icon="add"
            label={text.addTracks}
            onPress={() => navigate('AddTracks', { weddingId: moment.weddingId, momentId: moment.id })}
          />
        </ButtonRow>
      )}
    </Notice>
  );
}
