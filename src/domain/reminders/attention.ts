import { addMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { problemKinds } from '../wedding/readiness';
import type { Wedding } from '../wedding/schemas';

export const SUMMARY_MONTHS = 24;

const ISSUE_OF_PROBLEM = {
  needsDownload: 'offline',
  missing: 'offline',
  emptyMoment: 'emptyMoment',
  unauthorised: 'authLost',
} as const;

export const ISSUE_KINDS = ['offline', 'emptyMoment', 'authLost'] as const;
export type IssueKind = (typeof ISSUE_KINDS)[number];

/** A real wedding that has not yet passed, with how many problems of each kind it has. */
export interface UpcomingWedding {
  id: string;
  name: string;
  date: string;
  hasMoments: boolean;
  issues: Record<IssueKind, number>;
}

/** The date as yyyy-MM-dd, in local time. */
export const calendarDay = (date: Date): string => lightFormat(date, 'yyyy-MM-dd');

/** Soonest first. The demo, and weddings with no date, are left out. */
export function upcomingWeddings(today: string, weddings: Wedding[]): UpcomingWedding[] {
  const upcoming: UpcomingWedding[] = [];
  for (const wedding of weddings) {
    const { id, name, date, isDemo, moments } = wedding;
    if (isDemo || date === null || date < today) continue;
    const issues = { offline: 0, emptyMoment: 0, authLost: 0 };
    for (const kind of problemKinds(wedding)) issues[ISSUE_OF_PROBLEM[kind]] += 1;
    upcoming.push({ id, name, date, hasMoments: moments.length > 0, issues });
  }
  return upcoming.sort((a, b) => (a.date + a.id < b.date + b.id ? -1 : 1));
}

export const openIssues = ({ issues }: UpcomingWedding): IssueKind[] =>
  ISSUE_KINDS.filter((kind) => issues[kind] > 0);

/** The Pro Summary as it stands on `day`: from that day to 24 calendar months later, inclusive. */
export function needingAttention(day: string, upcoming: UpcomingWedding[]): UpcomingWedding[] {
  const lastDay = calendarDay(addMonths(parseISO(day), SUMMARY_MONTHS));
  return upcoming.filter(
    (wedding) => wedding.date >= day && wedding.date <= lastDay && openIssues(wedding).length > 0,
  );
}
