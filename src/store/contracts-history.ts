import type { Page } from '@giaplai/core/api/page';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import type { HappeningKind, HistoryEntry } from '@giaplai/core/contracts/happenings';
import { useLive } from './feed-signals';
import { byCursor, paged, type Paged } from './paging';
import { serverApi } from './server-api';

const historyApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    history: build.infiniteQuery<
      Page<HistoryEntry>,
      { contractId: string; kind?: HappeningKind },
      string
    >({
      infiniteQueryOptions: byCursor,
      query:
        ({ queryArg, pageParam }) =>
        ({ api }) =>
          api.call(contractEndpoints.history, {
            ...queryArg,
            cursor: pageParam || undefined,
            limit: 50,
          }),
    }),
  }),
});

export function useHistory(contractId: string, kind?: HappeningKind): Paged<HistoryEntry> {
  return paged(useLive(contractId, historyApi.useHistoryInfiniteQuery({ contractId, kind })));
}
