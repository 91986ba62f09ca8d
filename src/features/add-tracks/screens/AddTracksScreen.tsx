import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function AddTracksScreen(): ReactElement {
  return <Screen title="AddTracks" back />;
}
