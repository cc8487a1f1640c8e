import type { Person } from '../accounts/user';
import { areSameKeys } from '../crypto/public-keys';
import { allSubjects, ownerSeat, partyOf, personOf, presentParties, subjectIdOf } from './lookups';
import type { CourtGrant, Pin, WrappedKey } from './records/access';
import type { Party, Subject } from './records/contract';
import type { ContractState } from './state';

export function activeGrants(state: ContractState): CourtGrant[] {
  return state.grants.filter((grant) => grant.state === 'active');
}

/** Whether a user may be given the contract's records. A grant's end is checked here, each time. */
export function maySee(state: ContractState, userId: string, now: Date): boolean {
  if (state.contract.status === 'draft') return state.contract.ownerId === userId;
  return (
    partyOf(state, userId) !== undefined ||
    activeGrants(state).some(
      (grant) => grant.courtUserId === userId && grant.expiresAt > now.toISOString(),
    )
  );
}

/** Everyone to whom content keys are due. */
export function readersOf(state: ContractState): Person[] {
  const parties = presentParties(state).flatMap((party) => {
    const person = personOf(state, party.userId);
    const mustVerify =
      party.role === 'viewer' && state.contract.requireVerifiedViewers && person?.role === 'party';
    return !person || (mustVerify && person.kycStatus !== 'verified') ? [] : person;
  });
  const reviewers = activeGrants(state).flatMap(
    (grant) => personOf(state, grant.courtUserId) ?? [],
  );
  return [...new Set([...parties, ...reviewers])];
}

/** The pin of the keys that a person has now. */
export function currentPin(state: ContractState, person: Person): Pin | undefined {
  return state.pins.find((pin) => pin.userId === person.id && areSameKeys(pin, person));
}

export function hasChangedKeys(state: ContractState, person: Person): boolean {
  return !currentPin(state, person) && state.pins.some((pin) => pin.email === person.email);
}

/** A viewer speaks for no side, because the owner may have seated them on it. */
export function sideSpokenFor({ role, side }: Party): string | null {
  return role === 'signer' ? side : null;
}

export interface KeyGap {
  reader: Person;
  subjects: Subject[];
}

/** `keysOwedBy` for any number of holders, with one pass over the keys. */
export function keysOwedIn(state: ContractState): (holder: Person) => KeyGap[] {
  const subjects = allSubjects(state);
  const keysOfPin = new Map(state.pins.map(({ id }): [string, WrappedKey[]] => [id, []]));
  for (const key of state.wrappedKeys) keysOfPin.get(key.pinId)?.push(key);
  const lackedBy = (person: Person, fromSide?: string | null): Subject[] => {
    const keys = keysOfPin.get(currentPin(state, person)?.id ?? '') ?? [];
    const held = new Set(
      keys.filter((key) => !fromSide || key.wrappedBySide === fromSide).map(subjectIdOf),
    );
    return subjects.filter((subject) => !held.has(subjectIdOf(subject)));
  };
  const gaps = readersOf(state).map((reader) => ({ reader, lacked: lackedBy(reader) }));

  return (holder) => {
    const seat = partyOf(state, holder.id);
    if (!seat) return [];
    const side = sideSpokenFor(seat);
    const notHeld = new Set(lackedBy(holder));
    return gaps.flatMap(({ reader, lacked }) => {
      const isOurReviewer = activeGrants(state).some(
        (grant) => grant.courtUserId === reader.id && grant.side === side,
      );
      const owed = (isOurReviewer ? lackedBy(reader, side) : lacked).filter(
        (subject) => !notHeld.has(subject),
      );
      return owed.length > 0 ? { reader, subjects: owed } : [];
    });
  };
}

/**
 * The content keys that a party holds and other readers lack. A side wraps for its own reviewers
 * even where the other side has, since the other side could have wrapped a useless key.
 */
export function keysOwedBy(state: ContractState, holder: Person): KeyGap[] {
  return keysOwedIn(state)(holder);
}

/** How far a person is from reading the current version. */
export function accessOf(
  state: ContractState,
  userId: string | null,
): 'ready' | 'waiting' | 'key_changed' | 'must_verify' {
  const person = personOf(state, userId);
  if (!person) return 'waiting';
  if (!readersOf(state).includes(person)) return 'must_verify';
  if (hasChangedKeys(state, person)) return 'key_changed';
  const pinId = currentPin(state, person)?.id;
  const hasKey = state.wrappedKeys.some(
    (key) => key.pinId === pinId && subjectIdOf(key) === state.contract.currentVersionId,
  );
  return hasKey ? 'ready' : 'waiting';
}

/** The state as it is sent to one user. */
export function stateSeenBy(state: ContractState, user: Person): ContractState {
  const { contract, parties, grants } = state;
  const named = new Set([
    contract.ownerId,
    ...parties.map(({ userId }) => userId),
    ...grants.map(({ courtUserId }) => courtUserId),
  ]);
  const isOwnersSide =
    contract.ownerId === user.id || partyOf(state, user.id)?.side === ownerSeat(state)?.side;
  const isReader = (): boolean => readersOf(state).some(({ id }) => id === user.id);
  return {
    ...state,
    contract: isOwnersSide ? contract : { ...contract, externalRef: null },
    people: state.people.filter(({ id }) => named.has(id)),
    links: state.links.map((link) =>
      link.email === user.email && isReader() ? link : { ...link, keys: [] },
    ),
  };
}
