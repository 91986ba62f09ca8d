import { act, fireEvent, screen } from '@testing-library/react-native';
import { aMoment, aTrack, aWedding } from '../../../__tests__/support/fixtures';
import { answerDialog, press, renderApp, typeInto } from '../../../__tests__/support/renderApp';
import { adjustSlider, holdSlider } from '../../../__tests__/support/sliding';
import { storedApp } from '../../../__tests__/support/stored';
import { parseClock } from '../../../domain/text/clockTime';
import { getWeddings } from '../../../stores/weddings/weddingsStore';

jest.useFakeTimers();

async function openEditor(fields = {}, laterTracks = []) {
  await renderApp(
    storedApp([aWedding({ moments: [aMoment({ tracks: [aTrack(fields), ...laterTracks] })] })]),
  );
  await press(/^Entrance/);
  await press(/^Canon/);
}

async function saveTrims(start, end) {
  await typeInto('Start trim', start);
  await typeInto('End trim', end);
  await press('Save');
}

const saved = () => getWeddings()[0].moments[0].tracks[0];
const savedTrims = () => [saved().trimStartMs, saved().trimEndMs];

test('a start trim of 0:45 with an end trim of 0:30 blocks saving with the trim error', async () => {
  await openEditor();
  await saveTrims('0:45', '0:30');
  expect(screen.getByRole('alert')).toHaveTextContent('The start trim must come before the end trim.');
  expect(savedTrims()).toEqual([0, 180_000]);
});

