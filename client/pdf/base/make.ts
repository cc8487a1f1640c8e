import { refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import type { PDFDocumentProxy } from 'pdfjs-dist';
import type { BasePdfSource } from '../../device';
import { withPdf } from '../open-pdf';
import { printedText } from '../page-texts';
import { openSigningForm } from '../signing/form';
import { bind } from './bind';
import { hostsFor, type Host, type HostMaker } from './hosts';
import { layOutSheets, type SheetResources, type Sheets } from './sheets';

interface Made {
  bytes: Uint8Array;
  sheets: Sheets;
  makeHost: HostMaker;
}

const textOn = async (pdf: PDFDocumentProxy, page: number): Promise<string> =>
  printedText(await pdf.getPage(page));

async function identityOf(pdf: PDFDocumentProxy, page: number): Promise<string> {
  const { ref, view, rotate } = await pdf.getPage(page);
  return JSON.stringify([ref, view, rotate]);
}

/** Has a second library read the result, and opens it as a signer's device will. */
async function rehearse(
  { body, statement }: BasePdfSource,
  { keepsObjects }: Host,
  { bytes, sheets }: Made,
  { pdfjs }: SheetResources,
): Promise<void> {
  const { fields } = await openSigningForm(bytes);
  refuseUnless(
    fields.length === statement.signers.length && bytes.length <= limits.storedFileBytes,
    'pdf_damaged',
  );
  if (body.format !== 'pdf') return;
  await withPdf(body.bytes, pdfjs, (original) =>
    withPdf(bytes, pdfjs, async (made) => {
      const count = original.numPages;
      refuseUnless(made.numPages === count + sheets.pages.length, 'pdf_damaged');
      refuseUnless(
        (await textOn(made, made.numPages)).includes(statement.bodySha256),
        'pdf_damaged',
      );
      const read = keepsObjects ? identityOf : textOn;
      for (let page = 1; page <= count; page += 1)
        refuseUnless((await read(made, page)) === (await read(original, page)), 'pdf_damaged');
    }),
  );
}

export async function makeBasePdf(source: BasePdfSource, resources: SheetResources): Promise<Made> {
  const { preferred, lastResort } = hostsFor(source.body);
  for (const makeHost of preferred) {
    // pdf-lib throws all manner of errors at files that readers show. They get the next host.
    const host = await makeHost().catch(() => null);
    if (!host) continue;
    const sheets = await layOutSheets(source, host.isCover, resources);
    try {
      const made = { bytes: await bind(source, host, sheets), sheets, makeHost };
      await rehearse(source, host, made, resources);
      return made;
    } catch {
      continue;
    }
  }
  const host = await lastResort();
  const sheets = await layOutSheets(source, host.isCover, resources);
  return { bytes: await bind(source, host, sheets), sheets, makeHost: lastResort };
}
