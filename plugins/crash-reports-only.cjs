// Leaves Firebase nothing to send but a crash's stack, and that only while its user agrees.
// React Native Firebase alone would pass a withdrawal on to Crashlytics at the next start.
const { withAppBuildGradle, withInfoPlist, withPlugins } = require('expo/config-plugins');
const { removal, setting, withApplicationElements, withSwift } = require('./edits.cjs');

// Without a switch of its own, Crashlytics follows the app's, which changes at once.
const androidElements = {
  'meta-data': [
    setting('firebase_data_collection_default_enabled', false),
    setting('firebase_sessions_enabled', false),
    removal('firebase_crashlytics_collection_enabled'),
  ],
  provider: [
    removal('io.invertase.firebase.crashlytics.ReactNativeFirebaseCrashlyticsInitProvider'),
  ],
};

// iOS sends at the next start. If Crashlytics were left on, it would do so before being told not to.
const iosImport = {
  tag: 'import-crashlytics',
  before: /^import React$/,
  code: 'import FirebaseCrashlytics',
};
const iosSending = {
  tag: 'send-agreed-reports',
  before: /return super\.application\(application, didFinishLaunchingWithOptions/,
  code: `
    if Crashlytics.crashlytics().isCrashlyticsCollectionEnabled() {
      Crashlytics.crashlytics().sendUnsentReports()
      Crashlytics.crashlytics().setCrashlyticsCollectionEnabled(false)
    }`,
};

/** Sessions would report each opening of the app. */
function leaveOutSessions(mod) {
  mod.modResults.FirebaseSessionsEnabled = false;
  return mod;
}

/** It uploads dumps of memory, which could hold a key or a contract's text. */
function leaveOutNdk(mod) {
  const line = "configurations.configureEach { exclude module: 'firebase-crashlytics-ndk' }";
  if (!mod.modResults.contents.includes(line)) mod.modResults.contents += `\n${line}\n`;
  return mod;
}

module.exports = (config) =>
  withPlugins(config, [
    [withApplicationElements, androidElements],
    [withAppBuildGradle, leaveOutNdk],
    [withSwift, iosImport],
    [withSwift, iosSending],
    [withInfoPlist, leaveOutSessions],
  ]);
