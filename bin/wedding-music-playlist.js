#!/usr/bin/env node
const { existsSync } = require('node:fs');
const { join } = require('node:path');

const server = join(__dirname, '../dist/server.js');

if (existsSync(server)) {
  require(server);
} else {
  console.error('The server is not built. Run `npm start`, or `npm ci` to build it without serving.');
  process.exitCode = 1;
}
