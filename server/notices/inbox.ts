import type { Person } from '@giaplai/core/accounts/user';
import type { Page } from '@giaplai/core/api/page';
import { mostUnreadCounted, type noticeEndpoints } from '@giaplai/core/notices/endpoints';
import { noticeSchema, type Notice } from '@giaplai/core/notices/notice';
import { instant } from '../clock';
import { pageByPosition, positionBefore } from '../database/paging';
import { publish } from '../feed/publish';
import type { Call } from '../http/route';
import type { Services } from '../services';

/** A reviewer or a leaver keeps nothing of a contract, not even its title, once access has ended. */
function inboxOf({ db, clock }: Pick<Services, 'db' | 'clock'>, user: Person) {
  const granted = db
    .selectFrom('listRows')
    .select('contractId')
    .where('userId', '=', user.id)
    .where('readableUntil', '>', instant(clock));
  const left = db
    .selectFrom('parties')
    .select('contractId')
    .where('userId', '=', user.id)
    .where('leftAt', 'is not', null)
    .where(({ exists, not, selectFrom }) =>
      not(
        exists(
          selectFrom('listRows')
            .whereRef('listRows.contractId', '=', 'parties.contractId')
            .where('listRows.userId', '=', user.id),
        ),
      ),
    );
  const own = db.selectFrom('notices').where('userId', '=', user.id);
  return user.role === 'court'
    ? own.where('contractId', 'in', granted)
    : own.where('contractId', 'not in', left);
}

export async function listNotices({
  services,
  user,
  input: { cursor, limit },
}: Call<typeof noticeEndpoints.list>): Promise<Page<Notice>> {
  const rows = await inboxOf(services, user)
    .select([...noticeSchema.keyof().options, 'position'])
    .where('position', '<', positionBefore(cursor))
    .orderBy('position', 'desc')
    .limit(limit + 1)
    .execute();
  return pageByPosition(rows, limit);
}

export async function countUnread(
  services: Pick<Services, 'db' | 'clock'>,
  user: Person,
): Promise<{ unread: number }> {
  const unread = await inboxOf(services, user)
    .select('userId')
    .where('openedAt', 'is', null)
    .limit(mostUnreadCounted)
    .execute();
  return { unread: unread.length };
}

export function openNotices({
  services: { db, clock },
  user,
  input: { noticeId, contractId },
}: Call<typeof noticeEndpoints.open>): Promise<{ unread: number }> {
  const userId = user.id;
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('notices')
      .set({ openedAt: instant(clock) })
      .where((where) => where.and({ userId, openedAt: null, id: noticeId, contractId }))
      .executeTakeFirst();
    if (numUpdatedRows > 0) await publish(trx, [{ userId, topic: 'notices' }]);
    return countUnread({ db: trx, clock }, user);
  });
}
