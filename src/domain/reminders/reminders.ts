import { fromZonedTime } from 'date-fns-tz/fromZonedTime';
import { toZonedTime } from 'date-fns-tz/toZonedTime';
import { calendarDay, ISSUE_KINDS, needingAttention, openIssues, upcomingWeddings } from './attention';
import type { IssueKind, UpcomingWedding } from './attention';
import type { Tier, Wedding } from '../wedding/schemas';
import { hasFullAccess } from '../tiers/tiers';

export const REMINDER_KINDS = ['countdown', ...ISSUE_KINDS, 'dayBefore', 'proSummary'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

const MORNING = '09';
const EVENING = '18';
const COUNTDOWN_DAYS = [30, 7, 1];
/** Issues are raised every morning in these last days, and on Mondays before them. */
const DAILY_ISSUE_DAYS = 30;
/** iOS may never run the daily check, so this many of each repeating reminder are scheduled ahead. */
const SUMMARY_WEEKS = 4;
const ISSUE_MORNINGS = 7;
/** iOS keeps 64 pending notifications and drops the others. */
const MOST_PENDING = 60;
const DAY_MS = 24 * 60 * 60 * 1000;

type Subject =
  | { kind: 'countdown'; wedding: UpcomingWedding; daysLeft: number }
  | { kind: IssueKind | 'dayBefore'; wedding: UpcomingWedding }
  | { kind: 'proSummary'; weddings: UpcomingWedding[] };

/** `slot` is the local day and hour as yyyy-MM-ddTHH, so that it sorts as text. */
type Draft = Subject & { slot: string };

export type PlannedReminder = Subject & { fireAt: Date };

// Calendar days are counted in UTC, where every day has 24 hours.
const shiftDay = (day: string, days: number): string =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

const mondayFrom = (day: string): string => shiftDay(day, (8 - new Date(day).getUTCDay()) % 7);

const at = (day: string, hour: string): string => `${day}T${hour}`;

const countdowns = (wedding: UpcomingWedding): Draft[] =>
  COUNTDOWN_DAYS.map((daysLeft) => ({
    kind: 'countdown',
    wedding,
    daysLeft,
    slot: at(shiftDay(wedding.date, -daysLeft), MORNING),
  }));

const dayBefore = (wedding: UpcomingWedding): Draft => ({
  kind: 'dayBefore',
  wedding,
  slot: at(shiftDay(wedding.date, -1), EVENING),
});

function issueMorningFrom(day: string, wedding: UpcomingWedding): string {
  const firstDaily = shiftDay(wedding.date, -DAILY_ISSUE_DAYS);
  if (firstDaily <= day) return day;
  return mondayFrom(day) < firstDaily ? mondayFrom(day) : firstDaily;
}

/**
 * Issue reminders, grouped by priority: every wedding's next morning, then every wedding's morning after that, and
 * so on.
 */
function issueReminders(nextMorning: string, upcoming: UpcomingWedding[]): Draft[][] {
  const rounds = Array.from({ length: ISSUE_MORNINGS }, (): Draft[] => []);
  const soonest = upcoming.filter((wedding) => openIssues(wedding).length > 0).slice(0, MOST_PENDING);
  for (const wedding of soonest) {
    let day = issueMorningFrom(nextMorning, wedding);
    for (const round of rounds) {
      if (day > wedding.date) break;
      for (const kind of openIssues(wedding)) round.push({ kind, wedding, slot: at(day, MORNING) });
      day = issueMorningFrom(shiftDay(day, 1), wedding);
    }
  }
  return rounds.map((round) => round.sort(bySlot));
}

function weeklySummaries(nextMorning: string, upcoming: UpcomingWedding[]): Draft[] {
  return Array.from({ length: SUMMARY_WEEKS }, (_, week) => shiftDay(mondayFrom(nextMorning), week * 7))
    .filter((monday) => upcoming.some(({ date }) => date >= monday))
    .map((monday) => ({
      kind: 'proSummary',
      weddings: needingAttention(monday, upcoming),
      slot: at(monday, MORNING),
    }));
}

const bySlot = (a: Draft, b: Draft): number => Number(a.slot > b.slot) - Number(a.slot < b.slot);

/**
 * Picks at most MOST_PENDING. The next issue reminders and the dated reminders each get at least half the places,
 * so that many issues cannot crowd out a countdown. Later issue reminders take any places left.
 */
function soonestThatFit([issues = [], ...laterIssues]: Draft[][], dated: Draft[]): Draft[] {
  const keptIssues = issues.slice(0, Math.max(MOST_PENDING / 2, MOST_PENDING - dated.length));
  const keptDated = dated.sort(bySlot).slice(0, MOST_PENDING - keptIssues.length);
  return [...keptDated, ...keptIssues, ...laterIssues.flat()].slice(0, MOST_PENDING).sort(bySlot);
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
  const upcoming = upcomingWeddings(today, weddings);

  const issues = hasFullAccess(tier) ? issueReminders(nextMorning, upcoming) : [];
  const dated = upcoming.flatMap(countdowns);
  if (hasFullAccess(tier)) dated.push(...upcoming.map(dayBefore));
  if (tier === 'pro') dated.push(...weeklySummaries(nextMorning, upcoming));
  const ahead = dated.filter(({ slot }) => slot > thisHour);

  return soonestThatFit(issues, ahead).map(({ slot, ...subject }) => ({
    ...subject,
    fireAt: fromZonedTime(`${slot}:00:00`, timeZone),
  }));
}
