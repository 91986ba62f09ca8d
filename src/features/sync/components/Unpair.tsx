import type { ReactElement } from 'react';
import { syncText } from '../../../i18n/sync';
import { leaveGroup } from '../../../stores/sync/syncActions';
import { useOtherDevices } from '../hooks/useOtherDevices';
import { ConfirmedRequest } from './ConfirmedRequest';

export function Unpair(): ReactElement | null {
  const { count, recount } = useOtherDevices();
  return count ? <ConfirmedRequest text={syncText.leave} request={() => leaveGroup().then(recount)} /> : null;
}
