import { claimsNamedBy } from '@giaplai/core/contracts/event-kinds';
import { personOf, signaturesOn, signersOf } from '@giaplai/core/contracts/lookups';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ContractEvent } from '@giaplai/core/contracts/records/event';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { EventTerms } from '@giaplai/core/contracts/statements';

/** By the name that they signed under. */
export function proposerOf(state: ContractState, event: ContractEvent): string {
  return (
    (signaturesOn(state, event.id)[0]?.signer ?? personOf(state, event.createdBy))?.fullName ?? ''
  );
}

export function yetToSign(state: ContractState, event: ContractEvent): Party[] {
  if (event.state !== 'pending') return [];
  const signed = signaturesOn(state, event.id).map(({ partyId }) => partyId);
  return signersOf(state).filter(({ id }) => !signed.includes(id));
}

/** The earlier events that these terms close. */
export function eventsNamedBy(terms: EventTerms): string[] {
  return terms.type === 'call_off' ? [terms.scheduledEventId] : claimsNamedBy(terms);
}
