import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { printAsync } from 'expo-print';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { press, renderApp } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.useFakeTimers();

async function openSheet(moments, fields = {}) {
  await renderApp(storedApp([aWedding({ moments, ...fields })]));
  await press('Share');
  await press('Running order sheet');
}

test('the copied text holds each note, song, start point, length and fade', async () => {
  const canon = aTrack({ artist: 'Pachelbel', trimStartMs: 45_000, fadeInSec: 2 });
  const tracks = [canon, aTrack({ title: 'דודי לי', loop: true }), aTrack({ title: 'Air' })];
  const entrance = aMoment({ note: 'When the doors open', fadeOutSec: 8, crossfadeSec: 4, tracks });
  await openSheet([entrance, aMoment({ name: 'Signing' })], { date: '2030-06-01' });
  await press('Copy as text');
  const lines = setStringAsync.mock.lastCall[0].split('\n');
  expect(lines.slice(0, -5)).toEqual([
    'Our Day',
    'Running order · Saturday 1 June 2030',
    '',
    '1. Entrance',
    '5 min of music · Repeats until faded · Fade Out 8 s · Crossfade 4 s',
    'When the doors open',
    '- Canon · Pachelbel · from 0:45 · fades in over 2 s (2 min 15 s)',
    '- \u2068דודי לי\u2069 · repeats (3 min)',
    '- Air · never plays (3 min)',
    '',
    '2. Signing',
    'No music chosen yet',
    '',
    'Working Live Mode',
  ]);
  expect(screen.getByText(/^Copied/)).toBeVisible();
});

test('a day with times leads with them, and gives Volume and a shortage', async () => {
  await openSheet([
    aMoment({ name: 'Speeches', startsAt: '17:30', lastsMin: 30, noMusic: true }),
    aMoment({ name: 'Dinner', lastsMin: 120, volumeDb: -6, tracks: [aTrack({ durationMs: 735_000 })] }),
  ]);
  await press('Copy as text');
  expect(setStringAsync.mock.lastCall[0].split('\n').slice(3, 9)).toEqual([
    expect.stringMatching(/^(5:30 PM|17:30) · Speeches \(30 min\)$/),
    'No music here',
    '',
    expect.stringMatching(/^about (6:00 PM|18:00) · Dinner \(2 h\)$/),
    'Music for only 12 of 120 min · Fade Out 5 s · Volume -6 dB',
    '- Canon (12 min 15 s)',
  ]);
});

test("users' text is printed as text", async () => {
  const markup = '<i>A&B</i>';
  const tracks = [aTrack({ title: markup, artist: markup })];
  await openSheet([aMoment({ name: markup, note: markup, tracks })], { name: markup });
  await press('Print or save PDF');
  const [{ html }] = printAsync.mock.lastCall;
  expect(html).not.toContain('<i>');
  expect(html.match(/&lt;i&gt;A&amp;B&lt;\/i&gt;/g)).toHaveLength(6);
});

test("closing iOS's print dialog is no failure, and a failed job is shown", async () => {
  await openSheet([aMoment()]);
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));
  await press('Print or save PDF');
  expect(screen.queryByRole('alert')).toBeNull();
  printAsync.mockRejectedValueOnce(Object.assign(new Error(), { code: 'ERR_PRINTING_JOB_FAILED' }));
  await press('Print or save PDF');
  expect(screen.getByRole('alert')).toHaveTextContent(/could not be printed/);
});
