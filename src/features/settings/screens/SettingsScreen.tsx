import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
