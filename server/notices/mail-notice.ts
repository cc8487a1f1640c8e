import { instant } from '../clock';
import { defineJob } from '../jobs/job';
import { sendLetter } from '../mail/send';
import { noticeLetter } from './notice-letter';

export const mailNoticeJob = defineJob<{ noticeId: string }>(
  'mail-notice',
  async (services, { noticeId }) => {
    const { db, clock, publicUrl } = services;
    const notice = await db
      .selectFrom('notices')
      .leftJoin('users', 'users.id', 'notices.userId')
      .selectAll('notices')
      .select(['users.role', 'users.language'])
      .where('notices.id', '=', noticeId)
      .executeTakeFirstOrThrow();
    if (notice.mailStatus === 'sent') return;

    const record = db.updateTable('notices').where('id', '=', noticeId);
    try {
      await sendLetter(services, noticeLetter(notice, publicUrl));
    } catch (error) {
      // The parties see the failure until one of the queue's later tries succeeds.
      await record.set({ mailStatus: 'failed' }).execute();
      throw error;
    }
    await record.set({ mailStatus: 'sent', mailedAt: instant(clock) }).execute();
  },
);
