import * as fc from 'fast-check';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { needingAttention, upcomingWeddings } from '../attention';
import { planReminders } from '../reminders';
import type { Tier, Wedding } from '../../wedding/schemas';

const WEDNESDAY_NOON = '2027-01-06T12:00:00Z';
const DAY_MS = 86_400_000;

const ready = (date: string | null, fields = {}) =>
  aWedding({ date, moments: [aMoment({ tracks: [aTrack()] })], ...fields });
const withEmptyMoment = (date: string | null, fields = {}) =>
  aWedding({ date, moments: [aMoment()], ...fields });

const plan = (weddings: Wedding[], tier: Tier, now = WEDNESDAY_NOON, zone = 'UTC') =>
  planReminders(weddings, tier, new Date(now), zone).map(
    ({ kind, fireAt }) => `${kind} ${fireAt.toISOString().slice(0, 16)}`,
  );
const only = (kind: string, lines: string[]) => lines.filter((line) => line.startsWith(kind));

test('the free tier gets the countdown at 30, 7 and 1 days, and nothing else', () => {
  expect(plan([withEmptyMoment('2027-03-01')], 'free')).toEqual([
    'countdown 2027-01-30T09:00',
    'countdown 2027-02-22T09:00',
    'countdown 2027-02-28T09:00',
  ]);
});

test('Full Access adds one reminder for each kind of issue, and the evening before', () => {
  const tracks = (['needsDownload', 'missing', 'unauthorised'] as const).map((offlineState) =>
    aTrack({ offlineState }),
  );
  expect(plan([aWedding({ date: '2027-01-07', moments: [aMoment(), aMoment({ tracks })] })], 'full')).toEqual(
    [
      'dayBefore 2027-01-06T18:00',
      'offline 2027-01-07T09:00',
      'emptyMoment 2027-01-07T09:00',
      'authLost 2027-01-07T09:00',
    ],
  );
});

test.each([
  ['2027-01-09', '01-07 01-08 01-09'],
  ['2027-02-06', '01-07 01-08 01-09 01-10 01-11 01-12 01-13'],
  ['2027-02-20', '01-11 01-18 01-21 01-22 01-23 01-24 01-25'],
  ['2027-06-01', '01-11 01-18 01-25 02-01 02-08 02-15 02-22'],
])('with no further check, issues come on Mondays, then daily in the last 30 days (%s)', (date, days) => {
  expect(only('emptyMoment', plan([withEmptyMoment(date)], 'full'))).toEqual(
    days.split(' ').map((day) => `emptyMoment 2027-${day}T09:00`),
  );
});

test('on the day itself an issue is raised until 09:00 and never after the wedding', () => {
  const today = [withEmptyMoment('2027-01-06')];
  expect(plan(today, 'full', '2027-01-06T08:59:59Z')).toEqual(['emptyMoment 2027-01-06T09:00']);
  expect(plan(today, 'full', '2027-01-06T09:00:00Z')).toEqual([]);
});

test('demo, past and undated weddings get nothing', () => {
  const weddings = [
    withEmptyMoment('2027-02-01', { isDemo: true }),
    withEmptyMoment('2027-01-05'),
    withEmptyMoment(null),
  ];
  expect(plan(weddings, 'pro')).toEqual([]);
});

test('Pro gets a summary at 09:00 on Mondays, right across a change of the clocks', () => {
  expect(
    only('proSummary', plan([ready('2027-09-01')], 'pro', '2027-03-15T08:30:00Z', 'Europe/London')),
  ).toEqual([
    'proSummary 2027-03-15T09:00',
    'proSummary 2027-03-22T09:00',
    'proSummary 2027-03-29T08:00',
    'proSummary 2027-04-05T08:00',
  ]);
  expect(only('proSummary', plan([ready('2027-09-01')], 'full'))).toEqual([]);
});

