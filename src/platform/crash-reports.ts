import Constants from 'expo-constants';
import type { CrashReports } from './types';

const isBuiltIn = (): boolean => Constants.expoConfig?.extra?.hasFirebase === true;

// On demand, because the library throws when it is imported in a build without its native half.
async function firebase() {
  const library = await import('@react-native-firebase/crashlytics');
  return { ...library, crashlytics: library.getCrashlytics() };
}

/** A message may quote a contract or an address, so only the kind of error and its frames stay. */
function withoutContent(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error('Something other than an error was thrown');
  const { name, message, stack = '' } = thrown;
  const frames = stack.split('\n').slice(message.split('\n').length);
  return Object.assign(new Error(name), {
    stack: [name, ...frames.filter((line) => /^\s+at .*:\d+:\d+\)?$/.test(line))].join('\n'),
  });
}

export const crashReports: CrashReports = {
  isBuiltIn,
  conceal: (error) => (isBuiltIn() ? withoutContent(error) : error),
  async start() {
    if (!isBuiltIn()) return;
    await firebase();
    // Crashlytics has just put its handler in place, and this one goes before it.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => report(withoutContent(error), isFatal));
  },
  async setAgreed(agreed) {
    const { crashlytics, deleteUnsentReports, setCrashlyticsCollectionEnabled } = await firebase();
    // It records crashes while it is off, and would send those too.
    await deleteUnsentReports(crashlytics);
    await setCrashlyticsCollectionEnabled(crashlytics, agreed);
  },
};
