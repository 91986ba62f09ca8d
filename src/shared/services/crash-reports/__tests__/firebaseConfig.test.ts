const BASE = { name: 'App', slug: 'app', plugins: ['expo-audio'] };

function buildWith(files: string[]) {
  jest.resetModules();
  jest.doMock('node:fs', () => ({ existsSync: (path: string) => files.some((file) => path.endsWith(file)) }));
  return {
    config: jest.requireActual('../../../../../firebase.config').withCrashReports(BASE),
    overrides: jest.requireActual('../../../../../react-native.config').dependencies,
  };
}

test.each([[[]], [['google-services.json']]])(
  'with the files %j, Firebase is neither configured nor linked',
  (files) => {
    const { config, overrides } = buildWith(files);
    const unlinked = { platforms: { android: null, ios: null } };
    expect(config).toEqual(BASE);
    expect(overrides).toMatchObject({
      '@react-native-firebase/app': unlinked,
      '@react-native-firebase/crashlytics': unlinked,
    });
  },
);

test('with both files, Firebase is configured, linked and switched on', () => {
  const { config, overrides } = buildWith(['google-services.json', 'GoogleService-Info.plist']);
  expect(config.plugins).toEqual(
    expect.arrayContaining(['expo-audio', '@react-native-firebase/crashlytics']),
  );
  expect(config.extra.hasCrashReports).toBe(true);
  expect(overrides).not.toHaveProperty(['@react-native-firebase/app']);
});
