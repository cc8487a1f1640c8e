import { hasBeen, isLive, isUnderWay, openClaims, partyAt, standsAt } from './lookups';
import type { ContractEvent } from './records/event';
import type { BaseStatus } from './records/contract';
import type { ContractState } from './state';
import type { EventStatement, EventTerms, EventType } from './statements';
import type { Capacity } from './terms';

interface EventKind {
  /** Needs only its proposer's signature. */
  oneSided?: true;
  /** Counts from its last signature, whatever its date. */
  immediate?: true;
  leadsTo?: BaseStatus;
}

export const eventKinds: Record<EventType, EventKind> = {
  appendix: {},
  suspension: { leadsTo: 'suspended' },
  resume: { leadsTo: 'in_force' },
  termination: { leadsTo: 'terminated' },
  unilateral_termination: { leadsTo: 'terminated', oneSided: true },
  cancellation: { leadsTo: 'cancelled' },
  breach_claim: { oneSided: true, immediate: true },
  claim_withdrawal: { oneSided: true, immediate: true },
  settlement: {},
  call_off: { immediate: true },
  representative_change: { oneSided: true, immediate: true },
};

/** What one side must always be able to send, whatever the other does. */
export function isNotice(type: EventType): boolean {
  return type === 'unilateral_termination' || type === 'breach_claim';
}

export function scheduledEvents(state: ContractState, type?: EventType): ContractEvent[] {
  return state.events.filter(
    (event) => event.state === 'scheduled' && (!type || event.type === type),
  );
}

export function typeFits(state: ContractState, type: EventType): boolean {
  const { contract } = state;
  switch (type) {
    case 'appendix':
    case 'termination':
    case 'unilateral_termination':
    case 'cancellation':
      return isLive(contract);
    case 'suspension':
      return standsAt(contract, 'in_force');
    case 'resume':
      return (
        standsAt(contract, 'suspended') ||
        (isLive(contract) && scheduledEvents(state, 'suspension').length > 0)
      );
    case 'breach_claim':
      return hasBeen(contract, 'agreed');
    case 'claim_withdrawal':
    case 'settlement':
      return openClaims(state).length > 0;
    case 'call_off':
      return scheduledEvents(state).length > 0;
    case 'representative_change':
      // Also once it was abandoned, since a claim can still be made and has to be answered.
      return hasBeen(contract, 'agreed') && !isUnderWay(contract);
  }
}

export function claimsNamedBy(terms: EventTerms): string[] {
  if (terms.type === 'settlement') return terms.claimIds;
  return terms.type === 'claim_withdrawal' ? [terms.claimId] : [];
}

/** Whether the claim, event or person that an event names is still there to act on. */
export function targetStands(state: ContractState, terms: EventTerms): boolean {
  switch (terms.type) {
    case 'claim_withdrawal':
    case 'settlement':
      return openClaims(state).some(({ id }) => claimsNamedBy(terms).includes(id));
    case 'call_off':
      return scheduledEvents(state).some(({ id }) => id === terms.scheduledEventId);
    case 'representative_change':
      return partyAt(state, terms.outgoingEmail)?.role === 'signer';
    default:
      return true;
  }
}

/** The contract's signers once an event has taken effect. */
export function signersAfter({
  signers,
  terms,
}: Pick<EventStatement, 'signers' | 'terms'>): Capacity[] {
  if (terms.type !== 'representative_change') return signers;
  return signers.map((signer) =>
    signer.email === terms.outgoingEmail ? { ...signer, ...terms.successor } : signer,
  );
}

/** The signers as the latest signed statement names them, in signing order. */
export function currentSigners(state: ContractState): Capacity[] {
  const change = state.events.findLast(
    (event) => event.type === 'representative_change' && event.state === 'effective',
  );
  return change ? signersAfter(change.statement) : (state.versions.at(-1)?.statement.signers ?? []);
}
