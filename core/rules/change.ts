import type { Happening, HappeningDetail, HappeningKind, Recipient } from '../contracts/happenings';
import { activeParties, partyOf } from '../contracts/lookups';
import type { Actor } from '../contracts/obstacles';
import type { Party } from '../contracts/records/contract';
import type { ContractState } from '../contracts/state';
import type { Attestation, Claim } from '../crypto/attestation';
import { randomId } from '../crypto/ids';
import { refuseUnless } from '../errors/refusal';

/** What a decision takes from outside, so that the rules themselves stay pure. */
export interface Surroundings {
  now: Date;
  randomBytes(length: number): Uint8Array;
  isAttested(claim: Claim, attestation: Attestation): boolean;
}

/** A history entry, and the people who get a notice of it. */
export interface Announcement extends Happening {
  recipients: Recipient[];
}

/** A decision in progress. `state` is a private copy that the rules write to. */
export interface Change extends Surroundings {
  state: ContractState;
  actor: Actor | null;
  at: string;
  announcements: Announcement[];
}

export type ActorChange = Change & { actor: Actor };

export function newRecord(change: Change): { id: string; contractId: string } {
  return { id: randomId(change), contractId: change.state.contract.id };
}

export function actingParty({ state, actor }: ActorChange): Party {
  const party = partyOf(state, actor.id);
  refuseUnless(party, 'forbidden');
  return party;
}

export function demandOwnAct(change: ActorChange, claim: Claim, act: Attestation): void {
  refuseUnless(
    act.signingKey === change.actor.signingKey && change.isAttested(claim, act),
    'signature_invalid',
  );
}

/** A steward is on every contract of an organisation, and so hears only what may need them. */
const toldToStewards: HappeningKind[] = [
  'party_left',
  'event_scheduled',
  'event_effective',
  'term_ending',
  'court_granted',
];

function hearsOf({ state }: Change, kind: HappeningKind, party: Party): boolean {
  const looksOn =
    party.isSteward && party.role === 'viewer' && party.userId !== state.contract.ownerId;
  return !party.leftAt && (!looksOn || toldToStewards.includes(kind));
}

/** Adds to the history, and gives notice to the parties named (all, by default) but the actor. */
export function announce(
  change: Change,
  kind: HappeningKind,
  detail: HappeningDetail = {},
  parties: Party[] = activeParties(change.state),
): void {
  const actorId = change.actor?.id ?? null;
  const recipients = parties
    .filter((party) => hearsOf(change, kind, party))
    .filter(({ userId }) => userId === null || userId !== actorId)
    .map(({ inviteEmail, userId }) => ({ email: inviteEmail, userId }));
  change.announcements.push({ kind, actorId, at: change.at, detail, recipients });
}

/** Adds to the history without a notice. */
export function note(change: Change, kind: HappeningKind, detail: HappeningDetail = {}): void {
  announce(change, kind, detail, []);
}
