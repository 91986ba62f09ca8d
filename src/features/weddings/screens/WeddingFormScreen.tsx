import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function WeddingFormScreen(): ReactElement {
  return <Screen title="WeddingForm" back />;
}
