import { PDFArray, PDFDict, PDFName, PDFString, type PDFPage } from '@cantoo/pdf-lib';
import type { BasePdfSource } from '../../device';
import { loadPdf } from '../load-pdf';
import type { DocumentResources } from '../resources';
import { originalName } from './cover';
import type { SheetsSource } from './typeset-sheets';

export interface SheetResources extends Omit<DocumentResources, 'loadFont'> {
  /** Handed in, because a browser does this in a worker. */
  typesetSheets(source: SheetsSource): Promise<Uint8Array>;
}

/** The lower left corner of a signer's box. Sheets count back from the last, which is -1. */
export interface Place {
  sheet: number;
  x: number;
  y: number;
}

export interface Sheets {
  pages: PDFPage[];
  places: Place[];
}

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
  { statement, body }: BasePdfSource,
  isCover: boolean,
  { appUrl, typesetSheets }: SheetResources,
): Promise<Sheets> {
  const bytes = await typesetSheets({
    statement,
    written: body.format === 'written' ? body : null,
    attachedAs: isCover ? originalName : null,
    appUrl,
  });
  const pages = (await loadPdf(bytes)).getPages();
  return { pages, places: placesOn(pages) };
}
