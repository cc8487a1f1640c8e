import { faultInEvent } from '@giaplai/core/contracts/event-faults';
import { currentVersion, partyOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Statement } from '@giaplai/core/contracts/statements';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import { readContract } from '../contracts/read';
import type { Call } from '../http/route';
import { actorOn } from '../organisations/membership';
import { refuseIfLocked, signingLockOf } from './lock';

/** Refuses early what the rules would refuse once the signer had gone to the trouble. */
export function demandSignable(situation: Situation, statement: Statement): void {
  const { state, actor } = situation;
  refuseUnless(statement.contractId === state.contract.id, 'invalid_input');
  if (statement.subject === 'version') {
    refuseUnless(partyOf(state, actor.id)?.role === 'signer', 'signers_only');
    refuseUnless(isSameJson(statement, currentVersion(state).statement), 'stale_version');
    return refuseIf(obstacleTo.sign(situation));
  }
  const event = state.events.find(({ id }) => id === statement.eventId);
  if (!event) return refuseIf(faultInEvent(situation, statement));
  refuseIf(obstacleTo.signEvent(situation, event));
  refuseUnless(isSameJson(statement, event.statement), 'invalid_input');
}

/** The first step of either way of signing. */
export async function readToSign(
  { services, user }: Pick<Call, 'services' | 'user'>,
  { contractId, statement }: { contractId: string; statement: Statement },
): Promise<ContractState> {
  const state = await readContract(services, user, contractId);
  const actor = await actorOn(services.db, state, user);
  demandSignable({ state, actor, now: services.clock.now() }, statement);
  refuseIfLocked(await signingLockOf(services, user.id));
  return state;
}
