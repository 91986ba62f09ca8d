import { fireEvent, screen } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { buttonNames, press, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { storedApp } from '../../../__tests__/support/stored';
import { hideToast } from '../../../shared/services/toast';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();
beforeEach(hideToast);

async function openDinner(fields, ...earlier) {
  await renderApp(storedApp([aWedding({ moments: [...earlier, aMoment({ name: 'Dinner', ...fields })] })]));
  await press(/^Dinner/);
}

const saved = () => getWeddings()[0].moments.at(-1);
const card = () => buttonNames(/^Dinner/)[0];

test('20 minutes of songs for a two-hour dinner are not Ready, and one tap repeats them', async () => {
  await openDinner({ tracks: [aTrack({ durationMs: 1_200_000 })] });
  expect(buttonNames('Longer crossfade')).toEqual([]);
  await typeInto('Lasts about', '2h');
  await press('Back');
  expect(card()).toBe('Dinner, 1 track, 20:00, 20 of 120 min, Canon, Lasts about 2 h');
  expect(buttonNames(/^Open Readiness/)).toEqual(['Open Readiness: 1 runs short']);
  await press('Repeat the music');
  expect(card()).toMatch('Ready, Canon, Loops about 6 times');
  await press(/^Dinner/);
  expect(buttonNames('Longer crossfade')).toHaveLength(1);
});

test('a time is one step of Undo, and bad text leaves the old one', async () => {
  await openDinner({ startsAt: '17:00', lastsMin: 60 });
  for (const typed of ['1', '18', '183', '1830']) await typeInto('Starts at', typed);
  fireEvent(screen.getByLabelText('Starts at'), 'blur');
  expect(screen.getByLabelText('Starts at')).toHaveDisplayValue(/^(6:30 PM|18:30)$/);
  await press('Undo');
  expect(saved().startsAt).toBe('17:00');
  for (const typed of ['2', '25', '25h']) await typeInto('Lasts about', typed);
  expect(await screen.findByRole('alert')).toHaveTextContent(/1 minute to 24 hours/);
  expect(saved().lastsMin).toBe(60);
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await typeInto('Starts at', ' ');
  expect(saved().startsAt).toBeNull();
});

test('an ambiguous time is asked about, and one out of order is pointed out and kept', async () => {
  await openDinner({}, aMoment({ startsAt: '14:00' }));
  await typeInto('Starts at', '1.30');
  await screen.findByText(/^“1.30” is saved as (1:30 PM|13:30). Which did you mean/);
  await press(/^(1:30 PM|13:30)$/);
  expect(screen.getByText(/^This time is out of order/)).toBeVisible();
  await press('Back');
  expect([saved().startsAt, card()]).toEqual(['13:30', expect.stringMatching(/Time out of order$/)]);
});

test('a bare hour is kept as the evening by someone who leaves at once, and can be made the morning', async () => {
  await openDinner({});
  await typeInto('Starts at', '8');
  await press('Back');
  expect(saved().startsAt).toBe('20:00');
  await press(/^Dinner/);
  await typeInto('Starts at', '9');
  await screen.findByText(/^“9” is saved as/);
  await press(/^(9:00 AM|09:00)$/);
  expect(saved().startsAt).toBe('09:00');
});

test.each([
  ['Starts at', /^That start was not saved/],
  ['Lasts about', /^That length was not saved/],
])('leaving at once with unreadable text in %s says so', async (label, message) => {
  await openDinner({});
  await typeInto(label, 'teatime');
  await press('Back');
  expect(screen.queryByLabelText(label)).toBeNull();
  expect(screen.getByText(message)).toBeOnTheScreen();
});

test('a moment with No music here is nothing to fix', async () => {
  await openDinner({}, aMoment({ tracks: [aTrack()] }));
  await press('No music here', 'switch');
  expect(buttonNames('Longer fade-out')).toEqual([]);
  await press('Back');
  expect(buttonNames(/^Dinner|^Open Readiness/)).toEqual([
    'Open Readiness: All ready',
    'Dinner, No music here',
  ]);
});

test.each([
  [0, []],
  [1, ['Moment settings', 'Play moment', 'Rehearse']],
  [2, ['Moment settings', 'Play moment', 'Rehearse', 'Match loudness']],
])('a moment of %d tracks offers only what can act on them', async (length, offered) => {
  await openDinner({ tracks: Array.from({ length }, () => aTrack()) });
  await screen.findByText('Volume');
  const controls = {
    'Moment settings': 'tab',
    'Play moment': 'button',
    Rehearse: 'button',
    'Match loudness': 'switch',
  };
  expect(Object.keys(controls).filter((name) => screen.queryByRole(controls[name], { name }))).toEqual(
    offered,
  );
});

test('Shorten sets fading end trims on the longer tracks, as one step of Undo', async () => {
  const tracks = [aTrack(), aTrack({ trimStartMs: 10_000 }), aTrack({ title: 'Bell', durationMs: 90_000 })];
  const ends = () => saved().tracks.map(({ trimEndMs, fadeAtEnd }) => `${trimEndMs / 1000} ${fadeAtEnd}`);
  await openDinner({ tracks });
  for (const name of ['Select', 'Select all', 'Shorten']) await press(name);
  for (const typed of ['0:03', '2.30']) {
    await typeInto('Length', typed);
    fireEvent(screen.getByLabelText('Length'), 'submitEditing');
    if (typed === '0:03')
      expect(screen.getByRole('alert')).toHaveTextContent(/fade-out must not exceed.*“Canon”/);
  }
  expect(ends()).toEqual(['150 true', '160 true', '90 undefined']);
  await press('Undo');
  expect(ends()).toEqual(['180 undefined', '180 undefined', '90 undefined']);
});
