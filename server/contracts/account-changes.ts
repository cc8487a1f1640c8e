import type { User } from '@giaplai/core/accounts/user';
import { SECOND } from '../clock';
import type { Database } from '../database/connect';
import { takeTurn } from '../database/take-turn';
import { publish } from '../feed/publish';
import { defineJob, enqueue } from '../jobs/job';
import type { Services } from '../services';
import { prepareCommand } from './apply-command';
import { catchUp } from './catch-up';
import { storeDecision, withNextRevision } from './store-decision';

const BATCH = 50;

async function refresh(services: Services, trx: Database, contractId: string): Promise<void> {
  const order = { contractId, command: { type: 'catchUp' }, actor: null } as const;
  const { before, after, store } = await prepareCommand(services, order, trx);
  if (after !== before) return store();
  await storeDecision(services, trx, before, { state: withNextRevision(after), announcements: [] });
}

export const refreshContractsJob = defineJob<{ contractIds: string[] }>(
  'refresh-contracts',
  async (services, { contractIds }) => {
    for (const contractId of contractIds)
      await services.db.transaction().execute((trx) => refresh(services, trx, contractId));
  },
);

/** Spread out, so that someone with thousands of contracts holds up no mail and no anchor. */
async function refreshLater(trx: Database, rows: { contractId: string }[]): Promise<void> {
  for (let start = 0; start < rows.length; start += BATCH) {
    const contractIds = rows.slice(start, start + BATCH).map(({ contractId }) => contractId);
    await enqueue(trx, refreshContractsJob, { contractIds }, { delayMs: (start / BATCH) * SECOND });
  }
}

/**
 * Call it in the transaction that changes a user's name, identity status or keys. It wakes their
 * own devices, and then the lists and devices of everyone on a contract with them.
 */
export async function announceAccountChange(trx: Database, userId: string): Promise<void> {
  await publish(trx, [{ userId, topic: 'account' }]);
  const shared = await trx
    .selectFrom('listRows')
    .select('contractId')
    .where('userId', '=', userId)
    .where('tab', '<>', 'drafts')
    .orderBy('updatedAt', 'desc')
    .execute();
  await refreshLater(trx, shared);
}

/** Seats a new account wherever its address was invited. */
export async function bindInvitations(
  services: Services,
  trx: Database,
  { email }: User,
): Promise<void> {
  await takeTurn(trx, email);
  const invitations = await trx
    .selectFrom('parties')
    .select('contractId')
    .where('inviteEmail', '=', email)
    .where('userId', 'is', null)
    .where('removedAt', 'is', null)
    .orderBy('invitedAt', 'desc')
    .execute();
  const latest = invitations.slice(0, BATCH).map(({ contractId }) => contractId);
  for (const contractId of latest.sort()) await catchUp(services, contractId, trx);
  await refreshLater(trx, invitations.slice(BATCH));
}
