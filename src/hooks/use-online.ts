import { useSyncExternalStore } from 'react';
import { connection } from '@/platform/connection';

/** False while there is no network, or our server does not answer. */
export function useOnline(): boolean {
  return useSyncExternalStore(connection.subscribe, connection.isOnline);
}
