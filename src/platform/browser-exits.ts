import type { BrowserExits } from './types';

/** A phone closes an app without asking it, and its Back goes through the router. */
export const browserExits: BrowserExits = {
  guardClosing: () => () => undefined,
  guardHistory: () => () => undefined,
};
