import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Evidence } from '@giaplai/core/verification/evidence';
import { examineFiles } from '@giaplai/core/verification/files';
import { verify, type Verification } from '@giaplai/core/verification/verify';
import pMap from 'p-map';
import { trustAsReportedBy } from '../certificates/check-signature';
import { nullIfRefused } from '../contracts/content-keys';
import { signerKeysOf } from '../contracts/trust';
import type { Device } from '../device';
import { chainAsReportedBy, readAnchors } from './read-chain';
import { storedFilesOf } from './stored-files';

/** For the contract and each event that has taken effect, in the order of `state.anchors`. */
async function gatherEvidence(device: Device, state: ContractState): Promise<Evidence> {
  const [readings, records] = await Promise.all([
    readAnchors(state.anchors, chainAsReportedBy(device.api)),
    pMap(
      state.anchors,
      async (anchor) => {
        const record = anchorRecordOf(state, anchor);
        const source = storedFilesOf(device, state, anchor);
        return { record, anchor, files: await examineFiles(record, source, device.crypto) };
      },
      { concurrency: 3 },
    ),
  ]);
  return {
    records: records.map((record, index) => ({ ...record, reading: readings[index] ?? null })),
    signerKeys: signerKeysOf(state),
  };
}

/** The chain, its sender and the trusted roots are as the device's own server reports them. */
export async function verifyContract(device: Device, state: ContractState): Promise<Verification> {
  const hasCertificates = state.signatures.some(({ certificate }) => certificate);
  const [evidence, chain, certificates] = await Promise.all([
    gatherEvidence(device, state),
    device.api.call(anchorEndpoints.network, {}).catch(nullIfRefused),
    hasCertificates ? trustAsReportedBy(device).catch(nullIfRefused) : null,
  ]);
  return verify(evidence, { chain, certificates });
}
