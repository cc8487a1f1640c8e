import type { ContractState } from '@giaplai/core/contracts/state';
import { sql } from 'kysely';
import type { Database } from '../database/connect';
import { takeTurn } from '../database/take-turn';
import { loadState } from './load-state';

/**
 * Locks a contract and loads it. Sign-up takes a turn on its address, so of an invitation and a
 * sign-up that meet, the later always sees the earlier. Addresses are locked before contracts.
 */
export async function lockContract(
  trx: Database,
  contractId: string,
  addresses: string[] = [],
): Promise<ContractState | null> {
  if (addresses.length > 0) {
    await sql`
      select pg_advisory_xact_lock_shared(hashtextextended(address, 0))
      from unnest(${addresses.toSorted()}::text[]) address`.execute(trx);
  }
  await takeTurn(trx, contractId);
  return loadState(trx, contractId, addresses);
}
