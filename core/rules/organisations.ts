import { acts } from '../contracts/acts';
import type { CommandInputs } from '../contracts/commands';
import { activeParties, byId, isOpen, ownerSeat, partyAt, partyOf } from '../contracts/lookups';
import { obstacleTo } from '../contracts/obstacles';
import type { Party } from '../contracts/records/contract';
import { capacitySchema } from '../contracts/terms';
import { refuseIf, refuseUnless } from '../errors/refusal';
import { appointedStewards } from '../organisations/appointments';
import { administratorsOf, stewardsOf, type Organisation } from '../organisations/organisation';
import { couldBeClaimedFor, membersSeats } from '../organisations/seats';
import { actingParty, announce, demandOwnAct, note, type ActorChange, type Change } from './change';
import { addParty, demandSoundLineUp, passAffiliation } from './parties';

type Declaration = CommandInputs['actForOrganisation'];

function seatStewards(
  change: ActorChange,
  organisation: Organisation,
  { admissions }: Declaration,
): void {
  const { state } = change;
  const own = actingParty(change);
  const { name, taxCode } = organisation;
  for (const { email, admission } of admissions) {
    refuseUnless(
      stewardsOf(organisation).some((steward) => steward.email === email),
      'readers_changed',
    );
    const seat = partyAt(state, email);
    if (seat && (seat.isSteward || seat.organisationId !== organisation.id)) continue;
    demandOwnAct(change, acts.admit(state.contract.id, email), admission);
    const stewardship = { isSteward: true, admission };
    if (seat) Object.assign(seat, stewardship);
    else {
      const capacity = capacitySchema.parse({ email, side: own.side, organisation: name, taxCode });
      passAffiliation(own, addParty(change, capacity, 'viewer', stewardship));
    }
  }
}

/** Otherwise a member could keep a contract to themself, and take it along when they leave. */
function demandAdministrators(change: ActorChange, organisation: Organisation): void {
  const { state, isAttested } = change;
  const seats = administratorsOf(organisation).map(({ email }) => partyAt(state, email));
  refuseUnless(
    !seats.includes(undefined) ||
      appointedStewards(organisation, isAttested).every(
        ({ role, email }) => role !== 'administrator' || partyAt(state, email),
      ),
    'readers_changed',
  );
  refuseUnless(
    seats.some((seat) => seat?.isSteward && seat.organisationId === organisation.id),
    'no_administrator_on_side',
  );
}

/** Makes the contract the organisation's. Given again, it seats whoever has been appointed since. */
export function actForOrganisation(change: ActorChange, input: Declaration): void {
  const { state, actor } = change;
  const organisation = actor.organisations?.find(({ id }) => id === input.organisationId);
  refuseUnless(organisation, 'forbidden');
  refuseIf(obstacleTo.actForOrganisation(change, organisation));
  const own = actingParty(change);
  if (!own.organisationId) {
    demandOwnAct(change, acts.actFor(state.contract.id, organisation.id), input.act);
    Object.assign(own, { organisationId: organisation.id, affiliation: input.act });
  }
  for (const seat of membersSeats(state, organisation, own.side)) {
    passAffiliation(own, seat);
    if (seat.leftAt) note(change, 'party_joined', { email: seat.inviteEmail });
    seat.leftAt = null;
  }
  seatStewards(change, organisation, input);
  demandAdministrators(change, organisation);
  demandSoundLineUp(state);
}

export function moveOwnership(
  change: ActorChange,
  { partyId }: CommandInputs['moveOwnership'],
): void {
  const { state } = change;
  const heir = byId(activeParties(state), partyId);
  refuseIf(obstacleTo.moveOwnership(change, heir));
  if (!heir.userId || heir === ownerSeat(state)) return;
  state.contract.ownerId = heir.userId;
  announce(change, 'ownership_moved', { email: heir.inviteEmail });
}

/** A viewer is removed. A signer is named in what was signed, so their seat stays, vacant. */
export function vacateSeat(
  change: Change,
  { userId, organisation, heirIds }: CommandInputs['vacateSeat'],
): void {
  const { state, at } = change;
  const { contract } = state;
  const seat = partyOf(state, userId);
  if (!seat) return;
  const onSameSide = (party?: Party): party is Party => party?.side === seat.side;
  if (organisation) {
    const colleague = activeParties(state)
      .filter(onSameSide)
      .find(({ organisationId }) => organisationId === organisation.id);
    if (colleague && couldBeClaimedFor(seat, organisation)) passAffiliation(colleague, seat);
    if (seat.organisationId !== organisation.id) return;
  }
  Object.assign(seat, { leftAt: at, isSteward: false });
  if (contract.ownerId === userId)
    contract.ownerId = heirIds.find((id) => onSameSide(partyOf(state, id))) ?? userId;
  if (seat.role === 'viewer' && contract.ownerId !== userId) seat.removedAt = at;
  (seat.role === 'signer' && isOpen(contract) ? announce : note)(change, 'party_left', {
    email: seat.inviteEmail,
  });
}

/** Someone who stops being an administrator keeps only the contracts that they sign or own. */
export function endStewardship(change: Change, { userId }: CommandInputs['endStewardship']): void {
  const seat = partyOf(change.state, userId);
  if (!seat?.isSteward) return;
  seat.isSteward = false;
  if (seat.role === 'signer' || seat === ownerSeat(change.state)) return;
  seat.removedAt = change.at;
  note(change, 'party_left', { email: seat.inviteEmail });
}
