import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';
import { z } from 'zod';
import { REMINDER_KINDS } from '../../../domain/reminders/reminders';
import { remindersText } from '../../../i18n/reminders';
import { reminderId } from './reminderId';
import type { Reminder, ReminderPermission, Reminders } from './types';

const CHANNEL_ID = 'reminders';
const DAILY_TASK = 'daily-reminder-check';
/** The system runs a task late or not at all, so asking twice a day gets closer to once. */
const CHECK_EVERY_MINUTES = 12 * 60;

/** iOS reports a scheduled date as an interval, so the exact time is kept in the notification's data. */
const dataSchema = z.object({
  version: z.literal(1),
  kind: z.enum(REMINDER_KINDS),
  fireAt: z.iso.datetime(),
  weddingId: z.string().optional(),
});

function readReminder({ identifier, content }: Notifications.NotificationRequest): Reminder[] {
  const { data } = dataSchema.safeParse(content.data);
  if (!data) return [];
  const words = { title: content.title ?? '', body: content.body ?? '' };
  const { kind, weddingId = null } = data;
  return [{ id: identifier, weddingId, kind, fireAt: new Date(data.fireAt), ...words }];
}

/** Leaves out overdue reminders, so that they are not cancelled: Android may still deliver them late. */
async function pending(): Promise<Reminder[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.flatMap(readReminder).filter(({ fireAt }) => fireAt.getTime() > Date.now());
}

/** Android 13 reports "denied" before it has ever asked, so `canAskAgain` decides. */
function readPermission(answer: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (answer.status === 'granted') return 'granted';
  return answer.canAskAgain && !answer.granted ? 'askable' : 'blocked';
}

/** Reminders are silent, because this phone may be plugged into a venue's speakers. */
async function openChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: remindersText.title,
    importance: Notifications.AndroidImportance.DEFAULT,
    sound: null,
  });
}

export const reminders: Reminders = {
  pending,

  async schedule(kind, fireAt, weddingId, words) {
    const data = { version: 1, kind, fireAt: fireAt.toISOString(), ...(weddingId ? { weddingId } : {}) };
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: reminderId({ weddingId, kind, fireAt }),
      content: { ...words, data, sound: false },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: CHANNEL_ID },
    });
  },

  async cancel(weddingId) {
    const own = (await pending()).filter((reminder) => reminder.weddingId === weddingId);
    await Promise.all(own.map(({ id }) => Notifications.cancelScheduledNotificationAsync(id)));
  },

  permission: async () => readPermission(await Notifications.getPermissionsAsync()),

  async askPermission() {
    // Android shows its prompt only once a channel exists.
    await openChannel();
    return readPermission(await Notifications.requestPermissionsAsync());
  },

  listen({ onTap, canInterrupt }) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: canInterrupt(),
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
    });
    function open(response: Notifications.NotificationResponse | null): void {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      readReminder(response.notification.request).forEach(({ weddingId }) => onTap(weddingId));
    }
    // The tap that launched the app came before anything was listening.
    open(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },

  async checkDaily(check) {
    TaskManager.defineTask(DAILY_TASK, async () => {
      await check();
      return BackgroundTask.BackgroundTaskResult.Success;
    });
    await BackgroundTask.registerTaskAsync(DAILY_TASK, { minimumInterval: CHECK_EVERY_MINUTES });
  },
};
