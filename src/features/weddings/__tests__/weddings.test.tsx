import { act, fireEvent, screen } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, buttonNames, press, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { stampChanges } from '../../../domain/merge/stamps';
import { navigationRef } from '../../../navigation/navigationRef';
import { getWedding, putWedding } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();
beforeEach(() => jest.setSystemTime(new Date(2030, 4, 1, 12)));

async function openWeddings(weddings, options?) {
  await renderApp(storedApp(weddings, options));
  await press('Weddings', 'tab');
}

const listed = () => buttonNames(/^Options for /).map((name) => name.replace('Options for ', ''));

test('acceptance 1: a wedding saved for 10 days ahead shows its countdown and no moments', async () => {
  await renderApp();
  await press('Start my wedding');
  await typeInto('Wedding name', '  Our Day ');
  await press('Wedding date');
  await act(async () =>
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, new Date(2030, 4, 11, 23, 30)),
  );
  await press('Save');
  expect(await screen.findByText('10 days to go')).toBeVisible();
  expect(screen.getByText('Saturday 11 May 2030')).toBeVisible();
  expect(screen.getByText('No moments yet')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Our Day' })).toBeVisible();
});

test.each(['   ', 'x'.repeat(61)])('the name %p is refused beside its field, and kept', async (name) => {
  await openWeddings([]);
  expect(screen.getByText('No weddings yet')).toBeVisible();
  await press('Create wedding');
  await typeInto('Wedding name', name);
  await press('Save');
  expect(screen.getByText('Enter a name of 1 to 60 characters.')).toBeVisible();
  expect(screen.getByLabelText('Wedding name')).toHaveDisplayValue(name);
});

test('typed text is not lost without a question', async () => {
  await renderApp();
  await press('Start my wedding');
  await typeInto('Wedding name', 'Our Day');
  await press('Back');
  await answerDialog('Cancel');
  expect(screen.getByLabelText('Wedding name')).toHaveDisplayValue('Our Day');
  await press('Cancel');
  await answerDialog('Discard');
  expect(screen.getByRole('button', { name: 'Start my wedding' })).toBeVisible();
});

test('saving a new name keeps a date that another device set while the form was open', async () => {
  const wedding = aWedding({ date: '2030-06-11' });
  await openWeddings([wedding]);
  await press('Options for Our Day');
  await press('Rename');
  await act(async () => putWedding(stampChanges(wedding, { ...wedding, date: '2030-07-01' }, new Date())));
  await typeInto('Wedding name', 'The Big Day');
  await press('Save');
  expect(getWedding(wedding.id)).toMatchObject({ name: 'The Big Day', date: '2030-07-01' });
});

test('renaming changes the name and can clear the date', async () => {
  await openWeddings([aWedding({ date: '2030-06-11' })]);
  await press('Options for Our Day');
  await press('Rename');
  await typeInto('Wedding name', 'The Big Day');
  await press('Clear date');
  await press('Save');
  expect(await screen.findByRole('button', { name: /^The Big Day.*No date set/ })).toBeVisible();
});

test('a duplicate has the same music, and editing it leaves the original alone', async () => {
  await openWeddings([aWedding({ moments: [aMoment({ tracks: [aTrack()] })] })], { tier: 'pro' });
  await press('Options for Our Day');
  await press('Duplicate');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Our Day (copy)' })).toBeVisible();
  await press(/^Entrance, 1 track, 3:00/);
  await press('Longer fade-out');
  await press('Weddings', 'tab');
  await press(/^Our Day, /);
  expect(screen.getByRole('button', { name: 'Entrance, 1 track, 3:00, Ready, Canon' })).toBeVisible();
});

test('a duplicate without music keeps the day, and asks for songs where there were some', async () => {
  const moments = [
    aMoment({ tracks: [aTrack()], noMusic: true, fadeOutSec: 8, lastsMin: 3 }),
    aMoment({ name: 'Vows', noMusic: true }),
  ];
  await openWeddings([aWedding({ moments })], { tier: 'pro' });
  for (const name of ['Options for Our Day', 'Duplicate without music', 'Save']) await press(name);
  for (const name of ['Entrance, 0 tracks, 0:00, No music, Lasts about 3 min', 'Vows, No music here'])
    expect(await screen.findByRole('button', { name })).toBeVisible();
  await press(/^Entrance/);
  expect(await screen.findByText('Silent after 8 s')).toBeVisible();
});

test.each([
  ['free', 1, 0],
  ['pro', 2, 1],
])(
  'on the %s tier with %d weddings, "Active" and "Duplicate without music" show %d times',
  async (tier, count, shown) => {
    await openWeddings([aWedding(), aWedding({ name: 'Second' })].slice(0, count), { tier });
    expect(screen.queryAllByText('Active')).toHaveLength(shown);
    await press('Options for Our Day');
    expect(buttonNames('Duplicate without music')).toHaveLength(shown);
  },
);

test('deleting asks first', async () => {
  await openWeddings([aWedding()]);
  await press('Options for Our Day');
  await press('Delete');
  expect(screen.getByText('Delete “Our Day”?')).toBeVisible();
  await answerDialog('Delete wedding');
  expect(await screen.findByText('No weddings yet')).toBeVisible();
});

test.each([
  ['free', 'Purchase'],
  ['full', 'Purchase'],
  ['pro', 'WeddingForm'],
])('on the %s tier, adding a second wedding opens %s', async (tier, route) => {
  await openWeddings([aWedding()], { tier });
  await press('Add wedding');
  expect(navigationRef.getCurrentRoute().name).toBe(route);
});

test('over the cap, the user chooses which wedding is editable', async () => {
  await openWeddings([aWedding({ name: 'First' }, new Date(2029, 0, 1)), aWedding({ name: 'Second' })]);
  expect(buttonNames(/Read-only/)).toEqual([expect.stringMatching(/^Second/)]);
  await press('Options for Second');
  expect(screen.queryByRole('button', { name: 'Rename' })).toBeNull();
  await press('Make this the editable wedding');
  expect(buttonNames(/Read-only/)).toEqual([expect.stringMatching(/^First/)]);
});

test('weddings are listed soonest first, and found by name or month whatever the accents', async () => {
  const dates = {
    Old: '2029-01-01',
    Later: '2031-03-01',
    Undated: null,
    Recent: '2030-04-30',
    Chloé: '2030-06-11',
    Now: '2030-05-01',
  };
  await openWeddings(
    Object.entries(dates).map(([name, date]) => aWedding({ name, date })),
    { tier: 'pro' },
  );
  expect(listed()).toEqual(['Now', 'Chloé', 'Later', 'Undated', 'Recent', 'Old']);
  await typeInto('Search weddings', ' CHLOE ');
  expect(listed()).toEqual(['Chloé']);
  await typeInto('Search weddings', 'march 2031');
  expect(listed()).toEqual(['Later']);
  await typeInto('Search weddings', 'nobody');
  expect(screen.getByText('No wedding matches')).toBeVisible();
});
