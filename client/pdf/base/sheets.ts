import { PDFArray, PDFDict, PDFName, PDFString, type PDFPage } from '@cantoo/pdf-lib';
import type { BasePdfSource } from '../../device';
import { layOutBody } from '../../export/layout/body';
import { pageFooter } from '../../export/layout/footer';
import { createTypesetter } from '../../export/layout/typesetter';
import { loadPdf } from '../load-pdf';
import type { DocumentResources } from '../resources';
import { originalName } from './cover';
import { attachmentNotice, groupedCode, signaturePage } from './signature-page';

/** The lower left corner of a signer's box. Sheets count back from the last, which is -1. */
export interface Place {
  sheet: number;
  x: number;
  y: number;
}

/** The pages that the app lays out: a written body, if there is one, and the signature page. */
export interface Sheets {
  pages: PDFPage[];
  places: Place[];
}

const footerNote = ({ statement }: BasePdfSource): string =>
  `Mã tra cứu / Look-up code: ${groupedCode(statement)}`;

function placesOn(pages: PDFPage[]): Place[] {
  const places: Place[] = [];
  pages.forEach(({ node }, index) => {
    for (const ref of node.Annots()?.asArray() ?? []) {
      const link = node.context.lookup(ref, PDFDict);
      const target = link.lookup(PDFName.of('A'), PDFDict).lookup(PDFName.of('URI'), PDFString);
      const { x, y } = link.lookup(PDFName.of('Rect'), PDFArray).asRectangle();
      places[Number(target.asString().split(':')[1])] = {
        sheet: index - pages.length,
        x: Math.round(x),
        y: Math.round(y),
      };
    }
  });
  return places;
}

export async function layOutSheets(
  source: BasePdfSource,
  isCover: boolean,
  resources: DocumentResources,
): Promise<Sheets> {
  const typesetter = createTypesetter(resources);
  const body = source.body.format === 'written' ? layOutBody(source.body, typesetter) : null;
  const notice = isCover ? attachmentNotice(originalName, typesetter) : [];
  const stack = signaturePage(source.statement, notice, resources.appUrl, typesetter);
  const bytes = await typesetter.render({
    ...body,
    content: body ? [body.content, { stack, pageBreak: 'before' }] : stack,
    footer: pageFooter(footerNote(source), body !== null),
  });
  const pages = (await loadPdf(bytes)).getPages();
  return { pages, places: placesOn(pages) };
}
