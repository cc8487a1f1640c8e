import { adoptIds } from '@giaplai/client/redline/adopt-ids';
import { redline } from '@giaplai/client/redline/redline';
import { statementChanges } from '@giaplai/client/redline/statement-changes';
import type { Redline } from '@giaplai/client/redline/types';
import {
  article,
  bodyOf,
  cell,
  clause,
  footnote,
  image,
  paragraph,
  point,
  table,
  text,
} from '@giaplai/core/body/builders';
import { labelsOf } from '@giaplai/core/body/numbering';
import { blockText, inlineText } from '@giaplai/core/body/plain-text';
import type { Block, BodyDocument } from '@giaplai/core/body/schema';
import { allBlocks } from '@giaplai/core/body/walk';
import { capacitySchema, termsSchema } from '@giaplai/core/contracts/terms';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anyBody, anyEdits, edited } from './arbitrary-bodies';
import { leavesOf, marked } from './marked';

const between = (before: (string | Block)[], after: (string | Block)[]) => {
  let count = 0;
  return redline(
    bodyOf(before),
    adoptIds(bodyOf(before), bodyOf(after), () => `new${++count}`),
  );
};

const delivery = clause('Bên A giao hàng tại kho trong 07 ngày.');
const payment = clause('Bên B thanh toán 1.500.000 đồng bằng chuyển khoản.');
const warranty = clause('Hàng hóa được bảo hành mười hai tháng.');

describe('for any two bodies', () => {
  const pairs = fc.oneof(
    fc.tuple(anyBody, anyBody),
    fc.tuple(anyBody, anyEdits).map(([body, edits]) => [body, edited(body, edits)] as const),
  );
  const textsOf = (body: BodyDocument) =>
    allBlocks(body.content).flatMap((block) => (block.type === 'table' ? [] : blockText(block)));
  const without = ({ blocks }: Redline, change: string, move: string) => {
    const stays = ({ status }: { status: string }) => status !== change && status !== move;
    return leavesOf(blocks, stays).map(({ spans }) =>
      inlineText(spans.filter((span) => span.change !== change)),
    );
  };

  test('the redline without additions is the old text, and without removals the new', () => {
    fc.assert(
      fc.property(pairs, ([before, after]) => {
        const result = redline(before, after);
        expect(without(result, 'added', 'moved_to')).toEqual(textsOf(before));
        expect(without(result, 'removed', 'moved_from')).toEqual(textsOf(after));
      }),
      { seed: 4, numRuns: 600 },
    );
  });

  test('there are no changes exactly when the bodies show the same', () => {
    const shown = (body: BodyDocument) => {
      const labels = labelsOf(body);
      return JSON.stringify(body, (key, value) =>
        key === 'id' ? labels.get(value) : ['label', 'numbering'].includes(key) ? undefined : value,
      );
    };
    fc.assert(
      fc.property(pairs, ([before, after]) => {
        expect(redline(before, after).verdict).toBe(
          shown(before) === shown(after) ? 'same' : 'changed',
        );
      }),
      { seed: 5, numRuns: 600 },
    );
  });
});

test('Field report: Negotiate inside the product', () => {
  const before = bodyOf([delivery, warranty, payment]);
  const returned = bodyOf([
    delivery,
    warranty,
    clause('Giá đã gồm thuế.'),
    clause(blockText(payment).replace('1.500', '1.800')),
  ]);
  const after = adoptIds(before, returned, () => 'new');
  expect(after.content.map(({ attrs }) => attrs.id)).toEqual(['b1', 'b2', 'new', 'b3']);
  expect(marked(redline(before, after))).toEqual([
    '{+Giá đã gồm thuế.+}',
    'Bên B thanh toán [-1.500.000-]{+1.800.000+} đồng bằng chuyển khoản.',
  ]);
});

test('a clause that moved and was reworded is one move with its words marked', () => {
  const result = between(
    [delivery, payment, warranty],
    [payment, warranty, clause(blockText(delivery).replace('07', '10'))],
  );
  expect(result.blocks.map(({ status }) => status)).toEqual([
    'moved_from',
    'renumbered',
    'renumbered',
    'moved_to',
  ]);
  expect(marked(result).at(-1)).toBe('Bên A giao hàng tại kho trong [-07-]{+10+} ngày.');
  expect(result.changeCount).toBe(2);
});

test('a table is compared by row and cell, and a merged cell reaches over a removed row', () => {
  const prices = (...rows: string[][]) =>
    table(rows.map((row, at) => (at ? row : [cell('Gạo', { rowspan: rows.length }), ...row])));
  const result = between(
    [prices(['ST25', '30.000'], ['Nàng Hoa', '22.000'], ['Tám thơm', '25.000'])],
    [prices(['ST25', '30.000'], ['Tám thơm', '27.000'])],
  );
  expect(marked(result)).toEqual(['[-Nàng Hoa-]', '[-22.000-]', '[-25.000-]{+27.000+}']);
  expect(result.blocks[0]).toHaveProperty('rows.0.cells.0.cell.attrs.rowspan', 3);
});

