import type { RegisterFilter } from '@giaplai/client/organisations/register';
import { admitNewStewards } from '@giaplai/client/organisations/stewards';
import type { OutputOf } from '@giaplai/core/api/endpoint';
import type { Page } from '@giaplai/core/api/page';
import { isRefusal } from '@giaplai/core/errors/refusal';
import { organisationEndpoints as endpoints } from '@giaplai/core/organisations/endpoints';
import type { MemberInvitation, Organisation } from '@giaplai/core/organisations/organisation';
import type { RegisterEntry, RegisterTotal } from '@giaplai/core/organisations/register';
import { useEffect } from 'react';
import { useSession } from '@/contexts/SessionContext';
import { useOnline } from '@/hooks/use-online';
import { useLive } from './feed-signals';
import { byCursor, paged, type Paged } from './paging';
import { serverApi } from './server-api';

export interface Answer<Data> {
  data?: Data;
  error?: unknown;
  refetch(): unknown;
}

type Memberships = OutputOf<typeof endpoints.list>;

/** What only an administrator sees is not kept, as they may stop being one. */
export const notKept = { keepUnusedDataFor: 0 };

const organisationsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    memberships: build.query<Memberships, undefined>({
      query:
        () =>
        ({ api }) =>
          api.call(endpoints.list, {}),
    }),
    memberInvitations: build.query<MemberInvitation[], string>({
      ...notKept,
      query:
        (organisationId) =>
        async ({ api }) =>
          (await api.call(endpoints.invitations, { organisationId })).items,
    }),
    registerTotals: build.query<RegisterTotal[], string>({
      ...notKept,
      query:
        (organisationId) =>
        async ({ api }) =>
          (await api.call(endpoints.totals, { organisationId })).items,
    }),
    register: build.infiniteQuery<Page<RegisterEntry>, RegisterFilter, string>({
      ...notKept,
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam }) =>
        ({ api }) =>
          api.call(endpoints.register, { ...queryArg, cursor: pageParam || undefined }),
    }),
  }),
});

export function useMemberships(): Answer<Memberships> {
  const skip = useSession().user.role !== 'party';
  return useLive(
    skip ? null : 'organisations',
    organisationsApi.useMembershipsQuery(undefined, { skip }),
  );
}

/** As last fetched. It asks the server nothing. */
export function useOwnOrganisations(): Organisation[] | undefined {
  return organisationsApi.endpoints.memberships.useQueryState(undefined, {
    selectFromResult: ({ data }) => ({ organisations: data?.organisations }),
  }).organisations;
}

/** Keeps the memberships fresh, and adds new stewards to contracts. Mounted once a session. */
export function useOrganisationUpkeep(): void {
  const { device } = useSession();
  const online = useOnline();
  const organisations = useMemberships().data?.organisations;
  useEffect(() => {
    if (online && organisations?.length)
      admitNewStewards(device).catch((error) => isRefusal(error) || console.warn(error));
  }, [device, online, organisations]);
}

export function useMemberInvitations(organisationId: string): Answer<MemberInvitation[]> {
  return useLive('organisations', organisationsApi.useMemberInvitationsQuery(organisationId));
}

export function useRegisterTotals(organisationId: string): Answer<RegisterTotal[]> {
  return useLive('lists', organisationsApi.useRegisterTotalsQuery(organisationId));
}

export function useRegister(filter: RegisterFilter): Paged<RegisterEntry> {
  return paged(useLive('lists', organisationsApi.useRegisterInfiniteQuery(filter)));
}
