import { reminderId } from './reminderId';
import type { Reminder, Reminders } from './types';

/** Records what is scheduled in memory, and delivers nothing. */
export function createLocalReminders(): Reminders {
  let recorded: Reminder[] = [];
  return {
    async schedule(kind, fireAt, weddingId, words) {
      recorded.push({ id: reminderId({ weddingId, kind, fireAt }), weddingId, kind, fireAt, ...words });
    },
    async cancel(weddingId) {
      recorded = recorded.filter((reminder) => reminder.weddingId !== weddingId);
    },
    pending: async () => recorded.filter(({ fireAt }) => fireAt.getTime() > Date.now()),
    permission: async () => 'listOnly',
    askPermission: async () => 'listOnly',
    listen: () => () => undefined,
    checkDaily: async () => undefined,
  };
}
