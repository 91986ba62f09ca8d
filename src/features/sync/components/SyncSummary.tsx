import { useEffect, type ReactElement } from 'react';
import { syncText as text } from '../../../i18n/sync';
import { Button, Notice, Row } from '../../../shared/components';
import { startAgain } from '../../../stores/sync/syncActions';
import { useSyncProgress, useSyncStatus } from '../../../stores/sync/syncState';
import { syncNow } from '../../../stores/sync/watchSync';
import { describeProblem } from '../describeProblem';
import { useOtherDevices } from '../hooks/useOtherDevices';
import { useRequest } from '../hooks/useRequest';

export function SyncSummary(): ReactElement {
  const status = useSyncStatus();
  const problem = useSyncProgress((progress) => progress.problem);
  const { count, recount } = useOtherDevices();
  const { run, isBusy, failure } = useRequest();
  useEffect(() => {
    if (status === 'upToDate' && !isBusy) void recount();
  }, [status, isBusy, recount]);

  const isUnknown = problem?.code === 'unknown_install';
  const retryLabel = isUnknown ? text.startAgain : text.tryAgain;
  const devices = count ? text.pairedWith(count) : text.alone;
  return (
    <>
      {problem ? (
        <Notice tone="warning" title={text.status.paused} message={failure ?? describeProblem(problem)} />
      ) : (
        <Row
          icon={status === 'upToDate' ? 'cloud-done' : 'sync'}
          tone={status === 'upToDate' ? 'success' : 'info'}
          label={text.status[status]}
          detail={count === undefined ? undefined : devices}
        />
      )}
      <Button
        variant="quiet"
        label={problem ? retryLabel : text.syncNow}
        busy={isBusy}
        onPress={() => void run(isUnknown ? startAgain : syncNow)}
      />
    </>
  );
}
