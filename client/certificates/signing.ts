import type { InputOf } from '@giaplai/core/api/endpoint';
import {
  certificateEndpoints,
  type RemoteCertificate,
  type SigningRequest,
} from '@giaplai/core/certificates/endpoints';
import type { ContractState } from '@giaplai/core/contracts/state';
import { isErrorCode } from '@giaplai/core/errors/catalogue';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import type { Device } from '../device';
import { prepareSignable, type SigningTarget } from '../signing/signable';
import { prepareCertificateAct } from './act';

export type StartedSigning = SigningRequest & { target: SigningTarget };

export async function findCertificates(
  device: Device,
  state: ContractState,
  target: SigningTarget,
  login: Omit<InputOf<typeof certificateEndpoints.find>, 'contractId' | 'statement'>,
): Promise<RemoteCertificate[]> {
  const { statement } = await prepareSignable(device, state, target);
  const input = { ...login, contractId: statement.contractId, statement };
  return (await device.api.call(certificateEndpoints.find, input)).certificates;
}

export async function signRemotely(
  device: Device,
  state: ContractState,
  target: SigningTarget,
  { sha256, keyHandle }: RemoteCertificate,
  secrets: { pin?: string; otp?: string } = {},
): Promise<StartedSigning> {
  const act = await prepareCertificateAct(device, state, target, sha256);
  const input = { ...act, ...secrets, contractId: state.contract.id, keyHandle };
  return { ...(await device.api.call(certificateEndpoints.signRemotely, input)), target };
}

export async function startHandOff(
  device: Device,
  state: ContractState,
  target: SigningTarget,
): Promise<StartedSigning> {
  const { statement } = await prepareSignable(device, state, target);
  const input = { contractId: statement.contractId, statement };
  return { ...(await device.api.call(certificateEndpoints.handOff, input)), target };
}

/** Signs the act, once a certificate has been chosen in the companion. */
export async function confirmHandOff(
  device: Device,
  state: ContractState,
  { id: requestId, certificate, target }: StartedSigning,
): Promise<SigningRequest> {
  refuseUnless(certificate, 'signing_request_over');
  const { statement, ...act } = await prepareCertificateAct(
    device,
    state,
    target,
    certificate.sha256,
  );
  return device.api.call(certificateEndpoints.confirm, {
    ...act,
    contractId: statement.contractId,
    requestId,
  });
}

/** Why a request ended without a signature. */
export function refusalOf({ failure, providerMessage }: SigningRequest): Refusal {
  return new Refusal(
    isErrorCode(failure) ? failure : 'server_error',
    providerMessage ? { providerMessage } : {},
  );
}
