import type { PDFDocumentProxy, PDFPageProxy } from 'pdfjs-dist';
import { loadPdfjs, withPdf } from './open-pdf';
import type { PdfjsOptions } from './resources';

/** The parts of pdf.js's untyped annotation data that bear on what a page says. */
interface Annotation {
  id: string;
  subtype: string;
  hasAppearance: boolean;
  fieldType?: string;
  fieldValue?: string | string[] | null;
  exportValue?: string;
  buttonValue?: string;
  textContent?: string[];
}

function enteredText({
  fieldType,
  fieldValue,
  exportValue,
  buttonValue,
  textContent,
}: Annotation): string {
  if (fieldType !== 'Btn') return [textContent ?? fieldValue ?? []].flat().join(' ');
  const whenTicked = exportValue ?? buttonValue;
  return whenTicked ? (fieldValue === whenTicked ? '☒' : '☐') : '';
}

/** pdf.js extracts no text from stamps and visible signatures, so read what it would draw. */
async function stampTexts(page: PDFPageProxy, annotations: Annotation[]): Promise<string[]> {
  const texts = new Map(
    annotations
      .filter(
        (each) => each.hasAppearance && (each.fieldType === 'Sig' || each.subtype === 'Stamp'),
      )
      .map(({ id }) => [id, '']),
  );
  if (!texts.size) return [];
  const { OPS } = await loadPdfjs();
  const { fnArray, argsArray } = await page.getOperatorList();
  let id = '';
  fnArray.forEach((operator, at) => {
    if (operator === OPS.beginAnnotation) id = argsArray[at][0];
    if (operator !== OPS.showText || !texts.has(id)) return;
    const glyphs: ({ unicode: string } | number)[] = argsArray[at][0];
    const shown = glyphs.map((glyph) => (typeof glyph === 'number' ? '' : glyph.unicode));
    texts.set(id, `${texts.get(id)} ${shown.join('')}`.trim());
  });
  return [...texts.values()];
}

export async function printedText(page: PDFPageProxy): Promise<string> {
  const { items } = await page.getTextContent();
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
}

/** What a page says, then what was typed or stamped on it. Pages count from 1. */
async function textOfPage(pdf: PDFDocumentProxy, number: number): Promise<string> {
  const page = await pdf.getPage(number);
  const annotations: Annotation[] = await page.getAnnotations();
  const parts = [
    await printedText(page),
    ...annotations.map(enteredText),
    ...(await stampTexts(page, annotations)),
  ];
  page.cleanup();
  return parts.filter(Boolean).join('\n').normalize('NFC');
}

export async function textsOfPages(pdf: PDFDocumentProxy, first = 1): Promise<string[]> {
  const texts: string[] = [];
  for (let number = first; number <= pdf.numPages; number += 1)
    texts.push(await textOfPage(pdf, number));
  return texts;
}

export function pageTexts(bytes: Uint8Array, pdfjs?: PdfjsOptions): Promise<string[]> {
  return withPdf(bytes, pdfjs, textsOfPages);
}
