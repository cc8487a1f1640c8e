import { activeParties, byId, ownerSeat, partyAt, partyOf } from '../contracts/lookups';
import type { Party } from '../contracts/records/contract';
import type { ContractState } from '../contracts/state';
import type { Capacity } from '../contracts/terms';
import { memberOf, stewardsOf, type Member, type Organisation } from './organisation';

/** A seat that names another company is never this one's. */
export function couldActFor(
  seat: Pick<Capacity, 'taxCode'>,
  { taxCode }: Pick<Organisation, 'taxCode'>,
): boolean {
  return (seat.taxCode ?? taxCode) === taxCode;
}

/** Whoever signs in their own name keeps the contract, whatever a colleague has declared. */
export function couldBeClaimedFor(
  seat: Party,
  organisation: Pick<Organisation, 'taxCode'>,
  { isSteward }: Pick<Member, 'isSteward'> = seat,
): boolean {
  return couldActFor(seat, organisation) && (seat.role === 'viewer' || isSteward || !!seat.taxCode);
}

/** Whether a seat stays its organisation's when a revision has its holder sign in this capacity. */
export function keepsAffiliation({ pins }: ContractState, seat: Party, next: Capacity): boolean {
  const isOwnWord = pins.some(
    (pin) => pin.userId === seat.userId && pin.signingKey === seat.affiliation?.signingKey,
  );
  if (isOwnWord || seat.leftAt) return true;
  return seat.taxCode && next.taxCode
    ? seat.taxCode === next.taxCode
    : seat.isSteward && seat.side === next.side;
}

/** Whether this side has signed here with a certificate that carries the party's tax code. */
export function isTaxCodeConfirmed(state: ContractState, { side, taxCode }: Party): boolean {
  return state.signatures.some(
    ({ certificate, partyId }) =>
      !!taxCode && certificate?.taxCode === taxCode && byId(state.parties, partyId).side === side,
  );
}

export function stewardsMissingFrom(state: ContractState, organisation: Organisation): Member[] {
  return stewardsOf(organisation).filter(({ email }) => !partyAt(state, email));
}

/** The seats on a side that are, or should now be, held for the organisation by its members. */
export function membersSeats(
  state: ContractState,
  organisation: Organisation,
  side: string,
): Party[] {
  return activeParties(state).filter((party) => {
    const member = memberOf(organisation, party.userId);
    if (!member || party.side !== side) return false;
    if (party.organisationId) return party.organisationId === organisation.id;
    return (
      couldBeClaimedFor(party, organisation, member) &&
      (member.isSteward || party.role === 'signer')
    );
  });
}

/**
 * Who leaves the contract when a revision names these signers: those who no longer sign, and the
 * stewards of an organisation that no longer takes part.
 */
export function partiesDroppedBy(
  state: ContractState,
  authorId: string,
  signers: Pick<Capacity, 'email' | 'taxCode'>[],
): Party[] {
  const parties = activeParties(state);
  const signs = (party: Party): boolean => signers.some(({ email }) => email === party.inviteEmail);
  const isRepresented = (party: Party): boolean =>
    signs(party) || signers.some(({ taxCode }) => taxCode && taxCode === party.taxCode);
  const remaining = new Set(
    [ownerSeat(state), partyOf(state, authorId), ...parties.filter(isRepresented)].map(
      (party) => party?.organisationId,
    ),
  );
  return parties.filter(
    (party) =>
      !signs(party) &&
      (party.isSteward ? !remaining.has(party.organisationId) : party.role === 'signer'),
  );
}
