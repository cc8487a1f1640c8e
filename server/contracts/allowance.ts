import { activeParties, allSubjects, byId, partyOf } from '@giaplai/core/contracts/lookups';
import { activeGrants } from '@giaplai/core/contracts/readers';
import { collectionNames, type ContractState } from '@giaplai/core/contracts/state';
import type { EventType } from '@giaplai/core/contracts/statements';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import type { Database } from '../database/connect';
import { prepared } from '../database/prepared';

const WRAPPED_KEY_BYTES = 450;

/** Anchors come by themselves, and devices hand keys over unasked. */
const authored = collectionNames.filter(
  (name) => !['anchors', 'pins', 'wrappedKeys'].includes(name),
);

const remedies: EventType[] = [
  'termination',
  'unilateral_termination',
  'cancellation',
  'breach_claim',
  'claim_withdrawal',
  'settlement',
];

function bytesAdded(before: ContractState, after: ContractState): number {
  const added = authored.flatMap((name): object[] => {
    const known = new Set(before[name].map(({ id }) => id));
    return after[name].filter(({ id }) => !known.has(id));
  });
  return added.length > 0 ? JSON.stringify(added).length : 0;
}

function keysNeeded(state: ContractState): number {
  const changedKeys = state.pins.length - new Set(state.pins.map(({ userId }) => userId)).size;
  const readers = activeParties(state).length + activeGrants(state).length + changedKeys;
  return readers * allSubjects(state).length;
}

/** Keys are paid for by whoever adds the reader or the record, and not by whoever wraps them. */
function keyBytesOwed(before: ContractState, after: ContractState): number {
  return Math.max(0, keysNeeded(after) - keysNeeded(before)) * WRAPPED_KEY_BYTES;
}

function isRemedy(before: ContractState, after: ContractState): boolean {
  const signedEventId = after.signatures[before.signatures.length]?.eventId;
  return signedEventId
    ? remedies.includes(byId(after.events, signedEventId).type)
    : after.grants.length > before.grants.length;
}

const charge = prepared<{ usedBytes: number }>(`
  insert into allowances (contract_id, side, purse, used_bytes) values ($1, $2, $3, $4)
  on conflict (contract_id, side, purse) do update set used_bytes = allowances.used_bytes + $4
  returning used_bytes as "usedBytes"`);

/**
 * Records are never deleted, so a party could otherwise swell a contract until nobody could open
 * it. A side's signers share one allowance and its viewers another: nobody can use up the others'.
 * Its remedies have a third, so that it can always still end the contract or go to court.
 */
export async function chargeAllowance(
  trx: Database,
  actorId: string,
  before: ContractState,
  after: ContractState,
): Promise<void> {
  const party = partyOf(before, actorId);
  const bytes = party ? bytesAdded(before, after) + keyBytesOwed(before, after) : 0;
  if (!party || bytes === 0) return;
  const { contractId, side } = party;
  const purse = isRemedy(before, after) ? 'remedy' : party.role;
  const [purseAfter] = await charge(trx, [contractId, side, purse, bytes]);
  refuseUnless(purseAfter && purseAfter.usedBytes <= limits.recordBytesPerSide, 'allowance_used');
}
