import type { CertificateAct } from '@giaplai/core/certificates/endpoints';
import { pdfSignaturesOn, takesPdfSignature } from '@giaplai/core/certificates/pades';
import { signingConsent, type Signing } from '@giaplai/core/contracts/acts';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { Statement } from '@giaplai/core/contracts/statements';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import pMap from 'p-map';
import { openManifest } from '../contracts/open-version';
import type { Device } from '../device';
import { downloadFile } from '../files/download';
import { uploadFile } from '../files/upload';
import { prepareSignable, signAct, type Signable, type SigningTarget } from '../signing/signable';
import { openPades } from './evidence';

type PdfUpdate = Extract<Signing, { method: 'certificate' }>['pdf'];

async function uploadPdfUpdate(
  device: Device,
  state: ContractState,
  { statement, contentKey }: Signable,
): Promise<PdfUpdate> {
  const { contractId, versionId, signers } = statement;
  const { basePdf: file } = await openManifest(device, state, versionId);
  refuseUnless(file, 'content_altered');
  if (!device.basePdfs) throw new Error('Signing this version needs a device with basePdfs.');
  const placeOf = (signer: { email: string }): number =>
    signers.findIndex(({ email }) => email === signer.email);

  const [basePdf, earlier] = await Promise.all([
    downloadFile(device, contractId, file),
    pMap(
      pdfSignaturesOn(state, versionId),
      async (signature) => {
        const { update, digest, cms } = await openPades(device, state, signature);
        return { update, digest, cms, signerIndex: placeOf(signature.signer) };
      },
      { concurrency: 3 },
    ),
  ]);
  const { update, digest } = await device.basePdfs.prepareSignature({
    basePdf,
    earlier,
    signerIndex: placeOf(device.user),
  });
  const stored = await uploadFile(
    device,
    contractId,
    { name: 'update', mediaType: 'application/octet-stream', bytes: update },
    { purpose: 'pdf-update', key: contentKey },
  );
  return { digest, updateRef: stored.id, updateSha256: stored.sha256, updateSize: stored.size };
}

/** The signer's act, which names their certificate and their update to the PDF. */
export async function prepareCertificateAct(
  device: Device,
  state: ContractState,
  target: SigningTarget,
  certificateSha256: string,
): Promise<CertificateAct & { statement: Statement }> {
  const signable = await prepareSignable(device, state, target);
  const { statement } = signable;
  const pdf = takesPdfSignature(statement) ? await uploadPdfUpdate(device, state, signable) : null;
  return {
    statement,
    signature: signAct(device, signable, {
      method: 'certificate',
      consent: signingConsent,
      certificateSha256,
      pdf,
    }),
    earlierPdfSignatures: pdf ? pdfSignaturesOn(state, statement.versionId).length : 0,
  };
}
