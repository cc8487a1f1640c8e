import { numberingKindOf } from '@giaplai/client/import/word/clause-numbers';
import { numberFormats } from '@giaplai/client/import/word/number-formats';
import { numberingKinds, type NumberingKind } from '@giaplai/core/body/schema';

const bullet = /^([^\p{L}\p{N}]|[oØü])$/u;

/** A list's `type` or `list-style-type`, and Word's name for it. */
const listFormats: [RegExp, string][] = [
  [/^(a|lower-(alpha|latin))$/, 'lowerLetter'],
  [/^(A|upper-(alpha|latin))$/, 'upperLetter'],
  [/^(i|lower-roman)$/, 'lowerRoman'],
  [/^(I|upper-roman)$/, 'upperRoman'],
];

function numberAs(block: HTMLElement, label: string): void {
  const kind = numberingKindOf(label);
  Object.assign(block.dataset, { label }, kind && { numbering: kind });
  if (!kind || kind === 'point' || kind === 'bullet') block.style.setProperty('--indent', '1');
}

/** A pasted number becomes automatic only if it is the one due there, since other clauses cite it. */
function automateDueNumbers(page: Document, nextNumber: (kind: NumberingKind) => string): void {
  const countIn = (label = ''): string => label.replace(/^\p{L}+ |[.:]$/gu, '');
  for (const { dataset } of page.querySelectorAll<HTMLElement>('[data-numbering]')) {
    const kind = numberingKinds.find((each) => each === dataset.numbering);
    if (kind && countIn(nextNumber(kind)) === countIn(dataset.label)) delete dataset.label;
  }
}

const wordStyleOf = (element: Element): string =>
  element.getAttribute('style')?.replace(/\s/g, '') ?? '';

/** Word sends a list item as a paragraph that starts with its number in a marked span. */
function adoptWordNumbers(page: Document): void {
  for (const span of page.querySelectorAll('span[style*="mso-list"]')) {
    const block = span.closest<HTMLElement>('p, h1, h2, h3, h4, h5, h6');
    if (!block || !/mso-list:ignore/i.test(wordStyleOf(span))) continue;
    const marker = span.textContent.replace(/\s+/g, ' ').trim().normalize('NFC');
    numberAs(block, bullet.test(marker) ? '–' : marker);
    span.remove();
  }
}

function labelOfItem(item: HTMLElement, list: HTMLElement, position: number): string {
  const style = item.style.listStyleType || list.style.listStyleType || list.getAttribute('type');
  const name = listFormats.find(([pattern]) => pattern.test(style ?? ''))?.[1] ?? 'decimal';
  const start = Math.min(Math.abs(parseInt(list.getAttribute('start') ?? '') || 1), 999);
  return `${numberFormats.get(name)?.(start + position)}${name === 'lowerLetter' ? ')' : '.'}`;
}

/** Browsers, Google Docs and LibreOffice send real lists, which a body has no nodes for. */
function flattenLists(page: Document): void {
  const passed = new Map<Element | null, number>();
  for (const item of page.querySelectorAll('li')) {
    const list = item.parentElement;
    const position = passed.get(list) ?? 0;
    passed.set(list, position + 1);
    let block = item.querySelector<HTMLElement>(':scope > :is(p, h1, h2, h3, h4)');
    if (!block) {
      block = page.createElement('p');
      block.append(...[...item.childNodes].filter(({ nodeName }) => !/^[OU]L$/.test(nodeName)));
      item.prepend(block);
    }
    numberAs(block, list?.tagName === 'OL' ? labelOfItem(item, list, position) : '–');
  }
}

/** Word puts the texts of footnotes after the selection, and links to them. */
function adoptWordFootnotes(page: Document): void {
  for (const note of page.querySelectorAll('div[id^="ftn"]')) {
    const reference = page.querySelector(`a[href$="#_${CSS.escape(note.id)}"]`);
    if (!reference) continue;
    note.querySelector('a')?.remove();
    const title = note.textContent.replace(/\s+/g, ' ').trim();
    reference.replaceWith(
      Object.assign(page.createElement('sup'), { className: 'footnote', title }),
    );
    note.remove();
  }
}

/** Brings pasted HTML to what the editor reads. A parsed page runs nothing and fetches nothing. */
export function tidyPastedHtml(
  html: string,
  hasPicture: (sha256: string) => boolean,
  nextNumber: (kind: NumberingKind) => string,
): { html: string; droppedPictures: number } {
  const page = new DOMParser().parseFromString(html, 'text/html');
  adoptWordNumbers(page);
  adoptWordFootnotes(page);
  flattenLists(page);
  automateDueNumbers(page, nextNumber);
  for (const inner of [...page.querySelectorAll('table table')].reverse()) {
    const cells = [...inner.querySelectorAll('td, th')].map((cell) => {
      const block = page.createElement('div');
      block.append(...cell.childNodes);
      return block;
    });
    inner.replaceWith(...cells);
  }
  const foreign = [...page.images].filter(
    (image) => !hasPicture(image.getAttribute('sha256') ?? ''),
  );
  for (const image of foreign) image.remove();
  return { html: page.body.innerHTML, droppedPictures: foreign.length };
}
