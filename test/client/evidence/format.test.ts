import { createHash } from 'node:crypto';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { formMarker } from '@giaplai/client/pdf/signing/form';
import { preparePadesUpdate } from '@giaplai/client/pdf/signing/pades';
import { expect, test } from 'vitest';
import { nodeResources } from '../../../dev/documents/resources';

const field = (index) =>
  `<< /FT /Tx /T (signer-${index}) /P 3 0 R /Rect [${index * 220} 100 ${index * 220 + 216} 218] >>`;
const objects = [
  '<< /Type /Catalog /AcroForm 2 0 R >>',
  '<< /Fields [4 0 R 5 0 R] >>',
  '<< /Type /Page /Annots [4 0 R 5 0 R] >>',
  field(0),
  field(1),
];
const head = `%PDF-1.7${formMarker}${objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('')}`;
const basePdf = new TextEncoder().encode(
  `${head}xref\n0 1\n0000000000 65535 f \ntrailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n${head.length}\n%%EOF\n`,
);

// A new hash here means that packages already exported no longer verify: see docs/evidence.md.
test('the updates of a signed PDF keep the bytes that giaplai-evidence-1 has', async () => {
  const signedAt = '2027-02-28T17:30:00.000Z';
  const der = Uint8Array.of(0x30, 0);
  const update = await preparePadesUpdate(basePdf, 0, new Date(signedAt));
  const signers = [
    {
      signerIndex: 0,
      signer: { fullName: 'Nguyễn Thị Ánh' },
      signedAt,
      certificate: { subject: 'NGUYỄN THỊ ÁNH', issuer: 'CA', serial: '5401' },
      pades: { ...update, cms: der, certificates: [der], ocspResponses: [der], crls: [] },
    },
    {
      signerIndex: 1,
      signer: { fullName: '김민준 张伟' },
      signedAt,
      certificate: null,
      drawing: { width: 320, height: 140, path: 'M10 10Q50.5 90 120 30T300 70Z' },
    },
  ];
  const pdf = await assembleSignedPdf({ basePdf, signers }, nodeResources());
  expect(createHash('sha256').update(pdf).digest('hex')).toBe(
    'de0b77f0605bf79de23b136d15dad6be9a24d044e86fd4f65f88748aaf022f00',
  );
});
