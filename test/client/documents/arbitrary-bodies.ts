import {
  bodyOf,
  cell,
  footnote,
  heading,
  image,
  paragraph,
  table,
  text,
} from '@giaplai/core/body/builders';
import { numberingKinds, type Block } from '@giaplai/core/body/schema';
import fc from 'fast-check';
import { pngHash } from './files';

const words = fc.string({
  unit: fc.constantFrom(
    'Bên ',
    'bán ',
    'bàn ',
    'giao ',
    'hàng',
    '1.500.000 ',
    '30',
    ', ',
    ' ',
    '\t',
    '<b>&',
    '张',
  ),
  maxLength: 14,
});

const inline = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .tuple(words, fc.subarray(['bold', 'underline', 'superscript'] as const))
      .map(([value, marks]) => text(value, ...marks)),
  },
  fc.constant({ type: 'hardBreak' } as const),
  words.map((value) => footnote(value.replace(/\s+/g, ' ').trim())),
);

const attrs = fc.record({
  numbering: fc.constantFrom(null, ...numberingKinds),
  label: fc.constantFrom(null, null, null, 'IV.', '7.2'),
  textAlign: fc.constantFrom(null, 'center', 'justify'),
  indent: fc.nat(2),
});

const leaf = fc.oneof(
  {
    weight: 6,
    arbitrary: fc
      .tuple(fc.array(inline, { maxLength: 3 }), attrs)
      .map((parts) => paragraph(...parts)),
  },
  fc.tuple(fc.integer({ min: 1, max: 3 }), words, attrs).map((parts) => heading(...parts)),
  fc.integer({ min: 20, max: 22 }).map((size) => image(pngHash, size, size)),
);

const tableBlock = fc
  .tuple(fc.array(leaf, { minLength: 4, maxLength: 4 }), fc.nat(2), fc.boolean())
  .map(([leaves, shape, borderless]) => {
    const at = (index: number, spans = {}) => cell([leaves[index]!], spans);
    const shapes = [
      [
        [at(0), at(1)],
        [at(2), at(3)],
      ],
      [[at(0, { rowspan: 2 }), at(1)], [at(2)], [at(3, { colspan: 2 })]],
      [[at(0), at(1, { rowspan: 2, colspan: 2 })], [{ ...at(2), type: 'tableHeader' as const }]],
    ];
    return table(shapes[shape]!, { borderless });
  });

const block: fc.Arbitrary<Block> = fc.oneof({ weight: 5, arbitrary: leaf }, tableBlock);

export const anyBody = fc
  .array(block, { maxLength: 10 })
  .map((blocks) => bodyOf(['Hợp đồng', ...blocks]));

/** Removals, insertions, moves and rewordings, to be applied with `edited`. */
export const anyEdits = fc.array(
  fc.record({
    kind: fc.constantFrom('remove', 'insert', 'move', 'reword'),
    at: fc.nat(),
    to: fc.nat(),
    block,
    words,
  }),
  { maxLength: 5 },
);

type Edits = typeof anyEdits extends fc.Arbitrary<infer List> ? List : never;

export function edited(body: ReturnType<typeof bodyOf>, edits: Edits, author = 'new') {
  const blocks = [...body.content];
  edits.forEach((edit, turn) => {
    const at = edit.at % (blocks.length + 1);
    const rewritten = (source: Block, pattern: RegExp, replacement: string): Block =>
      JSON.parse(JSON.stringify(source).replace(pattern, replacement));
    if (edit.kind === 'insert')
      blocks.splice(
        at,
        0,
        rewritten(bodyOf([edit.block]).content[0]!, /"id":"/g, `$&${author}${turn}`),
      );
    else if (edit.kind === 'reword' && blocks[at])
      blocks[at] = rewritten(blocks[at], /bán |30|hàng/, JSON.stringify(edit.words).slice(1, -1));
    else {
      const taken = blocks.splice(at, 1);
      if (edit.kind === 'move') blocks.splice(edit.to % (blocks.length + 1), 0, ...taken);
    }
  });
  return bodyOf(blocks);
}
