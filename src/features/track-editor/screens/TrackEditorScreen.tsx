import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function TrackEditorScreen(): ReactElement {
  return <Screen title="TrackEditor" back />;
}
