/* global __dirname */
const { existsSync } = require('node:fs');
const path = require('node:path');

const FILE_PATHS = { android: './google-services.json', ios: './GoogleService-Info.plist' };
const isComplete = Object.values(FILE_PATHS).every((file) =>
  existsSync(path.join(__dirname, file)),
);

/** Firebase's service files, or null unless both exist. Its config plugins fail without them. */
exports.firebaseFiles = isComplete ? FILE_PATHS : null;
