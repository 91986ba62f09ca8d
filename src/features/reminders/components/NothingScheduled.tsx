import type { ReactElement } from 'react';
import { calendarDay, upcomingWeddings } from '../../../domain/reminders/attention';
import type { Wedding } from '../../../domain/wedding/schemas';
import { ownWeddings } from '../../../domain/tiers/tiers';
import { remindersText as text } from '../../../i18n/reminders';
import { EmptyState } from '../../../shared/components';
import { useToday } from '../../../shared/hooks/useToday';
import type { ReminderPermission } from '../../../shared/services/reminders';
import { useWeddings } from '../../../stores/weddings/weddingsStore';

function findReason(
  weddings: Wedding[],
  today: string,
  permission: ReminderPermission,
): keyof typeof text.whyNone {
  if (upcomingWeddings(today, weddings).length > 0) {
    return permission === 'askable' || permission === 'blocked' ? 'notAllowed' : 'tooNear';
  }
  if (weddings.length === 0) return 'noWedding';
  return weddings.some(({ date }) => date === null) ? 'undated' : 'past';
}

export function NothingScheduled({ permission }: { permission: ReminderPermission }): ReactElement {
  const weddings = ownWeddings(Object.values(useWeddings(({ byId }) => byId)));
  const reason = findReason(weddings, calendarDay(useToday()), permission);
  return <EmptyState icon="notifications-outline" title={text.none} hint={text.whyNone[reason]} />;
}
