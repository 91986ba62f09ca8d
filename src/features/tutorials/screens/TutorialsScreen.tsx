import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import seconds from '../../../../assets/tutorials/seconds.json';
import { tutorialsText as text, type TutorialId } from '../../../i18n/tutorials';
import { Row, Screen } from '../../../shared/components';

export function TutorialsScreen(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Screen title={text.title} back>
      {(Object.keys(text.tutorials) as TutorialId[]).map((id) => (
        <Row
          key={id}
          icon="play"
          label={text.tutorials[id].title}
          detail={text.tutorials[id].about}
          value={text.length(seconds[id])}
          onPress={() => navigate('Tutorial', { id })}
        />
      ))}
    </Screen>
  );
}
