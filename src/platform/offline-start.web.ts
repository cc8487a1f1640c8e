import type { PrepareOfflineStart } from './types';

export const prepareOfflineStart: PrepareOfflineStart = () => {
  // Only an export has the worker, and the browsers inside some apps cannot run one.
  if (process.env.NODE_ENV === 'production' && 'serviceWorker' in navigator)
    navigator.serviceWorker.register('/service-worker.js').catch(console.warn);
};
