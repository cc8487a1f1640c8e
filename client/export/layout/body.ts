import { imageHashesOf } from '@giaplai/core/body/images';
import { marksOf, type Inline } from '@giaplai/core/body/inline';
import { labelsOf } from '@giaplai/core/body/numbering';
import { footnotesOf } from '@giaplai/core/body/plain-text';
import type { BodyDocument, LeafBlock } from '@giaplai/core/body/schema';
import type { Content, ContentText, Decoration, TDocumentDefinitions } from 'pdfmake/interfaces';
import { fontSize, indentStep, paragraphGap, textHeight, textWidth, titleSize } from '../page';
import { pictureUrl, type Images } from '../pictures';
import { layOutTable } from './table';
import type { Typesetter } from './typesetter';

export interface WrittenBody {
  document: BodyDocument;
  images: Images;
}

const pointsPerPixel = 0.75;

export function layOutBody(
  { document, images }: WrittenBody,
  { runs }: Typesetter,
): Pick<TDocumentDefinitions, 'content' | 'images' | 'language'> {
  const labels = labelsOf(document);
  let footnoteCount = 0;

  const inline = (node: Inline, bold: boolean): ContentText[] => {
    if (node.type === 'hardBreak') return runs('\n', { bold });
    if (node.type === 'footnote') return runs(`[${++footnoteCount}]`, { bold, sup: true });
    const marks = marksOf(node);
    const decoration = marks.flatMap((mark): Decoration[] =>
      mark === 'underline' ? [mark] : mark === 'strike' ? ['lineThrough'] : [],
    );
    return runs(node.text, {
      bold: bold || marks.includes('bold'),
      italics: marks.includes('italic'),
      sup: marks.includes('superscript'),
      sub: marks.includes('subscript'),
      decoration: decoration.length ? decoration : undefined,
    });
  };

  const leaf = (block: LeafBlock, room: number, isHeader = false): Content => {
    const alignment = block.attrs.textAlign ?? 'left';
    if (block.type === 'image') {
      const { sha256, width, height } = block.attrs;
      const scale = Math.min(pointsPerPixel, room / width, (0.9 * textHeight) / height);
      return {
        image: sha256,
        width: width * scale,
        height: height * scale,
        alignment,
        marginBottom: paragraphGap,
      };
    }
    const label = labels.get(block.attrs.id);
    const bold = isHeader || block.type === 'heading';
    const text = [
      ...runs(label ? `${label} ` : '', { bold }),
      ...block.content.flatMap((node) => inline(node, bold)),
    ];
    const gap = room < textWidth ? paragraphGap / 3 : paragraphGap;
    return {
      text: text.length ? text : runs(' ', { bold }),
      alignment,
      margin: [
        Math.min(block.attrs.indent * indentStep, room / 2),
        block.type === 'heading' ? gap : 0,
        0,
        gap,
      ],
      ...(block.type === 'heading' && {
        fontSize: block.attrs.level === 1 ? titleSize : fontSize,
      }),
    };
  };

  const content: Content[] = [];
  document.content.forEach((block, at) => {
    const laidOut = block.type === 'table' ? layOutTable(block, leaf) : leaf(block, textWidth);
    const staysWithHeading =
      block.type === 'paragraph' && document.content[at - 1]?.type === 'heading';
    content.push(
      staysWithHeading ? { stack: [...content.splice(-1), laidOut], unbreakable: true } : laidOut,
    );
  });
  footnotesOf(document).forEach((text, at) =>
    content.push({ text: runs(`[${at + 1}] ${text}`), fontSize: 10, marginTop: at ? 2 : 18 }),
  );

  const urls = imageHashesOf(document).map((hash) => [hash, pictureUrl(images, hash)]);
  return { content, images: Object.fromEntries(urls), language: document.attrs.language };
}
