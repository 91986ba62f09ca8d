import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { LiveOrElsewhere } from '../components/LiveOrElsewhere';

export function LiveScreen(): ReactElement {
  const navigation = useNavigation();
  const leave = useCallback(
    () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Timeline' })),
    [navigation],
  );
  return <LiveOrElsewhere onEnded={leave} />;
}
