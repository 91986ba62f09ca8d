import { useState, type ReactElement } from 'react';
import { syncText } from '../../../i18n/sync';
import { Button, Dialog, Notice } from '../../../shared/components';
import { leaveGroup } from '../../../stores/sync/syncActions';
import { useOtherDevices } from '../hooks/useOtherDevices';
import { useRequest } from '../hooks/useRequest';

const { button, ...question } = syncText.leave;

export function Unpair(): ReactElement | null {
  const [isAsking, setIsAsking] = useState(false);
  const { count, recount } = useOtherDevices();
  const { run, isBusy, failure } = useRequest();
  if (!count) return null;

  function leave(): void {
    setIsAsking(false);
    void run(() => leaveGroup().then(recount));
  }

  return (
    <>
      {failure && <Notice tone="error" message={failure} />}
      <Button variant="destructive" label={button} busy={isBusy} onPress={() => setIsAsking(true)} />
      <Dialog
        destructive
        visible={isAsking}
        {...question}
        onConfirm={leave}
        onCancel={() => setIsAsking(false)}
      />
    </>
  );
}
