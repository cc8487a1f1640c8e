import type { Person } from '@giaplai/core/accounts/user';
import { acts } from '@giaplai/core/contracts/acts';
import { keysPerRequest, type KeyInput, type PinInput } from '@giaplai/core/contracts/commands';
import { commandEndpoints, contractEndpoints } from '@giaplai/core/contracts/endpoints';
import { personOf } from '@giaplai/core/contracts/lookups';
import { keysOwedBy, readersOf, type KeyGap } from '@giaplai/core/contracts/readers';
import type { ContractState } from '@giaplai/core/contracts/state';
import { fingerprintOf } from '@giaplai/core/crypto/public-keys';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { allPages } from '../api/all-pages';
import type { Device } from '../device';
import { attest } from '../keys/account-keys';
import { contentKeyOf, nullIfRefused, wrapFor } from './content-keys';
import { trustIn } from './trust';

export async function fetchContract({ api }: Device, contractId: string): Promise<ContractState> {
  const state = await api.call(contractEndpoints.get, { contractId });
  refuseUnless(state.contract.id === contractId, 'content_altered');
  return state;
}

function gapsToFill(device: Device, state: ContractState): KeyGap[] {
  const holder = personOf(state, device.user.id);
  return holder
    ? keysOwedBy(state, holder).filter(({ reader }) => trustIn(state).isAdmitted(reader))
    : [];
}

function needsConfirming({ knownKeys }: Device, state: ContractState, reader: Person): boolean {
  if (trustIn(state).isPinned(reader)) return false;
  const known = knownKeys.get(reader.email);
  const hasOtherPin = state.pins.some(({ email }) => email === reader.email);
  return hasOtherPin || (known !== undefined && known !== fingerprintOf(reader));
}

/** Readers whose keys are not the ones seen before. Nothing is shared until the user says so. */
export function readersToConfirm(device: Device, state: ContractState): Person[] {
  return gapsToFill(device, state)
    .map(({ reader }) => reader)
    .filter((reader) => needsConfirming(device, state, reader));
}

/** Once remembered, a pin cannot be undone by a server that hides it and offers other keys. */
function rememberPins({ knownKeys }: Device, state: ContractState): void {
  for (const reader of readersOf(state)) {
    if (knownKeys.get(reader.email) === undefined && trustIn(state).isPinned(reader))
      knownKeys.set(reader.email, fingerprintOf(reader));
  }
}

/**
 * Wraps this user's content keys for every admitted reader who lacks them. `confirmed` holds the
 * changed fingerprints that the user has accepted.
 */
export async function shareKeys(
  device: Device,
  state: ContractState,
  confirmed: string[] = [],
): Promise<ContractState> {
  const contractId = state.contract.id;
  const pins: PinInput[] = [];
  const keys: KeyInput[] = [];
  rememberPins(device, state);
  for (const { reader, subjects } of gapsToFill(device, state)) {
    if (confirmed.includes(fingerprintOf(reader)))
      device.knownKeys.set(reader.email, fingerprintOf(reader));
    else if (needsConfirming(device, state, reader)) continue;
    const claim = acts.pin(contractId, { ...reader, isReviewer: reader.role === 'court' });
    pins.push({ userId: reader.id, act: attest(device.keys, claim) });
    for (const subject of subjects) {
      if (keys.length === keysPerRequest) break;
      const contentKey = await contentKeyOf(device, state, subject).catch(nullIfRefused);
      if (contentKey) keys.push(...(await wrapFor([reader], contractId, subject, contentKey)));
    }
  }
  if (keys.length === 0) return state;
  const shared = await device.api.call(commandEndpoints.shareKeys, { contractId, pins, keys });
  rememberPins(device, shared);
  return keys.length === keysPerRequest ? shareKeys(device, shared, confirmed) : shared;
}

/** After an act that added readers. The act stands even if this fails: any device shares later. */
export async function shareIfPossible(
  device: Device,
  state: ContractState,
): Promise<ContractState> {
  return (await shareKeys(device, state).catch(nullIfRefused)) ?? state;
}

/** What a device does when it comes online: serve everyone who joined in the meantime. */
export async function shareAllOwedKeys(device: Device): Promise<void> {
  const owing = await allPages((page) =>
    device.api.call(contractEndpoints.list, { ...page, only: 'owed_keys' }),
  );
  for (const { id } of owing) {
    const state = await fetchContract(device, id).catch(nullIfRefused);
    if (state) await shareIfPossible(device, state);
  }
}
