import { z } from 'zod';
import { defineAdminCommand } from '../admin/command';
import { latestAttempt } from './attempts';
import { findOpenBatch } from './batches';

export const anchorStatus = defineAdminCommand({
  name: 'anchor-status',
  summary: 'Show the address to fund, the anchors that are waiting and the last attempt to send',
  options: z.object({}),
  async run({ db, chain: { network } }) {
    const counts = await db
      .selectFrom('anchors')
      .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
      .groupBy('status')
      .orderBy('status')
      .execute();
    const attempt = await latestAttempt(db);
    const batch = await findOpenBatch(db);
    return [
      `Network: ${network.name} (chain id ${network.chainId})`,
      `Sender: ${network.sender}`,
      ...counts.map(({ status, count }) => `Anchors ${status}: ${count}`),
      ...(batch?.transactions ?? []).map(({ txId }) => `Unconfirmed transaction: ${txId}`),
      ...(attempt ? [`Last attempt: ${attempt.madeAt}, ${attempt.fault ?? 'sent'}`] : []),
    ].join('\n');
  },
});
