import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';
import { pageFooter } from '../../export/layout/footer';
import { createTypesetter, type Typesetter } from '../../export/layout/typesetter';
import { textWidth } from '../../export/page';
import type { DocumentResources } from '../../pdf/resources';
import type { Block, Report } from './report';

const muted = '#555555';
const padding = 4;
const widthOf = (share: number): number => share * textWidth - 2 * padding;

const ruled: CustomTableLayout = {
  hLineWidth: () => 0.4,
  hLineColor: () => '#bbbbbb',
  vLineWidth: () => 0,
  paddingLeft: () => padding,
  paddingRight: () => padding,
  paddingTop: () => 3,
  paddingBottom: () => 1,
};

function layOut(block: Block, { runs }: Typesetter): Content {
  if ('heading' in block)
    return {
      text: runs(block.heading, { bold: !block.isMinor, italics: block.isMinor }),
      headlineLevel: 2,
      margin: [0, 6, 0, 4],
    };
  if ('text' in block) return { text: runs(block.text), marginBottom: 6 };
  if ('facts' in block) {
    const body = block.facts.map(([label, value]) => [
      { text: runs(label), color: muted },
      { text: runs(value) },
    ]);
    return {
      table: { widths: [0.27, 0.73].map(widthOf), body },
      layout: ruled,
      fontSize: 10,
      marginBottom: 8,
    };
  }
  const body = [
    block.columns.map(([text]) => ({ text: runs(text, { bold: true }), fillColor: '#eeeff1' })),
    ...block.rows.map((row) => row.map((cell) => ({ text: runs(cell) }))),
  ];
  const widths = block.columns.map(([, share]) => widthOf(share));
  return {
    table: { widths, body, headerRows: 1, keepWithHeaderRows: 1, dontBreakRows: true },
    layout: ruled,
    fontSize: 9,
    marginBottom: 8,
  };
}

export function typesetReport(
  { language, title, subtitle, mark: [markTitle, ...markLines], footer, sections }: Report,
  resources: Pick<DocumentResources, 'loadFont'>,
): Promise<Uint8Array> {
  const typesetter = createTypesetter(resources);
  const { runs } = typesetter;
  const mark: Content = {
    stack: [
      { text: runs(markTitle, { bold: true }), alignment: 'center', marginBottom: 4 },
      ...markLines.map((line) => ({ text: runs(line) })),
    ],
    margin: 8,
  };
  const numbered = sections.flatMap(({ title, blocks }, index): Content[] => [
    {
      // Our own words make one run, and the contents list can restyle only a text that is one.
      ...(runs(`${index + 1}. ${title}`, { bold: true })[0] as ContentText),
      tocItem: true,
      tocMargin: [0, 3, 0, 0],
      tocStyle: { fontSize: 12, bold: false },
      headlineLevel: 1,
      fontSize: 13,
      margin: [0, index ? 14 : 0, 0, 6],
      pageBreak: index ? undefined : 'before',
    },
    ...blocks.map((block) => layOut(block, typesetter)),
  ]);
  return typesetter.render({
    language,
    info: { title: `${title}: ${subtitle}`, creator: 'Giáp Lai' },
    defaultStyle: { font: 'regular', fontSize: 11, lineHeight: 1.2 },
    footer: pageFooter(footer),
    // A heading near the foot of a page goes over to its text.
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      !!headlineLevel && startPosition.verticalRatio > 0.88,
    content: [
      {
        text: runs(title.toUpperCase(), { bold: true }),
        fontSize: 18,
        alignment: 'center',
        marginTop: 40,
      },
      { text: runs(subtitle), fontSize: 14, alignment: 'center', margin: [0, 6, 0, 28] },
      { table: { widths: [widthOf(1)], body: [[mark]] }, marginBottom: 28 },
      {
        toc: {
          title: {
            text: runs({ vi: 'MỤC LỤC', en: 'CONTENTS' }[language], { bold: true }),
            fontSize: 13,
          },
        },
      },
      ...numbered,
    ],
  });
}
