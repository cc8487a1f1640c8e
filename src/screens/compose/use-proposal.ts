import { proposeVersion } from '@giaplai/client/contracts/propose';
import { dateInVietnam } from '@giaplai/core/calendar';
import { isBlank } from '@giaplai/core/body/plain-text';
import { faultInLineUp } from '@giaplai/core/contracts/line-up';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { uuidFromHex } from '@giaplai/core/crypto/ids';
import { refuseIf, refuseUnless } from '@giaplai/core/errors/refusal';
import type { Organisation } from '@giaplai/core/organisations/organisation';
import { hex } from '@scure/base';
import { useUploader, type Uploader } from '@/documents/use-uploader';
import { haptics } from '@/platform/haptics';
import { useContractChange } from '@/store/contracts';
import type { Content } from './work';

/** What can be refused before the user is asked to confirm, and before anything is uploaded. */
export function demandSendable({ terms, parties, body }: Content): void {
  refuseIf(faultInLineUp(parties));
  refuseUnless(body.format === 'pdf' || !isBlank(body.document), 'body_blank');
  refuseUnless(!terms.deadline || terms.deadline >= dateInVietnam(new Date()), 'deadline_past');
}

interface Proposer {
  /** Sending uploads the PDF that will be signed, which is as large as an imported body. */
  uploader: Uploader;
  /** False if the user stopped that upload. */
  propose(basedOn: string | null, content: Content, organisation?: Organisation): Promise<boolean>;
}

export function useProposal(contractId: string): Proposer {
  const changeContract = useContractChange();
  const uploader = useUploader(contractId);
  const propose: Proposer['propose'] = async (basedOn, content, organisation) => {
    const sent = await uploader.follow(content.terms.title, (options) =>
      changeContract((device) => {
        // The same proposal has the same id, so that sending it again after a lost reply is harmless.
        const secret = hex.encode(device.keys.personalKey);
        const versionId = uuidFromHex(canonicalHash({ secret, contractId, basedOn, content }));
        return proposeVersion(
          device,
          { contractId, basedOn, content, versionId, organisation },
          options,
        );
      }),
    );
    if (sent) haptics.success();
    return sent !== null;
  };
  return { uploader, propose };
}
