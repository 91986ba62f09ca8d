import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function WeddingsScreen(): ReactElement {
  return <Screen title="Weddings" />;
}
