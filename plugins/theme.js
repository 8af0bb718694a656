// The config loader compiles only the file it is given, so the theme's TypeScript is loaded here.
/** @type {typeof import('../src/theme')} */
module.exports = require('tsx/cjs/api').require('../src/theme.ts', __filename);
