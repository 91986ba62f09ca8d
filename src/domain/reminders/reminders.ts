import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { calendarDay, ISSUE_KINDS, needingAttention, openIssues, outlooksFrom } from './attention';
import type { IssueKind, Outlook } from './attention';
import type { Tier, Wedding } from '../wedding/schemas';
import { hasFullAccess } from '../tiers/tiers';

export const REMINDER_KINDS = ['countdown', ...ISSUE_KINDS, 'dayBefore', 'proSummary'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

const MORNING = '09';
const EVENING = '18';
const COUNTDOWN_DAYS = [30, 7, 1];
/** Issues are raised every morning in these last days, and on Mondays before them. */
const DAILY_ISSUE_DAYS = 30;
/** Summaries keep coming for this many weeks if no check runs. */
const SUMMARY_WEEKS = 4;
/** iOS keeps 64 pending notifications and drops the others. */
const MOST_PENDING = 60;
const DAY_MS = 24 * 60 * 60 * 1000;

type Subject =
  | { kind: 'countdown'; wedding: Outlook; daysLeft: number }
  | { kind: IssueKind | 'dayBefore'; wedding: Outlook }
  | { kind: 'proSummary'; weddings: Outlook[] };

/** A local day and hour, as yyyy-MM-ddTHH, which sorts as text. */
type Draft = Subject & { slot: string };

export type PlannedReminder = Subject & { fireAt: Date };

// Calendar days are counted in UTC, where every day has 24 hours.
const shiftDay = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

const mondayFrom = (day: string): string => shiftDay(day, (8 - new Date(day).getUTCDay()) % 7);

const at = (day: string, hour: string): string => `${day}T${hour}`;

const countdowns = (wedding: Outlook): Draft[] =>
  COUNTDOWN_DAYS.map((daysLeft) => ({
    kind: 'countdown',
    wedding,
    daysLeft,
    slot: at(shiftDay(wedding.date, -daysLeft), MORNING),
  }));

const dayBefore = (wedding: Outlook): Draft => ({
  kind: 'dayBefore',
  wedding,
  slot: at(shiftDay(wedding.date, -1), EVENING),
});

function issueReminders(nextMorning: string, outlooks: Outlook[]): Draft[] {
  return outlooks
    .filter((wedding) => wedding.date >= nextMorning)
    .flatMap((wedding) => {
      const isNear = shiftDay(wedding.date, -DAILY_ISSUE_DAYS) <= nextMorning;
      const slot = at(isNear ? nextMorning : mondayFrom(nextMorning), MORNING);
      return openIssues(wedding).map((kind) => ({ kind, wedding, slot }));
    });
}

function weeklySummaries(nextMorning: string, outlooks: Outlook[]): Draft[] {
  return Array.from({ length: SUMMARY_WEEKS }, (_, week) => shiftDay(mondayFrom(nextMorning), week * 7))
    .filter((monday) => outlooks.some(({ date }) => date >= monday))
    .map((monday) => ({
      kind: 'proSummary',
      weddings: needingAttention(monday, outlooks),
      slot: at(monday, MORNING),
    }));
}

const bySlot = (a: Draft, b: Draft): number => Number(a.slot > b.slot) - Number(a.slot < b.slot);

/** Where not all fit, each list is sure of half the places, so that one Monday's issues push out no countdown. */
function soonestThatFit(issues: Draft[], dated: Draft[]): Draft[] {
  const keptIssues = issues.sort(bySlot).slice(0, Math.max(MOST_PENDING / 2, MOST_PENDING - dated.length));
  return [...dated.sort(bySlot).slice(0, MOST_PENDING - keptIssues.length), ...keptIssues].sort(bySlot);
}

/** Every reminder that should be pending now, soonest first, at wall-clock times in `timeZone`. */
export function planReminders(
  weddings: Wedding[],
  tier: Tier,
  now: Date,
  timeZone: string,
): PlannedReminder[] {
  const wallClock = toZonedTime(now, timeZone);
  const today = calendarDay(wallClock);
  const thisHour = at(today, String(wallClock.getHours()).padStart(2, '0'));
  const nextMorning = thisHour < at(today, MORNING) ? today : shiftDay(today, 1);
  const outlooks = outlooksFrom(today, weddings);

  const issues = hasFullAccess(tier) ? issueReminders(nextMorning, outlooks) : [];
  const dated = outlooks.flatMap(countdowns);
  if (hasFullAccess(tier)) dated.push(...outlooks.map(dayBefore));
  if (tier === 'pro') dated.push(...weeklySummaries(nextMorning, outlooks));
  const ahead = dated.filter(({ slot }) => slot > thisHour);

  return soonestThatFit(issues, ahead).map(({ slot, ...subject }) => ({
    ...subject,
    fireAt: fromZonedTime(`${slot}:00:00`, timeZone),
  }));
}
