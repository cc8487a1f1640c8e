import escapeHtml from 'escape-html';
import type { Block, Report } from './report';

const styles = `
@page { size: A4; margin: 16mm; @bottom-right { content: counter(page) "/" counter(pages); font: 11px sans-serif; color: #5b6472 } }
body { margin: 0; color: #111827; font: 13px/1.45 hangul, han, -apple-system, Roboto, "Segoe UI", "Noto Sans", Arial, sans-serif; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact }
h1 { margin: 0; font-size: 22px }
h1 + p { margin: 0 0 16px; font-size: 15px; font-weight: 600; color: #5b6472 }
h2 { margin: 24px 0 8px; font-size: 16px }
h3 { margin: 14px 0 6px; font-size: 14px }
h4 { margin: 10px 0 4px; color: #4b5563 }
h2, h3, h4 { break-after: avoid }
p { margin: 6px 0 }
aside { padding: 8px 12px; border: 1px solid; border-radius: 10px; font-size: 12px }
aside p { margin: 0 }
table { width: 100%; margin-bottom: 8px; border-collapse: collapse; table-layout: fixed; break-inside: avoid }
tr { background: #f7f9fc; break-inside: avoid }
tr:nth-child(even) { background: #eef2f7 }
th, td { padding: 5px 10px; text-align: left; vertical-align: top; white-space: pre-line; font-size: 12px }
th { width: 22%; font-weight: 400; color: #4b5563 }
td { font-weight: 600 }
.valid, .differs, .unchecked { font-size: 15px; font-weight: 600 }
.valid { color: #047857 } .differs { color: #b91c1c } .unchecked { color: #92400e }
footer { margin-top: 24px; font-size: 11px; color: #5b6472 }`;

/** These fonts lead the list: after another font, Chromium can print Hangul as empty boxes. */
const fontRanges = { hangul: 'U+1100-11FF, U+3130-318F, U+AC00-D7AF', han: 'U+2E80-9FFF' };

// One face for every weight: a bold that the browser makes up prints as shapes, not as text.
const fontFaces = (path: string): string =>
  Object.entries(fontRanges)
    .map(
      ([name, range]) =>
        `@font-face { font-family: ${name}; src: url(${path}/${name}.ttf); font-weight: 400 700; unicode-range: ${range} }`,
    )
    .join('');

/** The one way for text to enter the page. */
const element = (tag: string, text: string, className = ''): string =>
  `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;

const table = (rows: string[][]): string =>
  `<table>${rows.map((cells) => `<tr>${cells.join('')}</tr>`).join('')}</table>`;

function blockHtml(block: Block): string {
  if ('heading' in block) return element(block.isMinor ? 'h4' : 'h3', block.heading);
  if ('text' in block) return element('p', block.text, block.verdict);
  if ('facts' in block)
    return table(block.facts.map(([label, value]) => [element('th', label), element('td', value)]));
  return table([
    block.columns.map(([title]) => element('th', title)),
    ...block.rows.map((row) => row.map((cell) => element('td', cell))),
  ]);
}

export function reportHtml(
  { language, title, subtitle, mark: [markTitle, ...markLines], footer, sections }: Report,
  fontsPath?: string,
): string {
  return [
    `<!doctype html><html lang="${language}"><meta charset="utf-8">`,
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src 'self'">`,
    element('title', `${title} - ${subtitle}`),
    `<style>${fontsPath ? fontFaces(fontsPath) : ''}${styles}</style>`,
    element('h1', title),
    element('p', subtitle),
    `<aside>${element('b', markTitle)}${markLines.map((line) => element('p', line)).join('')}</aside>`,
    ...sections.flatMap(({ title, blocks }) => [element('h2', title), ...blocks.map(blockHtml)]),
    element('footer', footer),
    '</html>',
  ].join('\n');
}
