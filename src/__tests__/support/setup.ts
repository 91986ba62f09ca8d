import 'react-native-gesture-handler/jestSetup';
import './fastRendering';
import './musicSources';
import './noNetwork';
import { queryClient } from '../../shared/services/queries';

beforeEach(() => queryClient.clear());

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
// The real icon loads its font after the first render, outside any test's control.
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
  // Not `crypto.subtle`, whose thread a test on fake timers would not wait for.
  digest: async (algorithm, bytes) =>
    Uint8Array.from(jest.requireActual('node:crypto').createHash(algorithm).update(bytes).digest()).buffer,
}));
// A phone has no `Buffer`, so there the library decodes in plain JavaScript.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = Buffer;
  Reflect.set(globalThis, 'Buffer', undefined);
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  Reflect.set(globalThis, 'Buffer', nodeBuffer);
  return library;
});
// As FileSystemLegacyModule.kt, which copies a `content:` address by stream.
jest.mock('expo-file-system/legacy', () => ({
  copyAsync: jest.fn(async ({ from, to }) => {
    const { File } = require('expo-file-system');
    new File(to).write(await new File(from).bytes());
  }),
}));
jest.mock('react-native-audio-api', () => jest.requireActual('./nativeDecoder'));
jest.mock('../../shared/services/files/fileStore', () => ({
  files: require('../../shared/services/files/localFileStore').localFiles,
}));
jest.mock('../../shared/services/reminders/deviceReminders', () =>
  require('../../shared/services/reminders/deviceReminders.web'),
);
jest.mock('expo-audio', () => require('./audioDevice').audioDevice);
