import { identityEndpoints, type KycStanding } from '@giaplai/core/identity/endpoints';
import type { Slot } from '@giaplai/core/identity/video';
import { videoEndpoints } from '@giaplai/core/identity/video-endpoints';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useLive } from './feed-signals';
import { serverApi } from './server-api';

const identityApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    kycStanding: build.query<KycStanding, undefined>({
      query:
        () =>
        ({ api }) =>
          api.call(identityEndpoints.standing, {}),
    }),
    freeSlots: build.query<Slot[], undefined>({
      query:
        () =>
        async ({ api }) =>
          (await api.call(videoEndpoints.slots, {})).slots,
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useFreeSlotsQuery } = identityApi;

const pollMs = { checks: 1000, operator: 10_000, call: 10_000 };

export interface StandingQuery {
  standing: KycStanding | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

/** Polls while something is pending, and keeps the session's user in step. */
export function useKycStanding(): StandingQuery {
  const { user, refreshUser } = useSession();
  const focused = useIsFocused();
  const { data: standing } = identityApi.endpoints.kycStanding.useQueryState(undefined);
  const awaiting = standing?.session?.awaiting ?? (standing?.booking ? 'call' : null);
  const pollingInterval = focused && awaiting ? pollMs[awaiting] : 0;
  const query = identityApi.useKycStandingQuery(undefined, { pollingInterval });
  const { error, refetch } = useLive('identity', query);

  // Either of the two may have heard of a decision first.
  const differs =
    !!standing && (standing.kycStatus !== user.kycStatus || standing.kycMethod !== user.kycMethod);
  useEffect(() => {
    if (differs) void Promise.allSettled([refreshUser(), refetch()]);
  }, [differs, standing?.kycStatus, user.kycStatus, refreshUser, refetch]);

  return { standing, error, refetch };
}
