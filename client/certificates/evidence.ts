import { decodeEvidence } from '@giaplai/core/certificates/evidence';
import type { Signature } from '@giaplai/core/contracts/records/signature';
import type { ContractState } from '@giaplai/core/contracts/state';
import { sha256Hex } from '@giaplai/core/crypto/hex';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { fileEndpoints } from '@giaplai/core/files/endpoints';
import { partCount } from '@giaplai/core/limits';
import { concatBytes } from '@noble/hashes/utils.js';
import { hex } from '@scure/base';
import pMap from 'p-map';
import { contentKeyOf } from '../contracts/content-keys';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import type { PdfSigner } from '../pdf/signed-pdf';

/** The exact bytes that the signature's record names by hash. The server made them, so they are not sealed. */
export async function downloadEvidenceBytes(
  { api, crypto }: Device,
  { contractId, signatureBlobRef: fileId, certificate }: Signature,
): Promise<Uint8Array> {
  refuseUnless(certificate, 'not_found');
  const parts = await pMap(
    Array(partCount(certificate.evidenceSize)).keys(),
    (part) => api.call(fileEndpoints.downloadPart, { contractId, fileId, part }),
    { concurrency: 1 },
  );
  const bytes = concatBytes(...parts);
  refuseUnless((await sha256Hex(crypto, bytes)) === certificate.evidenceSha256, 'content_altered');
  return bytes;
}

/** A certificate signer's update to the PDF, with the CMS that goes into it and its validation data. */
export async function openPades(
  device: Device,
  state: ContractState,
  signature: Signature,
): Promise<NonNullable<PdfSigner['pades']>> {
  const { signing } = signature;
  refuseUnless(signing.method === 'certificate' && signing.pdf, 'not_found');
  const { digest, updateRef: id, updateSha256: sha256, updateSize: size } = signing.pdf;
  const key = hex.encode(await contentKeyOf(device, state, signature));
  const [update, evidence] = await Promise.all([
    downloadFile(device, state.contract.id, { id, key, sha256, size }, { purpose: 'pdf-update' }),
    downloadEvidenceBytes(device, signature).then(decodeEvidence),
  ]);
  refuseUnless(evidence?.pades, 'content_altered');
  const { pades: cms, certificates, ocspResponses, crls } = evidence;
  return { update, digest, cms, certificates, ocspResponses, crls };
}
