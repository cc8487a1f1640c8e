import { paragraph } from '@giaplai/core/body/builders';
import type { Block, BodyDocument, LeafBlock, TableBlock } from '@giaplai/core/body/schema';
import { withBlockIds } from '@giaplai/core/body/walk';
import { isSameJson } from '@giaplai/core/crypto/canonical';
import { longestInOrder, uniquePairs } from './sequence';

export interface Revisions<Content> {
  base: Content;
  mine: Content;
  theirs: Content;
}

/** A block that both sides changed. Both texts are kept; a side that deleted it has no id. */
export interface Conflict {
  mineId: string | null;
  theirsId: string | null;
}

interface Merging {
  conflicts: Conflict[];
  newId(): string;
}

const idsOf = (blocks: Block[]): string[] => blocks.map(({ attrs }) => attrs.id);

/** Their order, with each block that I added or moved after the one that it follows in mine. */
function mergedOrder({ base, mine, theirs }: Revisions<string[]>): string[] {
  const inTheirs = new Set(theirs);
  const unmoved = longestInOrder(uniquePairs(base, mine)).map(([, at]) => mine[at] as string);
  const anchors = new Set(unmoved.filter((id) => inTheirs.has(id)));
  const opening: string[] = [];
  const runs = new Map<string, string[]>();
  let run = opening;
  for (const id of mine) {
    if (anchors.has(id)) runs.set(id, (run = []));
    run.push(id);
  }
  const inMine = new Set(mine);
  return [...opening, ...theirs.flatMap((id) => runs.get(id) ?? (inMine.has(id) ? [] : id))];
}

/** Tables merge cell by cell while both sides kept the same cells in the same places. */
function mergeTables(
  { base, mine, theirs }: Revisions<TableBlock>,
  merging: Merging,
): Block | null {
  const layoutOf = ({ content }: TableBlock): unknown =>
    content.map((row) => row.content.map((cell) => ({ ...cell, content: idsOf(cell.content)[0] })));
  if (![mine, theirs].every((table) => isSameJson(layoutOf(table), layoutOf(base)))) return null;
  const content = theirs.content.map((row, y) => ({
    ...row,
    content: row.content.map((cell, x) => {
      const blocksIn = (table: TableBlock): Block[] => table.content[y]?.content[x]?.content ?? [];
      const revisions = { base: blocksIn(base), mine: blocksIn(mine), theirs: cell.content };
      return { ...cell, content: mergeBlocks(revisions, merging) as LeafBlock[] };
    }),
  }));
  return { ...(isSameJson(mine.attrs, base.attrs) ? theirs : mine), content };
}

function mergeBlock(
  { base, mine, theirs }: Revisions<Block | undefined>,
  merging: Merging,
): Block[] {
  if (isSameJson(mine, base) || isSameJson(mine, theirs)) return theirs ? [theirs] : [];
  if (isSameJson(theirs, base)) return mine ? [mine] : [];
  if (base?.type === 'table' && mine?.type === 'table' && theirs?.type === 'table') {
    const table = mergeTables({ base, mine, theirs }, merging);
    if (table) return [table];
  }
  const [kept] = mine && theirs ? withBlockIds([mine], merging.newId) : [mine];
  merging.conflicts.push({ mineId: kept?.attrs.id ?? null, theirsId: theirs?.attrs.id ?? null });
  return [theirs, kept].filter((block) => block !== undefined);
}

function mergeBlocks({ base, mine, theirs }: Revisions<Block[]>, merging: Merging): Block[] {
  const byId = (blocks: Block[]): Map<string, Block> =>
    new Map(blocks.map((block) => [block.attrs.id, block]));
  const [inBase, inMine, inTheirs] = [byId(base), byId(mine), byId(theirs)];
  const merged = mergedOrder({
    base: idsOf(base),
    mine: idsOf(mine),
    theirs: idsOf(theirs),
  }).flatMap((id) =>
    mergeBlock({ base: inBase.get(id), mine: inMine.get(id), theirs: inTheirs.get(id) }, merging),
  );
  return merged.length ? merged : [paragraph([], { id: merging.newId() })];
}

/** Joins two revisions of one version by clause. It never blends two wordings of the same clause. */
export function mergeRevisions(
  { base, mine, theirs }: Revisions<BodyDocument>,
  newId: () => string,
): { document: BodyDocument; conflicts: Conflict[] } {
  const merging: Merging = { conflicts: [], newId: () => newId() };
  const merged = mergeBlocks(
    { base: base.content, mine: mine.content, theirs: theirs.content },
    merging,
  );
  // A block that one side moved into a table can be there twice.
  const seen = new Set<string>();
  const content = withBlockIds(merged, ({ attrs }) => {
    const id = seen.has(attrs.id) ? newId() : attrs.id;
    seen.add(id);
    return id;
  });
  const { attrs } = isSameJson(mine.attrs, base.attrs) ? theirs : mine;
  return { document: { type: 'doc', attrs, content }, conflicts: merging.conflicts };
}
