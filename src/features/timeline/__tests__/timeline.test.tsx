import { act, screen } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import {
  answerDialog,
  buttonNames,
  press,
  relaunchApp,
  renderApp,
  typeInto,
} from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

const openTimeline = (fields) => renderApp(storedApp([aWedding(fields)]));
const order = () => buttonNames(/, (\d+ tracks?|No music here)/).map((name) => name.split(',')[0]);

test('moments that are added and reordered keep their order after a restart', async () => {
  await renderApp();
  await press('Start my wedding');
  await typeInto('Wedding name', 'Our Day');
  await press('Save');
  for (const name of ['Prelude', 'Entrance', 'Signing']) {
    await press('Add moment');
    await typeInto('Moment name', name);
    await press('Save');
    await press('Back');
  }
  await press('Options for Signing');
  await press('Move to start');
  await press('Move down');
  expect(screen.getByText('Position 2 of 3')).toBeVisible();
  await relaunchApp();
  expect(order()).toEqual(['Prelude', 'Signing', 'Entrance']);
});

test('cards count trims and overlaps', async () => {
  const tracks = [aTrack({ trimStartMs: 60_000 }), aTrack()];
  await openTimeline({
    moments: [
      aMoment({ name: 'Prelude', tracks, crossfadeSec: 10, fadeOutSec: 8, loopMode: 'moment' }),
      aMoment({ name: 'Dancing', tracks: [aTrack({ durationMs: 3_600_000 })] }),
      aMoment({ name: 'Signing' }),
    ],
  });
  expect(buttonNames(/ tracks?, /)).toEqual([
    expect.stringMatching(/^Prelude, 2 tracks, 4:50, .*, Fade 8 s, Crossfade 10 s, Loops$/),
    'Dancing, 1 track, 1:00:00, Ready, Canon',
    'Signing, 0 tracks, 0:00, No music',
  ]);
});

test('a typical day comes with its crossfades, loops, lengths and spoken moments', async () => {
  await openTimeline({});
  await press('Use a typical running order');
  await press('Ceremony and reception');
  expect(buttonNames(/^(Entrance|Vows|Dinner)/)).toEqual([
    'Entrance, 0 tracks, 0:00, No music',
    'Vows, No music here, Lasts about 15 min',
    'Dinner, 0 tracks, 0:00, No music, Lasts about 2 h',
  ]);
  expect(getWeddings()[0].moments.filter(({ name }) => /^(Entrance|Dinner)/.test(name))).toMatchObject([
    { fadeOutSec: 3, loopMode: 'off' },
    { crossfadeSec: 4, matchLoudness: true, loopMode: 'moment' },
  ]);
  for (const name of [
    'Undo',
    'Use a typical running order',
    'Ceremony',
    'Options for Entrance',
    'Add after this',
  ])
    await press(name);
  await typeInto('Moment name', 'Reading');
  await press('No music here', 'switch');
  await press('Save');
  expect(order().join()).toBe('Prelude,Processional,Entrance,Reading,Vows,Signing,Recessional');
  expect(screen.getByRole('button', { name: 'Open Readiness: 5 to fix' })).toBeVisible();
});

test('a moment needs a name, and closing the sheet keeps what was typed', async () => {
  await openTimeline({});
  await press('Add moment');
  await press('Save');
  expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeVisible();
  await typeInto('Moment name', 'Vows');
  await press('Close');
  await press('Add moment');
  expect(screen.getByLabelText('Moment name')).toHaveDisplayValue('Vows');
});

test('the 101st moment is refused before its name is asked for', async () => {
  await openTimeline({ moments: Array.from({ length: 100 }, () => aMoment()) });
  await press('Add moment');
  expect(screen.getByText('A wedding can hold up to 100 moments.')).toBeVisible();
  expect(screen.queryByLabelText('Moment name')).toBeNull();
});

test('the countdown moves on at midnight', async () => {
  jest.setSystemTime(new Date(2030, 5, 10, 23, 59));
  await openTimeline({ date: '2030-06-11' });
  expect(screen.getByText('1 day to go')).toBeVisible();
  await act(() => jest.advanceTimersByTimeAsync(120_000));
  expect(screen.getByText('Today is the day')).toBeVisible();
});

test('a read-only wedding says why, offers no edits and can still go live', async () => {
  const other = aWedding();
  await renderApp(
    storedApp([aWedding({ moments: [aMoment()] }), other], { settings: { editableWeddingId: other.id } }),
  );
  expect(screen.getByText(/is read-only/)).toBeVisible();
  expect(buttonNames(/Add moment|Options for/)).toEqual([]);
  expect(screen.getByRole('button', { name: 'Go Live' })).toBeEnabled();
  await press(/^Entrance/);
  expect(screen.getByRole('button', { name: 'Longer fade-out' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Add Tracks' })).toBeDisabled();
  await press('Back');
  await press('Make this the editable wedding');
  expect(screen.getByRole('button', { name: 'Add moment' })).toBeVisible();
});

test('a card names its songs, and says when a loop cuts some off', async () => {
  const tracks = ['Air', 'Canon', 'Gigue', 'Bell'].map((title) => aTrack({ title }));
  await openTimeline({ moments: [aMoment({ tracks, loopMode: 'track' })] });
  expect(buttonNames(/^Entrance/)[0]).toMatch('4 tracks, 3:00, 3 never play, Air, Canon, Gigue and 1 more,');
  expect(screen.getByRole('button', { name: 'Open Readiness: 3 never play' })).toBeVisible();
});

test('a moment is renamed, duplicated and deleted from its options, and each is undone', async () => {
  await openTimeline({ moments: [aMoment({ tracks: [aTrack()] }), aMoment({ name: 'Signing' })] });
  await press('Options for Entrance');
  await press('Rename');
  await typeInto('Moment name', 'Abandoned');
  for (const name of ['Close', 'Options for Entrance', 'Rename']) await press(name);
  expect(screen.getByLabelText('Moment name')).toHaveDisplayValue('Entrance');
  await typeInto('Moment name', 'Vows');
  await press('Save');
  await press('Options for Vows');
  await press('Duplicate');
  await press('Options for Vows');
  await press('Delete moment');
  await answerDialog('Delete moment');
  await screen.findByRole('button', { name: 'Undo' });
  expect(order()).toEqual(['Vows (copy)', 'Signing']);
  await press('Undo');
  expect(buttonNames(/^Vows.*1 track.*Canon/)).toHaveLength(2);
  await press('Undo');
  await press('Undo');
  await relaunchApp();
  expect(order()).toEqual(['Entrance', 'Signing']);
});
