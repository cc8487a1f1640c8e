import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { Statement } from '@giaplai/core/contracts/statements';
import { isRefusal } from '@giaplai/core/errors/refusal';
import {
  examineCertificateSignature,
  type CertificateFindings,
} from '@giaplai/core/verification/check-certificate';
import type { CertificateTrust } from '@giaplai/core/verification/evidence';
import type { Device } from '../device';
import { downloadEvidenceBytes } from './evidence';

export async function trustAsReportedBy({
  api,
  crypto,
}: Pick<Device, 'api' | 'crypto'>): Promise<CertificateTrust> {
  return { subtle: crypto.subtle, roots: await api.call(certificateEndpoints.trustedRoots, {}) };
}

/** Checks one certificate signature on this device, from its stored evidence. */
export async function checkSignature(
  device: Device,
  statement: Statement,
  signature: Signature,
): Promise<CertificateFindings> {
  const [certificates, evidence] = await Promise.all([
    trustAsReportedBy(device),
    downloadEvidenceBytes(device, signature).catch((error: unknown) => {
      // Evidence that is not what the record names proves nothing, and is judged so.
      if (isRefusal(error, 'content_altered')) return new Uint8Array();
      throw error;
    }),
  ]);
  return examineCertificateSignature({
    statement,
    signature,
    evidence,
    expected: { certificates },
  });
}
