import type { Api } from '@giaplai/client/api/api';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { connection } from '@/platform/connection';

/** Any call may be the first to learn that the session has ended or the network has gone. */
export function watchedApi(api: Api, onExpired: () => void): Api {
  return {
    withToken: (token) => api.withToken(token),
    async call(endpoint, input, options) {
      try {
        return await api.call(endpoint, input, options);
      } catch (error) {
        if (isRefusal(error, 'unauthenticated')) onExpired();
        if (isRefusal(error, 'unreachable', 'timed_out') && connection.isOnline())
          connection.recheck();
        throw error;
      }
    },
  };
}
