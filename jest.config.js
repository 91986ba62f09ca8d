const expoPreset = require('jest-expo/jest-preset');

const SCREEN_TESTS = '<rootDir>/src/**/*.test.tsx';
const PHONE_TESTS = '<rootDir>/src/**/*.phone.test.ts';
const ESM_ONLY_PACKAGES = [
  'spessasynth_core',
  'stb-vorbis',
  'mpg123-decoder',
  '@wasm-audio-decoders',
  'simple-yenc',
  '@audio',
  'music-metadata',
  'strtok3',
  'token-types',
  'uint8array-extras',
  'file-type',
  '@borewit',
  '@tokenizer',
  'win-guid',
  'media-typer',
];

/** Screens and device services run once as iOS and once as Android. */
const phoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [SCREEN_TESTS, PHONE_TESTS],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^react-native-draggable-flatlist$':
      '<rootDir>/node_modules/react-native-draggable-flatlist/src/index.tsx',
    '^(music-metadata|strtok3)$': '<rootDir>/node_modules/$1/lib/core.js',
    '^file-type$': '<rootDir>/node_modules/file-type/core.js',
  },
  transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(@exodus/bytes|uuid|${ESM_ONLY_PACKAGES.join('|')}|`),
  ),
  setupFilesAfterEnv: ['<rootDir>/src/__tests__/support/setup.ts'],
});

const nodeProject = (displayName, testMatch) => ({
  displayName,
  testEnvironment: 'node',
  testMatch,
  testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('rules', ['<rootDir>/src/**/*.test.ts']),
    {
      ...nodeProject('server', ['<rootDir>/server/**/*.test.ts']),
      transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
