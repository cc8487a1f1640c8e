import { acts } from '@giaplai/core/contracts/acts';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { capacityOf, signersOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import { termsSchema, type Capacity } from '@giaplai/core/contracts/terms';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import { attest } from '../keys/account-keys';
import { loadBody } from './content';
import { openVersion } from './open-version';

/** Screens show the terms and signers from the server's records; a signature covers the statement. */
export function demandShownAsStated(state: ContractState, statement: VersionStatement): void {
  refuseUnless(statement.versionId === state.contract.currentVersionId, 'stale_version');
  const byEmail = (signers: Capacity[]): object =>
    Object.fromEntries(signers.map((signer) => [signer.email, signer]));
  refuseUnless(
    isSameJson(termsSchema.parse(state.contract), statement.terms) &&
      isSameJson(byEmail(signersOf(state).map(capacityOf)), byEmail(statement.signers)),
    'content_altered',
  );
}

/** Approves only what this device has opened and found to match its statement. */
export async function approveVersion(
  device: Device,
  state: ContractState,
  versionId: string,
): Promise<ContractState> {
  const { statement, body, basePdf } = await openVersion(device, state, versionId);
  const { contractId } = statement;
  demandShownAsStated(state, statement);
  if (basePdf && device.basePdfs) {
    const source = { statement, body: await loadBody(device, contractId, body) };
    await device.basePdfs.check(source, await downloadFile(device, contractId, basePdf));
  }
  return device.api.call(commandEndpoints.approve, {
    contractId,
    versionId,
    act: attest(device.keys, acts.approve(statement)),
  });
}
