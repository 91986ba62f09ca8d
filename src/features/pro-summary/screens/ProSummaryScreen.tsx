import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function ProSummaryScreen(): ReactElement {
  return <Screen title="ProSummary" back />;
}
