// Adds to app.json what depends on the operator's server and Firebase project.
const { ios: permissionTexts } = require('./assets/locales/vi.json');
const { firebaseFiles, hasFirebase } = require('./firebase-files.cjs');
const linkedPaths = require('./server/app-links/paths.json');

function addAppLinks({ ios, android }, host) {
  ios.associatedDomains = [`applinks:${host}`];
  android.intentFilters = [
    {
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkedPaths.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    },
  ];
}

function addCrashlytics({ ios, android, plugins }) {
  ios.googleServicesFile = firebaseFiles.ios;
  android.googleServicesFile = firebaseFiles.android;
  plugins.push(
    ['@react-native-firebase/app', { ios: { disableSPM: true } }],
    '@react-native-firebase/crashlytics',
    './plugins/crash-reports-only.cjs',
    [
      'expo-build-properties',
      { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } },
    ],
  );
}

module.exports = ({ config: fixed }) => {
  const config = { ...structuredClone(fixed), extra: { ...fixed.extra, hasFirebase } };
  Object.assign(config.ios.infoPlist, permissionTexts);
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (serverUrl?.startsWith('https:')) addAppLinks(config, new URL(serverUrl).hostname);
  if (hasFirebase) addCrashlytics(config);
  return config;
};
