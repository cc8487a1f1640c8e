import type { ReturnLink } from './types';

const KEY = 'giaplai.return-link';

/**
 * Not in the address, where an invitation's secret would reach the server, and not in memory,
 * since a phone's browser may reload the tab while its owner fetches a code from their mail.
 */
export const returnLink: ReturnLink = {
  get: () => sessionStorage.getItem(KEY),
  set: (href) => (href ? sessionStorage.setItem(KEY, href) : sessionStorage.removeItem(KEY)),
};
