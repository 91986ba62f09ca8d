#!/usr/bin/env node
require('../server/typescript');
require('../server/cli');
