import type { ReactElement } from 'react';
import type { ReminderKind } from '../../../domain/reminders/reminders';
import { remindersText as text } from '../../../i18n/reminders';
import { Row, type IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/constants';
import type { Reminder } from '../../../shared/services/reminders';
import { formatDayAndTime } from '../../../shared/utils/formatDay';
import { openReminder } from '../../../stores/reminders/reminderTaps';

const LOOKS: Record<ReminderKind, { icon: IconName; tone: Tone }> = {
  countdown: { icon: 'heart-outline', tone: 'accent' },
  offline: { icon: 'cloud-offline-outline', tone: 'warning' },
  emptyMoment: { icon: 'musical-notes-outline', tone: 'warning' },
  authLost: { icon: 'lock-closed-outline', tone: 'warning' },
  dayBefore: { icon: 'moon-outline', tone: 'info' },
  proSummary: { icon: 'briefcase-outline', tone: 'info' },
};

export function ReminderRow({ reminder }: { reminder: Reminder }): ReactElement {
  const { title, body, kind, fireAt, weddingId } = reminder;
  return (
    <Row
      {...LOOKS[kind]}
      namedWithDetail
      label={title}
      detail={`${body}\n${formatDayAndTime(fireAt)} · ${text.kinds[kind]}`}
      onPress={() => void openReminder(weddingId)}
    />
  );
}
