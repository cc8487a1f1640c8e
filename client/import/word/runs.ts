import { footnote, text } from '@giaplai/core/body/builders';
import { markTypes, type Inline, type MarkType } from '@giaplai/core/body/inline';
import { inlineText } from '@giaplai/core/body/plain-text';
import type { ImageBlock } from '@giaplai/core/body/schema';
import { readDrawing } from './pictures';
import type { Reading } from './reading';
import { inherited } from './styles';
import { child, findAll, isOn, valueOf, type Tag } from './xml';

/** What a paragraph holds. Pictures and text boxes cannot stay inside it, and follow it. */
export interface Gathered {
  content: Inline[];
  floats: (ImageBlock | Tag)[];
}

const characters = new Map([
  ['tab', '\t'],
  ['ptab', '\t'],
  ['noBreakHyphen', '-'],
]);

/** The signs of symbol fonts that carry meaning in a contract, by font and code. */
const symbols: Record<string, string> = {
  'Wingdings 6F': '☐',
  'Wingdings 71': '☐',
  'Wingdings A8': '☐',
  'Wingdings 2 A3': '☐',
  'Wingdings 78': '☒',
  'Wingdings FD': '☒',
  'Wingdings FE': '☑',
  'Wingdings 2 52': '☑',
  'Wingdings FC': '✓',
  'Symbol 2D': '−',
  'Symbol A3': '≤',
  'Symbol B0': '°',
  'Symbol B1': '±',
  'Symbol B3': '≥',
  'Symbol B4': '×',
  'Symbol B7': '•',
};

/** Each note is read once, so one that refers to itself ends. */
function takeNote(notes: Reading['footnotes'], id: string | undefined, reading: Reading): Inline {
  const paragraphs = findAll(notes.get(id), 'p');
  notes.delete(id);
  const lines = paragraphs.map((paragraph) => {
    const gathered: Gathered = { content: [], floats: [] };
    gather(paragraph, gathered, {
      ...reading,
      fields: [],
      part: { ...reading.part, fileOf: () => undefined },
    });
    return inlineText(gathered.content);
  });
  return footnote(lines.join(' ').trim());
}

/** Tracks where a field's hidden code ends, and gives the sign of a form's tick box. */
function passFieldMark(mark: Tag, { fields }: Reading): string {
  const type = mark.attrs.fldCharType;
  if (type !== 'begin') fields.pop();
  if (type !== 'end') fields.push(type === 'begin' ? 'code' : 'result');
  const box = child(mark, 'ffData', 'checkBox');
  if (!box) return '';
  return isOn(child(box, 'checked') ?? child(box, 'default')) ? '☒' : '☐';
}

function gatherRun(
  run: Tag,
  { content, floats }: Gathered,
  reading: Reading,
  paragraphStyles: Tag[],
): void {
  const owners = [
    run,
    ...reading.styles.lineage(valueOf(run, 'rPr', 'rStyle')),
    ...paragraphStyles,
  ];
  const has = (name: string): boolean => isOn(inherited(owners, 'rPr', name));
  if (has('vanish')) return child(run, 't')?.text.trim() ? reading.note('hidden_text') : undefined;
  const position = inherited(owners, 'rPr', 'vertAlign')?.attrs.val;
  const isMarked: Record<MarkType, boolean> = {
    bold: has('b'),
    italic: has('i'),
    underline: has('u'),
    strike: has('strike') || has('dstrike'),
    superscript: position === 'superscript',
    subscript: position === 'subscript',
  };
  const write = (value: string): void => {
    content.push(
      text(
        has('caps') ? value.toUpperCase() : value,
        ...markTypes.filter((type) => isMarked[type]),
      ),
    );
  };

  for (const tag of run.children.flatMap(chooseAlternative)) {
    const { name, attrs } = tag;
    if (name === 'fldChar') write(passFieldMark(tag, reading));
    else if (reading.fields.includes('code')) continue;
    else if (name === 't' || characters.has(name)) write(characters.get(name) ?? tag.text);
    else if (name === 'br' || name === 'cr') content.push({ type: 'hardBreak' });
    else if (['drawing', 'pict', 'object'].includes(name))
      floats.push(...readDrawing(tag, reading));
    else if (name === 'ruby')
      gather(child(tag, 'rubyBase'), { content, floats }, reading, paragraphStyles);
    else if (name === 'footnoteReference')
      content.push(takeNote(reading.footnotes, attrs.id, reading));
    else if (name === 'endnoteReference') {
      reading.note('endnotes');
      content.push(takeNote(reading.endnotes, attrs.id, reading));
    } else if (name === 'sym') {
      const sign = symbols[`${attrs.font} ${attrs.char?.slice(-2).toUpperCase()}`];
      if (sign) write(sign);
      else reading.note('symbols');
    }
  }
}

/** Word stores newer content twice, the second time for older programs. */
export function chooseAlternative(tag: Tag): Tag[] {
  if (tag.name !== 'AlternateContent') return [tag];
  const choice = child(tag, 'Choice');
  return (child(choice, 'drawing') ? choice : (child(tag, 'Fallback') ?? choice))?.children ?? [];
}

/** Reads a paragraph as Word shows it with every tracked change accepted. */
export function gather(
  parent: Tag | undefined,
  gathered: Gathered,
  reading: Reading,
  styles: Tag[] = [],
): void {
  for (const tag of parent?.children.flatMap(chooseAlternative) ?? []) {
    if (tag.name === 'hyperlink' && tag.attrs.id) reading.note('links');
    if (tag.name === 'r') gatherRun(tag, gathered, reading, styles);
    else if (tag.name.startsWith('oMath')) reading.note('equations');
    else if (!['del', 'moveFrom', 'pPr'].includes(tag.name)) gather(tag, gathered, reading, styles);
  }
}
