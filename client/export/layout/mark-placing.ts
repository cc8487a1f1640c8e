import type { Style } from 'pdfmake/interfaces';

type Features = Style['fontFeatures'];

/** Tinos also attaches the rhotic hook. */
const mark = /[\p{M}\u02de]/u;

/** PDFKit's way to turn features off, which pdfmake hands on but its types leave out. */
const withoutMarkPlacing = Object.freeze({ mark: false, mkmk: false }) as unknown as Features;

/** PDFKit remembers no word that has features, which past this length costs more than it saves. */
const mostCharacters = 3000;

/**
 * Chooses the font features of one document's runs. They print the same, only sooner: the bold and
 * italic fonts have large tables for combining marks, which each document would decode afresh.
 */
export function createMarkPlacing(): (text: string, style?: Style) => Features {
  let emphasised = 0;
  return (text, { bold, italics } = {}) => {
    if (!bold && !italics) return undefined;
    emphasised += text.length;
    return emphasised > mostCharacters || mark.test(text) ? undefined : withoutMarkPlacing;
  };
}
