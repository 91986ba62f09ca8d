import { openIssues, type IssueKind, type UpcomingWedding } from '../../domain/reminders/attention';
import type { PlannedReminder } from '../../domain/reminders/reminders';
import { remindersText as text } from '../../i18n/reminders';
import { rulesText } from '../../i18n/rules';
import type { ReminderWords } from '../services/reminders';

const describeIssue = (wedding: UpcomingWedding, kind: IssueKind): string =>
  wedding.hasMoments ? text.issues[kind](wedding.issues[kind]) : text.noMoments;

/** One sentence for each thing that a wedding still needs. */
export const describeNeeds = (wedding: UpcomingWedding): string[] =>
  openIssues(wedding).map((kind) => describeIssue(wedding, kind));

export function describeReminder(reminder: PlannedReminder): ReminderWords {
  if (reminder.kind === 'proSummary') {
    const { weddings } = reminder;
    const nearest = weddings[0] ? text.startingWith(weddings[0].name) : '';
    return { title: text.weeklySummary, body: `${text.needAttention(weddings.length)}${nearest}.` };
  }
  const { wedding } = reminder;
  switch (reminder.kind) {
    case 'countdown':
      return { title: wedding.name, body: rulesText.countdown(reminder.daysLeft) };
    case 'dayBefore':
      return { title: text.tomorrow(wedding.name), body: describeNeeds(wedding).join(' ') || text.allReady };
    default:
      return { title: wedding.name, body: describeIssue(wedding, reminder.kind) };
  }
}
