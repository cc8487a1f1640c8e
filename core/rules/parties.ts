import { acts } from '../contracts/acts';
import type { CommandInputs, ViewerInput } from '../contracts/commands';
import { faultInLineUp } from '../contracts/line-up';
import { activeParties, byId, ownerSeat, partyAt } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import type { Party } from '../contracts/records/contract';
import type { ContractState } from '../contracts/state';
import { actionAwaitedFrom } from '../contracts/summary';
import type { Capacity, PartyRole } from '../contracts/terms';
import { HOUR } from '../durations';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { announce, demandOwnAct, newRecord, note, type ActorChange, type Change } from './change';

const REMINDER_GAP_MS = HOUR;

function accountAt({ people }: ContractState, email: string, role: PartyRole): string | null {
  const person = people.find((candidate) => candidate.email === email);
  return person?.role === 'party' || (person?.role === 'integration' && role === 'viewer')
    ? person.id
    : null;
}

export function addParty(
  change: Change,
  { email, ...capacity }: Capacity,
  role: PartyRole,
  particulars?: Partial<Party>,
): Party {
  const party: Party = {
    ...newRecord(change),
    ...capacity,
    userId: accountAt(change.state, email, role),
    inviteEmail: email,
    role,
    organisationId: null,
    affiliation: null,
    isSteward: false,
    admission: null,
    approvedVersionId: null,
    signedAt: null,
    invitedAt: change.at,
    remindedAt: null,
    leftAt: null,
    removedAt: null,
    ...particulars,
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

/** A steward who stops signing goes on reading. */
export function unseatSigner(change: Change, signer: Party): void {
  if (signer.isSteward) Object.assign(signer, { role: 'viewer', authority: null });
  else removeParty(change, signer);
}

export function passAffiliation({ organisationId, affiliation }: Party, to: Party): void {
  if (!to.organisationId) Object.assign(to, { organisationId, affiliation });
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
  refuseUnless(ownerSeat(state), 'owner_not_party');
}

export function admitViewer(change: ActorChange, { capacity, admission }: ViewerInput): void {
  demandOwnAct(change, acts.admit(change.state.contract.id, capacity.email), admission);
  addParty(change, capacity, 'viewer', { admission });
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

export function bindNewAccounts(change: Change): void {
  for (const party of activeParties(change.state).filter(({ userId }) => userId === null)) {
    party.userId = accountAt(change.state, party.inviteEmail, party.role);
    if (party.userId) note(change, 'party_joined', { email: party.inviteEmail });
  }
}
