import { z } from 'zod';
import { roleSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { idSchema } from '../fields';

/** Leaves a slow link time to answer within the request timeout. */
const longestWaitSeconds = 10;

const changesSchema = z.object({
  cursor: z.string(),
  /** Each contract once, as it now stands. A lost one was deleted or can no longer be read. */
  contracts: z.array(z.object({ id: idSchema, revision: z.int(), lost: z.boolean() })),
  notices: z.boolean(),
  account: z.boolean(),
});
export type Changes = z.infer<typeof changesSchema>;

export const feedEndpoints = {
  /** Without a cursor it answers at once, with the present one. Cursor `0` is the beginning. */
  changes: defineEndpoint({
    name: 'listChanges',
    method: 'get',
    path: '/changes',
    summary: 'Wait for what has changed since a cursor',
    access: roleSchema.options,
    input: z.object({
      cursor: z
        .string()
        .regex(/^\d{1,15}$/)
        .optional(),
      waitSeconds: z.coerce
        .number<number>()
        .int()
        .min(0)
        .max(longestWaitSeconds)
        .default(longestWaitSeconds),
      limit: z.coerce.number<number>().int().min(1).max(500).default(200),
    }),
    output: changesSchema,
  }),
};
