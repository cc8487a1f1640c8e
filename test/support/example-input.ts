import { randomUUID } from 'node:crypto';
import { toPem } from '@giaplai/core/crypto/public-keys';
import { z } from 'zod';

const base64Of = (length: number) => Buffer.alloc(length, 1).toString('base64');

const candidates = [
  randomUUID(),
  ...[
    'ab'.repeat(32),
    'someone@example.test',
    '2099-01-01',
    '2099-01-01T00:00:00.000Z',
    '123456',
    'A',
  ],
  ...[32, 64, 81].map(base64Of),
  Buffer.alloc(32, 1).toString('base64url'),
  toPem('ed25519', new Uint8Array(32).fill(1)),
  toPem('x25519', new Uint8Array(32).fill(1)),
  1,
  true,
];

/** A value that the schema accepts, with the `known` value in every field of that name. */
export function exampleOf(schema: z.ZodType, known: Record<string, unknown>, field = ''): unknown {
  const fits = (value: unknown) => schema.safeParse(value).success;
  const plain = [known[field], undefined, null, [], ...candidates].filter(fits);
  if (plain.length > 0) return plain[0];
  if (schema instanceof z.ZodObject) {
    return Object.fromEntries(
      Object.entries(schema.shape).map(([name, part]) => [name, exampleOf(part, known, name)]),
    );
  }
  if (schema instanceof z.ZodArray) return [exampleOf(schema.element as z.ZodType, known, field)];
  if (schema instanceof z.ZodUnion) return exampleOf(schema.options[0] as z.ZodType, known, field);
  if (schema instanceof z.ZodEnum) return schema.options[0];
  if (schema instanceof z.ZodLiteral) return schema.value;
  throw new Error(`No example fits the field "${field}". Add one to the candidates.`);
}
