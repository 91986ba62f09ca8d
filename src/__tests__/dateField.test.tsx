// The date picker's own JavaScript, on a stand-in for its native side.
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { getWeddings } from '../stores/weddings/weddingsStore';
import { press, renderApp, typeInto } from './support/renderApp';
import { NOW } from './support/tiers';

/** Android's dialog. Opening it while it is open puts it back to the given day, and never answers. */
const mockDialog = {
  answer: undefined,
  open: jest.fn(() => new Promise((resolve) => (mockDialog.answer ??= resolve))),
  dismiss: async () => true,
};

jest.unmock('@react-native-community/datetimepicker');
jest.mock('react-native/Libraries/TurboModule/TurboModuleRegistry', () => {
  const registry = jest.requireActual('react-native/Libraries/TurboModule/TurboModuleRegistry');
  const dialog = { open: (options) => mockDialog.open(options), dismiss: () => mockDialog.dismiss() };
  return {
    ...registry,
    getEnforcing: (name) => (/^RNC\w+Picker$/.test(name) ? dialog : registry.getEnforcing(name)),
  };
});
jest.useFakeTimers({ now: NOW });

const isAndroid = Platform.OS === 'android';
const calendar = () => screen.getByTestId('date-picker');
const dayShown = () => new Date(isAndroid ? mockDialog.open.mock.lastCall[0].value : calendar().props.date);

async function closeDialog(result) {
  await act(async () => mockDialog.answer(result));
  mockDialog.answer = undefined;
}

async function pick(date) {
  const nativeEvent = { timestamp: date.getTime(), utcOffset: -date.getTimezoneOffset() };
  if (isAndroid) return closeDialog({ action: 'dateSetAction', ...nativeEvent });
  await act(async () => calendar().props.onChange({ nativeEvent }));
}

async function savedDate() {
  await press('Save');
  return getWeddings()[0].date;
}

beforeEach(async () => {
  mockDialog.answer = undefined;
  mockDialog.open.mockClear();
  await renderApp();
  await press('Start my wedding');
  await typeInto('Wedding name', 'Ana & Bo');
});

test.each([
  [0, 5],
  [23, 55],
])('a day picked at %d:%d is saved as that day', async (hours, minutes) => {
  await press('Wedding date');
  await pick(new Date(2027, 4, 11, hours, minutes));
  expect(await savedDate()).toBe('2027-05-11');
});

test('it puts the keyboard away, and opens on today and then on the chosen day', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss');
  await press('Wedding date');
  expect(dismiss).toHaveBeenCalled();
  expect(dayShown().toDateString()).toBe(NOW.toDateString());
  await pick(new Date(2027, 4, 11, 12));
  if (isAndroid) await press('Wedding date');
  expect(dayShown()).toEqual(new Date(2027, 4, 11));
});

test('a chosen day can be cleared', async () => {
  await press('Wedding date');
  await pick(new Date(2027, 4, 11));
  await press('Clear date');
  expect(await savedDate()).toBeNull();
});

if (isAndroid) {
  test('Cancel keeps the day, and one tap opens the dialog again', async () => {
    await press('Wedding date');
    await pick(new Date(2027, 4, 11));
    await press('Wedding date');
    await closeDialog({ action: 'dismissedAction' });
    await press('Wedding date');
    expect(mockDialog.open).toHaveBeenCalledTimes(3);
    expect(await savedDate()).toBe('2027-05-11');
  });

  test('the form redrawing beneath the dialog does not put its day back', async () => {
    await press('Wedding date');
    await typeInto('Wedding name', '');
    expect(mockDialog.open).toHaveBeenCalledTimes(1);
  });
}
