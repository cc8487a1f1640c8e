import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';

/** The law has every print name the system that keeps its original, and who runs it. */
export const systemSchema = z.object({ url: z.string().max(300), operator: z.string().max(300) });
export type System = z.output<typeof systemSchema>;

export const evidenceEndpoints = {
  system: defineEndpoint({
    name: 'getSystem',
    method: 'get',
    path: '/system',
    summary: 'Name this server and its operator',
    access: 'public',
    input: z.object({}),
    output: systemSchema.extend({ contact: z.string().nullable() }),
  }),
};
