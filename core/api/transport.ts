import { z } from 'zod';
import type { Endpoint } from './endpoint';

export const pathFieldPattern = /\{(\w+)\}/g;

export function pathFieldsOf({ path }: Endpoint): string[] {
  return [...path.matchAll(pathFieldPattern)].map(([, name]) => name as string);
}

export function hasJsonBody({ method, binary }: Endpoint): boolean {
  return (method === 'post' || method === 'put') && binary !== 'request';
}

/** The body of every answer that is not a success. */
export const refusalBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])),
});
