import type { NumberingKind } from '@giaplai/core/body/schema';

const markers: [RegExp, NumberingKind][] = [
  [/^(điều|article) \d+[.:]?$/i, 'article'],
  [/^\d+\.\d+\.?$/, 'decimal'],
  [/^\d+\.$/, 'clause'],
  [/^[a-zđ]\)$/, 'point'],
  [/^([^\p{L}\p{N}]|[oØü])$/u, 'bullet'],
];

const wordStyleOf = (element: Element): string =>
  element.getAttribute('style')?.replace(/\s/g, '') ?? '';

/** Word sends a list item as a paragraph that starts with its number in a marked span. */
function adoptWordNumbers(page: Document): void {
  for (const span of page.querySelectorAll('span[style*="mso-list"]')) {
    const block = span.closest<HTMLElement>('p, h1, h2, h3, h4, h5, h6');
    if (!block || !/mso-list:ignore/i.test(wordStyleOf(span))) continue;
    const marker = span.textContent.replace(/\s+/g, ' ').trim().normalize('NFC');
    const kind = markers.find(([shape]) => shape.test(marker))?.[1];
    block.dataset[kind ? 'numbering' : 'label'] = kind ?? marker;
    if (!kind || kind === 'point' || kind === 'bullet') block.style.setProperty('--indent', '1');
    span.remove();
  }
}

/** Browsers, Google Docs and LibreOffice send real lists, which a body has no nodes for. */
function flattenLists(page: Document): void {
  for (const item of page.querySelectorAll('li')) {
    const isNested = !!item.parentElement?.parentElement?.closest('ol, ul');
    let block = item.querySelector<HTMLElement>(':scope > :is(p, h1, h2, h3, h4)');
    if (!block) {
      block = page.createElement('p');
      block.append(...[...item.childNodes].filter(({ nodeName }) => !/^[OU]L$/.test(nodeName)));
      item.prepend(block);
    }
    const ordered = isNested ? 'point' : 'clause';
    block.dataset.numbering = item.parentElement?.tagName === 'OL' ? ordered : 'bullet';
    if (block.dataset.numbering !== 'clause') block.style.setProperty('--indent', '1');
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
): { html: string; droppedPictures: number } {
  const page = new DOMParser().parseFromString(html, 'text/html');
  adoptWordNumbers(page);
  adoptWordFootnotes(page);
  flattenLists(page);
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