test.each([
  ['0:45', '3:01', /within the track, which is 3:00 long/],
  ['0:45', '0:45.9', /at least 1 second/],
  ['0:45', '0:49', /Fade-in plus fade-out must not exceed/],
  ['0.45', '3:00', /with a colon, like 0:45/],
  ['0:45', '', /with a colon, like 0:45/],
])('trims of "%s" and "%s" are refused and kept as typed', async (start, end, message) => {
  await openEditor();
  await saveTrims(start, end);
  expect(screen.getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Start trim')).toHaveDisplayValue(start);
  expect(savedTrims()).toEqual([0, 180_000]);
});

test.each(['0:45', '45', '00:45', ' 0:45 '])('"%s" is saved as 45 seconds', async (start) => {
  await openEditor();
  await saveTrims(start, '1:30');
  expect(savedTrims()).toEqual([45_000, 90_000]);
  expect(screen.getByRole('button', { name: /^Canon, 0:45/ })).toBeVisible();
});

test.each([
  [179_967, '3:00'],
  [179_967, '2:59.9'],
  [180_046, '3:00'],
])('typing the length of a %i ms track as it is shown, %s, means its very end', async (durationMs, end) => {
  await openEditor({ durationMs, trimEndMs: 60_000 });
  await saveTrims('0', end);
  expect(savedTrims()).toEqual([0, durationMs]);
});

test('a screen reader moves the handles by a second, and they stay a second apart', async () => {
  await openEditor({ trimStartMs: 10_000, trimEndMs: 12_500 });
  for (let step = 0; step < 3; step++) await adjustSlider('Start handle', 'increment');
  expect(screen.getByLabelText('Start trim')).toHaveDisplayValue('0:11.5');
});

test('the fade-in runs from 0.5 to 10 seconds, and is saved with the loop', async () => {
  await openEditor({}, [aTrack({ title: 'Air' })]);
  await press('Fade in', 'switch');
  for (let step = 0; step < 3; step++) await press('Shorter fade-in');
  expect(screen.getByText('0.5 s')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Shorter fade-in' })).toBeDisabled();
  await (await holdSlider('Fade-in length', 1)).release();
  expect(screen.getByRole('button', { name: 'Longer fade-in' })).toBeDisabled();
  await press('Loop this track', 'switch');
  expect(screen.getByText(/the tracks after it never play/)).toBeVisible();
  await press('Save');
  expect(saved()).toMatchObject({ fadeInSec: 10, loop: true });
});

test.each([
  [{ peakDbfs: -9, gainDb: 6 }, '+6.0 dB', /peak of -9.0 dBFS to -3 dBFS/],
  [{ peakDbfs: -30, gainDb: 12 }, '+12 dB (limit)', /too far from -3 dBFS/],
  [{ peakDbfs: -9, gainDb: 0 }, '0 dB (cannot be boosted)', /keeps its peak of -9.0 dBFS/],
])('the gain for %j is shown and explained', async (fields, gain, reason) => {
  await openEditor(fields);
  expect(screen.getByText(gain)).toBeVisible();
  expect(screen.getByText(reason)).toBeVisible();
});

test('leaving with unsaved edits asks first', async () => {
  await openEditor();
  await typeInto('Start trim', '0:45');
  await press('Cancel');
  await answerDialog('Discard');
  expect(screen.getByRole('button', { name: /^Canon, 3:00/ })).toBeVisible();
});

describe('timing the walk', () => {
  const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
  const playheadMs = () => parseClock(screen.getByTestId('playhead').props.children);
  const trimOnScreen = (label) => parseClock(screen.getByLabelText(label).props.value);

  /** The waveform is given a point for each second of the track. */
  async function tapWaveAt(seconds) {
    const wave = screen.getByTestId('scrubber', { includeHiddenElements: true });
    await act(async () => fireEvent(wave, 'layout', { nativeEvent: { layout: { width: 180 } } }));
    await act(async () =>
      fireEvent.press(wave, { nativeEvent: { pageX: 30 + seconds, locationX: seconds } }),
    );
  }

  test('a tap plays from there, and the trims go to the playhead with no break in the music', async () => {
    await openEditor();
    expect(screen.getByRole('button', { name: 'Start here' })).toBeDisabled();
    await tapWaveAt(62);
    expect(playheadMs()).toBe(62_000);
    await wait(3000);
    const startMs = playheadMs();
    expect(startMs).toBeGreaterThan(64_000);
    await press('Start here');
    await wait(6000);
    expect(Math.abs(playheadMs() - startMs - 6000)).toBeLessThanOrEqual(100);
    await press('Stop preview');
    const endMs = playheadMs();
    await wait(1000);
    await press('End here');
    await press('Save');
    expect(savedTrims()).toEqual([startMs, endMs]);
  });

  test('a tap plays on past the end trim, and a start beyond that trim clears it', async () => {
    await openEditor({ trimEndMs: 30_000 });
    await tapWaveAt(28);
    await wait(4000);
    await press('Start here');
    expect(trimOnScreen('Start trim')).toBeGreaterThan(31_000);
    expect(trimOnScreen('End trim')).toBe(180_000);
  });

  test('nudges move by 0.1 s, and while music plays the new edge is heard', async () => {
    await openEditor({ durationMs: 179_967, trimStartMs: 45_000, trimEndMs: 179_967 });
    expect(screen.getByRole('button', { name: 'End 0.1 s later' })).toBeDisabled();
    await press('Preview');
    await wait(1000);
    await press('Start 0.1 s earlier');
    await press('Start 0.1 s earlier');
    await wait(300);
    expect(playheadMs()).toBe(44_800);
    await press('End 0.1 s earlier');
    await wait(300);
    expect(playheadMs()).toBe(179_800 - 5000 - 8000);
    await press('Save');
    expect(savedTrims()).toEqual([44_800, 179_800]);
  });

  test('Hear the ending runs into the end trim and stops there', async () => {
    await openEditor({ trimEndMs: 60_000 });
    await press('Hear the ending');
    expect(playheadMs()).toBe(47_000);
    await wait(14_000);
    expect(screen.getByRole('button', { name: 'Preview' })).toBeVisible();
    expect(playheadMs()).toBeGreaterThan(59_700);
  });
});

test('a late opening is shaded as passed over, until a trim overrules it', async () => {
  const sound = { loudnessLufs: -14, firstSoundMs: 2200, musicStartMs: 2200, musicEndMs: 170_000 };
  await openEditor({ sound });
  expect(screen.getByText(/^The shaded 2.2 s/)).toBeVisible();
  expect(screen.getByText('Plays 2:57.8 of 3:00')).toBeVisible();
  await press('Start 0.1 s later');
  expect(screen.queryByText(/^The shaded/)).toBeNull();
});

test('the title and artist are retyped, and a title is needed', async () => {
  await openEditor();
  await typeInto('Title', '  ');
  await press('Save');
  expect(screen.getByRole('alert')).toHaveTextContent(/Give the track a title/);
  await typeInto('Title', ' Our song ');
  await typeInto('Artist', 'Мария');
  await press('Save');
  expect(saved()).toMatchObject({ title: 'Our song', artist: 'Мария' });
});

test.each([
  ['Свадебный марш.mp3', 'Свадебный марш', 'Tagged'],
  ['03 - Etta James - At Last.MP3', 'At Last', 'Etta James'],
  ['07 At_Last.m4a', 'At Last', 'Tagged'],
  ['99 Luftballons.wav', '99 Luftballons', 'Tagged'],
  ['Jay-Z.aiff', 'Jay-Z', 'Tagged'],
])('the names are taken from the file name %s', async (fileName, title, artist) => {
  await openEditor({ fileName, artist: 'Tagged' });
  await press('Use the file’s name');
  await press('Save');
  expect(saved()).toMatchObject({ title, artist });
});
