import { dateSchema } from '@giaplai/core/fields';
import { checkThat, type Check, type Findings } from '@giaplai/core/identity/findings';
import { nameInMrz, type Mrz } from './mrz';
import { isSameName } from './names';
import type { CardQr } from './qr';

const ADULT_YEARS = 18;
/** Cards are renewed at 60 for the last time, and one issued within two years of that counts. */
const LIFELONG_CARD_YEARS = 58;
/** The name line has no check digit. */
const MISREAD_LETTERS = 2;

function birthday({ birthDate }: CardQr, years: number): string {
  return `${Number(birthDate.slice(0, 4)) + years}${birthDate.slice(4)}`;
}

function checkAgreement(qr: CardQr, mrz: Mrz): Check {
  const agrees =
    qr.idNumber === mrz.idNumber &&
    qr.birthDate.replaceAll('-', '').slice(2) === mrz.birthDate &&
    qr.sex === mrz.sex;
  const misread = [...nameInMrz(qr.fullName)].filter((letter, at) => letter !== mrz.name[at]);
  if (agrees && misread.length > MISREAD_LETTERS) return { name: 'agreement', outcome: 'unsure' };
  return checkThat('agreement', agrees, 'card_inconsistent');
}

/** The fourth digit gives century and sex, and the next two the year of birth. */
function numberFitsHolder({ idNumber, birthDate, sex }: CardQr): boolean {
  const centuryAndSex = (Number(birthDate.slice(0, 2)) - 19) * 2 + (sex === 'male' ? 0 : 1);
  return idNumber.slice(3, 6) === `${centuryAndSex}${birthDate.slice(2, 4)}`;
}

function expiryOf({ expiryDate }: Mrz): string | null {
  if (expiryDate.startsWith('99')) return null;
  return dateSchema.safeParse(expiryDate.replace(/(..)(..)(..)/, '20$1-$2-$3')).data ?? null;
}

function checkExpiry(qr: CardQr, expiryDate: string | null, today: string): Check {
  if (qr.issueDate > today) return checkThat('expiry', false, 'card_inconsistent');
  if (expiryDate) return checkThat('expiry', today <= expiryDate, 'document_expired');
  const mayBeLifelong = qr.issueDate >= birthday(qr, LIFELONG_CARD_YEARS);
  return { name: 'expiry', outcome: mayBeLifelong ? 'passed' : 'unsure' };
}

export function checkCard(qr: CardQr, mrz: Mrz, accountName: string, today: string): Findings {
  const expiryDate = expiryOf(mrz);
  return {
    holder: { ...qr, expiryDate },
    checks: [
      checkAgreement(qr, mrz),
      checkThat('number', numberFitsHolder(qr), 'card_inconsistent'),
      checkExpiry(qr, expiryDate, today),
      checkThat('age', today >= birthday(qr, ADULT_YEARS), 'underage'),
      checkThat('name', isSameName(qr.fullName, accountName), 'name_differs'),
    ],
  };
}
