import type { Haptics } from './types';

const silent = (): void => undefined;

export const haptics: Haptics = { tap: silent, success: silent, failure: silent };
