import type { ReactElement } from 'react';
import { addTracksText } from '../../../i18n/addTracks';
import { EmptyState } from '../../../shared/components';
import type { TabProps } from '../types';

export function OriginalsTab(_props: TabProps): ReactElement {
  return <EmptyState title={addTracksText.tabs.originals} />;
}
