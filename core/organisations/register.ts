import { z } from 'zod';
import type { Standing } from '../contracts/standing';
import { contractSummarySchema } from '../contracts/summary';

export const endingSoonDays = 60;

/** What calls for an administrator's attention. A contract can be in several, or in none. */
export const concernSchema = z.enum(['unrepresented', 'disputed', 'ending_soon']);

export const registerStandingSchema = z.enum([
  'negotiating',
  'agreed',
  'signing',
  'not_started',
  'in_force',
  'suspended',
  'term_ended',
  'terminated',
  'cancelled',
  'not_concluded',
] satisfies Standing[]);

export const registerGroupSchema = z.enum([
  ...concernSchema.options,
  ...registerStandingSchema.options,
]);
export type RegisterGroup = z.infer<typeof registerGroupSchema>;

export const registerTotalSchema = z.object({
  group: registerGroupSchema,
  count: z.int(),
  valueVnd: z.number(),
});
export type RegisterTotal = z.infer<typeof registerTotalSchema>;

export const registerEntrySchema = contractSummarySchema.extend({
  externalRef: z.string().nullable(),
  /** Who now signs on the organisation's side. */
  representatives: z.array(z.string()),
});
export type RegisterEntry = z.output<typeof registerEntrySchema>;
