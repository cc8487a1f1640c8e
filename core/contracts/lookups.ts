import type { Person } from '../accounts/user';
import { refuseUnless } from '../errors/refusal';
import type { BaseStatus, Contract, Party, Status, Subject } from './records/contract';
import type { ContractEvent } from './records/event';
import type { Version } from './records/negotiation';
import type { Signature } from './records/signature';
import type { ContractState } from './state';
import type { Statement } from './statements';
import { capacitySchema, type Capacity } from './terms';

export function byId<Item extends { id: string }>(items: readonly Item[], id: string | null): Item {
  const item = items.find((candidate) => candidate.id === id);
  refuseUnless(item, 'not_found');
  return item;
}

export function activeParties(state: ContractState): Party[] {
  return state.parties.filter((party) => party.removedAt === null);
}

/** Leaves out the seats whose holders have gone. */
export function presentParties(state: ContractState): Party[] {
  return activeParties(state).filter((party) => !party.leftAt);
}

export function ownerSeat(state: ContractState): Party | undefined {
  return activeParties(state).find((party) => party.userId === state.contract.ownerId);
}

export function signersOf(state: ContractState): Party[] {
  return activeParties(state).filter((party) => party.role === 'signer');
}

export function partyOf(state: ContractState, userId: string): Party | undefined {
  return presentParties(state).find((party) => party.userId === userId);
}

export function partyAt(state: ContractState, email: string): Party | undefined {
  return activeParties(state).find((party) => party.inviteEmail === email);
}

export function personOf(state: ContractState, userId: string | null): Person | undefined {
  return state.people.find((person) => person.id === userId);
}

export function nameOf(state: ContractState, party: Party): string {
  return personOf(state, party.userId)?.fullName ?? party.name ?? party.inviteEmail;
}

export function capacityOf(party: Party): Capacity {
  return capacitySchema.parse({ ...party, email: party.inviteEmail });
}

export function currentVersion(state: ContractState): Version {
  return byId(state.versions, state.contract.currentVersionId);
}

export function subjectIdOf(subject: Subject): string {
  return subject.eventId ?? subject.versionId;
}

export function subjectOf(statement: Statement): Subject {
  return {
    versionId: statement.versionId,
    eventId: statement.subject === 'event' ? statement.eventId : null,
  };
}

/** Everything that has a content key. */
export function allSubjects(state: ContractState): Subject[] {
  return [...state.versions, ...state.events].map(({ statement }) => subjectOf(statement));
}

export function isSubjectId(state: ContractState, id: string): boolean {
  return allSubjects(state).some((subject) => subjectIdOf(subject) === id);
}

export function statementOf(state: ContractState, subject: Subject): Statement {
  const { statement } = subject.eventId
    ? byId(state.events, subject.eventId)
    : byId(state.versions, subject.versionId);
  refuseUnless(statement.versionId === subject.versionId, 'not_found');
  return statement;
}

export function signaturesOn(state: ContractState, subjectId: string | null): Signature[] {
  return state.signatures.filter((signature) => subjectIdOf(signature) === subjectId);
}

/** Whether this user's signature on a version or event is stored and still applies. */
export function hasSigned(state: ContractState, userId: string, subjectId: string): boolean {
  return signaturesOn(state, subjectId).some(
    ({ partyId, replacedAt }) =>
      replacedAt === null && byId(state.parties, partyId).userId === userId,
  );
}

export function openClaims(state: ContractState): ContractEvent[] {
  return state.events.filter(
    (event) =>
      event.type === 'breach_claim' &&
      event.state === 'effective' &&
      event.closedByEventId === null,
  );
}

export function hasBeen(contract: Contract, status: Status): boolean {
  return contract.timeline.some((step) => step.status === status);
}

export function standsAt(
  contract: Pick<Contract, 'baseStatus'>,
  ...statuses: BaseStatus[]
): boolean {
  return statuses.includes(contract.baseStatus);
}

/** Sent, and neither concluded nor abandoned. */
export function isUnderWay(contract: Contract): boolean {
  return standsAt(contract, 'negotiating', 'agreed', 'signing');
}

/** Whether its parties may still have to act on it. */
export function isOpen(contract: Contract): boolean {
  return (
    isUnderWay(contract) ||
    (isLive(contract) && !contract.termEnded) ||
    contract.status === 'disputed'
  );
}

/** Concluded and not ended. */
export function isLive(contract: Contract): boolean {
  return standsAt(contract, 'in_force', 'suspended');
}
