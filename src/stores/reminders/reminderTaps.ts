import { create } from 'zustand';
import { reminders } from '../../shared/services/reminders';
import { useIsLive, whenNotLive } from '../liveGate';
import { updateSettings } from '../persistence/settingsStore';
import { getWedding } from '../weddings/weddingsStore';

type ReminderDestination = 'wedding' | 'summary';

/** Where a tapped reminder leads, until the navigator has gone there. */
export const useReminderDestination = create<ReminderDestination | null>(() => null);

export async function openReminder(weddingId: string | null): Promise<void> {
  await whenNotLive();
  if (weddingId === null) return useReminderDestination.setState('summary');
  if (!getWedding(weddingId)) return;
  updateSettings({ activeWeddingId: weddingId });
  useReminderDestination.setState('wedding');
}

export const watchReminderTaps = (): (() => void) =>
  reminders.listen({
    onTap: (weddingId) => void openReminder(weddingId),
    canInterrupt: () => !useIsLive.getState(),
  });
