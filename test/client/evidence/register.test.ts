import { registerCsv } from '@giaplai/client/export/register';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

const contract = {
  id: '3f2b8c1e-5a4d-4e6f-9a7b-0c1d2e3f4a5b',
  title: 'Hợp đồng "mua bán", cà phê',
  type: 'sale',
  number: '12/2027/HĐMB',
  valueVnd: 1_500_000_000,
  startDate: '2020-03-01',
  endDate: null,
  status: 'disputed',
  baseStatus: 'in_force',
  abandonedBecause: null,
  termEnded: false,
  updatedAt: '2027-02-28T17:30:00.000Z',
  counterparties: ['Công ty Đức Phát', '김민준'],
  signedCount: 3,
  signerCount: 3,
  awaitedAction: null,
};
const textOf = (changes) =>
  new TextDecoder().decode(registerCsv([{ ...contract, ...changes }], 'en'));
const rowOf = (changes) => Papa.parse(textOf(changes), { header: true }).data[0];

test('the register has a byte order mark, CRLF, plain numbers and Vietnam’s dates', () => {
  const [header, row, end] = Buffer.from(registerCsv([contract], 'vi'))
    .toString()
    .split('\r\n');
  expect(header).toMatch(/^\ufeffTên hợp đồng,Số hợp đồng,/);
  expect(row).toBe(
    `"Hợp đồng ""mua bán"", cà phê",12/2027/HĐMB,Mua bán hàng hóa,Công ty Đức Phát | 김민준,1500000000,2020-03-01,,Đang có hiệu lực,Đang tranh chấp,3,3,2027-03-01,${contract.id}`,
  );
  expect(end).toBe('');
});

test.each([
  '=1+1',
  '+84 90',
  '-2+3',
  '@SUM(A1)',
  ' =A1',
  '＝A1',
  '=A1\nB',
  '007',
  '01/2027',
  '1E5',
])('the text %j stays text', (text) => {
  const row = rowOf({ title: text, number: text, type: text, counterparties: [text] });
  expect([row.Title, row.Number, row.Type, row.Counterparties]).toEqual(Array(4).fill(`'${text}`));
});

test('no formula starts after a semicolon, where some copies of Excel split', () => {
  expect(rowOf({ title: 'Cà phê; chè;=1+1' }).Title).toBe("Cà phê; chè;'=1+1");
});
