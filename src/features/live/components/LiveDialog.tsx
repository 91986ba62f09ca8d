import type { ReactElement } from 'react';
import { liveText } from '../../../i18n/live';
import { Dialog, Sheet } from '../../../shared/components';
import type { Live } from '../../../stores/live/liveStore';
import { confirmPress } from '../utils/haptics';
import { dialogWords } from '../utils/liveWords';
import { RunningOrder } from './RunningOrder';

export function LiveDialog({ live }: { live: Live }): ReactElement | null {
  const { wedding, session, state } = live;
  if (!state.dialog) return null;
  if (state.dialog === 'runningOrder') {
    return (
      <Sheet title={liveText.runningOrder.title} onClose={() => session.cancel()}>
        <RunningOrder live={live} hasExcerpts={state.isRehearsal} />
      </Sheet>
    );
  }
  return (
    <Dialog
      large
      {...dialogWords(state.dialog, wedding.moments, state)}
      onCancel={() => session.cancel()}
      onConfirm={() => {
        session.confirm();
        confirmPress();
      }}
    />
  );
}
