import { amountInWords } from '@giaplai/core/text/amount-in-words';
import { formalDate, parseDate } from '@giaplai/core/text/dates';
import { foldForSearch } from '@giaplai/core/text/fold';
import { legacyFontOf } from '@giaplai/core/text/legacy-fonts';
import { formatMoney, moneySchema, parseMoney } from '@giaplai/core/text/money';
import { hasValidCheckDigit } from '@giaplai/core/text/tax-code';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

describe('money', () => {
  test.each([
    [1_500_000, '1.500.000|1,500,000|1 500 000|1500000đ|1.500.000 VNĐ|1.500.000,00|1,500,000.00'],
    [1_500_000, '1tr5|1,5tr|1.5 triệu|1tr500|1 triệu 500 nghìn|VND 1,500,000|1.500.000\u00a0₫'],
    [1500, '1.500|1,500|1.500 đồng chẵn'],
    [500_000, '500k|500 nghìn|500 ngàn|500K'],
    [2_000_000_000, `2 tỷ|2 tỉ|2ty|2 TỶ ĐỒNG|${'2 tỷ'.normalize('NFD')}`],
    [4_800_000_000, '4.800.000.000|4,8 tỷ|4 tỷ 800 triệu'],
    [1_200_000_000_000, '1,2 nghìn tỷ|1200 tỷ'],
    [0, '0|0đ'],
    [null, '| '],
  ])('%s is read from its spellings', (value, spellings) => {
    for (const typed of spellings.split('|')) expect(parseMoney(typed), typed).toEqual({ value });
  });

  test.each([
    '1.500 tỷ',
    '1,5',
    '1.50.000',
    '1tr50',
    '0.500',
    '1.500,000',
    '1e6',
    '5 USD',
    '1 nghìn 200 tỷ',
  ])('%s is not guessed at', (typed) =>
    expect(parseMoney(typed)).toEqual({ error: 'value_ambiguous' }),
  );

  test.each(['-5', 'đ', 'nhiều', '9007199254740992', '1,2345k'])('%s is no value', (typed) => {
    expect(moneySchema.safeParse(typed).error?.issues[0]?.message).toBe('value_invalid');
  });

  test('a formatted figure reads back in either language', () => {
    fc.assert(
      fc.property(fc.maxSafeNat(), fc.constantFrom('vi', 'en'), (value, language) => {
        expect(parseMoney(formatMoney(value, language))).toEqual({ value });
      }),
      { seed: 1 },
    );
  });

  test.each([
    [0, 'Không đồng'],
    [11, 'Mười một đồng'],
    [15, 'Mười lăm đồng'],
    [21, 'Hai mươi mốt đồng'],
    [24, 'Hai mươi bốn đồng'],
    [55, 'Năm mươi lăm đồng'],
    [105, 'Một trăm linh năm đồng'],
    [1_005_000, 'Một triệu không trăm linh năm nghìn đồng'],
    [2_000_050_000, 'Hai tỷ không trăm năm mươi nghìn đồng'],
    [1_200_000_000_000, 'Một nghìn hai trăm tỷ đồng'],
  ])('%i in Vietnamese words', (value, words) => expect(amountInWords(value, 'vi')).toBe(words));

  test('an amount in English words', () => {
    expect(amountInWords(4_821_013_090, 'en')).toBe(
      'Four billion eight hundred twenty-one million thirteen thousand ninety dong',
    );
  });
});

describe('dates', () => {
  test.each([
    '08/01/2027',
    '8/1/2027',
    '8-1-27',
    '08.01.2027',
    'Ngày 08 tháng 01 năm 2027',
    '2027-01-08',
  ])('%s is the eighth of January', (typed) => expect(parseDate(typed)).toBe('2027-01-08'));

  test.each(['29/02/2027', '01/13/2027', '8/1', ''])('"%s" is no date', (typed) => {
    expect(parseDate(typed)).toBeNull();
  });

  test('formal writing pads the day and the first two months', () => {
    expect(formalDate('2027-02-05', 'vi')).toBe('ngày 05 tháng 02 năm 2027');
    expect(formalDate('2027-03-05', 'vi')).toBe('ngày 05 tháng 3 năm 2027');
    expect(formalDate('2027-12-05', 'en')).toBe('5 December 2027');
  });
});

test.each([
  ['Hợp  Đồng', 'hop dong'],
  ['Hợp đồng'.normalize('NFD'), 'HỢP ÐỒNG'],
  ['hủy, thỏa', 'huỷ, thoả'],
  ['ký, thanh lý', 'kí, thanh lí'],
])('search takes "%s" and "%s" as the same', (first, second) => {
  expect(foldForSearch(first)).toBe(foldForSearch(second));
});

test('a tax code with one wrong digit is noticed', () => {
  expect(['0100233488', '0314409058-002', '079190012345'].map(hasValidCheckDigit)).not.toContain(
    false,
  );
  expect(hasValidCheckDigit('0100233480')).toBe(false);
});

test.each([
  ['Hîp ®ång', 'TCVN3'],
  ['Céng hßa x· héi chñ nghÜa ViÖt Nam. §éc lËp, tù do, h¹nh phóc', 'TCVN3'],
  ['Hôïp ñoàng', 'VNI'],
  ['Hợp đồng\nBeân A coù traùch nhieäm giao haøng ñuùng haïn', 'VNI'],
  ['Hợp đồng thanh toán hoàn toàn theo giá', null],
  ['THANH TOÁN\nTHÔNG BÁO\nBÊN BÁN\nCÔNG TY\nHoàng Toàn', null],
  ['La société São Paulo Müller a été créée à Genève, señor, § 4, 20 m²', null],
])('the font of "%s" is %s', (text, font) => expect(legacyFontOf(text)).toBe(font));
