import { z } from 'zod';
import { personSchema } from '../accounts/user';
import { defineEndpoint } from '../api/endpoint';
import { idSchema, lineSchema } from '../fields';

export const reviewerSchema = personSchema.pick({
  id: true,
  email: true,
  fullName: true,
  publicKey: true,
  signingKey: true,
});

export const courtNameSchema = lineSchema(1, 200);

const courtSchema = z.object({
  id: idSchema,
  name: z.string(),
  reviewers: z.array(reviewerSchema),
});
export type Court = z.infer<typeof courtSchema>;

export const courtEndpoints = {
  /** Asked of a disputed contract, so that reviewers' addresses are not open to everyone. */
  list: defineEndpoint({
    name: 'listCourts',
    method: 'get',
    path: '/contracts/{contractId}/courts',
    summary: 'List the courts and reviewers to whom a disputed contract can be released',
    access: ['party'],
    input: z.object({ contractId: idSchema }),
    output: z.object({ courts: z.array(courtSchema) }),
  }),
};
