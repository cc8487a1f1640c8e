import type { Person } from '../accounts/user';
import { dateInVietnam } from '../calendar';
import type { ErrorCode } from '../errors/catalogue';
import { isAdministrator, type Organisation } from '../organisations/organisation';
import { couldActFor } from '../organisations/seats';
import { currentSigners, eventKinds, isNotice, typeFits } from './event-kinds';
import {
  activeParties,
  hasBeen,
  hasSigned,
  isUnderWay,
  ownerSeat,
  personOf,
  partyAt,
  partyOf,
  signersOf,
  standsAt,
} from './lookups';
import { currentPin } from './readers';
import type { CourtGrant } from './records/access';
import type { Party } from './records/contract';
import type { ContractEvent } from './records/event';
import type { ContractState } from './state';
import type { EventType } from './statements';

export interface Actor extends Person {
  /** Those that they belong to. They can be left out where no organisation is concerned. */
  organisations?: readonly Organisation[];
}

/** One person looking at one contract at one moment. */
export interface Situation {
  state: ContractState;
  actor: Actor;
  now: Date;
}

/** Why something cannot be done, or null if it can. The rules refuse with it; screens show by it. */
export type Obstacle = ErrorCode | null;

const unless = (condition: unknown, code: ErrorCode): Obstacle => (condition ? null : code);
const ownParty = ({ state, actor }: Situation): Party | undefined => partyOf(state, actor.id);
const isOwner = ({ state, actor }: Situation): boolean => state.contract.ownerId === actor.id;
const notSigner = (it: Situation): Obstacle =>
  unless(ownParty(it)?.role === 'signer', 'signers_only');
const notUnderWay = ({ state }: Situation): Obstacle =>
  unless(isUnderWay(state.contract), 'wrong_status');
const notPinned = ({ state, actor }: Situation): Obstacle =>
  unless(currentPin(state, actor), 'waiting_for_access');

/** Whether the actor, being on that side, administers the organisation that a party acts for. */
export function administers(it: Situation, party: Party): boolean {
  return (
    party.side === ownParty(it)?.side &&
    // New keys undo a verification, so a mailbox alone administers nothing.
    it.actor.kycStatus === 'verified' &&
    (it.actor.organisations ?? []).some(
      (organisation) =>
        organisation.id === party.organisationId && isAdministrator(organisation, it.actor.id),
    )
  );
}

export const administersSigner = (it: Situation): boolean =>
  signersOf(it.state).some((signer) => administers(it, signer));
const notManager = (it: Situation): Obstacle =>
  isOwner(it) || activeParties(it.state).some((party) => administers(it, party))
    ? null
    : notSigner(it);

function notVerifiedToSign({ state, actor }: Situation): Obstacle {
  return (
    unless(actor.role === 'party', 'forbidden') ??
    unless(actor.kycStatus === 'verified', 'identity_required') ??
    unless(!state.contract.requireVideoKyc || actor.kycMethod === 'video', 'video_kyc_required')
  );
}

export function isTurnOf(state: ContractState, party: Party): boolean {
  if (!state.contract.signInOrder) return true;
  return (
    currentSigners(state).find(({ email }) => !partyAt(state, email)?.signedAt)?.email ===
    party.inviteEmail
  );
}

