import { faultInEvent } from '@giaplai/core/contracts/event-faults';
import { currentVersion, partyOf } from '@giaplai/core/contracts/lookups';
import { obstacleTo, type Situation } from '@giaplai/core/contracts/obstacles';
import type { Statement } from '@giaplai/core/contracts/statements';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';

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
