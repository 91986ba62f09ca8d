import { act, fireEvent, screen } from '@testing-library/react-native';
import { audioDevice } from '../../../__tests__/support/audioDevice';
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

test('typed trims are saved, and the length as it is shown means the very end', async () => {
  await openEditor({ durationMs: 179_967, trimEndMs: 60_000 });
  await saveTrims(' 45 ', '3:00');
  expect(savedTrims()).toEqual([45_000, 179_967]);
  expect(screen.getByRole('button', { name: /^Canon, 2:15/ })).toBeVisible();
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

  test.each([
    ['End here', 20, [45_000, 20_000]],
    ['Start here', 120, [120_000, 90_000]],
  ])('"%s" beyond the other trim keeps that trim, and says what is wrong', async (name, seconds, trims) => {
    await openEditor({ trimStartMs: 45_000, trimEndMs: 90_000 });
    await tapWaveAt(seconds);
    await press(name);
    expect(['Start trim', 'End trim'].map(trimOnScreen)).toEqual(trims);
    expect(screen.getByRole('alert')).toHaveTextContent('The start trim must come before the end trim.');
  });

  test('Arrive here starts the song a walk earlier, and refuses a walk that does not fit', async () => {
    await openEditor();
    await tapWaveAt(72);
    await press('Arrive here');
    await press('Set the start');
    expect(screen.getByRole('alert')).toHaveTextContent(/how many seconds/);
    await typeInto('Seconds to walk', '80');
    await press('Set the start');
    expect(screen.getByRole('alert')).toHaveTextContent(/only 72 s into the song/);
    await typeInto('Seconds to walk', '30');
    await press('Set the start');
    expect(screen.getByText('Arrive after 30 s')).toBeVisible();
    await press('Save');
    expect(savedTrims()).toEqual([42_000, 180_000]);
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

  test('a preview that stalls for good says so', async () => {
    await openEditor();
    await tapWaveAt(62);
    await wait(1000);
    audioDevice.stallOutput(15_000);
    await wait(10_000);
    expect(screen.getByText(/^The preview stopped/)).toBeVisible();
    await wait(5000);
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

test('a silent opening is said to be left out, until a trim overrules that', async () => {
  const sound = { loudnessLufs: -14, firstSoundMs: 2200, musicStartMs: 2200, musicEndMs: 170_000 };
  await openEditor({ sound });
  expect(screen.getByText(/2.2 s of silence at its start/)).toBeVisible();
  expect(screen.getByText('Plays 2:57.8 of 3:00')).toBeVisible();
  await press('Start 0.1 s later');
  expect(screen.queryByText(/of silence/)).toBeNull();
});

describe('"Fade at the end"', () => {
  const fadeSwitch = () => screen.getByRole('switch', { name: 'Fade at the end' });

  test('comes on with an end trim, and the fade is drawn', async () => {
    await openEditor({}, [aTrack({ title: 'Air' })]);
    expect(fadeSwitch()).toBeDisabled();
    await typeInto('End trim', '1:30');
    expect(fadeSwitch()).toBeChecked();
    expect(screen.getByText('Fades out over 5 s')).toBeVisible();
    expect(screen.queryAllByTestId('fade-out-curve', { includeHiddenElements: true })).not.toEqual([]);
    await press('Save');
    expect(saved().fadeAtEnd).toBe(true);
  });

  test('can be turned off again after the trim of a hard cut has moved', async () => {
    await openEditor({ trimEndMs: 60_000, fadeAtEnd: false });
    await press('End 0.1 s later');
    await press('Fade at the end', 'switch');
    expect(screen.getByText('Stops with no fade')).toBeVisible();
    await press('Save');
    expect(saved()).toMatchObject({ trimEndMs: 60_100, fadeAtEnd: false });
  });

  test('shows how a track from before the switch sounds, and another edit leaves it so', async () => {
    await openEditor({ trimEndMs: 60_000, fadeAtEnd: undefined }, [aTrack({ title: 'Air' })]);
    expect(fadeSwitch()).not.toBeChecked();
    await saveTrims('0:05', '1:00');
    expect([savedTrims(), saved().fadeAtEnd]).toEqual([[5000, 60_000], undefined]);
  });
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

test('the names are taken from the file’s name', async () => {
  await openEditor({ fileName: '07 At_Last.m4a', artist: 'Tagged' });
  await press('Use the file’s name');
  await press('Save');
  expect(saved()).toMatchObject({ title: 'At Last', artist: 'Tagged' });
});
