import type { Page } from '@giaplai/core/api/page';
import { mostUnreadCounted, type noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { noticeSchema, type Notice } from '@giaplai/core/notices/notice';
import { instant } from '../clock';
import { pageByPosition, positionBefore } from '../contracts/paging';
import type { Database } from '../database/connect';
import { publish } from '../feed/publish';
import type { Call } from '../http/route';

export async function listNotices({
  services,
  user,
  input: { cursor, limit },
}: Call<typeof noticeEndpoints.list>): Promise<Page<Notice>> {
  const rows = await services.db
    .selectFrom('notices')
    .select([...noticeSchema.keyof().options, 'position'])
    .where('userId', '=', user.id)
    .where('position', '<', positionBefore(cursor))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageByPosition(rows, limit);
}

export async function countUnread(db: Database, userId: string): Promise<{ unread: number }> {
  const unread = await db
    .selectFrom('notices')
    .select('userId')
    .where((where) => where.and({ userId, openedAt: null }))
    .limit(mostUnreadCounted)
    .execute();
  return { unread: unread.length };
}

export function openNotices({
  services: { db, clock },
  user: { id: userId },
  input: { noticeId, contractId },
}: Call<typeof noticeEndpoints.open>): Promise<{ unread: number }> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('notices')
      .set({ openedAt: instant(clock) })
      .where((where) => where.and({ userId, openedAt: null, id: noticeId, contractId }))
      .executeTakeFirst();
    if (numUpdatedRows > 0) await publish(trx, [{ userId, topic: 'notices' }]);
    return countUnread(trx, userId);
  });
}
