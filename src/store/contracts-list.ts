import type { Page } from '@giaplai/core/api/page';
import { contractEndpoints, type ContractFilter } from '@giaplai/core/contracts/endpoints';
import type { ContractSummary, Tab } from '@giaplai/core/contracts/summary';
import { skipToken } from '@reduxjs/toolkit/query';
import { useIsFocused } from 'expo-router';
import { useLive } from './feed-signals';
import { byCursor, paged, type Paged } from './paging';
import { serverApi, type DeviceTask } from './server-api';
import type { AppThunk } from './store';

const listing = {
  infiniteQueryOptions: byCursor,
  query:
    ({ queryArg, pageParam }: { queryArg: ContractFilter; pageParam: string }): DeviceTask =>
    ({ api }, signal) =>
      api.call(contractEndpoints.list, { ...queryArg, cursor: pageParam || undefined }, { signal }),
};

export interface Overview {
  awaitingMe: ContractSummary[];
  /** Null for an account with no contract at all. */
  latest: ContractSummary | null;
}

const listsApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    contractTab: build.infiniteQuery<Page<ContractSummary>, { tab?: Tab }, string>(listing),
    contractSearch: build.infiniteQuery<Page<ContractSummary>, ContractFilter, string>({
      ...listing,
      keepUnusedDataFor: 0,
    }),
    contractOverview: build.query<Overview, undefined>({
      query:
        () =>
        async ({ api }, signal): Promise<Overview> => {
          const [awaiting, all] = await Promise.all([
            api.call(contractEndpoints.list, { only: 'needs_action', limit: 100 }, { signal }),
            api.call(contractEndpoints.list, { limit: 1 }, { signal }),
          ]);
          return { awaitingMe: awaiting.items, latest: all.items[0] ?? null };
        },
    }),
  }),
});

/** Kept for reading offline. Without a tab, it holds every contract. */
export function useContractTab(tab: Tab | undefined, isInView: boolean): Paged<ContractSummary> {
  const query = listsApi.useContractTabInfiniteQuery({ tab });
  return paged(useLive('lists', query, useIsFocused() && isInView));
}

export function useContractSearch(filter: ContractFilter | null): Paged<ContractSummary> {
  const query = listsApi.useContractSearchInfiniteQuery(filter ?? skipToken);
  return paged(useLive(filter && 'lists', query, useIsFocused()));
}

export function useContractOverview(): { data?: Overview; isLoading: boolean; refetch(): unknown } {
  const query = listsApi.useContractOverviewQuery(undefined);
  return useLive('lists', query, useIsFocused());
}

export const dropFromLists =
  (contractId: string): AppThunk =>
  (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = listsApi.util;
    for (const filter of selectCachedArgsForQuery(getState(), 'contractTab')) {
      dispatch(
        updateQueryData('contractTab', filter, ({ pages }) => {
          for (const page of pages) page.items = page.items.filter(({ id }) => id !== contractId);
        }),
      );
    }
  };
