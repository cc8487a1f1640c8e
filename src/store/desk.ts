import type { Page } from '@giaplai/core/api/page';
import type { CaseSummary, DeskCase, DeskSlot } from '@giaplai/core/identity/desk';
import { deskEndpoints, type CourtAccounts } from '@giaplai/core/identity/desk-endpoints';
import { useIsFocused } from 'expo-router';
import { useLive } from './feed-signals';
import { byCursor, paged, type Paged } from './paging';
import { serverApi } from './server-api';

export type CaseView = 'waiting' | 'decided';

const deskApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    deskCases: build.infiniteQuery<Page<CaseSummary>, CaseView, string>({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg: view, pageParam }) =>
        ({ api }) =>
          api.call(deskEndpoints.cases, { view, cursor: pageParam || undefined }),
    }),
    // A case is dropped when its screen closes, so each view of a picture reaches the server's log.
    deskCase: build.query<DeskCase, string>({
      query:
        (sessionId) =>
        ({ api }) =>
          api.call(deskEndpoints.case, { sessionId }),
      keepUnusedDataFor: 0,
    }),
    capture: build.query<Uint8Array, string>({
      query:
        (captureId) =>
        ({ api }) =>
          api.call(deskEndpoints.capture, { captureId }),
      keepUnusedDataFor: 0,
    }),
    ownSlots: build.query<DeskSlot[], undefined>({
      query:
        () =>
        async ({ api }) =>
          (await api.call(deskEndpoints.slots, {})).slots,
    }),
    courtAccounts: build.query<CourtAccounts[], undefined>({
      query:
        () =>
        async ({ api }) =>
          (await api.call(deskEndpoints.courts, {})).courts,
    }),
  }),
});

export const { useDeskCaseQuery, useCaptureQuery, useOwnSlotsQuery, useCourtAccountsQuery } =
  deskApi;

export function useDeskPolling(everyMs = 5000): { pollingInterval: number } {
  return { pollingInterval: useIsFocused() ? everyMs : 0 };
}

export function useCases(view: CaseView): Paged<CaseSummary> {
  return paged(useLive('desk', deskApi.useDeskCasesInfiniteQuery(view, useDeskPolling())));
}
