import type { CrashReports } from './types';

/** A browser reports to nobody. */
export const crashReports: CrashReports = {
  isBuiltIn: () => false,
  conceal: (error) => error,
  start: async () => undefined,
  setAgreed: async () => undefined,
};
