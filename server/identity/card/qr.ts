import { dateSchema, lineSchema } from '@giaplai/core/fields';
import type { CardHolder } from '@giaplai/core/identity/findings';
import { z } from 'zod';

export type CardQr = Omit<CardHolder, 'expiryDate'>;

const dayFirstDate = z
  .string()
  .overwrite((text) => text.replace(/^(\d\d)(\d\d)(\d{4})$/, '$3-$2-$1'))
  .pipe(dateSchema);

/** The 2024 card may add fields after these seven. */
const fieldsSchema = z.tuple(
  [
    z.string().regex(/^\d{12}$/),
    z.string(),
    lineSchema(1, 200),
    dayFirstDate,
    z.enum(['Nam', 'Nữ']),
    z.string(),
    dayFirstDate,
  ],
  z.string(),
);

export function parseCardQr(text: string): CardQr | null {
  const fields = text.normalize('NFC').split('|');
  const { data } = fieldsSchema.safeParse(fields.map((field) => field.trim()));
  if (!data) return null;
  const [idNumber, formerNumber, fullName, birthDate, sex, , issueDate] = data;
  return {
    idNumber,
    formerNumber: /^\d{9}$/.test(formerNumber) ? formerNumber : null,
    fullName,
    birthDate,
    sex: sex === 'Nam' ? 'male' : 'female',
    issueDate,
  };
}
