import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { capacityOf, currentVersion, partyAt, partyOf } from '@giaplai/core/contracts/lookups';
import type { Party } from '@giaplai/core/contracts/records/contract';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Capacity } from '@giaplai/core/contracts/terms';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { nullIfRefused } from '../contracts/content-keys';
import { openVersion } from '../contracts/open-version';
import { proposeVersion } from '../contracts/propose';
import { fetchContract, shareKeys } from '../contracts/sharing';
import { addViewer } from '../contracts/viewers';
import type { Device } from '../device';
import type { TransferOptions } from '../files/stored-file';
import { demandNotStopped } from '../files/transfer';
import type { StoredFile } from '../files/stored-file';
import { fetchOrganisations } from './organisations';
import { admitNewStewards } from './stewards';

export interface HandOver {
  outgoing: Party;
  successor: Pick<Capacity, 'email' | 'name' | 'jobTitle' | 'authority'>;
  /** Such as the successor's power of attorney. */
  attachments?: StoredFile[];
}

function seatOf(state: ContractState, { outgoing, successor }: HandOver): Party | undefined {
  const seat = partyAt(state, successor.email);
  refuseUnless(!seat || (seat.role === 'viewer' && seat.side === outgoing.side), 'party_repeated');
  return seat;
}

/**
 * Adds the successor as a viewer, so that they have the keys before the outgoing signer loses them,
 * and need nothing of the other side.
 */
export async function admitSuccessor(
  device: Device,
  state: ContractState,
  { outgoing, successor }: HandOver,
): Promise<ContractState> {
  const contractId = state.contract.id;
  const isSeated = seatOf(state, { outgoing, successor }) !== undefined;
  const admitted = await (isSeated
    ? shareKeys(device, state)
    : addViewer(device, contractId, { ...capacityOf(outgoing), ...successor }));
  const seat = partyAt(admitted, successor.email);
  if (seat && !seat.userId && !isSeated)
    await device.api.call(commandEndpoints.removeViewer, { contractId, partyId: seat.id });
  refuseUnless(seat?.userId, 'successor_without_account');
  return admitted;
}

/** A successor's seat is the organisation's only if it names the organisation. */
async function principalOf(device: Device, outgoing: Party): Promise<Partial<Capacity>> {
  if (!outgoing.organisationId || outgoing.taxCode) return {};
  const own = (await fetchOrganisations(device)).find(({ id }) => id === outgoing.organisationId);
  return own ? { organisation: outgoing.organisation ?? own.name, taxCode: own.taxCode } : {};
}

/** Before a contract is concluded, a new signer takes a new version. */
export async function handOverByRevision(
  device: Device,
  state: ContractState,
  { outgoing, successor, attachments = [] }: HandOver,
  options?: TransferOptions,
): Promise<ContractState> {
  const handOver = { outgoing, successor };
  const seat = seatOf(state, handOver);
  const { contractId, id: basedOn } = currentVersion(state);
  const version = await openVersion(device, state, basedOn);
  // A revision cannot drop the owner. A steward stays on as a viewer, and so can stay the owner.
  const prelude = async (): Promise<void> => {
    if (outgoing.userId !== state.contract.ownerId || outgoing.isSteward) return;
    const latest = await fetchContract(device, contractId);
    refuseUnless(latest.contract.currentVersionId === basedOn, 'stale_version');
    demandNotStopped(options);
    const heir = seat ?? seatOf(await admitSuccessor(device, latest, handOver), handOver);
    refuseUnless(heir?.userId, 'successor_without_account');
    await device.api.call(commandEndpoints.moveOwnership, { contractId, partyId: heir.id });
  };
  const principal = await principalOf(device, outgoing);
  const parties = version.parties
    .filter(({ role }) => role === 'signer')
    .map((signer) =>
      signer.email === outgoing.inviteEmail ? { ...signer, ...principal, ...successor } : signer,
    );
  const content = { ...version, parties, attachments: [...version.attachments, ...attachments] };
  const revised = await proposeVersion(device, { contractId, basedOn, content, prelude }, options);
  // A successor who is a member then holds the seat for the organisation.
  if (partyOf(revised, device.user.id)?.organisationId)
    await admitNewStewards(device).catch(nullIfRefused);
  return revised;
}
