import type { Person } from '@giaplai/core/accounts/user';
import { obstacleTo } from '@giaplai/core/contracts/obstacles';
import { maySee } from '@giaplai/core/contracts/readers';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import type { Database } from '../database/connect';
import { publish } from '../feed/publish';
import { discardFilesOf } from '../files/keep-files';
import type { Services } from '../services';
import { lockContract } from './locks';

export async function deleteDraft(
  services: Services,
  trx: Database,
  actor: Person,
  contractId: string,
): Promise<void> {
  const state = await lockContract(trx, contractId);
  const now = services.clock.now();
  refuseUnless(state && maySee(state, actor.id, now), 'not_found');
  refuseIf(obstacleTo.deleteDraft({ state, actor, now }));

  await discardFilesOf(services, trx, contractId);
  await trx.deleteFrom('listRows').where('contractId', '=', contractId).execute();
  await trx.deleteFrom('drafts').where('contractId', '=', contractId).execute();
  await trx.deleteFrom('contracts').where('id', '=', contractId).execute();
  const revision = state.contract.revision + 1;
  await publish(trx, [{ userId: actor.id, topic: 'contract', contractId, revision, lost: true }]);
}

/** For an account that is ending. */
export async function deleteDraftsOf(
  services: Services,
  trx: Database,
  userId: string,
): Promise<void> {
  const owner = await trx
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const drafts = await trx
    .selectFrom('listRows')
    .select('contractId')
    .where((where) => where.and({ userId, tab: 'drafts' }))
    .orderBy('contractId')
    .execute();
  for (const { contractId } of drafts) await deleteDraft(services, trx, owner, contractId);
}
