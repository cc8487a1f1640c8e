import type { Person } from '../accounts/user';
import { acts } from '../contracts/acts';
import type { CommandInputs, KeyInput, PinInput } from '../contracts/commands';
import { allSubjects, presentParties, subjectIdOf } from '../contracts/lookups';
import {
  activeGrants,
  currentPin,
  hasChangedKeys,
  readersOf,
  sideSpokenFor,
} from '../contracts/readers';
import type { WrappedKey } from '../contracts/records/access';
import type { Attestation } from '../crypto/attestation';
import { fingerprintOf } from '../crypto/public-keys';
import { refuseUnless } from '../errors/refusal';
import { announce, newRecord, note, type ActorChange, type Change } from './change';

export function addPin(change: Change, reader: Person, act: Attestation): void {
  const { state } = change;
  const { id: userId, email, publicKey, signingKey } = reader;
  const pinned = { email, publicKey, signingKey, isReviewer: reader.role === 'court' };
  refuseUnless(change.isAttested(acts.pin(state.contract.id, pinned), act), 'signature_invalid');
  if (hasChangedKeys(state, reader)) announce(change, 'key_confirmed', { email });
  else if (state.pins.length > 0) note(change, 'access_shared', { email });
  state.pins.push({ ...newRecord(change), ...pinned, userId, act, createdAt: change.at });
}

export function storePins(change: ActorChange, pins: PinInput[]): void {
  const readers = readersOf(change.state);
  for (const { userId, act } of pins) {
    const reader = readers.find(({ id }) => id === userId);
    refuseUnless(reader, 'readers_changed');
    refuseUnless(act.signingKey === change.actor.signingKey, 'signature_invalid');
    if (!currentPin(change.state, reader)) addPin(change, reader, act);
  }
}

/** Keeps one wrap of a key for each reader and wrapping side. None is ever overwritten. */
export function storeKeys(change: ActorChange, keys: KeyInput[]): void {
  const { state } = change;
  // Not only active parties: a revision may give its author's own seat to someone else.
  const seat = state.parties.findLast(({ userId }) => userId === change.actor.id);
  refuseUnless(seat, 'forbidden');
  const wrappedBySide = sideSpokenFor(seat);
  const slotOf = (key: WrappedKey): string =>
    `${subjectIdOf(key)} ${key.pinId} ${key.wrappedBySide}`;
  const filled = new Set(state.wrappedKeys.map(slotOf));
  const subjects = new Map(allSubjects(state).map((subject) => [subjectIdOf(subject), subject]));
  const readers = new Map(
    readersOf(state).map((reader) => [
      reader.id,
      { pinId: currentPin(state, reader)?.id, fingerprint: fingerprintOf(reader) },
    ]),
  );
  for (const { userId, encryptedKey, fingerprint, ...named } of keys) {
    const reader = readers.get(userId);
    const subject = subjects.get(subjectIdOf(named));
    refuseUnless(subject, 'not_found');
    refuseUnless(reader?.pinId && reader.fingerprint === fingerprint, 'readers_changed');
    const key = {
      ...newRecord(change),
      ...subject,
      userId,
      encryptedKey,
      pinId: reader.pinId,
      wrappedBySide,
    };
    if (!filled.has(slotOf(key))) state.wrappedKeys.push(key);
    filled.add(slotOf(key));
  }
}

/** The author of a new version or event wraps its key for every pinned reader. */
export function storeKeysOfNewSubject(
  change: ActorChange,
  subjectId: string,
  keys: KeyInput[],
): void {
  const { state } = change;
  refuseUnless(
    keys.every((key) => subjectIdOf(key) === subjectId),
    'invalid_input',
  );
  const served = new Set(keys.map(({ userId }) => userId));
  refuseUnless(
    readersOf(state).every((reader) => served.has(reader.id) || !currentPin(state, reader)),
    'readers_changed',
  );
  storeKeys(change, keys);
}

export function shareKeys(change: ActorChange, { pins, keys }: CommandInputs['shareKeys']): void {
  refuseUnless(currentPin(change.state, change.actor), 'waiting_for_access');
  storePins(change, pins);
  storeKeys(change, keys);
}

export function dropKeysOfFormerReaders({ state }: Change): void {
  const present = new Set([
    ...presentParties(state).map(({ userId }) => userId),
    ...activeGrants(state).map(({ courtUserId }) => courtUserId),
  ]);
  if (state.pins.every(({ userId }) => present.has(userId))) return;
  const kept = state.wrappedKeys.filter(({ userId }) => present.has(userId));
  if (kept.length < state.wrappedKeys.length) state.wrappedKeys = kept;
}
