import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { syncText as text } from '../../../i18n/sync';
import { Button, Notice, Row } from '../../../shared/components';
import { startAgain } from '../../../stores/sync/syncActions';
import { useSyncProgress, useSyncStatus } from '../../../stores/sync/syncState';
import { syncNow } from '../../../stores/sync/watchSync';
import { describeFailure, describeProblem } from '../describeProblem';
import { useOtherDevices } from '../hooks/useOtherDevices';

export function SyncSummary(): ReactElement {
  const status = useSyncStatus();
  const problem = useSyncProgress((progress) => progress.problem);
  const { count, recount } = useOtherDevices();
  const isUnknown = problem?.code === 'unknown_install';
  const { mutate, isPending, error } = useMutation({ mutationFn: isUnknown ? startAgain : syncNow });
  useEffect(() => {
    if (status === 'upToDate' && !isPending) void recount();
  }, [status, isPending, recount]);

  const retryLabel = isUnknown ? text.startAgain : text.tryAgain;
  const devices = count ? text.pairedWith(count) : text.alone;
  return (
    <>
      {problem ? (
        <Notice
          tone="warning"
          title={text.status.paused}
          message={error ? describeFailure(error) : describeProblem(problem)}
        />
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
        busy={isPending}
        onPress={() => mutate()}
      />
    </>
  );
}
