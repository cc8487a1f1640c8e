import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { capacityOf, currentVersion, partyAt, partyOf } from '@giaplai/core/contracts/lookups';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Capacity } from '@giaplai/core/contracts/terms';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { nullIfRefused } from '../contracts/content-keys';
import { openVersion } from '../contracts/open-version';
import { proposeVersion } from '../contracts/propose';
import { addViewer } from '../contracts/viewers';
import type { Device } from '../device';
import type { StoredFile } from '../files/stored-file';
import { admitNewStewards } from './stewards';

export interface HandOver {
  outgoing: Party;
  successor: Pick<Capacity, 'email' | 'name' | 'jobTitle' | 'authority'>;
  /** Such as the successor's power of attorney. */
  attachments?: StoredFile[];
}

/** A revision cannot drop the owner, so the successor becomes the owner first. */
async function passOwnership(device: Device, state: ContractState, heir: Capacity): Promise<void> {
  const contractId = state.contract.id;
  const seated = partyAt(state, heir.email);
  const seat = seated ?? partyAt(await addViewer(device, contractId, heir), heir.email);
  refuseUnless(seat, 'readers_changed');
  const named = { contractId, partyId: seat.id };
  if (!seat.userId) {
    if (!seated) await device.api.call(commandEndpoints.removeViewer, named);
    throw new Refusal('successor_without_account');
  }
  await device.api.call(commandEndpoints.moveOwnership, named);
}

/** Before a contract is concluded, a new signer takes a new version. */
export async function handOverByRevision(
  device: Device,
  state: ContractState,
  { outgoing, successor, attachments = [] }: HandOver,
): Promise<ContractState> {
  const seated = partyAt(state, successor.email);
  refuseUnless(
    !seated || (seated.role === 'viewer' && seated.side === outgoing.side),
    'party_repeated',
  );
  const { contractId, id: basedOn } = currentVersion(state);
  const version = await openVersion(device, state, basedOn);
  // A steward stays on as a viewer, and so can stay the owner.
  if (outgoing.userId === state.contract.ownerId && !outgoing.isSteward)
    await passOwnership(device, state, { ...capacityOf(outgoing), ...successor });
  const parties = version.parties
    .filter(({ role }) => role === 'signer')
    .map((signer) =>
      signer.email === outgoing.inviteEmail ? { ...signer, ...successor } : signer,
    );
  const content = { ...version, parties, attachments: [...version.attachments, ...attachments] };
  const revised = await proposeVersion(device, { contractId, basedOn, content });
  // A successor who is a member then holds the seat for the organisation.
  if (partyOf(revised, device.user.id)?.organisationId)
    await admitNewStewards(device).catch(nullIfRefused);
  return revised;
}
