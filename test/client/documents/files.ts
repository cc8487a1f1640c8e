import { createHash } from 'node:crypto';
import { PDFDocument } from '@cantoo/pdf-lib';
import { strToU8, zipSync } from 'fflate';

/** One half-transparent pixel. */
export const png = new Uint8Array(
  Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
    'base64',
  ),
);
export const pngHash = createHash('sha256').update(png).digest('hex');

export async function pdfOf(
  pages: string[],
  {
    change,
    useObjectStreams = false,
  }: { change?: (document: PDFDocument) => void; useObjectStreams?: boolean } = {},
) {
  const document = await PDFDocument.create({ updateMetadata: false });
  for (const text of pages) document.addPage().drawText(text, { x: 60, y: 700, size: 12 });
  change?.(document);
  return document.save({ useObjectStreams });
}

export const run = (text: string, properties = '') =>
  `<w:r><w:rPr>${properties}</w:rPr><w:t>${text}</w:t></w:r>`;
export const wordParagraph = (runs: string, properties = '') =>
  `<w:p><w:pPr>${properties}</w:pPr>${runs}</w:p>`;

/** A Word file from the XML of its body, and of other parts named by their relationship type. */
export function docxOf(body: string, parts: Record<string, string> = {}, moreRelationships = '') {
  const related = (types: string[], more = '') =>
    `<Relationships>${types.map((type) => `<Relationship Id="${type}" Type="x/${type}" Target="/word/${type}.xml"/>`).join('')}${more}</Relationships>`;
  const files = {
    '_rels/.rels': related(['officeDocument']),
    'word/_rels/officeDocument.xml.rels': related(Object.keys(parts), moreRelationships),
    'word/officeDocument.xml': `<w:document><w:body>${body}</w:body></w:document>`,
    ...Object.fromEntries(
      Object.entries(parts).map(([type, xml]) => [`word/${type}.xml`, `<w:root>${xml}</w:root>`]),
    ),
  };
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}
