const { existsSync } = require('node:fs');
const { join } = require('node:path');

const firebaseFiles = { ios: './GoogleService-Info.plist', android: './google-services.json' };
const hasFirebase = Object.values(firebaseFiles).every((file) => existsSync(join(__dirname, file)));

module.exports = { firebaseFiles, hasFirebase };
