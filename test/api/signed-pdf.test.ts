import { pageTexts } from '@giaplai/client/pdf/page-texts';
import { assembleSignedPdf } from '@giaplai/client/pdf/signed-pdf';
import { loadSignedPdfSource } from '@giaplai/client/pdf/signed-pdf-source';
import { lookUpUrl } from '@giaplai/core/anchors/look-up';
import { bodyOf } from '@giaplai/core/body/builders';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import { expect, test } from 'vitest';
import { nodeResources } from '../../dev/documents/resources';
import {
  approveAll,
  concludeContract,
  reviseContract,
  sendContract,
  signAll,
} from '../../dev/sample/steps';
import { serverForTests } from '../support/api-server';

const server = await serverForTests({ basePdfs: true });
const an = await server.signUp({ fullName: 'Nguyễn Thị Ánh' });
const duc = await server.signUp({ fullName: 'Trần Văn Đức' });
const document = bodyOf(['Giá là 100 đồng.']);

test('a concluded contract gives a PDF with its text, hash, verified names and look-up address', async () => {
  const state = await concludeContract([an, duc], { document });
  const pdf = await assembleSignedPdf((await loadSignedPdfSource(duc, state))!, nodeResources());
  const [body, signaturePage] = await pageTexts(pdf, nodeResources().pdfjs);
  const { statement, sha256 } = currentVersion(state);
  expect(body).toContain('Giá là 100 đồng.');
  for (const shown of [
    'Nguyễn Thị Ánh',
    'Trần Văn Đức',
    'OTP',
    sha256,
    lookUpUrl(server.url, statement),
  ])
    expect(signaturePage).toContain(shown);
});

test('a version whose base PDF says something else cannot be approved', async () => {
  const body = { format: 'written', document: bodyOf(['Giá là 900 đồng.']), images: {} } as const;
  const honest = an.basePdfs!;
  const cheat: typeof an = {
    ...an,
    basePdfs: { ...honest, make: (source) => honest.make({ ...source, body }) },
  };
  const state = await sendContract([cheat, duc], { document });
  await expect(approveAll([duc], state)).rejects.toMatchObject({ code: 'base_pdf_differs' });
});

test('a version without a base PDF is neither approved nor signed until it is sent again', async () => {
  const [bareAn, bareDuc] = [an, duc].map((person) => ({ ...person, basePdfs: undefined }));
  const refusal = { code: 'base_pdf_missing' };
  const sent = await sendContract([bareAn, duc], { document });
  await expect(approveAll([duc], sent)).rejects.toMatchObject(refusal);
  const approvedElsewhere = await approveAll([bareAn, bareDuc], sent);
  await expect(signAll([duc], approvedElsewhere)).rejects.toMatchObject(refusal);

  const again = await reviseContract(duc, approvedElsewhere, { document });
  const signed = await signAll([an, duc], await approveAll([an, duc], again));
  expect(await loadSignedPdfSource(duc, signed)).not.toBeNull();
});
