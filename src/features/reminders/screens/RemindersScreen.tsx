import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function RemindersScreen(): ReactElement {
  return <Screen title="Reminders" back />;
}
