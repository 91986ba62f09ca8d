// The server runs from its TypeScript source. Naming our own tsconfig keeps tsx from reading the caller's.
process.env.TSX_TSCONFIG_PATH = require.resolve('./tsconfig.runtime.json');
require('tsx/cjs');