test.each<[string, Block, Block]>([
  ['a tone mark', paragraph('Bên bán'), paragraph('Bên bàn')],
  ['a space', paragraph('100 000'), paragraph('100  000')],
  ['a struck word', paragraph('không được'), paragraph([text('không', 'strike'), ' được'])],
  ['alignment', paragraph('Giá'), paragraph('Giá', { textAlign: 'center' })],
  ['a level', clause('Giá'), point('Giá')],
  ['a fixed number', paragraph('Giá', { label: '5.' }), paragraph('Giá', { label: '6.' })],
  [
    'a footnote',
    paragraph(['Giá', footnote('gồm thuế')]),
    paragraph(['Giá', footnote('chưa thuế')]),
  ],
  ['the size of a picture', image('a'.repeat(64), 90, 90), image('a'.repeat(64), 1, 1)],
  ['borders', table([['Giá']]), table([['Giá']], { borderless: true })],
])('a change to %s counts', (_, before, after) => {
  expect(between([article('Giá'), before], [article('Giá'), after]).changeCount).toBe(1);
});

test('words slipped into a number count, even below an added clause', () => {
  const numbered = (label: string) => paragraph('chịu phí vận chuyển', { label });
  expect(between([numbered('1.')], [delivery, numbered('2. Không')]).changeCount).toBe(2);
});

test('a term replaced in each of 2,000 clauses marks only that term', () => {
  const clauses = (party: string) =>
    Array.from({ length: 2000 }, (_, at) => `${party} giao lô số ${at} tại kho.`);
  const changes = marked(between(clauses('Bên A'), ['Lời nói đầu', ...clauses('Bên C')]));
  expect(changes).toEqual(['{+Lời nói đầu+}', ...clauses('Bên [-A-]{+C+}')]);
});

describe('PDFs', () => {
  const pdf = (...pages: string[]) => ({ sha256: pages.join('|'), pages });

  test('are compared by their words, wherever lines and pages break', () => {
    const result = redline(
      pdf('Điều 1.\nBên A giao hàng\ntrong 07 ngày.'),
      pdf('Điều 1.\nBên A giao', 'hàng trong 10 ngày.'),
    );
    expect(result).toMatchObject({ comparedBy: 'text', changeCount: 1 });
    expect(marked(result)).toEqual(['hàng trong [-07-] {+10+} ngày.']);
    expect(result.blocks.at(-1)).toMatchObject({ page: 2 });
  });

  test('that differ in something other than text are not called the same', () => {
    expect(redline(pdf(''), { sha256: 'another scan', pages: [''] }).verdict).toBe('unseen');
    expect(redline(bodyOf([article('Giá')]), pdf('Điều 1. Giá')).verdict).toBe('unseen');
    expect(redline(pdf('Giá'), pdf('Giá')).verdict).toBe('same');
  });

  test('of many pages show each of many edits', () => {
    const pages = (days: number) =>
      Array.from({ length: 900 }, (_, at) => `Lô số ${at} được giao trong ${days} ngày.`);
    expect(marked(redline(pdf(...pages(1000)), pdf(...pages(2000))))).toEqual(
      pages(1000).map((page) => page.replace('1000', '[-1000-] {+2000+}')),
    );
  });
});

test('changes to terms, signers and attachments are listed', () => {
  const terms = termsSchema.parse({ title: 'Mua gạo', type: 'sale', startDate: '2027-03-01' });
  const [an, binh, chi] = ['an', 'binh', 'chi'].map((name) =>
    capacitySchema.parse({ email: `${name}@example.test`, side: 'A' }),
  );
  const before = { terms, signers: [an!, binh!], attachmentSha256s: ['old', 'kept'] };
  const after = {
    terms: { ...terms, valueVnd: 0 },
    signers: [{ ...binh!, side: 'B' }, an!, chi!],
    attachmentSha256s: ['kept', 'new'],
  };
  expect(statementChanges(before, before)).toEqual([]);
  expect(statementChanges(before, after)).toMatchObject([
    { kind: 'term', field: 'valueVnd', before: null, after: 0 },
    { kind: 'signer_changed', field: 'side', before: 'A', after: 'B' },
    { kind: 'signer_added', signer: chi },
    { kind: 'signing_order' },
    { kind: 'attachment_removed', sha256: 'old' },
    { kind: 'attachment_added', sha256: 'new' },
  ]);
});
