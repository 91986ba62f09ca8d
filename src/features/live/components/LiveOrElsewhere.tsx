import { useEffect, type ReactElement } from 'react';
import { commonText } from '../../../i18n/common';
import { liveText } from '../../../i18n/live';
import { Button, EmptyState, Screen } from '../../../shared/components';
import { closeLive, takeOverLive, useLive } from '../../../stores/live/liveStore';
import { useIsLive } from '../../../stores/liveGate';
import { LiveDesk } from './LiveDesk';

const text = liveText.elsewhere;

/** The open session, or the notice that another browser tab has Live Mode. */
export function LiveOrElsewhere({ onEnded }: { onEnded: () => void }): ReactElement | null {
  const { live, isElsewhere } = useLive();
  const isLive = useIsLive();
  useEffect(() => {
    // A rehearsal starts after the first render, so `isLive` may be stale here.
    if (!useIsLive.getState()) onEnded();
  }, [isLive, onEnded]);
  if (!isElsewhere) return live && <LiveDesk live={live} />;
  return (
    <Screen title={commonText.appName}>
      <EmptyState icon="browsers-outline" title={text.title} hint={text.hint}>
        <Button large label={text.takeOver} onPress={() => void takeOverLive()} />
        <Button variant="quiet" label={text.leave} onPress={closeLive} />
      </EmptyState>
    </Screen>
  );
}
