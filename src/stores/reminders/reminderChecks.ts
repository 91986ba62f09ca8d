import pLimit from 'p-limit';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { planReminders } from '../../domain/reminders/reminders';
import { withoutSpareCopies } from '../../domain/wedding/weddingInUse';
import { reportFailure } from '../../shared/services/crash-reports';
import { reminders, type Reminder, type ReminderPermission } from '../../shared/services/reminders';
import { describeReminder } from '../../shared/utils/describeReminders';
import { onForeground } from '../../shared/utils/onForeground';
import { currentTier, useEntitlement } from '../billing/entitlementStore';
import { whenNotLive } from '../liveGate';
import { useSettings } from '../persistence/settingsStore';
import { getWeddings, useWeddings } from '../weddings/weddingsStore';

/** Checks are debounced, so that they never compete with a launch or a run of taps. */
const DEBOUNCE_MS = 1500;
/** For an app that stays open, such as a venue's tablet. */
const RECHECK_MS = 60 * 60 * 1000;

interface ReminderStatus {
  scheduled: Reminder[];
  /** Null until the first check. */
  permission: ReminderPermission | null;
  hasFailed: boolean;
}

export const useReminderStatus = create<ReminderStatus>(() => ({
  scheduled: [],
  permission: null,
  hasFailed: false,
}));

type Wanted = Omit<Reminder, 'id'>;

function wantedReminders(): Wanted[] {
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  const weddings = withoutSpareCopies(getWeddings(), useSettings.getState().editableWeddingId);
  return planReminders(weddings, currentTier(), new Date(), timeZone).map((reminder) => ({
    weddingId: 'wedding' in reminder ? reminder.wedding.id : null,
    kind: reminder.kind,
    fireAt: reminder.fireAt,
    ...describeReminder(reminder),
  }));
}

const fingerprint = ({ weddingId, kind, fireAt, title, body }: Wanted): string =>
  JSON.stringify([weddingId, kind, fireAt, title, body]);

function absentFrom(others: Wanted[], list: Wanted[]): Wanted[] {
  const known = new Set(others.map(fingerprint));
  return list.filter((reminder) => !known.has(fingerprint(reminder)));
}

/** Touches only the weddings whose reminders differ, and cancels first to stay within the system's limit. */
async function reschedule(wanted: Wanted[]): Promise<void> {
  const outdated = new Set(absentFrom(wanted, await reminders.pending()).map(({ weddingId }) => weddingId));
  for (const weddingId of outdated) await reminders.cancel(weddingId);
  for (const { kind, fireAt, weddingId, title, body } of absentFrom(await reminders.pending(), wanted)) {
    await reminders.schedule(kind, fireAt, weddingId, { title, body });
  }
}

let hasAskedSinceLaunch = false;

async function permissionFor(wanted: Wanted[]): Promise<ReminderPermission> {
  const permission = await reminders.permission();
  const matters = permission === 'askable' && wanted.length > 0 && AppState.currentState === 'active';
  if (!matters || hasAskedSinceLaunch) return permission;
  hasAskedSinceLaunch = true;
  return reminders.askPermission();
}

async function check(): Promise<void> {
  await whenNotLive();
  try {
    const wanted = wantedReminders();
    const permission = await permissionFor(wanted);
    await reschedule(permission === 'granted' || permission === 'listOnly' ? wanted : []);
    const scheduled = (await reminders.pending()).sort((a, b) => a.fireAt.getTime() - b.fireAt.getTime());
    useReminderStatus.setState({ scheduled, permission, hasFailed: false });
  } catch (error) {
    reportFailure('reminders', error);
    useReminderStatus.setState({ hasFailed: true });
  }
}

const oneAtATime = pLimit(1);

/** Brings what is scheduled into line with the weddings and the tier. It never rejects. */
export const checkReminders = (): Promise<void> => oneAtATime(check);

export function allowReminders(): Promise<void> {
  hasAskedSinceLaunch = false;
  return checkReminders();
}

/** Checks after launch, edits, a change of tier and a return to the app. */
export function watchReminders(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function checkIn(delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => {
      void checkReminders();
      checkIn(RECHECK_MS);
    }, delayMs);
  }
  const checkSoon = (): void => checkIn(DEBOUNCE_MS);
  // Timers stop in the background, so an edit made just before leaving is checked at once.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state === 'background') void checkReminders();
  });
  const stops = [
    useWeddings.subscribe(checkSoon),
    useEntitlement.subscribe(checkSoon),
    useSettings.subscribe((now, before) => now.editableWeddingId !== before.editableWeddingId && checkSoon()),
    onForeground(checkSoon),
  ];
  hasAskedSinceLaunch = false;
  checkSoon();
  return () => {
    clearTimeout(timer);
    leaving.remove();
    stops.forEach((stop) => stop());
  };
}
