import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function TimelineScreen(): ReactElement {
  return <Screen title="Timeline" />;
}
