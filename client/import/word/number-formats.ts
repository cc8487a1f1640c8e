import { alphabets, letterAt } from '@giaplai/core/body/numbering';

const romanDigits = Object.entries({
  m: 1000,
  cm: 900,
  d: 500,
  cd: 400,
  c: 100,
  xc: 90,
  l: 50,
  xl: 40,
  x: 10,
  ix: 9,
  v: 5,
  iv: 4,
  i: 1,
});

function roman(count: number): string {
  const digit = romanDigits.find(([, value]) => value <= count);
  return digit ? digit[0] + roman(count - digit[1]) : '';
}

const letter = (count: number): string => letterAt(count, alphabets.en);

/** How Word spells a count, by the name of the format. */
export const numberFormats = new Map<string, (count: number) => string>([
  ['decimal', String],
  ['decimalZero', (count) => String(count).padStart(2, '0')],
  ['lowerLetter', letter],
  ['upperLetter', (count) => letter(count).toUpperCase()],
  ['lowerRoman', roman],
  ['upperRoman', (count) => roman(count).toUpperCase()],
  ['bullet', () => ''],
  ['none', () => ''],
]);
