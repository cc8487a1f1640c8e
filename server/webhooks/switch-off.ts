import type { User } from '@giaplai/core/accounts/user';
import type { Database } from '../database/connect';
import type { Letter } from '../mail/letter';
import { queueLetter } from '../mail/send';
import type { Services } from '../services';

export async function endPendingDeliveries(trx: Database, webhookId: string): Promise<void> {
  await trx
    .updateTable('webhookDeliveries')
    .set({ state: 'failed', nextAttemptAt: null })
    .where((where) => where.and({ webhookId, state: 'pending' }))
    .execute();
}

function failureLetter(
  { email: to, language }: Pick<User, 'email' | 'language'>,
  host: string,
  url: string,
): Letter {
  const wording = {
    vi: {
      subject: 'Một webhook đã bị tắt',
      paragraphs: [
        `Máy chủ ${host} không còn nhận thông báo, nên webhook đã bị tắt. Hãy sửa lỗi, bật lại rồi gửi lại các thông báo bị lỡ.`,
      ],
      action: { label: 'Xem nhật ký gửi', url },
    },
    en: {
      subject: 'A webhook was turned off',
      paragraphs: [
        `${host} has stopped accepting deliveries, so its webhook was turned off. Fix the receiver, turn it on again, and resend what was missed.`,
      ],
      action: { label: 'See the delivery log', url },
    },
  };
  return { to, language, ...wording[language] };
}

/** Turns off a webhook whose receiver is gone, and tells the administrators. */
export function giveUpOn({ db, publicUrl }: Services, id: string): Promise<void> {
  return db.transaction().execute(async (trx) => {
    const webhook = await trx
      .updateTable('webhooks')
      .set({ state: 'failing' })
      .where((where) => where.and({ id, state: 'on' }))
      .returning(['organisationId', 'url'])
      .executeTakeFirst();
    if (!webhook) return;
    await endPendingDeliveries(trx, id);
    const { organisationId } = webhook;
    const administrators = await trx
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'userId')
      .select(['email', 'language'])
      .where((where) =>
        where.and({ organisationId, leftAt: null, 'members.role': 'administrator' }),
      )
      .execute();
    const log = `${publicUrl}/organisations/${organisationId}/webhooks/${id}`;
    for (const administrator of administrators)
      await queueLetter(trx, failureLetter(administrator, new URL(webhook.url).host, log));
  });
}
