import type { CardHolder } from '@giaplai/core/identity/findings';
import { checkCard } from '@giaplai/server/identity/card/card-checks';
import { parseMrz } from '@giaplai/server/identity/card/mrz';
import { isSameName } from '@giaplai/server/identity/card/names';
import { parseCardQr } from '@giaplai/server/identity/card/qr';
import { expect, test } from 'vitest';
import { mrzLinesOf, qrTextOf } from '../../../dev/identity/specimen-codes';

const lines = [
  'IDVNM0900000007001090000000<<8',
  '9001011M3001019VNM<<<<<<<<<<<4',
  'NGUYEN<<VAN<MAU<<<<<<<<<<<<<<<',
];
const qrText = '001090000000|012345678|Nguyễn Văn Mẫu|01011990|Nam|Hà Nội|25042021';
const holder: CardHolder = {
  idNumber: '001090000000',
  formerNumber: '012345678',
  fullName: 'Nguyễn Văn Mẫu',
  birthDate: '1990-01-01',
  sex: 'male',
  issueDate: '2021-04-25',
  expiryDate: '2030-01-01',
};
const today = '2027-01-08';

test('the two codes give the holder, with or without the 2024 card’s extra fields', () => {
  for (const text of [qrText, `${qrText}||Nguyễn Văn Cha|Trần Thị Mẹ|\n`.normalize('NFD')]) {
    expect(checkCard(parseCardQr(text)!, parseMrz(lines)!, holder.fullName, today).holder).toEqual(
      holder,
    );
  }
  expect(parseCardQr('https://example.test')).toBeNull();
  expect(parseCardQr(qrText.replace('01011990', '31021990'))).toBeNull();
});

test('any one misread digit is noticed', () => {
  const text = lines.join('\n');
  for (const { 0: digit, index } of text.matchAll(/\d/g)) {
    const misread = text.slice(0, index) + ((Number(digit) + 1) % 10) + text.slice(index + 1);
    expect(parseMrz(misread.split('\n'))).toBeNull();
  }
});

test.each<[string, Partial<CardHolder>, string[], Partial<CardHolder>?]>([
  ['valid through today', { expiryDate: today }, []],
  ['expired yesterday', { expiryDate: '2027-01-07' }, ['expiry document_expired']],
  ['18 today', { idNumber: '001209000000', birthDate: '2009-01-08' }, []],
  ['18 tomorrow', { idNumber: '001209000000', birthDate: '2009-01-09' }, ['age underage']],
  ['born abroad', { idNumber: '286090000000' }, []],
  ['a number of the other sex', { sex: 'female' }, ['number card_inconsistent']],
  ['a number of another year', { birthDate: '1991-01-01' }, ['number card_inconsistent']],
  [
    'lifelong, over 60',
    { idNumber: '001055000000', birthDate: '1955-01-01', expiryDate: null },
    [],
  ],
  ['lifelong, at 31', { expiryDate: null }, ['expiry unsure']],
  ['a name longer than its line', { fullName: 'Tôn Thất Đặng Hoàng Phương Quỳnh Giao' }, []],
  ['the back of another card', {}, ['agreement card_inconsistent'], { idNumber: '001090000001' }],
  ['another name on the back', {}, ['agreement unsure'], { fullName: 'Trần Quốc Bảo' }],
])('a card: %s', (_, changes, expected, onBack = {}) => {
  const card = { ...holder, ...changes };
  const mrz = parseMrz(mrzLinesOf({ ...card, ...onBack }))!;
  const { checks } = checkCard(parseCardQr(qrTextOf(card, 2021))!, mrz, card.fullName, today);
  const faults = checks.filter(({ outcome }) => outcome !== 'passed');
  expect(faults.map(({ name, reason, outcome }) => `${name} ${reason ?? outcome}`)).toEqual(
    expected,
  );
});

test.each([
  ['Nguyễn Thị Hòa', ' NGUYỄN  THỊ HOÀ '.normalize('NFD'), true],
  ['Đỗ Thúy', 'Ðỗ Thuý', true],
  ['H’Hen Niê', "H'Hen Niê", true],
  ['Lê Hùng', 'Lê Hưng', false],
  ['Lê Hòa', 'Lê Hóa', false],
  ['Đinh An', 'Dinh An', false],
])('%s is %s: %s', (onCard, typed, expected) => {
  expect(isSameName(onCard, typed)).toBe(expected);
});
