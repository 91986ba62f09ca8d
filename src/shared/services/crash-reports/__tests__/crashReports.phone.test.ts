const PRIVATE = 'Cannot open file:///Sophie and Tom.mp3\n    at Sophie’s entrance';

function load({ isConfigured = true, getCrashlytics = () => ({}), recordError = jest.fn() } = {}) {
  jest.resetModules();
  const imported = jest.fn(() => ({ getCrashlytics, recordError }));
  jest.doMock('expo-constants', () => ({ expoConfig: { extra: { hasCrashReports: isConfigured } } }));
  jest.doMock('@react-native-firebase/crashlytics', imported);
  return { ...jest.requireActual<typeof import('..')>('..'), imported, recordError };
}

const everythingIn = (error: Error) => JSON.stringify(error, Object.getOwnPropertyNames(error));
const fail = () => {
  throw new Error('No native module');
};

test('a report holds the area, class, code and stack, and none of the message', () => {
  const { reportFailure, recordError } = load();
  reportFailure('audio', Object.assign(new TypeError(PRIVATE, { cause: PRIVATE }), { code: 'ERR_DECODE' }));
  const [, error, area] = recordError.mock.calls[0];
  expect([area, error.message]).toEqual(['audio', 'TypeError ERR_DECODE']);
  expect(error.stack).toContain('crashReports.phone.test');
  expect(everythingIn(error)).not.toContain('Sophie');
});

test.each([
  ['text', PRIVATE],
  ['an object', { message: PRIVATE }],
  ['a renamed error', Object.assign(new Error('x'), { name: 'Sophie', code: 'Sophie.mp3' })],
  ['an error whose message was shortened', Object.assign(new Error(PRIVATE), { message: 'x' })],
])('nothing private leaves in %s', (_what, thrown) => {
  const { reportFailure, recordError } = load();
  reportFailure('sync', thrown);
  expect(everythingIn(recordError.mock.calls[0][1])).not.toContain('Sophie');
});

test('a build without Firebase never imports it', () => {
  const { reportFailure, startCrashReports, imported } = load({ isConfigured: false });
  startCrashReports();
  reportFailure('audio', new Error('x'));
  expect(imported).not.toHaveBeenCalled();
});

test('a Crashlytics that fails to start or to record harms nothing', () => {
  expect(() => load({ getCrashlytics: fail }).startCrashReports()).not.toThrow();
  expect(() => load({ recordError: jest.fn(fail) }).reportFailure('sync', new Error('x'))).not.toThrow();
});

test('in a release build, crashes and unhandled rejections are reported without their messages', () => {
  const crashlyticsHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  const original = ErrorUtils.getGlobalHandler();
  const { startCrashReports, recordError } = load({
    getCrashlytics: () => {
      ErrorUtils.setGlobalHandler(crashlyticsHandler);
      return {};
    },
  });
  Object.assign(globalThis, { __DEV__: false, HermesInternal: { enablePromiseRejectionTracker } });
  startCrashReports();
  const handleCrash = ErrorUtils.getGlobalHandler();
  Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined });
  ErrorUtils.setGlobalHandler(original);

  handleCrash(new RangeError(PRIVATE), true);
  enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled(1, new Error(PRIVATE));
  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('RangeError'), true);
  expect(recordError).toHaveBeenCalledWith({}, new Error('Error'), 'unhandled');
});
