import { useState, type ReactElement } from 'react';
import { syncText as text } from '../../../i18n/sync';
import { Notice } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { removeFromServer } from '../../../stores/sync/syncActions';
import { ConfirmedRequest } from './ConfirmedRequest';

export function RemoveFromServer(): ReactElement {
  const [isWarned, setIsWarned] = useState(false);

  async function remove(): Promise<void> {
    if (await removeFromServer({ force: isWarned })) showToast(text.removed, 'success');
    else setIsWarned(true);
  }

  return (
    <>
      {isWarned && <Notice tone="warning" {...text.notRemoved} />}
      <ConfirmedRequest text={isWarned ? text.removeAnyway : text.remove} request={remove} />
    </>
  );
}
