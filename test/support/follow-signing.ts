import { setTimeout as sleep } from 'node:timers/promises';
import {
  confirmHandOff,
  refusalOf,
  type StartedSigning,
} from '@giaplai/client/certificates/signing';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { isUnderWay } from '@giaplai/core/certificates/hand-off';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';

/** Sees a request to its end as the screen does, and gives the contract with the signature on it. */
export async function followSigning(
  device: Device,
  { contract: { id: contractId } }: ContractState,
  started: StartedSigning,
): Promise<ContractState> {
  for (;;) {
    const { request } = await device.api.call(certificateEndpoints.latestRequest, { contractId });
    refuseUnless(request?.id === started.id, 'signing_request_over');
    if (request.stage === 'signed') return fetchContract(device, contractId);
    if (!isUnderWay(request.stage)) throw refusalOf(request);
    if (request.stage === 'awaiting_act')
      await confirmHandOff(device, await fetchContract(device, contractId), {
        ...started,
        ...request,
      });
    else await sleep(500);
  }
}
