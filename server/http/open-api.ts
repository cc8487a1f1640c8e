import { userSchema } from '@giaplai/core/accounts/user';
import { apiPrefix, type Endpoint } from '@giaplai/core/api/endpoint';
import { hasJsonBody, pathFieldsOf, refusalBodySchema } from '@giaplai/core/api/transport';
import { contractStateSchema } from '@giaplai/core/contracts/state';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import type { Hono } from 'hono';
import { z } from 'zod';

type Content = NonNullable<NonNullable<RouteConfig['request']>['body']>['content'];

/** Described once and referred to, as many operations answer with them. */
const named = new Map<z.ZodType, z.ZodType>([
  [contractStateSchema, contractStateSchema.meta({ id: 'ContractState' })],
  [userSchema, userSchema.meta({ id: 'User' })],
  [refusalBodySchema, refusalBodySchema.meta({ id: 'Refusal' })],
]);

const json = (schema: z.ZodType): Content => ({
  'application/json': { schema: named.get(schema) ?? schema },
});
const bytes: Content = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
};

const writeHeaders = z.object({
  'Idempotency-Key': z
    .string()
    .optional()
    .describe('A repeat within 24 hours is not carried out again.'),
});

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const fields = Object.entries(endpoint.input.shape);
  const where = (inPath: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        fields.filter(([name]) => pathFieldsOf(endpoint).includes(name) === inPath),
      ),
    );
  return {
    params: where(true),
    ...(endpoint.method !== 'get' && { headers: writeHeaders }),
    ...(hasJsonBody(endpoint)
      ? { body: { required: true, content: json(where(false)) } }
      : { query: where(false) }),
    ...(endpoint.binary === 'request' && { body: { required: true, content: bytes } }),
  };
}

function describe(endpoint: Endpoint): RouteConfig {
  const { name, method, path, summary, access, output, binary } = endpoint;
  return {
    operationId: name,
    method,
    path: apiPrefix + path,
    summary,
    tags: path.split('/').slice(1, 2),
    description: typeof access === 'string' ? undefined : `For the roles: ${access.join(', ')}.`,
    security: access === 'public' ? [] : [{ bearer: [] }],
    request: describeRequest(endpoint),
    responses: {
      200: { description: 'Done', content: binary === 'response' ? bytes : json(output) },
      default: { description: 'Refused', content: json(refusalBodySchema) },
    },
  };
}

export function openApiDocument(
  endpoints: Endpoint[],
  publicUrl: string,
): ReturnType<OpenAPIHono['getOpenAPI31Document']> {
  const api = new OpenAPIHono();
  api.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const endpoint of endpoints) api.openAPIRegistry.registerPath(describe(endpoint));
  return api.getOpenAPI31Document({
    openapi: '3.1.0',
    info: { title: 'Giáp Lai API', version: '1' },
    servers: [{ url: publicUrl }],
  });
}

export function serveOpenApi(app: Hono, endpoints: Endpoint[], publicUrl: string): void {
  let document: object | undefined;
  app.get('/openapi.json', (context) =>
    context.json((document ??= openApiDocument(endpoints, publicUrl))),
  );
}
