import Constants from 'expo-constants';
import type { CrashReports } from './types';

const isBuiltIn = (): boolean => Constants.expoConfig?.extra?.hasFirebase === true;

/** Unknown until the stored session has been read. */
let isAgreed: boolean | undefined;

// On demand, because the library throws when it is imported in a build without its native half.
async function firebase() {
  const library = await import('@react-native-firebase/crashlytics');
  const { getApp } = await import('@react-native-firebase/app');
  return { ...library, app: getApp(), crashlytics: library.getCrashlytics() };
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
    const crash = ErrorUtils.getGlobalHandler();
    await firebase();
    // Crashlytics has just put its handler in place, and this one goes before it.
    const report = ErrorUtils.getGlobalHandler();
    ErrorUtils.setGlobalHandler((error, isFatal) => {
      // Once it has been turned off, its handler neither reports a fatal error nor ends the app.
      const handle = isAgreed === false ? crash : report;
      handle(withoutContent(error), isFatal);
    });
  },
  async setAgreed(agreed) {
    if (!isBuiltIn()) return;
    isAgreed = agreed;
    const { app, crashlytics, deleteUnsentReports, setCrashlyticsCollectionEnabled } =
      await firebase();
    // It records crashes while it is off, and would send those too.
    await deleteUnsentReports(crashlytics);
    await setCrashlyticsCollectionEnabled(crashlytics, agreed);
    // The switch that Android follows: see plugins/crash-reports-only.cjs.
    app.automaticDataCollectionEnabled = agreed;
  },
};