test.each([
  ['America/New_York', '2027-03-15', '2027-03-08T14:00', '2027-03-14T13:00', '2027-03-14T22:00'],
  ['America/New_York', '2027-11-08', '2027-11-01T13:00', '2027-11-07T14:00', '2027-11-07T23:00'],
  ['Australia/Lord_Howe', '2027-04-05', '2027-03-28T22:00', '2027-04-03T22:30', '2027-04-04T07:30'],
  ['Pacific/Kiritimati', '2027-06-01', '2027-05-24T19:00', '2027-05-30T19:00', '2027-05-31T04:00'],
  ['Asia/Kathmandu', '2028-03-01', '2028-02-23T03:15', '2028-02-29T03:15', '2028-02-29T12:15'],
])('in %s a wedding on %s is announced at local 09:00 and 18:00', (zone, date, week, day, evening) => {
  expect(plan([ready(date)], 'full', WEDNESDAY_NOON, zone).slice(1)).toEqual([
    `countdown ${week}`,
    `countdown ${day}`,
    `dayBefore ${evening}`,
  ]);
});

test('in any zone at any time, every reminder lies ahead, in order, at its local hour', () => {
  const zones = fc.constantFrom(
    'Pacific/Pago_Pago',
    'America/Santiago',
    'Europe/Berlin',
    'Asia/Kolkata',
    'Pacific/Chatham',
  );
  const times = fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2028, 0) });
  fc.assert(
    fc.property(zones, times, fc.integer({ min: 3, max: 60 }), (timeZone, now, days) => {
      const date = new Date(now + days * DAY_MS).toISOString().slice(0, 10);
      const planned = planReminders([withEmptyMoment(date)], 'pro', new Date(now), timeZone);
      expect(planned.length).toBeGreaterThanOrEqual(3);
      planned.forEach(({ kind, fireAt }, index) => {
        expect(+fireAt).toBeGreaterThanOrEqual(index === 0 ? now + 1 : +planned[index - 1].fireAt);
        expect(fireAt.toLocaleTimeString('en-GB', { timeZone })).toBe(
          kind === 'dayBefore' ? '18:00:00' : '09:00:00',
        );
      });
    }),
    { seed: 6, numRuns: 150 },
  );
});

test('a wedding with no moments has an issue', () => {
  expect(only('emptyMoment', plan([aWedding({ date: '2027-01-07' })], 'full'))).toEqual([
    'emptyMoment 2027-01-07T09:00',
  ]);
});

test.each([6, 12, 30])('each of %d weddings with an issue is reminded of', (length) => {
  const weddings = Array.from({ length }, () => withEmptyMoment('2027-06-01'));
  const issues = planReminders(weddings, 'pro', new Date(WEDNESDAY_NOON), 'UTC').filter(
    ({ kind }) => kind === 'emptyMoment',
  );
  expect(new Set(issues.map(({ wedding }) => wedding.id)).size).toBe(length);
});

test('200 weddings give 60 reminders, and issues do not crowd out the rest', () => {
  const weddings = Array.from({ length: 200 }, (_, index) =>
    withEmptyMoment(new Date(Date.UTC(2027, 0, 8 + index * 3)).toISOString().slice(0, 10)),
  );
  const planned = plan(weddings.reverse(), 'pro');
  expect(planned).toHaveLength(60);
  expect(only('emptyMoment', planned)).toHaveLength(30);
  expect(planned).toContain('dayBefore 2027-01-07T18:00');
  expect(planned).toContain('proSummary 2027-01-11T09:00');
});

describe('the Pro Summary', () => {
  const listed = (today: string, weddings: Wedding[]) =>
    needingAttention(today, upcomingWeddings(today, weddings)).map(({ date }) => date);

  test('runs from today to 24 calendar months on, inclusive, sorted by date', () => {
    const dates = ['2029-01-07', '2029-01-06', '2027-01-05', '2027-01-06', null];
    expect(
      listed(
        '2027-01-06',
        dates.map((date) => withEmptyMoment(date)),
      ),
    ).toEqual(['2027-01-06', '2029-01-06']);
  });

  test('ends on 28 February when it starts on a leap day', () => {
    expect(listed('2028-02-29', [withEmptyMoment('2030-02-28'), withEmptyMoment('2030-03-01')])).toEqual([
      '2030-02-28',
    ]);
  });

  test('lists a wedding with no moments, and not one that is ready', () => {
    expect(listed('2027-01-06', [ready('2027-02-01'), aWedding({ date: '2027-03-01' })])).toEqual([
      '2027-03-01',
    ]);
  });
});
