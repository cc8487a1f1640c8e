import { deepStrictEqual, ok } from 'node:assert';
import { readFile } from 'node:fs/promises';
import { isDeepStrictEqual } from 'node:util';
import { openPackage } from '@giaplai/client/evidence/open-package';
import { verifyPackage } from '@giaplai/client/evidence/verify-package';
import { addCheckedSignature, preparePadesUpdate } from '@giaplai/client/pdf/signing/pades';
import { openEnvelope, sealEnvelope } from '@giaplai/client/sealing/envelope';
import { decodeBody, encodeBody } from '@giaplai/core/body/encoding';
import { formatMoney, parseMoney } from '@giaplai/core/text/money';
import { parseDate } from '@giaplai/core/text/dates';
import { parseMrz } from '@giaplai/server/identity/card/mrz';
import { parseCardQr } from '@giaplai/server/identity/card/qr';
import fc from 'fast-check';
import { madeUpHolder } from '../../../dev/identity/made-up-holder';
import { mrzLinesOf, qrTextOf } from '../../../dev/identity/specimen-codes';
import { nodePrimitives as crypto } from '../../../dev/node-primitives';
import { tools } from '../../api/evidence/packages';
import { ca, crlBy, judged, leafWith, root } from '../../core/certificates/pki';
import { storedSets, verifierFor } from '../../stored/sets';
import { damagedBytes, damagedJsonBytes, damagedText } from './damage';
import { wordFile } from './word-file';

/** `check` may throw a refusal. Whatever the parser accepts instead, it asserts to be right. */
export interface Target<Input = never> {
  runs: number;
  /** Must be accepted, or the damaged ones would prove nothing. */
  sound: Input;
  damaged: fc.Arbitrary<Input>;
  extremes?: Input[];
  check(input: Input): unknown;
}

const [set] = storedSets();
const zip = new Uint8Array(await readFile(set.path('evidence.zip')));
const members = await openPackage(zip, tools);
const body = members.get('records/0001/body.json')!;
const basePdf = members.get('records/0001/base.pdf')!;
const pades = await preparePadesUpdate(basePdf, 0, new Date(0));
const holder = madeUpHolder({ email: 'anh@example.test', fullName: 'Nguyễn Thị Ánh' });
const revoked = leafWith();
const [rootCrl, crl] = [crlBy(root), crlBy(ca, [[revoked.serial, 'revoked']])];

const utf8 = (text: string) => new TextEncoder().encode(text);
const longTexts = ['1', '1.', '1 ', '000.', '1k', '|', '<', '\u0301'].map((piece) =>
  piece.repeat(20_000),
);
const withLongPath = (anchor: Uint8Array) =>
  utf8(`${Buffer.from(anchor)}`.replace(/"path":\[.*?\]/, `"path":[${'"",'.repeat(1_300_000)}""]`));
const bodyWith = (blocks: string) =>
  utf8(`{"document":{"content":[${blocks}],"type":"doc"},"format":"giaplai-body-1","salt":""}`);
const tableOf = (attrs: object, rows: number) => {
  const cell = { type: 'tableCell', attrs, content: [{ type: 'paragraph', attrs: { id: 'p' } }] };
  const content = Array(rows).fill({ type: 'tableRow', content: [cell] });
  return bodyWith(JSON.stringify({ type: 'table', attrs: { id: 't' }, content }));
};

async function envelopeFor(purpose: 'file' | 'written-body') {
  const [key, place] = [new Uint8Array(32), { contractId: null, recordId: 'a', purpose }];
  const sound = await sealEnvelope(
    { ...crypto, randomBytes: () => key },
    key,
    place,
    utf8('Điều 1'),
  );
  return {
    runs: 2000,
    sound,
    damaged: damagedBytes(sound),
    extremes: [new Uint8Array(), new Uint8Array(600_000).fill(1)],
    async check(envelope: Uint8Array) {
      await openEnvelope(crypto, key, place, envelope);
      deepStrictEqual(envelope, sound);
    },
  };
}

async function checkPackage(file: Uint8Array) {
  const { verdict } = (await verifyPackage(file, verifierFor(set, tools))).verification;
  const isUnchanged = isDeepStrictEqual(await openPackage(file, tools), members);
  ok((verdict === 'valid') === isUnchanged, `The verdict was ${verdict}.`);
}

