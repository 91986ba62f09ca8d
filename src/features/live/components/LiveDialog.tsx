import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { liveText } from '../../../i18n/live';
import { Dialog, Sheet } from '../../../shared/components';
import { spacing } from '../../../shared/constants';
import type { Live } from '../../../stores/live/liveStore';
import { confirmPress } from '../utils/haptics';
import { dialogWords } from '../utils/dialogWords';
import { IgnoredPress } from './IgnoredPress';
import { RunningOrder } from './RunningOrder';

export function LiveDialog({ live }: { live: Live }): ReactElement | null {
  const { wedding, session, state } = live;
  const { top } = useSafeAreaInsets();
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
      variant={state.dialog === 'fadeOut' ? 'fade' : 'main'}
      isCoolingDown={state.coolingDown.includes('dialog')}
      banner={<IgnoredPress state={state} style={{ top, margin: spacing.lg }} />}
      onDismiss={() => session.cancel()}
      onCancel={() => session.answer('cancel')}
      onConfirm={() => session.answer('confirm') && confirmPress()}
    />
  );
}
