import type { PrepareOfflineStart } from './types';

// A phone build carries all of its code.
export const prepareOfflineStart: PrepareOfflineStart = () => undefined;
