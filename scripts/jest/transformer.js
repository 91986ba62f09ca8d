// Compiles with SWC, since Babel takes most of a minute over the files that one screen test loads.
const swc = require('@swc/core');
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');

/** Their indexes re-export hundreds of files, of which a test uses a few. */
const LARGE_LIBRARIES = /node_modules[\\/](react-native-(reanimated|svg|screens)|@react-navigation)[\\/]/;
const USES_REANIMATED = /from ['"]react-native-reanimated['"]/;
const FLOW = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };

const hash = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex');
const TOOLCHAIN = hash(
  readFileSync(module.filename),
  readFileSync(require.resolve('../../package-lock.json')),
);

/** Reanimated's hooks need this plugin, which exists only for Babel. */
const compileWorklets = (source, filename) =>
  require('@babel/core').transformSync(source, {
    filename,
    configFile: false,
    retainLines: true,
    parserOpts: { plugins: ['typescript', ...(filename.endsWith('.ts') ? [] : ['jsx'])] },
    plugins: ['react-native-worklets/plugin'],
  }).code;

const compile = (source, filename, platform) =>
  swc.transformSync(source, {
    filename,
    swcrc: false,
    inputSourceMap: false,
    sourceMaps: !filename.includes('node_modules'),
    isModule: 'unknown',
    module: { type: 'commonjs', lazy: LARGE_LIBRARIES.test(filename) && { patterns: ['.'] } },
    jsc: {
      target: 'es2022',
      parser: /\.tsx?$/.test(filename) ? { syntax: 'typescript', tsx: filename.endsWith('x') } : FLOW,
      transform: {
        // Moves `jest.mock` above the imports.
        hidden: { jest: true },
        useDefineForClassFields: false,
        react: { runtime: 'automatic' },
        optimizer: platform && {
          simplify: false,
          globals: { envs: [], vars: { 'process.env.EXPO_OS': JSON.stringify(platform) } },
        },
      },
    },
  });

/** SWC's exports are fixed getters, and `jest.spyOn` has to replace them. */
const unlockExports = (code) => code.replace(/enumerable: true,(?=\s+get:)/g, '$& configurable: true,');

exports.createTransformer = ({ platform }) => ({
  getCacheKey: (source, filename, { instrument }) => hash(TOOLCHAIN, platform, instrument, filename, source),
  process(source, filename) {
    const prepared = USES_REANIMATED.test(source) ? compileWorklets(source, filename) : source;
    const { code, map } = compile(prepared, filename, platform);
    return { code: unlockExports(code), map };
  },
});
