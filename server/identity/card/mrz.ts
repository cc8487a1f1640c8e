import { withoutMarks } from '@giaplai/core/text/fold';

/** The three lines of ICAO 9303's TD1 format on the back of a card. Dates are YYMMDD. */
export interface Mrz {
  idNumber: string;
  birthDate: string;
  sex: 'male' | 'female';
  expiryDate: string;
  name: string;
}

export const MRZ_LINE_LENGTH = 30;

export function checkDigit(text: string): number {
  const weighted = [...text].map(
    (character, index) => (parseInt(character, 36) || 0) * Number('731'[index % 3]),
  );
  return weighted.reduce((sum, value) => sum + value, 0) % 10;
}

export function nameInMrz(fullName: string): string {
  const unmarked = withoutMarks(fullName.toUpperCase()).replace(/['’]/g, '');
  const [family, ...given] = unmarked.match(/[A-Z]+/g) ?? [];
  return `${family}<<${given.join('<')}`.padEnd(MRZ_LINE_LENGTH, '<').slice(0, MRZ_LINE_LENGTH);
}

const endsWithCheckDigit = (text: string): boolean =>
  text.endsWith(String(checkDigit(text.slice(0, -1))));

/** Null unless the lines are a Vietnamese card's and every check digit holds. */
export function parseMrz([first = '', second = '', name = '']: string[]): Mrz | null {
  const [serial, idNumber] = [first.slice(5, 15), first.slice(15, 27)];
  const [birth, expiry] = [second.slice(0, 7), second.slice(8, 15)];
  const whole = first.slice(5) + birth + expiry + second.slice(18);
  const isSound =
    /^IDVNM\d{22}<<\d$/.test(first) &&
    /^\d{7}[MF][\d<]{6}\dVNM<{11}\d$/.test(second) &&
    [serial, birth, expiry, whole].every(endsWithCheckDigit) &&
    idNumber.endsWith(serial.slice(0, -1));
  if (!isSound) return null;
  return {
    idNumber,
    birthDate: birth.slice(0, -1),
    sex: second[7] === 'M' ? 'male' : 'female',
    expiryDate: expiry.slice(0, -1),
    name,
  };
}
