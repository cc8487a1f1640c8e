import type { Person } from '@giaplai/core/accounts/user';
import type { KeyInput } from '@giaplai/core/contracts/commands';
import { byId, subjectIdOf } from '@giaplai/core/contracts/lookups';
import { readersOf } from '@giaplai/core/contracts/readers';
import type { Subject } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import { areSameKeys, fingerprintOf, type PublicKeys } from '@giaplai/core/crypto/public-keys';
import { isRefusal, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { base64 } from '@scure/base';
import type { Device } from '../device';
import type { AccountKeys } from '../keys/account-keys';
import { unwrapKey, wrapKey, type KeyPlace } from '../keys/wrapping';
import { openEnvelope, type Place } from '../sealing/envelope';
import { trustIn } from './trust';

export type Reader = PublicKeys & { id: string };

export function manifestPlace(contractId: string, subject: Subject): Place & KeyPlace {
  return { contractId, recordId: subjectIdOf(subject), purpose: 'manifest' };
}

export function sealedManifestOf(state: ContractState, { versionId, eventId }: Subject): string {
  return eventId
    ? byId(state.events, eventId).reason
    : byId(state.versions, versionId).sealedManifest;
}

/** Each side may have wrapped a key for this reader. The right one opens the manifest. */
async function findContentKey(
  { crypto, keys }: Device,
  state: ContractState,
  subject: Subject,
): Promise<Uint8Array> {
  const place = manifestPlace(state.contract.id, subject);
  const pinIds = state.pins.filter((pin) => areSameKeys(pin, keys)).map(({ id }) => id);
  const wraps = state.wrappedKeys.filter(
    (wrap) => subjectIdOf(wrap) === place.recordId && pinIds.includes(wrap.pinId),
  );
  refuseUnless(wraps.length > 0, 'waiting_for_access');
  for (const { encryptedKey } of wraps) {
    try {
      const key = await unwrapKey(encryptedKey, keys, place);
      await openEnvelope(crypto, key, place, base64.decode(sealedManifestOf(state, subject)));
      return key;
    } catch (error) {
      if (!isRefusal(error) || wraps.length === 1) throw error;
    }
  }
  throw new Refusal('content_altered');
}

// Unwrapping is slow without a JIT. The keys go when the account's keys do.
const unwrapped = new WeakMap<AccountKeys, Map<string, Uint8Array>>();

export async function contentKeyOf(
  device: Device,
  state: ContractState,
  subject: Subject,
): Promise<Uint8Array> {
  const known = unwrapped.get(device.keys) ?? new Map<string, Uint8Array>();
  unwrapped.set(device.keys, known);
  const name = `${state.contract.id} ${subjectIdOf(subject)}`;
  const key = known.get(name) ?? (await findContentKey(device, state, subject));
  known.set(name, key);
  return key;
}

export function pinnedReaders(state: ContractState): Person[] {
  const trust = trustIn(state);
  return readersOf(state).filter((reader) => trust.isAdmitted(reader) && trust.isPinned(reader));
}

export function wrapFor(
  readers: Reader[],
  contractId: string,
  { versionId, eventId }: Subject,
  contentKey: Uint8Array,
): Promise<KeyInput[]> {
  const place = manifestPlace(contractId, { versionId, eventId });
  return Promise.all(
    readers.map(async (reader) => ({
      versionId,
      eventId,
      userId: reader.id,
      fingerprint: fingerprintOf(reader),
      encryptedKey: await wrapKey(contentKey, reader.publicKey, place),
    })),
  );
}

/** For loops in which one record that cannot be opened must not hold up the others. */
export function nullIfRefused(error: unknown): null {
  if (isRefusal(error)) return null;
  throw error;
}
