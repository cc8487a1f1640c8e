import type { InputOf } from '@giaplai/core/api/endpoint';
import type { Page } from '@giaplai/core/api/page';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import type { Delivery, Notice } from '@giaplai/core/notices/notice';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useDevice, useSession } from '@/contexts/SessionContext';
import { signalChange, useLive } from './feed-signals';
import { byCursor, paged, type Paged } from './paging';
import { serverApi } from './server-api';

const DELIVERY_POLL_MS = 5000;

const noticesApi = serverApi.injectEndpoints({
  endpoints: (build) => ({
    inbox: build.infiniteQuery<Page<Notice>, undefined, string>({
      infiniteQueryOptions: byCursor,
      query:
        ({ pageParam }) =>
        ({ api }, signal) =>
          api.call(noticeEndpoints.list, { cursor: pageParam || undefined }, { signal }),
    }),
    unreadNotices: build.query<{ unread: number }, undefined>({
      query:
        () =>
        ({ api }) =>
          api.call(noticeEndpoints.unread, {}),
    }),
    deliveries: build.query<Delivery[], { contractId: string; eventId: string }>({
      query:
        (event) =>
        async ({ api }) => {
          const all: Delivery[] = [];
          let cursor: string | undefined;
          do {
            const page = await api.call(noticeEndpoints.deliveries, {
              ...event,
              cursor,
              limit: 200,
            });
            all.push(...page.items);
            cursor = page.next ?? undefined;
          } while (cursor);
          return all;
        },
    }),
  }),
});

export function useInbox(): Paged<Notice> {
  return paged(useLive('notices', noticesApi.useInboxInfiniteQuery(undefined)));
}

export function useUnreadCount(): number {
  const { role } = useSession().user;
  const skip = role !== 'party' && role !== 'court';
  const query = noticesApi.useUnreadNoticesQuery(undefined, { skip });
  return useLive(skip ? null : 'notices', query).data?.unread ?? 0;
}

/** The change feed does not tell of mail going out or being opened, so a party's screen asks. */
export function useDeliveries(
  contractId: string,
  eventId: string,
): { data?: Delivery[]; error?: unknown; refetch(): unknown } {
  const { role } = useSession().user;
  const pollingInterval = useIsFocused() && role === 'party' ? DELIVERY_POLL_MS : 0;
  const query = noticesApi.useDeliveriesQuery({ contractId, eventId }, { pollingInterval });
  return useLive(contractId, query);
}

export function useOpenNotices(): (which: InputOf<typeof noticeEndpoints.open>) => Promise<void> {
  const { api } = useDevice();
  return useCallback(
    async (which) => {
      await api.call(noticeEndpoints.open, which);
      signalChange('notices');
    },
    [api],
  );
}
