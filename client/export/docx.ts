import { footnotesOf } from '@giaplai/core/body/plain-text';
import type { BodyDocument } from '@giaplai/core/body/schema';
import { AlignmentType, Document, Footer, Packer, PageNumber, Paragraph, TextRun } from 'docx';
import { fontSize, margins, page, paragraphGap, titleSize } from './page';
import type { Images } from './pictures';
import { toTwips, wordBlocksOf } from './word/blocks';
import { wordListsOf } from './word/lists';

const headingStyle = (size: number): object => ({
  run: { bold: true, size: 2 * size },
  paragraph: { keepNext: true, spacing: { before: toTwips(2 * paragraphGap) } },
});

/** A Word file that, imported again unchanged, shows no difference from the body. */
export async function exportDocx(document: BodyDocument, images: Images): Promise<Uint8Array> {
  const { config, places } = wordListsOf(document);
  const pageNumber = new Paragraph({
    alignment: AlignmentType.CENTER,
    children: [new TextRun({ children: [PageNumber.CURRENT] })],
  });
  const file = new Document({
    creator: 'Giáp Lai',
    lastModifiedBy: 'Giáp Lai',
    styles: {
      default: {
        document: {
          run: {
            font: 'Times New Roman',
            size: 2 * fontSize,
            language: { value: document.attrs.language === 'vi' ? 'vi-VN' : 'en-GB' },
          },
          paragraph: { spacing: { after: toTwips(paragraphGap) } },
        },
        heading1: headingStyle(titleSize),
        heading2: headingStyle(fontSize),
        heading3: headingStyle(fontSize),
      },
    },
    numbering: { config },
    footnotes: Object.fromEntries(
      footnotesOf(document).map((text, at) => [at + 1, { children: [new Paragraph(` ${text}`)] }]),
    ),
    sections: [
      {
        properties: {
          page: {
            size: { width: toTwips(page.width), height: toTwips(page.height) },
            margin: Object.fromEntries(
              Object.entries(margins).map(([side, width]) => [side, toTwips(width)]),
            ),
          },
        },
        footers: { default: new Footer({ children: [pageNumber] }) },
        children: wordBlocksOf(document.content, { images, places, footnoteCount: 0 }),
      },
    ],
  });
  return new Uint8Array(await Packer.toArrayBuffer(file));
}
