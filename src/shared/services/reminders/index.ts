export { reminders } from './deviceReminders';
export type { Reminder, ReminderPermission, ReminderWords } from './types';
