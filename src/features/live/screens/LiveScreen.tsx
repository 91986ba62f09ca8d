import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function LiveScreen(): ReactElement {
  return <Screen title="Live" back />;
}
