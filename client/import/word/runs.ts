import { footnote, text } from '@giaplai/core/body/builders';
import { markTypes, type Inline, type MarkType } from '@giaplai/core/body/inline';
import { inlineText } from '@giaplai/core/body/plain-text';
import type { ImageBlock } from '@giaplai/core/body/schema';
import { passFieldMark } from './fields';
import { readDrawing } from './pictures';
import type { Reading } from './reading';
import { inherited } from './styles';
import { shownIn } from './symbols';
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
  if (has('vanish')) {
    for (const mark of findAll(run, 'fldChar')) passFieldMark(mark, reading);
    if (findAll(run, 't').some((tag) => tag.text.trim())) reading.note('hidden_text');
    return;
  }
  const font = inherited(owners, 'rPr', 'rFonts')?.attrs.ascii;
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
    else if (name === 't' || characters.has(name))
      write(characters.get(name) ?? shownIn(font, tag.text, reading));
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
    } else if (name === 'sym')
      write(shownIn(attrs.font, String.fromCharCode(parseInt(attrs.char ?? '', 16)), reading));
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
