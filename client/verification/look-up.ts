import { anchorEndpoints, type LookUp } from '@giaplai/core/anchors/endpoints';
import { lookUpCodeSchema } from '@giaplai/core/anchors/look-up';
import type { Network } from '@giaplai/core/anchors/network';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { checkAnchor } from '@giaplai/core/verification/check-anchor';
import { judge, type Judgement } from '@giaplai/core/verification/verify';
import type { Api } from '../api/api';
import { chainAsReportedBy, readAnchors } from './read-chain';

export interface CheckedLookUp extends LookUp {
  network: Network;
  /** On the anchors alone: without the records, nothing ties them to the document's hashes. */
  chain: Judgement;
}

/** What anyone may learn from the code on a signature page. Needs no account. */
export async function lookUpContract(api: Api, typedCode: string): Promise<CheckedLookUp> {
  const code = lookUpCodeSchema.safeParse(typedCode).data;
  refuseUnless(code, 'not_found');
  const [lookUp, network] = await Promise.all([
    api.call(anchorEndpoints.lookUp, { code }),
    api.call(anchorEndpoints.network, {}),
  ]);
  const { anchors } = lookUp;
  const readings = await readAnchors(anchors, chainAsReportedBy(api));
  const findings = anchors.flatMap((anchor, index) =>
    checkAnchor(anchor, anchors[index - 1], readings[index] ?? null, network),
  );
  return { ...lookUp, network, chain: judge(findings) };
}
