import { screen } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, buttonNames, press, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { adjustSlider, holdSlider } from '../../../__tests__/support/sliding';
import { storedApp } from '../../../__tests__/support/stored';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

async function openEditor(fields, ...others) {
  await renderApp(storedApp([aWedding({ moments: [aMoment(fields), ...others] })]));
  await press(/^Entrance/);
}

const saved = () => getWeddings()[0].moments[0];
const tracks = (...titles) => titles.map((title) => aTrack({ title }));
const titles = () => buttonNames(/ dB/).map((name) => name.split(',')[0]);

test.each([
  ['fade-out', 'fadeOutSec', 2, 15],
  ['crossfade', 'crossfadeSec', 0, 10],
])('the %s steps by 1 s and stops at its limits', async (name, field, min, max) => {
  await openEditor({ [field]: min, tracks: tracks('Air', 'Canon') });
  expect(screen.getByRole('button', { name: `Shorter ${name}` })).toBeDisabled();
  for (let seconds = min + 1; seconds <= max; seconds++) {
    await press(`Longer ${name}`);
    expect(saved()[field]).toBe(seconds);
  }
  expect(screen.getByRole('button', { name: `Longer ${name}` })).toBeDisabled();
});

test('the strip follows a held slider, and the edit is made on release', async () => {
  await openEditor({ tracks: tracks('Air', 'Canon') });
  expect(screen.getByLabelText('Canon follows Air with no gap')).toBeVisible();
  const thumb = await holdSlider('Crossfade', 0.7);
  expect(screen.getByLabelText('Air blends into Canon over 7 s')).toBeVisible();
  expect(saved().crossfadeSec).toBe(0);
  await thumb.release();
  expect(saved().crossfadeSec).toBe(7);
});

test('a slider moved by a screen reader, which never releases it, is saved', async () => {
  await openEditor({});
  await adjustSlider('Fade-out', 'increment');
  expect(saved().fadeOutSec).toBe(6);
});

test('a join that is too long for its tracks shows its real length', async () => {
  await openEditor({
    crossfadeSec: 8,
    tracks: [...tracks('Air', 'Canon'), aTrack({ title: 'Bell', durationMs: 6500 })],
  });
  expect(
    screen.getByText('The crossfade from “Canon” to “Bell” is shortened to 6.5 s to fit the tracks.'),
  ).toBeVisible();
  await press('Next join');
  expect(screen.getByLabelText('Canon blends into Bell over 6.5 s')).toBeVisible();
});

test('a fade-out longer than a track allows is blocked, naming the track and the limit', async () => {
  await openEditor({ tracks: [aTrack({ title: 'Bell', durationMs: 7000, fadeInSec: 2 })] });
  await press('Longer fade-out');
  expect(screen.getByText(/“Bell”.*longest fade-out it allows is 5 s/)).toBeVisible();
  expect(saved().fadeOutSec).toBe(5);
  await press('Shorter fade-out');
  expect(screen.queryByText(/longest fade-out/)).toBeNull();
});

test('a track that arrived shorter than its fades is flagged until they fit', async () => {
  await openEditor({ tracks: [aTrack({ title: 'Bell', durationMs: 4000 })] });
  expect(screen.getByText(/“Bell” is shorter than/)).toBeVisible();
  await press('Shorter fade-out');
  expect(screen.queryByText(/is shorter than/)).toBeNull();
});

test('looping a track warns of the tracks that it cuts off', async () => {
  await openEditor({ tracks: tracks('Air', 'Canon', 'Gigue') });
  await press('Track', 'radio');
  expect(screen.getByText('“Air” repeats, so the 2 tracks after it never play.')).toBeVisible();
  expect(buttonNames(/Never plays/)).toHaveLength(2);
  await press('Moment', 'radio');
  expect(buttonNames(/Never plays/)).toEqual([]);
  expect(screen.getByText('Join 1 of 3')).toBeVisible();
});

test('the name and note apply at once, and an emptied name falls back to the old one', async () => {
  await openEditor({});
  for (const typed of ['Ent', 'E', '']) await typeInto('Moment name', typed);
  expect(screen.getByText('Enter a name of 1 to 40 characters.')).toBeVisible();
  expect(saved().name).toBe('Entrance');
  await typeInto('Moment name', 'First ');
  expect(screen.getByLabelText('Moment name')).toHaveDisplayValue('First ');
  await typeInto('Note for Live Mode', 'Wait for\nthe doors');
  await press('Back');
  expect(screen.getByRole('button', { name: /^First, 0 tracks/ })).toBeVisible();
  expect(saved().note).toBe('Wait for the doors');
});

