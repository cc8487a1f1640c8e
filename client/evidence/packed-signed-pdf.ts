import { ifReadable } from '@giaplai/core/certificates/der';
import { decodeEvidence } from '@giaplai/core/certificates/evidence';
import { pathOf, paths, type Members } from '@giaplai/core/evidence/layout';
import type { PackedRecord } from '@giaplai/core/evidence/record-members';
import { drawingSchema } from '@giaplai/core/signing/drawing';
import type { StatedFile } from '@giaplai/core/verification/evidence';
import type { PdfSigner, SignedPdfSource } from '../pdf/signed-pdf';
import { parseJsonBytes } from '../sealing/sealed-json';

/** What the signed PDF is made from, taken from a package's other files. Null without a base PDF. */
export function signedPdfSourceIn(
  members: Members,
  { folder, record: { statement, signatures } }: PackedRecord,
): SignedPdfSource | null {
  const file = (role: StatedFile['role'], index = 0): Uint8Array | undefined =>
    members.get(pathOf(folder, statement, { role, index, sha256: '' }));
  const basePdf = file('base_pdf');
  if (!basePdf || statement.subject !== 'version' || !statement.basePdfSha256) return null;

  const signers = signatures.map(({ signer, signedAt, certificate, signing }, index): PdfSigner => {
    const signerIndex = statement.signers.findIndex(({ email }) => email === signer.email);
    const shown = { signerIndex, signer, signedAt, certificate };
    if (signing.method === 'electronic') {
      const drawing = file('drawing', index);
      return {
        ...shown,
        drawing: drawing && ifReadable(() => parseJsonBytes(drawingSchema, drawing)),
      };
    }
    const update = members.get(paths.pdfUpdate(folder, index));
    const evidence = decodeEvidence(file('certificate_evidence', index) ?? new Uint8Array());
    if (!signing.pdf || !update || !evidence?.pades) return shown;
    const { pades: cms, certificates, ocspResponses, crls } = evidence;
    return {
      ...shown,
      pades: { update, digest: signing.pdf.digest, cms, certificates, ocspResponses, crls },
    };
  });
  signers.sort((first, second) => Date.parse(first.signedAt) - Date.parse(second.signedAt));
  return { basePdf, signers };
}
