import { z } from 'zod';
import { defineEndpoint } from '../api/endpoint';
import { base64Schema, idSchema, instantSchema } from '../fields';
import { envelopeOverheadBytes } from '../limits';

export const templateLimits = { count: 50, bytes: 4 * 1024 * 1024 } as const;

const access = ['party'] as const;
const path = '/templates/{templateId}';
const oneTemplate = z.object({ templateId: idSchema });

/** A user's own templates. Name and text are sealed under a key that only their devices hold. */
export const templateEndpoints = {
  list: defineEndpoint({
    name: 'listTemplates',
    method: 'get',
    path: '/templates',
    summary: 'List your templates, the newest first',
    access,
    input: z.object({}),
    output: z.object({
      items: z.array(z.object({ id: idSchema, sealedName: z.string(), createdAt: instantSchema })),
    }),
  }),
  get: defineEndpoint({
    name: 'getTemplate',
    method: 'get',
    path,
    summary: 'Read one of your templates',
    access,
    input: oneTemplate,
    output: z.object({ sealedContent: z.string() }),
  }),
  save: defineEndpoint({
    name: 'saveTemplate',
    method: 'put',
    path,
    summary: 'Create or replace a sealed template',
    access,
    input: oneTemplate.extend({
      sealedName: base64Schema(1024),
      sealedContent: base64Schema(templateLimits.bytes + envelopeOverheadBytes),
    }),
    output: z.object({}),
  }),
  delete: defineEndpoint({
    name: 'deleteTemplate',
    method: 'delete',
    path,
    summary: 'Delete one of your templates',
    access,
    input: oneTemplate,
    output: z.object({}),
  }),
};
