import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function BackupsScreen(): ReactElement {
  return <Screen title="Backups" back />;
}