test('tracks show their trimmed length and gain, and can be moved and removed', async () => {
  await openEditor({
    tracks: [
      aTrack({ title: 'Air', trimEndMs: 65_000, peakDbfs: -6, gainDb: 3 }),
      ...tracks('Canon', 'Gigue'),
    ],
  });
  expect(screen.getByRole('button', { name: /^Air, 1:05, \+3\.0 dB/ })).toBeVisible();
  await press('Options for Air');
  await press('Move to end');
  await press('Close');
  await press('Options for Canon');
  await press('Remove track');
  expect(titles()).toEqual(['Gigue', 'Air']);
});

test('deleting a moment asks first, then returns to the Timeline', async () => {
  await openEditor({});
  await press('Delete moment');
  await answerDialog('Cancel');
  expect(saved()).toBeDefined();
  await press('Delete moment');
  await answerDialog('Delete moment');
  expect(await screen.findByText('No moments yet')).toBeVisible();
});

test('the name stops at 40 characters, and all that was typed is undone at once', async () => {
  await openEditor({});
  expect(screen.getByLabelText('Moment name')).toHaveProp('maxLength', 40);
  for (const typed of ['V', 'Vo', 'Vows']) await typeInto('Moment name', typed);
  await press('Undo');
  expect(screen.getByLabelText('Moment name')).toHaveDisplayValue('Entrance');
  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  await press('Redo');
  expect(saved().name).toBe('Vows');
});

test("a Track Editor's save is undone from the Moment Editor", async () => {
  await openEditor({ tracks: tracks('Air') });
  await press(/^Air/);
  await typeInto('Start trim', '0:45');
  await press('Save');
  await press('Undo');
  expect(screen.getByText('Undid the changes to “Air”.')).toBeVisible();
  expect(saved().tracks[0].trimStartMs).toBe(0);
});

test('a long list comes first, with the settings one tap away', async () => {
  await openEditor({ tracks: tracks(...'ABCDEFGHIJKL') });
  expect(titles()[0]).toBe('A');
  await press('Moment settings', 'tab');
  expect(titles()).toEqual([]);
  await press('Longer crossfade');
  expect(saved().crossfadeSec).toBe(1);
});

test.each([
  ['Move', ['Canon'], ['Air', 'Gigue']],
  ['Copy', ['Air', 'Canon', 'Gigue'], ['Air', 'Gigue']],
  ['Remove', ['Canon'], []],
])(
  '%s acts on the selected tracks, with their trims, and is undone in one step',
  async (action, here, there) => {
    const air = aTrack({ title: 'Air', trimStartMs: 45_000, fadeInSec: 2 });
    await openEditor({ tracks: [air, ...tracks('Canon', 'Gigue')] }, aMoment({ name: 'Signing' }));
    await press('Select');
    await press(/^Gigue/, 'checkbox');
    await press(/^Air/, 'checkbox');
    await press(action);
    if (there.length > 0) await press(/^Signing, 0 tracks$/);
    const sent = () => getWeddings()[0].moments[1].tracks;
    expect([titles(), sent().map(({ title }) => title)]).toEqual([here, there]);
    if (there.length > 0) expect(sent()[0]).toMatchObject({ trimStartMs: 45_000, fadeInSec: 2 });
    await press('Undo');
    expect([titles(), sent(), saved().tracks[0].trimStartMs]).toEqual([
      ['Air', 'Canon', 'Gigue'],
      [],
      45_000,
    ]);
  },
);

test('Shuffle always gives another order', async () => {
  await openEditor({ tracks: tracks('Air', 'Canon') });
  await press('Shuffle');
  expect(titles()).toEqual(['Canon', 'Air']);
});

const measured = (title, sound) =>
  aTrack({
    title,
    sound: { loudnessLufs: -16, firstSoundMs: 0, musicStartMs: 0, musicEndMs: 180_000, ...sound },
  });

test('the strip and the length say what Close the gaps passes over', async () => {
  await openEditor({
    crossfadeSec: 4,
    tracks: [measured('Air', { musicEndMs: 174_000 }), measured('Canon', { musicStartMs: 2000 })],
  });
  expect(screen.getByText('6 s passed over')).toBeVisible();
  expect(screen.getByText('2 s passed over')).toBeVisible();
  expect(screen.getByText('2 tracks · 5:48')).toBeVisible();
  await press('Close the gaps', 'switch');
  expect(screen.queryByText(/ s passed over/)).toBeNull();
  expect(screen.getByText('2 tracks · 5:56')).toBeVisible();
});

test.each([
  [-19.9, false],
  [-20, true],
])('beside a song of -16 LUFS, one of %d suggests Match loudness: %s', async (loudnessLufs, isSuggested) => {
  await openEditor({ tracks: [measured('Air', {}), measured('Canon', { loudnessLufs })] });
  expect(screen.queryByText(/^Suggested/) !== null).toBe(isSuggested);
  await press('Match loudness', 'switch');
  await press('Quieter');
  expect(screen.queryByText(/^Suggested/)).toBeNull();
  expect(saved()).toMatchObject({ matchLoudness: true, volumeDb: -1 });
});
