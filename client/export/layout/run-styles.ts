import type { ContentLink, Style } from 'pdfmake/interfaces';

/**
 * pdfmake copies each word and adds whichever of these it lacks. Node 20 makes a new hidden class
 * for every such addition, which took two thirds of a long contract's time. Undefined inherits.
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
  let emphasised = 0;
  return (text, style = {}) => {
    const isEmphasised = style.bold || style.italics;
    if (isEmphasised) emphasised += text.length;
    const skipsMarks = isEmphasised && emphasised <= mostCharactersWithoutMarks && !mark.test(text);
    return { ...inherited, ...style, ...(skipsMarks && { fontFeatures: withoutMarkPlacing }) };
  };
}
