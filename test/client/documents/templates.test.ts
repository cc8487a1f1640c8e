import {
  hasElectronicDealing,
  withElectronicDealing,
} from '@giaplai/client/templates/electronic-dealing';
import { fillTemplate, templateIds, type TemplateFacts } from '@giaplai/client/templates/templates';
import { article, bodyOf, table } from '@giaplai/core/body/builders';
import { plainText } from '@giaplai/core/body/plain-text';
import { bodyDocumentSchema } from '@giaplai/core/body/schema';
import { expect, test } from 'vitest';

const facts: TemplateFacts = {
  terms: { number: '01/2027/HĐMB', valueVnd: 4_800_000_000, startDate: '2027-03-01' },
  parties: [
    {
      role: 'signer',
      side: 'A',
      email: 'anh@example.test',
      name: 'Nguyễn Thị Ánh',
      organisation: 'Công ty Gốm {value}',
      taxCode: '0100233488',
      jobTitle: 'Phó giám đốc',
      authority: { basis: 'power_of_attorney', reference: '05/UQ', issuedOn: '2027-01-05' },
    },
    { role: 'signer', side: 'B', email: 'duc@example.test', name: 'Trần Văn Đức' },
    { role: 'viewer', side: 'B', email: 'lawyer@example.test' },
  ],
};

test('a template names the signers and gives the amount in words', () => {
  const text = plainText(fillTemplate('sale', 'vi', facts));
  for (const expected of [
    'Số: 01/2027/HĐMB',
    'BÊN A (BÊN BÁN): CÔNG TY GỐM {VALUE}\nMã số thuế: 0100233488',
    'Đại diện: Nguyễn Thị Ánh\nChức vụ: Phó giám đốc\nTheo Giấy ủy quyền số: 05/UQ, ngày 05 tháng 01 năm 2027',
    'BÊN B (BÊN MUA): TRẦN VĂN ĐỨC',
    '4.800.000.000 đồng (bằng chữ: Bốn tỷ tám trăm triệu đồng)',
    'có hiệu lực từ ngày 01 tháng 3 năm 2027',
  ])
    expect(text).toContain(expected);
  expect(text).not.toContain('lawyer@');
});

test.each(templateIds)('the %s template has the same clauses in both languages', (id) => {
  const [vi, en] = (['vi', 'en'] as const).map((language) => {
    const body = fillTemplate(id, language, { terms: {}, parties: [] });
    expect(plainText(body)).not.toMatch(/[{}]|undefined|null/);
    expect(hasElectronicDealing(body)).toBe(true);
    return body.content.map(({ type, attrs }) => ({ type, attrs }));
  });
  expect(en).toEqual(vi);
});

test.each([
  ['automatic', article('Giá'), 'Điều 2.'],
  ['typed', 'Điều 11. Hiệu lực', 'Điều 12.'],
])(
  'the electronic-dealing clause follows %s articles, before the signature lines',
  (_, last, label) => {
    const body = bodyOf([last, table([['BÊN A', 'BÊN B']], { borderless: true }), '']);
    expect(hasElectronicDealing(body)).toBe(false);
    const lines = plainText(withElectronicDealing(body)).split('\n');
    expect(lines[1]).toBe(`${label} Giao dịch điện tử và thông báo`);
    expect(lines.at(-2)).toBe('BÊN A\tBÊN B');
    expect(
      bodyDocumentSchema.safeParse(withElectronicDealing(withElectronicDealing(body))).success,
    ).toBe(true);
  },
);
