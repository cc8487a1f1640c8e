import { randomUUID } from 'node:crypto';
import { mergeRevisions } from '@giaplai/client/redline/merge';
import { bodyOf, paragraph, table } from '@giaplai/core/body/builders';
import { blockText, plainText } from '@giaplai/core/body/plain-text';
import { bodyDocumentSchema, type BodyDocument } from '@giaplai/core/body/schema';
import { allBlocks, isTextBlock } from '@giaplai/core/body/walk';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { anyBody, anyEdits, edited } from './arbitrary-bodies';

/** Each word is a clause, whose id is its first letter. */
const clauses = (words: string) =>
  bodyOf(words.split(' ').map((word) => paragraph(word, { id: word[0] })));

test.each([
  ['edits to different clauses', 'a1 b c', 'a b c2', 'a1 b c2', 0],
  ['the same edit', 'a b1 c', 'a b1 c', 'a b1 c', 0],
  ['two additions in one place', 'a m b c', 'a t b c', 'a m t b c', 0],
  ['my move and their edit', 'c a b', 'a b c2', 'c2 a b', 0],
  ['their move and my addition', 'a b c m', 'c a b', 'c m a b', 0],
  ['two removals', 'b c', 'a b', 'b', 0],
  ['two wordings of one clause', 'a b1 c', 'a b2 c', 'a b2 b1 c', 1],
  ['my edit and their removal', 'a b1 c', 'a c', 'a b1 c', 1],
  ['my removal and their edit', 'a c', 'a b2 c', 'a b2 c', 1],
])('merging %s', (_, mine, theirs, expected, conflictCount) => {
  const { document, conflicts } = mergeRevisions(
    { base: clauses('a b c'), mine: clauses(mine), theirs: clauses(theirs) },
    randomUUID,
  );
  expect(plainText(document).replaceAll('\n', ' ')).toBe(expected);
  expect(conflicts).toHaveLength(conflictCount);
});

test('edits to different cells of one table are both taken', () => {
  const order = (...cells: string[]) => bodyOf([table([cells])]);
  const revisions = {
    base: order('10 tấn', '500'),
    mine: order('12 tấn', '500'),
    theirs: order('10 tấn', '450'),
  };
  expect(mergeRevisions(revisions, randomUUID)).toEqual({
    document: order('12 tấn', '450'),
    conflicts: [],
  });
});

test('my change to a table’s borders survives their edit of a cell', () => {
  const priced = (price: string, borderless: boolean) => bodyOf([table([[price]], { borderless })]);
  const revisions = {
    base: priced('5', false),
    mine: priced('5', true),
    theirs: priced('6', false),
  };
  expect(mergeRevisions(revisions, randomUUID).document).toEqual(priced('6', true));
});

test('two revisions made at once lose nobody’s text', () => {
  const textsOf = (body: BodyDocument) =>
    allBlocks(body.content)
      .filter(isTextBlock)
      .map((block) => blockText(block));
  fc.assert(
    fc.property(anyBody, anyEdits, anyEdits, (base, myEdits, theirEdits) => {
      const [mine, theirs] = [edited(base, myEdits, 'mine'), edited(base, theirEdits, 'theirs')];
      const { document } = mergeRevisions({ base, mine, theirs }, randomUUID);
      const written = [...textsOf(mine), ...textsOf(theirs)].filter(
        (text) => !textsOf(base).includes(text),
      );
      expect(textsOf(bodyDocumentSchema.parse(document))).toEqual(expect.arrayContaining(written));
      expect(mergeRevisions({ base, mine, theirs: base }, randomUUID).document).toEqual(mine);
      expect(mergeRevisions({ base, mine: base, theirs }, randomUUID).document).toEqual(theirs);
    }),
    { seed: 6, numRuns: 300 },
  );
});
