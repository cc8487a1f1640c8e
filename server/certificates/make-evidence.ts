import { assembleCms } from '@giaplai/core/certificates/cms';
import { encodeEvidence } from '@giaplai/core/certificates/evidence';
import { maxPadesCmsBytes } from '@giaplai/core/certificates/pades';
import { openCms } from '@giaplai/core/certificates/read-cms';
import { ecdsaAsDer } from '@giaplai/core/certificates/signature';
import { attributesToSign, signedHashesOf } from '@giaplai/core/certificates/to-sign';
import { joinValidationData } from '@giaplai/core/certificates/validation-data';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { instant } from '../clock';
import type { Services } from '../services';
import type { Attempt } from './admit';
import { demandUsable, examine } from './examine';
import { timestamp } from './timestamps';

/** Checks the certificate once more, and each bare signature, and wraps them in CMS. */
export async function makeEvidence(
  services: Services,
  attempt: Attempt,
  signatures: Uint8Array[],
): Promise<{ file: Uint8Array; timestampedAt: string | null }> {
  const { statement, key, act } = attempt;
  const { path, proof } = demandUsable(await examine(services, attempt, key));
  const checkedAt = instant(services.clock);
  const certificate = path[0].der;
  const chain = path.slice(1).map(({ der }) => der);
  const toSign = attributesToSign({ certificate, ...signedHashesOf(statement, act.signature) });

  const made = await Promise.all(
    toSign.map(async (signedAttributes, index) => {
      const bare = signatures[index];
      refuseUnless(bare?.length, 'certificate_signature_wrong');
      const signature = key.scheme === 'ecdsa' ? ecdsaAsDer(bare) : bare;
      const parts = { signedAttributes, signature, scheme: key.scheme, certificate, chain };
      // The chain has been checked already, and takes longer to read than the signature to verify.
      const unchained = assembleCms({ ...parts, chain: [] });
      refuseUnless(await openCms(crypto.subtle, unchained), 'certificate_signature_wrong');
      const stamp = await timestamp(services, signature);
      return { cms: assembleCms({ ...parts, timestampToken: stamp?.token }), stamp };
    }),
  );
  const [body, pdf] = made;
  refuseUnless(body && signatures.length === made.length, 'certificate_signature_wrong');
  refuseUnless(!pdf || pdf.cms.length <= maxPadesCmsBytes, 'pdf_signature_too_large');
  return {
    file: encodeEvidence({
      format: 'giaplai-certificate-1',
      cades: body.cms,
      pades: pdf?.cms ?? null,
      ...joinValidationData([proof, ...made.map(({ stamp }) => stamp?.proof ?? {})]),
      check: { status: 'valid', at: checkedAt },
    }),
    timestampedAt: body.stamp?.time.toISOString() ?? null,
  };
}