export const obstacleTo = {
  draft: (actor: Person): Obstacle =>
    actor.role === 'integration'
      ? null
      : (unless(actor.role === 'party', 'forbidden') ??
        unless(actor.kycStatus === 'verified', 'identity_required')),

  deleteDraft: (it: Situation): Obstacle =>
    unless(isOwner(it), 'owner_only') ??
    unless(standsAt(it.state.contract, 'draft'), 'wrong_status'),

  revise: (it: Situation): Obstacle => notManager(it) ?? notUnderWay(it) ?? notPinned(it),

  approve: (it: Situation): Obstacle =>
    notSigner(it) ??
    unless(standsAt(it.state.contract, 'negotiating'), 'wrong_status') ??
    unless(!ownParty(it)?.approvedVersionId, 'already_approved') ??
    notVerifiedToSign(it) ??
    notPinned(it),

  sign(it: Situation): Obstacle {
    const party = ownParty(it);
    if (party?.role !== 'signer') return 'signers_only';
    const authorityEnd =
      party.authority?.basis === 'power_of_attorney' && party.authority.expiresOn;
    return (
      unless(standsAt(it.state.contract, 'agreed', 'signing'), 'wrong_status') ??
      unless(!party.signedAt, 'already_signed') ??
      notVerifiedToSign(it) ??
      notPinned(it) ??
      unless(!authorityEnd || authorityEnd >= dateInVietnam(it.now), 'authority_expired') ??
      unless(isTurnOf(it.state, party), 'not_your_turn')
    );
  },

  decline: (it: Situation): Obstacle => notSigner(it) ?? notUnderWay(it),

  withdraw: (it: Situation): Obstacle => unless(isOwner(it), 'owner_only') ?? notUnderWay(it),

  comment: (it: Situation): Obstacle => unless(ownParty(it), 'forbidden') ?? notPinned(it),

  /** Reminding people, and sharing invitation links. */
  invite: (it: Situation): Obstacle => notManager(it) ?? notPinned(it),

  /** Once the contract has been agreed, each side alone decides who reads for it. */
  manageViewers: (it: Situation, side: string): Obstacle =>
    obstacleTo.invite(it) ??
    unless(
      side === ownParty(it)?.side || (isOwner(it) && !hasBeen(it.state.contract, 'agreed')),
      'forbidden',
    ),

  removeViewer: (it: Situation, viewer: Party): Obstacle =>
    unless(viewer.role === 'viewer' && !viewer.isSteward, 'forbidden') ??
    (viewer.userId === it.actor.id ? null : obstacleTo.manageViewers(it, viewer.side)) ??
    unless(viewer.userId !== it.state.contract.ownerId, 'owner_not_party'),

  actForOrganisation(it: Situation, organisation: Organisation): Obstacle {
    const own = ownParty(it);
    if (!own) return 'forbidden';
    if (own.organisationId === organisation.id) return notPinned(it);
    const isOnOtherSide = activeParties(it.state).some(
      ({ organisationId, side }) => organisationId === organisation.id && side !== own.side,
    );
    return (
      // Or someone about to leave could take a contract out of their employer's hands.
      unless(!own.organisationId, 'forbidden') ??
      (isOwner(it) ? null : notSigner(it)) ??
      unless(couldActFor(own, organisation) && !isOnOtherSide, 'organisation_mismatch') ??
      notPinned(it)
    );
  },

  moveOwnership(it: Situation, heir: Party): Obstacle {
    const owner = ownerSeat(it.state);
    const isPerson = !heir.leftAt && personOf(it.state, heir.userId)?.role === 'party';
    return (
      unless(isOwner(it) || (owner && administers(it, owner)), 'owner_only') ??
      unless(isPerson && heir.side === owner?.side, 'forbidden')
    );
  },

  proposeEvent(it: Situation, type: EventType): Obstacle {
    const isStatusProposal = (kind: EventType): boolean =>
      !!eventKinds[kind].leadsTo && !eventKinds[kind].oneSided;
    const side = ownParty(it)?.side;
    const isWaiting = it.state.events.some(
      (event) => event.state === 'pending' && event.side === side && isStatusProposal(event.type),
    );
    return (
      (type === 'representative_change' && administersSigner(it) ? null : notSigner(it)) ??
      unless(typeFits(it.state, type), 'wrong_status') ??
      unless(!(isWaiting && isStatusProposal(type)), 'proposal_pending') ??
      notVerifiedToSign(it) ??
      // Someone with new keys can give notice even if the other side never confirms those keys.
      (isNotice(type) ? null : notPinned(it))
    );
  },

  declineEvent: (it: Situation, event: ContractEvent): Obstacle =>
    notSigner(it) ??
    unless(event.state === 'pending', 'event_closed') ??
    unless(!hasSigned(it.state, it.actor.id, event.id), 'already_signed'),

  signEvent: (it: Situation, event: ContractEvent): Obstacle =>
    obstacleTo.declineEvent(it, event) ?? notVerifiedToSign(it) ?? notPinned(it),

  withdrawEvent: (it: Situation, event: ContractEvent): Obstacle =>
    unless(event.createdBy === it.actor.id, 'forbidden') ??
    unless(event.state === 'pending', 'event_closed'),

  /** A claim is its author's to withdraw, and their side's once they have been replaced. */
  withdrawClaim: (it: Situation, claim: ContractEvent): Obstacle =>
    unless(
      claim.createdBy === it.actor.id ||
        (claim.side === ownParty(it)?.side &&
          partyOf(it.state, claim.createdBy)?.role !== 'signer'),
      'forbidden',
    ) ??
    unless(claim.closedByEventId === null, 'event_target_invalid') ??
    obstacleTo.proposeEvent(it, 'claim_withdrawal'),

  replaceSigner: (it: Situation, signer: Party): Obstacle =>
    unless(
      administers(it, signer) || (!notSigner(it) && signer.side === ownParty(it)?.side),
      'forbidden',
    ) ?? obstacleTo.proposeEvent(it, 'representative_change'),

  retryAnchor: (it: Situation): Obstacle => notManager(it),

  grantCourtAccess: (it: Situation): Obstacle =>
    notSigner(it) ??
    unless(hasBeen(it.state.contract, 'disputed'), 'never_disputed') ??
    notPinned(it),

  changeGrant: (it: Situation, grant: CourtGrant): Obstacle =>
    notSigner(it) ??
    unless(grant.side === ownParty(it)?.side, 'other_sides_grant') ??
    unless(grant.state === 'active', 'grant_ended'),
};
