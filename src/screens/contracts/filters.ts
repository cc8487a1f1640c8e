import { dateSchema, failsAs, lineSchema } from '@giaplai/core/fields';
import { z } from 'zod';

const unsetIfEmpty = <Value>(value: Value | '' | null): Value | undefined => value || undefined;

export const filtersSchema = z
  .object({
    only: z.enum(['', 'needs_action', 'disputed']).transform((only) => only || undefined),
    counterparty: lineSchema(0, 200).transform(unsetIfEmpty<string>),
    type: z.string().transform(unsetIfEmpty<string>),
    endsFrom: dateSchema.nullable().transform(unsetIfEmpty<string>),
    endsBy: dateSchema.nullable().transform(unsetIfEmpty<string>),
  })
  .refine(({ endsFrom, endsBy }) => !endsFrom || !endsBy || endsFrom <= endsBy, {
    ...failsAs('end_before_start'),
    path: ['endsBy'],
  });

export type Filters = Partial<z.output<typeof filtersSchema>>;
