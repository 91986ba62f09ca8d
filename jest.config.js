const expoPreset = require('jest-expo/jest-preset');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const PHONE_TEST = /\.(test\.tsx|phone\.test\.ts)$/;
/** The stand-in for expo-audio behaves as the platform's own does. */
const READS_PLATFORM = /\b(Platform|audioDevice)\b/;
const SILENT_CONSOLE = '<rootDir>/src/__tests__/support/silentConsole.ts';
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
  'unzipit',
  'stemmer',
];

const testsThatReadPlatform = readdirSync(join(__dirname, 'src'), { recursive: true })
  .filter((path) => PHONE_TEST.test(path))
  .filter((path) => READS_PLATFORM.test(readFileSync(join(__dirname, 'src', path), 'utf8')))
  .map((path) => `<rootDir>/src/${path.replaceAll('\\', '/')}`);

const runtime = (platform) => ({
  testEnvironment: '<rootDir>/scripts/jest/environment.js',
  transform: { '\\.[jt]sx?$': ['<rootDir>/scripts/jest/transformer.js', { platform }] },
});

const phoneProject = (platform, testMatch) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch,
  ...runtime(platform),
  testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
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
  setupFilesAfterEnv: [SILENT_CONSOLE, '<rootDir>/src/__tests__/support/setup.ts'],
});

const nodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  ...runtime(),
  transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY_PACKAGES.join('|')})`],
  testPathIgnorePatterns: ['\\.phone\\.test\\.ts$'],
  setupFilesAfterEnv: [SILENT_CONSOLE],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('rules', ['<rootDir>/src/**/*.test.ts']),
    {
      ...nodeProject('server', ['<rootDir>/{server,scripts}/**/*.test.ts']),
      globalSetup: '<rootDir>/server/__tests__/support/buildCommand.ts',
    },
    phoneProject('ios', ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/**/*.phone.test.ts']),
    phoneProject('android', testsThatReadPlatform),
  ],
};
