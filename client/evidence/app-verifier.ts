import { anchorEndpoints } from '@giaplai/core/anchors/endpoints';
import { trustAsReportedBy } from '../certificates/check-signature';
import { nullIfRefused } from '../contracts/content-keys';
import type { Device } from '../device';
import { chainAsReportedBy } from '../verification/read-chain';
import type { Verifier } from './verify-package';

/** Takes the chain and the trusted roots from a server, which learns only transaction ids. */
export async function verifierRelyingOn(
  visitor: Pick<Device, 'api' | 'crypto'>,
  tools: Verifier['tools'],
): Promise<Verifier> {
  const { api, crypto } = visitor;
  const [chain, certificates] = await Promise.all([
    api.call(anchorEndpoints.network, {}).catch(nullIfRefused),
    trustAsReportedBy(visitor).catch(nullIfRefused),
  ]);
  return { crypto, tools, expected: { chain, certificates }, readChain: chainAsReportedBy(api) };
}
