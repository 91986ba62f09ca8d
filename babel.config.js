/** Their indexes re-export hundreds of files, and compiling those took most of a screen test's start. */
const LARGE_LIBRARIES = /node_modules[\\/](react-native-(reanimated|svg|screens)|@react-navigation)[\\/]/;

const UNDER_JEST = {
  // Metro splits bundles at `import()`. Jest needs it turned into `require`.
  plugins: ['@babel/plugin-transform-dynamic-import'],
  overrides: [{ test: LARGE_LIBRARIES, presets: [['babel-preset-expo', { lazyImports: () => true }]] }],
};

module.exports = (api) => ({ presets: ['babel-preset-expo'], ...(api.env('test') && UNDER_JEST) });