export const targets: Record<string, Target> = {
  envelope: await envelopeFor('file'),
  'envelope of a written body': await envelopeFor('written-body'),
  body: {
    runs: 3000,
    sound: body,
    damaged: damagedJsonBytes(body),
    extremes: [
      bodyWith('['.repeat(900_000) + ']'.repeat(900_000)),
      bodyWith(`${'0,'.repeat(1_000_000)}0`),
      tableOf({ rowspan: Number.MAX_SAFE_INTEGER, colspan: 20 }, 10_000),
      tableOf({ colspan: Number.MAX_SAFE_INTEGER }, 1),
    ],
    check(bytes: Uint8Array) {
      const document = decodeBody(bytes);
      deepStrictEqual(encodeBody(document, JSON.parse(`${Buffer.from(bytes)}`).salt), bytes);
    },
  },
  'zip of an evidence package': {
    runs: 400,
    sound: zip,
    damaged: fc.oneof(damagedBytes(zip), {
      weight: 4,
      arbitrary: damagedBytes(zip, Buffer.from(zip).indexOf('PK\x01\x02')),
    }),
    check: checkPackage,
  },
  'files of an evidence package': {
    runs: 120,
    sound: ['records/0001/body.json', body],
    damaged: fc
      .noBias(fc.constantFrom(...members))
      .chain(([path, bytes]) =>
        fc.tuple(
          fc.constant(path),
          path.endsWith('.json') ? damagedJsonBytes(bytes) : damagedBytes(bytes),
        ),
      ),
    extremes: [
      ['records/0001/record.json', utf8(`{"signatures":[${'{},'.repeat(1_300_000)}{}]}`)],
      ['keys.json', utf8(`{"pins":[${'{},'.repeat(1_300_000)}{}]}`)],
      ['records/0001/anchor.json', withLongPath(members.get('records/0001/anchor.json'))],
    ],
    check: async (member) => checkPackage(await tools.zip([...new Map([...members, member])])),
  },
  'PDF update': {
    runs: 300,
    sound: pades.update,
    damaged: fc.oneof(
      damagedBytes(pades.update),
      damagedBytes(pades.update, pades.update.length - 1500),
    ),
    extremes: [new Uint8Array(), new Uint8Array(32 * 2 ** 20).fill(0x2f)],
    async check(update: Uint8Array) {
      await addCheckedSignature(basePdf, {
        ...pades,
        update,
        signerIndex: 0,
        cms: utf8('cms'),
      });
      ok(Buffer.from(update).equals(pades.update));
    },
  },
  'Word file': wordFile,
  'revocation list': {
    runs: 500,
    sound: crl,
    damaged: damagedBytes(crl),
    extremes: [new Uint8Array(), new Uint8Array(16 * 2 ** 20)],
    async check(list: Uint8Array) {
      const outcome = await judged(revoked, { crls: [rootCrl, list] });
      ok(['revoked', 'unknown: no_revocation_data'].includes(outcome), outcome);
      ok(list !== crl || outcome === 'revoked');
    },
  },
  'QR text of an ID card': {
    runs: 3000,
    sound: qrTextOf(holder, 2024),
    damaged: damagedText(qrTextOf(holder, 2021), qrTextOf(holder, 2024)),
    extremes: longTexts,
    check(text: string) {
      const card = parseCardQr(text);
      ok(!card || (/^\d{12}$/.test(card.idNumber) && parseDate(card.birthDate) && card.fullName));
    },
  },
  'machine-readable lines of an ID card': {
    runs: 3000,
    sound: mrzLinesOf(holder).join('\n'),
    damaged: damagedText(mrzLinesOf(holder).join('\n')),
    extremes: longTexts,
    check(text: string) {
      ok([undefined, holder.idNumber].includes(parseMrz(text.split('\n'))?.idNumber));
    },
  },
  money: {
    runs: 5000,
    sound: '1.500.000 đ',
    damaged: fc.oneof(
      damagedText('1.500.000 đ', 'VND 1,500,000.00', '1 tỷ 200 triệu', '1tr5'),
      fc.string({
        unit: fc.constantFrom('1', '9', '000', '.', ',', ' ', 'k', 'tr', 'tỷ', 'đ', 'e'),
      }),
    ),
    extremes: longTexts,
    check(text: string) {
      const { value, error } = parseMoney(text);
      if (error || value === null) return;
      ok(Number.isSafeInteger(value) && value >= 0);
      deepStrictEqual(parseMoney(formatMoney(value, 'vi')), { value });
    },
  },
  date: {
    runs: 5000,
    sound: '29/02/2028',
    damaged: fc.oneof(
      damagedText('2028-02-29', 'ngày 01 tháng 3 năm 2027'),
      fc.stringMatching(/^[0-3]?\d[/.-][01]?\d[/.-](19|20)?\d\d$/),
    ),
    extremes: longTexts,
    check(text: string) {
      const date = parseDate(text);
      ok(date === null || new Date(date).toISOString().startsWith(date));
    },
  },
};
