import { partyOf } from '@giaplai/core/contracts/lookups';
import { collectionNames, type ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { sql } from 'kysely';
import type { Database } from '../database/connect';

function bytesAdded(before: ContractState, after: ContractState): number {
  const added = collectionNames.flatMap((name): object[] => {
    const known = new Set(before[name].map(({ id }) => id));
    return after[name].filter(({ id }) => !known.has(id));
  });
  return added.length > 0 ? JSON.stringify(added).length : 0;
}

/**
 * Records are never deleted, so a party could otherwise swell a contract until nobody could open
 * it. A side's signers share one allowance and its viewers another: nobody can use up the others'.
 */
export async function chargeAllowance(
  trx: Database,
  actorId: string,
  before: ContractState,
  after: ContractState,
): Promise<void> {
  const party = partyOf(before, actorId);
  const bytes = party ? bytesAdded(before, after) : 0;
  if (!party || bytes === 0) return;
  const { contractId, side, role } = party;
  const { usedBytes } = await trx
    .insertInto('allowances')
    .values({ contractId, side, role, usedBytes: bytes })
    .onConflict((conflict) =>
      conflict
        .columns(['contractId', 'side', 'role'])
        .doUpdateSet({ usedBytes: sql`allowances.used_bytes + ${bytes}` }),
    )
    .returning('usedBytes')
    .executeTakeFirstOrThrow();
  refuseUnless(usedBytes <= limits.recordBytesPerSide, 'allowance_used');
}
