import { createLocalReminders } from './localReminders';

/** A page cannot schedule a notification for when it is closed. */
export const reminders = createLocalReminders();
