import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function PurchaseScreen(): ReactElement {
  return <Screen title="Purchase" back />;
}
