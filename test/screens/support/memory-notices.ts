import type { User } from '@giaplai/core/accounts/user';
import { contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { maySee } from '@giaplai/core/contracts/readers';
import { feedEndpoints } from '@giaplai/core/feed/endpoints';
import { noticeEndpoints } from '@giaplai/core/notices/endpoints';
import type { MemoryApi } from './memory-api';
import { pageFrom } from './memory-contracts';

export function answerNoticeCalls(api: MemoryApi) {
  const opened = new Map<string, string>();
  const openedAt = (id: string, email: string) => opened.get(id + email) ?? null;
  const noticesOf = (user: User) =>
    api.history
      .filter(({ recipients }) => recipients.some(({ email }) => email === user.email))
      .map((entry) => ({ ...entry, openedAt: openedAt(entry.id, user.email) }));
  const unreadOf = (user: User) => noticesOf(user).filter((notice) => !notice.openedAt);

  api.on(noticeEndpoints.list, (page, { user }) => pageFrom(noticesOf(user), page));
  api.on(noticeEndpoints.unread, (_, { user }) => ({ unread: unreadOf(user).length }));
  api.on(noticeEndpoints.open, (chosen, { user }) => {
    for (const { id, contractId } of unreadOf(user)) {
      const isChosen =
        (chosen.noticeId ?? id) === id && (chosen.contractId ?? contractId) === contractId;
      if (isChosen) opened.set(id + user.email, api.now().toISOString());
    }
    return { unread: unreadOf(user).length };
  });
  api.on(noticeEndpoints.deliveries, ({ contractId, eventId, ...page }) => {
    const entries = api.history.filter(
      (entry) => entry.contractId === contractId && (!eventId || entry.detail.eventId === eventId),
    );
    const deliveries = entries.flatMap((entry) =>
      entry.recipients.map(({ email, userId }) => ({
        ...entry,
        id: crypto.randomUUID(),
        recipientEmail: email,
        availableAt: userId && entry.at,
        openedAt: openedAt(entry.id, email),
        mailStatus: 'sent' as const,
        mailedAt: entry.at,
      })),
    );
    return pageFrom(deliveries, page);
  });
  api.on(contractEndpoints.history, ({ contractId, kind, ...page }) =>
    pageFrom(
      api.history.filter(
        (entry) => entry.contractId === contractId && (!kind || entry.kind === kind),
      ),
      page,
    ),
  );

  api.on(feedEndpoints.changes, async ({ cursor, waitSeconds }, { user }) => {
    if (waitSeconds > 0 && Number(cursor) === api.changes.length)
      await new Promise<void>((wake) => api.waiting.push(wake));
    const changed = new Set(cursor ? api.changes.slice(Number(cursor)) : []);
    const contracts = [...api.contracts]
      .filter(([id]) => changed.has(id))
      .map(([id, state]) => ({
        id,
        revision: state.contract.revision,
        lost: !maySee(state, user.id, api.now()),
      }));
    return {
      cursor: String(api.changes.length),
      contracts,
      notices: contracts.length > 0,
      account: changed.has(user.id),
    };
  });
}
