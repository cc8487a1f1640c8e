import { heading, paragraph } from '@giaplai/core/body/builders';
import { maxIndent, type Alignment, type Block } from '@giaplai/core/body/schema';
import { indentStep } from '../../export/page';
import type { ListItem } from './lists';
import type { Reading } from './reading';
import { chooseAlternative, gather, type Gathered } from './runs';
import { inherited } from './styles';
import { readTable } from './tables';
import { child, isOn, twips, valueOf, wholeBetween, type Tag } from './xml';

const alignments = new Map<string | undefined, Alignment>([
  ['center', 'center'],
  ['right', 'right'],
  ['end', 'right'],
  ['both', 'justify'],
  ['distribute', 'justify'],
]);

function headingLevel(styles: Tag[]): number | undefined {
  const name = valueOf(styles[0], 'name')?.toLowerCase() ?? '';
  if (name === 'title') return 1;
  const level =
    Number(/^heading (\d)$/.exec(name)?.[1]) ||
    Number(inherited(styles, 'pPr', 'outlineLvl')?.attrs.val) + 1;
  return level <= 9 ? wholeBetween(1, 3, level) : undefined;
}

function blocksOfParagraph(
  tag: Tag,
  styles: Tag[],
  item: ListItem | undefined,
  { content, floats }: Gathered,
  reading: Reading,
): Block[] {
  const owners = [tag, ...styles];
  const margins = inherited([tag, item?.level, ...styles], 'pPr', 'ind')?.attrs;
  const attrs = {
    label: item?.label || null,
    textAlign: alignments.get(inherited(owners, 'pPr', 'jc')?.attrs.val) ?? null,
    indent: wholeBetween(
      0,
      maxIndent,
      (twips(margins?.left ?? margins?.start) - twips(margins?.hanging)) / 20 / indentStep,
    ),
  };
  // Forms draw their blanks as tabs filled with dots.
  if (inherited(owners, 'pPr', 'tabs')?.children.some((stop) => stop.attrs.leader === 'dot'))
    for (const node of content)
      if (node.type === 'text') node.text = node.text.replaceAll('\t', '…………');

  const following = floats.flatMap((float) =>
    'name' in float
      ? readBlocks(float, reading)
      : { ...float, attrs: { ...float.attrs, textAlign: attrs.textAlign } },
  );
  const isEmpty =
    !attrs.label && content.every((node) => node.type === 'text' && !node.text.trim());
  if (isEmpty && following.length) return following;
  const level = headingLevel(styles);
  return [level ? heading(level, content, attrs) : paragraph(content, attrs), ...following];
}

/** A paragraph whose end is deleted or hidden runs on into the next. */
function runsOn(tag: Tag): boolean {
  return ['del', 'moveFrom', 'vanish'].some((name) => isOn(child(tag, 'pPr', 'rPr', name)));
}

function blockTags(parent: Tag): Tag[] {
  return parent.children.flatMap(chooseAlternative).flatMap((tag) => {
    if (['del', 'moveFrom'].includes(tag.name)) return [];
    return ['p', 'tbl', 'altChunk'].includes(tag.name) ? tag : blockTags(tag);
  });
}

export function readBlocks(parent: Tag, reading: Reading): Block[] {
  let gathered: Gathered = { content: [], floats: [] };
  let opening: Tag[] | undefined;
  return blockTags(parent).flatMap((tag, at, tags) => {
    if (tag.name === 'tbl') return readTable(tag, reading, readBlocks);
    if (tag.name === 'altChunk') {
      reading.note('inserted_files');
      return [];
    }
    const styles = reading.styles.lineage(
      valueOf(tag, 'pPr', 'pStyle') ?? reading.styles.defaultParagraph,
    );
    // A heading looks as headings do here, whatever its style was.
    gather(tag, gathered, reading, headingLevel(styles) ? [] : styles);
    const isEmpty = !gathered.content.length && !gathered.floats.length;
    // A field that lost its end must not take the rest of the document with it.
    reading.fields.fill('result');
    // After a style separator, which is a hidden end, Word shows the first paragraph's number.
    if (!isEmpty && isOn(child(tag, 'pPr', 'rPr', 'vanish'))) opening ??= [tag, ...styles];
    if (runsOn(tag) && (isEmpty || tags[at + 1]?.name === 'p')) return [];
    const item =
      (opening && reading.nextListItem(opening)) ?? reading.nextListItem([tag, ...styles]);
    const blocks = blocksOfParagraph(tag, styles, item, gathered, reading);
    [gathered, opening] = [{ content: [], floats: [] }, undefined];
    return blocks;
  });
}
