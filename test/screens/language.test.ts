import { errorCatalogue } from '@giaplai/core/errors/catalogue';
import { Refusal } from '@giaplai/core/errors/refusal';
import { dateSchema } from '@giaplai/core/fields';
import { areas } from '@/lang/areas';
import { editor } from '@/lang/editor';
import { formats } from '@/lang/format';
import { readTypedDate, showTypedDate } from '@/lang/typed-date';
import { viewer } from '@/lang/viewer';

const { vi, en } = formats;

test('every text is in both languages, with the same values in each', () => {
  // English may spell out a count of one.
  const valuesIn = (text: string) => [...new Set(text.match(/{(?!count}})\w+/g))].sort().join();
  const faulty = Object.entries({ ...areas, editor, viewer, errorCatalogue }).flatMap(
    ([area, words]) =>
      Object.entries(words)
        .filter(
          ([, text]) =>
            !text.vi ||
            !text.en ||
            text.vi !== text.vi.normalize() ||
            valuesIn(text.vi) !== valuesIn(text.en),
        )
        .map(([key]) => `${area}.${key}`),
  );
  expect(faulty).toEqual([]);
});

test('Field report: Signing time is seven hours off (formats)', () => {
  const signedAt = '2027-02-28T17:30:05.000Z';
  expect(en.evidenceTime(signedAt)).toBe('1 Mar 2027, 00:30:05 (Vietnam time, UTC+7)');
  expect(vi.dateTime(signedAt)).toBe('01/03/2027, 00:30');
  expect(vi.date('2027-03-01')).toBe('01/03/2027');
  expect(vi.recent(signedAt, new Date('2027-03-01T16:59:00Z'))).toBe('Hôm nay, 00:30');
  expect(en.recent(signedAt, new Date('2027-03-01T17:00:00Z'))).toBe('Yesterday, 00:30');
  expect(en.recent(signedAt, new Date('2027-03-02T17:00:00Z'))).toBe('1 Mar 2027');
});

test('money and sizes are grouped as each language writes them', () => {
  expect(vi.money(4_800_000_000)).toBe('4.800.000.000\u00a0₫');
  expect(en.money(Number.MAX_SAFE_INTEGER)).toBe('9,007,199,254,740,991\u00a0₫');
  expect(vi.fileSize(1.5 * 1024 ** 2)).toBe('1,5\u00a0MB');
});

test('a refusal is worded in the current language, and a fault shows nothing of itself', () => {
  expect(vi.error(new Refusal('signing_code_wrong', { attemptsLeft: 2 }))).toMatch(/còn lại: 2/);
  expect(en.error(dateSchema.safeParse('soon').error)).toBe('Enter a valid date.');
  expect(en.error(new TypeError('x is undefined'))).toBe('Something went wrong. Please try again.');
});

test.each([
  '01/03/2027',
  '1/3/2027',
  ' 1-3-2027 ',
  '1.3.2027',
  '01032027',
  '2027-03-01',
  '１/３/２０２７',
])('%j is typed for 1 March', (typed) => {
  expect(readTypedDate(typed)).toBe('2027-03-01');
});

test.each(['31/02/2027', '03/13/2027', '1/3/27', '132027'])(
  '%j is refused, and stays as typed',
  (typed) => {
    expect(dateSchema.safeParse(readTypedDate(typed)).success).toBe(false);
    expect(showTypedDate(readTypedDate(typed))).toBe(typed);
  },
);
