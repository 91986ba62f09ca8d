import { useEffect, type ReactElement } from 'react';
import { remindersText as text } from '../../../i18n/reminders';
import { Button, Screen, Section } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';
import { checkReminders, useReminderStatus } from '../../../stores/reminders/reminderChecks';
import { NothingScheduled } from '../components/NothingScheduled';
import { ReminderNotices } from '../components/ReminderNotices';
import { ReminderRow } from '../components/ReminderRow';

async function checkNow(): Promise<void> {
  await checkReminders();
  if (!useReminderStatus.getState().hasFailed) showToast(text.checked, 'success');
}

export function RemindersScreen(): ReactElement {
  const { scheduled, permission, hasFailed } = useReminderStatus();
  useEffect(() => void checkReminders(), []);
  return (
    <Screen back title={text.title}>
      <ReminderNotices />
      <Button variant="quiet" icon="refresh" label={text.checkNow} onPress={() => void checkNow()} />
      {scheduled.length > 0 && (
        <Section title={text.scheduled}>
          {scheduled.map((reminder) => (
            <ReminderRow key={reminder.id} reminder={reminder} />
          ))}
        </Section>
      )}
      {scheduled.length === 0 && permission !== null && !hasFailed && (
        <NothingScheduled permission={permission} />
      )}
    </Screen>
  );
}
