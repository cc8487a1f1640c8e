import { acts } from '@giaplai/core/contracts/acts';
import { commandInputs } from '@giaplai/core/contracts/commands';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import type { ContractState } from '@giaplai/core/contracts/state';
import { randomId } from '@giaplai/core/crypto/ids';
import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import type { Device } from '../device';
import { attest } from '../keys/account-keys';
import { shareIfPossible } from './sharing';

interface NewGrant {
  reviewerEmail: string;
  caseNumber: string;
  days?: number;
  /** Keep it the same across retries, and a lost reply makes one grant. */
  grantId?: string;
}

export async function grantCourtAccess(
  device: Device,
  contractId: string,
  { grantId = randomId(device.crypto), ...typed }: NewGrant,
): Promise<ContractState> {
  const grant = parseOrRefuse(commandInputs.grantCourtAccess.omit({ act: true }), {
    ...typed,
    grantId,
  });
  const act = attest(device.keys, acts.grant(contractId, { ...grant, id: grantId }));
  return shareIfPossible(
    device,
    await device.api.call(commandEndpoints.grantCourtAccess, { ...grant, contractId, act }),
  );
}
