import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function MomentEditorScreen(): ReactElement {
  return <Screen title="MomentEditor" back />;
}
