#!/usr/bin/env node
// Runs the app's own TypeScript, so an install from git needs no build step.
require('tsx/cjs');
require('../cli/main.ts');
