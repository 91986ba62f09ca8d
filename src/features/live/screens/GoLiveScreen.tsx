import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function GoLiveScreen(): ReactElement {
  return <Screen title="GoLive" back />;
}
