import { fetchContract } from '@giaplai/client/contracts/sharing';
import type { Device } from '@giaplai/client/device';
import { verifyContract } from '@giaplai/client/verification/verify-contract';
import type { Endpoint } from '@giaplai/core/api/endpoint';
import type { ContractState } from '@giaplai/core/contracts/state';
import { subjects } from '@giaplai/server/subjects';
import { expect } from 'vitest';
import { exampleOf } from '../../support/example-input';

export const guardedEndpoints = subjects
  .flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint))
  .filter(({ access }) => access !== 'public');

export const endpointsNaming = (field: string) =>
  guardedEndpoints.filter(({ input, name }) => field in input.shape && name !== 'openNotices');

/** A valid request that names real records, so that only access can refuse it. */
export function attempt({ api }: Device, endpoint: Endpoint, state: ContractState, known = {}) {
  const [version] = state.versions;
  const input = exampleOf(endpoint.input, {
    contractId: state.contract.id,
    nonce: state.contract.nonce,
    versionId: version.id,
    statement: version.statement,
    partyId: state.parties[0].id,
    ...(endpoint.method === 'get' && { fileId: version.encryptedBodyRef }),
    part: 0,
    taxCode: '6009990017',
    url: 'https://unknown.invalid/',
    ...known,
  });
  const bytes = endpoint.binary === 'request' ? new Uint8Array(100) : undefined;
  return api.call(endpoint, endpoint.input.parse(input), { bytes });
}

/** No chain runs here, so each record matches its anchor and is only waiting to be sent. */
export async function expectIntact(reader: Device, contractId: string) {
  const { document, signatures, chain } = await verifyContract(
    reader,
    await fetchContract(reader, contractId),
  );
  expect([...document.findings, ...signatures.findings]).toEqual([]);
  expect([...new Set(chain.findings.map(({ code }) => code))]).toEqual(['not_recorded']);
}
