import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function WelcomeScreen(): ReactElement {
  return <Screen title="Welcome" />;
}
