import { hash } from 'node:crypto';
import type { CardHolder } from '@giaplai/core/identity/findings';

/** The same for an address every time. No province or country has the code 000. */
export function madeUpIdNumber(email: string): string {
  const digest = hash('sha256', email, 'buffer');
  const birthYear = 60 + (digest.readUInt8(4) % 40);
  const serial = String(digest.readUInt32BE() % 1_000_000).padStart(6, '0');
  return `000${digest.readUInt8(5) % 2}${birthYear}${serial}`;
}

export function madeUpHolder({ email, fullName }: { email: string; fullName: string }): CardHolder {
  const idNumber = madeUpIdNumber(email);
  return {
    idNumber,
    formerNumber: null,
    fullName,
    birthDate: `19${idNumber.slice(4, 6)}-03-15`,
    sex: idNumber[3] === '0' ? 'male' : 'female',
    issueDate: '2024-08-20',
    expiryDate: '2049-03-15',
  };
}
