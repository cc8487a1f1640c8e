import { acts } from '../contracts/acts';
import type { CommandInputs, ViewerInput } from '../contracts/commands';
import { faultInLineUp } from '../contracts/line-up';
import { activeParties, byId, partyAt, partyOf } from '../contracts/lookups';
import { administers, obstacleTo } from '../contracts/obstacles';
import type { Party } from '../contracts/records/contract';
import type { ContractState } from '../contracts/state';
import { actionAwaitedFrom } from '../contracts/summary';
import type { Capacity, PartyRole } from '../contracts/terms';
import { refuseIf, refuseUnless } from '../errors/refusal';
import {
  actingParty,
  announce,
  demandOwnAct,
  newRecord,
  note,
  type ActorChange,
  type Change,
} from './change';

const REMINDER_GAP_MS = 3_600_000;

function accountAt({ people }: ContractState, email: string, role: PartyRole): string | null {
  const person = people.find((candidate) => candidate.email === email);
  return person?.role === 'party' || (person?.role === 'integration' && role === 'viewer')
    ? person.id
    : null;
}

export function addParty(change: Change, { email, ...capacity }: Capacity, role: PartyRole): Party {
  const party: Party = {
    ...newRecord(change),
    ...capacity,
    userId: accountAt(change.state, email, role),
    inviteEmail: email,
    role,
    organisationId: null,
    admission: null,
    approvedVersionId: null,
    signedAt: null,
    invitedAt: change.at,
    remindedAt: null,
    removedAt: null,
  };
  change.state.parties.push(party);
  if (email !== change.actor?.email) announce(change, 'invited', { email }, [party]);
  return party;
}

/** Makes someone a signer in this capacity, whether or not they are on the contract already. */
export function seatSigner(change: Change, signer: Capacity): Party {
  const { email, ...capacity } = signer;
  const party = partyAt(change.state, email);
  // An integration that reads the contract must never hold a signer's seat.
  refuseUnless(!party?.userId || accountAt(change.state, email, 'signer'), 'forbidden');
  return party
    ? Object.assign(party, capacity, { role: 'signer' })
    : addParty(change, signer, 'signer');
}

export function removeParty(change: Change, party: Party): void {
  announce(change, 'party_removed', { email: party.inviteEmail }, [party]);
  party.removedAt = change.at;
}

export function demandSoundLineUp(state: ContractState): void {
  refuseIf(
    faultInLineUp(
      activeParties(state).map(({ inviteEmail, role, side }) => ({
        email: inviteEmail,
        role,
        side,
      })),
    ),
  );
  refuseUnless(partyOf(state, state.contract.ownerId), 'owner_not_party');
}

export function admitViewer(change: ActorChange, { capacity, admission }: ViewerInput): void {
  demandOwnAct(change, acts.admit(change.state.contract.id, capacity.email), admission);
  addParty(change, capacity, 'viewer').admission = admission;
}

export function addViewer(change: ActorChange, viewer: ViewerInput): void {
  refuseIf(obstacleTo.manageViewers(change, viewer.capacity.side));
  if (
    partyAt(change.state, viewer.capacity.email)?.admission?.signature ===
    viewer.admission.signature
  )
    return;
  admitViewer(change, viewer);
  demandSoundLineUp(change.state);
}

export function removeViewer(
  change: ActorChange,
  { partyId }: CommandInputs['removeViewer'],
): void {
  const viewer = byId(change.state.parties, partyId);
  refuseIf(obstacleTo.removeViewer(change, viewer));
  if (!viewer.removedAt) removeParty(change, viewer);
}

export function remind(change: ActorChange, { partyId }: CommandInputs['remind']): void {
  refuseIf(obstacleTo.invite(change));
  const party = byId(activeParties(change.state), partyId);
  refuseUnless(!party.userId || actionAwaitedFrom(change.state, party), 'nothing_to_remind');
  refuseUnless(
    !party.remindedAt || change.now.getTime() - Date.parse(party.remindedAt) >= REMINDER_GAP_MS,
    'reminded_recently',
  );
  party.remindedAt = change.at;
  announce(change, party.userId ? 'reminded' : 'invited', { email: party.inviteEmail }, [party]);
}

export function actForOrganisation(
  change: ActorChange,
  { organisationId }: CommandInputs['actForOrganisation'],
): void {
  const party = actingParty(change);
  // Otherwise someone about to leave could take a contract out of their employer's hands.
  refuseUnless((party.organisationId ?? organisationId) === organisationId, 'forbidden');
  party.organisationId = organisationId;
}

export function moveOwnership(
  change: ActorChange,
  { partyId }: CommandInputs['moveOwnership'],
): void {
  const { contract } = change.state;
  const owner = partyOf(change.state, contract.ownerId);
  const heir = byId(activeParties(change.state), partyId);
  if (heir.userId === contract.ownerId) return;
  refuseUnless(
    owner && (owner.userId === change.actor.id || administers(change, owner)),
    'owner_only',
  );
  refuseUnless(heir.userId && heir.side === owner.side, 'forbidden');
  contract.ownerId = heir.userId;
  announce(change, 'ownership_moved', { email: heir.inviteEmail });
}

export function bindNewAccounts(change: Change): void {
  for (const party of activeParties(change.state).filter(({ userId }) => userId === null)) {
    party.userId = accountAt(change.state, party.inviteEmail, party.role);
    if (party.userId) note(change, 'party_joined', { email: party.inviteEmail });
  }
}
