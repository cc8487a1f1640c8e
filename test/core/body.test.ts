import {
  article,
  bodyOf,
  cell,
  clause,
  image,
  paragraph,
  point,
  table,
  text,
} from '@giaplai/core/body/builders';
import { citationsOf } from '@giaplai/core/body/citations';
import { decodeBody, encodeBody } from '@giaplai/core/body/encoding';
import { imageHashesOf } from '@giaplai/core/body/images';
import { labelsOf } from '@giaplai/core/body/numbering';
import { plainText } from '@giaplai/core/body/plain-text';
import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { limits } from '@giaplai/core/limits';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const refusal = (code: string) => expect.objectContaining({ code });

test('a text has the same bytes however its accents and runs were typed', () => {
  const spellings = [
    ['Nguyễn'],
    ['Nguyễn'.normalize('NFD')],
    ['Nguyê', '\u0303n'],
    ['Nguy\u200bễn\u202e', ''],
  ];
  const encoded = spellings.map((runs) => encodeBody(bodyOf([paragraph(runs)]), 'salt').join());
  expect(new Set(encoded).size).toBe(1);
  expect(encodeBody(bodyOf(['Nguyễn']), 'other').join()).not.toBe(encoded[0]);
});

test('whatever can be encoded can be decoded', () => {
  const unit = fc.constantFrom('e', '\u0302', '\u0303', '\ud83d', '\ude00', '\n', '\u200b', '"');
  const run = fc.tuple(fc.string({ unit }), fc.subarray(['italic', 'bold'] as const));
  fc.assert(
    fc.property(fc.array(run), (runs) => {
      const block = paragraph(
        runs.map(([value, marks]) => text(value, ...marks)),
        { id: 'p' },
      );
      const bytes = encodeBody({ ...bodyOf([]), content: [block] }, '');
      expect(encodeBody(decodeBody(bytes), '')).toEqual(bytes);
    }),
    { seed: 1, numRuns: 300 },
  );
});

const plain = paragraph('Giá', { id: 'p' });
const picture = bodyOf([image('0'.repeat(64), 10, 10)]).content[0]!;
test.each(
  Object.entries({
    'a script link': [
      {
        ...plain,
        content: [{ ...text('x'), marks: [{ type: 'link', attrs: { href: 'javascript:1' } }] }],
      },
    ],
    'a remote image': [
      { ...picture, attrs: { ...picture.attrs, src: 'https://example.test/x.png' } },
    ],
    'an unknown block': [{ type: 'html', attrs: { id: 'h' } }],
    'a hidden field': [{ ...plain, secret: 'Bên B chịu mọi chi phí' }],
    'a direction override': [paragraph('\u202e001', { id: 'p' })],
    'a repeated id': [plain, plain],
    'a table in a table': [
      {
        ...table([[cell(bodyOf([table([['x']])]).content as never)]]),
        attrs: { id: 't', borderless: false },
      },
    ],
  }),
)('a body with %s is not opened', (_, content) => {
  const bytesOf = (blocks: unknown) =>
    canonicalBytes({
      format: 'giaplai-body-1',
      salt: '',
      document: { ...bodyOf([]), content: blocks },
    });
  expect(plainText(decodeBody(bytesOf([plain])))).toBe('Giá');
  expect(() => decodeBody(bytesOf(content))).toThrow(refusal('body_invalid'));
});

test('a body may be exactly as large as the limit', () => {
  const room = limits.writtenBodyBytes - encodeBody(bodyOf(['x']), '').length + 1;
  expect(encodeBody(bodyOf(['x'.repeat(room)]), '').length).toBe(limits.writtenBodyBytes);
  expect(() => encodeBody(bodyOf(['x'.repeat(room + 1)]), '')).toThrow(refusal('body_too_large'));
});

test('points follow the Vietnamese alphabet, and each level restarts under the one above', () => {
  const points = Array.from({ length: 7 }, () => point('x'));
  const body = bodyOf([
    article('A'),
    clause('x'),
    ...points,
    article('B'),
    paragraph('x', { numbering: 'decimal' }),
    point('x'),
  ]);
  expect([...labelsOf(body).values()].join(' ')).toBe(
    'Điều 1. 1. a) b) c) d) đ) e) g) Điều 2. 2.1. a)',
  );
});

test('a citation runs from small to large, for automatic and typed numbers alike', () => {
  const body = bodyOf([
    'Căn cứ',
    article('Giá'),
    'ĐIỀU 5: Thanh toán',
    '2. Các đợt:',
    point('Đợt 1'),
    '1.500.000 đồng',
  ]);
  expect([...citationsOf(body, 'vi').values()]).toEqual([
    'Điều 1',
    'Điều 5',
    'khoản 2 Điều 5',
    'điểm a khoản 2 Điều 5',
    'điểm a khoản 2 Điều 5',
  ]);
  expect(citationsOf(body, 'en').get('b5')).toBe('point a, clause 2, Article 5');
});

test('pictures inside tables are listed, each once', () => {
  const logo = image('a'.repeat(64), 10, 10);
  expect(imageHashesOf(bodyOf([table([[cell([logo, logo])]])]))).toEqual(['a'.repeat(64)]);
});
