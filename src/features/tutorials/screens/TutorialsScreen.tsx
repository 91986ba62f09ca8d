import type { ReactElement } from 'react';
import { Screen } from '../../../shared/components';

export function TutorialsScreen(): ReactElement {
  return <Screen title="Tutorials" back />;
}
