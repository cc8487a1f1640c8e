import { createHash, randomUUID } from 'node:crypto';
import type { BasePdfSource, LoadedBody } from '@giaplai/client/device';
import { createBasePdfs } from '@giaplai/client/pdf/base-pdfs';
import { assembleSignedPdf, type PdfSigner } from '@giaplai/client/pdf/signed-pdf';
import { addCheckedSignature, preparePadesUpdate } from '@giaplai/client/pdf/signing/pades';
import { encodeBody } from '@giaplai/core/body/encoding';
import { dateInVietnam } from '@giaplai/core/calendar';
import { versionStatementSchema } from '@giaplai/core/contracts/statements';
import type { CapacityInput } from '@giaplai/core/contracts/terms';
import { throwAwayCertificate } from '../certificates/throw-away';
import { drawingFor } from '../sample/drawing';
import { nodeResources } from './resources';

const trialSigners: CapacityInput[] = [
  {
    email: 'anh@example.test',
    side: 'A',
    name: 'Nguyễn Thị Ánh',
    organisation: 'Công ty TNHH Gốm Sông Hàn',
    jobTitle: 'Giám đốc',
    requireCertificate: true,
  },
  { email: 'hoa@example.test', side: 'B', name: 'Lê Thị Hòa' },
  { email: 'duc@example.test', side: 'C', name: 'Trần Văn Đức', requireCertificate: true },
];

export function trialSource(body: LoadedBody, signers = trialSigners): BasePdfSource {
  const bytes = body.format === 'pdf' ? body.bytes : encodeBody(body.document, '');
  const statement = versionStatementSchema.parse({
    format: 'giaplai-statement-1',
    subject: 'version',
    contractId: randomUUID(),
    versionId: randomUUID(),
    versionNumber: 1,
    bodyFormat: body.format,
    bodySha256: createHash('sha256').update(bytes).digest('hex'),
    basePdfSha256: null,
    attachmentSha256s: [],
    terms: { title: 'Hợp đồng ký thử', type: 'other', startDate: dateInVietnam(new Date()) },
    signers,
  });
  return { statement, body };
}

/** Each signer signs in turn: with a throw-away certificate if they need one, else by drawing. */
export async function signInTurn(
  { statement }: BasePdfSource,
  basePdf: Uint8Array,
): Promise<PdfSigner[]> {
  const signers: PdfSigner[] = [];
  let pdf = basePdf;
  for (const [signerIndex, { name, email, requireCertificate }] of statement.signers.entries()) {
    const fullName = name ?? email;
    const record = { signerIndex, signer: { fullName }, signedAt: new Date().toISOString() };
    if (!requireCertificate) {
      signers.push({ ...record, certificate: null, drawing: drawingFor(fullName) });
      continue;
    }
    const { serial, der, signDigest } = await throwAwayCertificate(fullName);
    const prepared = await preparePadesUpdate(pdf, signerIndex, new Date());
    const pades = {
      ...prepared,
      cms: signDigest(prepared.digest),
      certificates: [der],
      ocspResponses: [],
      crls: [],
    };
    pdf = await addCheckedSignature(pdf, { ...pades, signerIndex });
    signers.push({
      ...record,
      certificate: { subject: fullName, issuer: fullName, serial },
      pades,
    });
  }
  return signers;
}

/** Takes a body through every step that the signers' devices would. */
export async function trialSignedPdf(source: BasePdfSource): Promise<Uint8Array> {
  const resources = nodeResources();
  const basePdfs = createBasePdfs(resources);
  const basePdf = await basePdfs.make(source);
  await basePdfs.check(source, basePdf);
  return assembleSignedPdf({ basePdf, signers: await signInTurn(source, basePdf) }, resources);
}
