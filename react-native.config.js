import { hasFirebase } from './firebase-files.cjs';

// Without its files Firebase does not build, so it is left out of the app.
const unlinked = { platforms: { ios: null, android: null } };

export default {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': unlinked, '@react-native-firebase/crashlytics': unlinked },
};
