import { acts } from '@giaplai/core/contracts/acts';
import type { ViewerInput } from '@giaplai/core/contracts/commands';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import type { ContractState } from '@giaplai/core/contracts/state';
import { capacitySchema, type CapacityInput } from '@giaplai/core/contracts/terms';
import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import type { Device } from '../device';
import { attest } from '../keys/account-keys';
import { shareIfPossible } from './sharing';

export function admissionOf(
  { keys }: Device,
  contractId: string,
  viewer: CapacityInput,
): ViewerInput {
  const capacity = parseOrRefuse(capacitySchema, viewer);
  return { capacity, admission: attest(keys, acts.admit(contractId, capacity.email)) };
}

export async function addViewer(
  device: Device,
  contractId: string,
  viewer: CapacityInput,
): Promise<ContractState> {
  const state = await device.api.call(commandEndpoints.addViewer, {
    contractId,
    ...admissionOf(device, contractId, viewer),
  });
  return shareIfPossible(device, state);
}
