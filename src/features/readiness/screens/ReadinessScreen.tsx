import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function ReadinessScreen(): ReactElement {
  return <Screen title="Readiness" />;
}
