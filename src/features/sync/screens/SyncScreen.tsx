import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function SyncScreen(): ReactElement {
  return <Screen title="Sync" back />;
}
