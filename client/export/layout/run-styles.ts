import type { ContentLink, Style } from 'pdfmake/interfaces';

/**
 * pdfmake copies each word and adds these to it. Node 20's shortcut for copying small objects then
 * makes a hidden class for every addition, which triples the time. Node gives that shortcut up once
 * it has met words with this many keys, so the first runs carry them. Undefined means inherited.
 */
const inherited: Style & ContentLink = {
  alignment: undefined,
  background: undefined,
  bold: undefined,
  characterSpacing: undefined,
  color: undefined,
  decoration: undefined,
  decorationColor: undefined,
  decorationStyle: undefined,
  decorationThickness: undefined,
  fontFeatures: undefined,
  fontSize: undefined,
  italics: undefined,
  link: undefined,
  linkToDestination: undefined,
  linkToPage: undefined,
  noWrap: undefined,
  opacity: undefined,
  sub: undefined,
  sup: undefined,
};

const runsWithEveryKey = 50;

/** Tinos also attaches the rhotic hook. */
const mark = /[\p{M}\u02de]/u;

/** PDFKit's way to turn features off, which pdfmake's types leave out. */
const withoutMarkPlacing = Object.freeze({
  mark: false,
  mkmk: false,
}) as unknown as Style['fontFeatures'];

/** PDFKit remembers no word that has features, which past this length costs more than it saves. */
const mostCharactersWithoutMarks = 3000;

/**
 * Completes the styles of one document's runs. They print the same, only sooner: the bold and italic
 * fonts have large tables for combining marks, which each document would otherwise decode afresh.
 */
export function createRunStyles(): (text: string, style?: Style) => Style {
  let [count, emphasised] = [0, 0];
  return (text, style = {}) => {
    const isEmphasised = style.bold || style.italics;
    if (isEmphasised) emphasised += text.length;
    const skipsMarks = isEmphasised && emphasised <= mostCharactersWithoutMarks && !mark.test(text);
    return {
      ...(++count <= runsWithEveryKey && inherited),
      ...style,
      ...(skipsMarks && { fontFeatures: withoutMarkPlacing }),
    };
  };
}
