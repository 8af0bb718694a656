const { existsSync } = require('node:fs');
const { resolve } = require('node:path');

const setting = process.env.GOOGLE_SERVICES_FILE;
const path = resolve(__dirname, '..', setting || 'GoogleService-Info.plist');

if (setting && !existsSync(path)) {
  throw new Error(`GOOGLE_SERVICES_FILE names ${path}, which does not exist.`);
}

/** Null in a build without Firebase. The app config and autolinking must agree on this. */
exports.firebaseFile = existsSync(path) ? path : null;
