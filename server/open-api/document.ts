import { apiPrefix, type Endpoint } from '@giaplai/core/api/endpoint';
import { hasJsonBody, pathFieldsOf, refusalBodySchema } from '@giaplai/core/api/transport';
import { errorCatalogue } from '@giaplai/core/errors/catalogue';
import { componentPath, toJsonSchemas, type JsonSchema, type JsonSchemas } from './json-schemas';

export type Content = Record<string, { schema: JsonSchema }>;

export interface Parameter {
  name: string;
  in: 'path' | 'query' | 'header';
  required: boolean;
  schema: JsonSchema;
}

export interface Operation {
  operationId: string;
  summary: string;
  description: string;
  tags: string[];
  security?: [];
  parameters: Parameter[];
  requestBody?: { required: true; content: Content };
  responses: { 200: { description: string; content: Content }; default: { $ref: string } };
}

export interface OpenApiDocument {
  [field: string]: unknown;
  info: { title: string; version: string; description: string };
  paths: Record<string, Record<string, Operation>>;
  components: { [kind: string]: object; schemas: JsonSchemas };
}

const json = (schema: JsonSchema): Content => ({ 'application/json': { schema } });
const bytes: Content = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
};

const idempotencyKey: Parameter = {
  name: 'Idempotency-Key',
  in: 'header',
  required: false,
  schema: { type: 'string' },
};

const description = [
  'Send a session token or an API key as a bearer token.',
  'A write that is repeated with its Idempotency-Key within 24 hours is not carried out again.',
  'Every answer but 200 is a Refusal, whose code is stable and whose message follows Accept-Language.',
  'Answers may gain fields, and lists of values may gain members.',
].join(' ');

const refused = {
  description: 'Refused',
  headers: { 'Retry-After': { description: 'Seconds to wait', schema: { type: 'integer' } } },
  content: json({ $ref: `${componentPath}Refusal` }),
};

const webhook = {
  summary: 'Something happened to one of the organisation’s contracts',
  description: 'Signed as Standard Webhooks. It may arrive twice, or out of order.',
  security: [],
  requestBody: { required: true, content: json({ $ref: `${componentPath}WebhookPayload` }) },
  responses: {
    '2XX': { description: 'Delivered' },
    410: { description: 'Turns the webhook off' },
  },
};

function describeAccess({ access, byTicket }: Endpoint): string {
  if (byTicket) return 'Needs the ticket from joinCall as its bearer token.';
  if (access === 'public') return 'Needs no session.';
  if (access === 'locked') return 'For any session, even one that has not proved the account key.';
  return `For the roles: ${access.join(', ')}.`;
}

function describe(
  endpoint: Endpoint,
  input: JsonSchema,
  output: JsonSchema | undefined,
): Operation {
  const { name, method, path, summary, access, byTicket, binary } = endpoint;
  const inPath = pathFieldsOf(endpoint);
  const isInBody = (field: string): boolean => hasJsonBody(endpoint) && !inPath.includes(field);
  const fields = Object.entries(input.properties as JsonSchemas);
  const body = json({
    type: 'object',
    properties: Object.fromEntries(fields.filter(([field]) => isInBody(field))),
    required: input.required?.filter(isInBody),
  });
  const parameters = fields
    .filter(([field]) => !isInBody(field))
    .map(([field, schema]): Parameter => ({
      name: field,
      in: inPath.includes(field) ? 'path' : 'query',
      required: inPath.includes(field) || !!input.required?.includes(field),
      schema,
    }));
  return {
    operationId: name,
    summary,
    description: describeAccess(endpoint),
    tags: path.split('/').slice(1, 2),
    ...(access === 'public' && !byTicket && { security: [] }),
    parameters: method === 'get' ? parameters : [...parameters, idempotencyKey],
    ...(hasJsonBody(endpoint) && { requestBody: { required: true, content: body } }),
    ...(binary === 'request' && { requestBody: { required: true, content: bytes } }),
    responses: {
      200: { description: 'Done', content: output ? json(output) : bytes },
      default: { $ref: '#/components/responses/Refused' },
    },
  };
}

function refusalSchemas(): JsonSchemas {
  const { Refusal } = toJsonSchemas({ Refusal: refusalBodySchema }, 'output').converted;
  const code = { $ref: `${componentPath}ErrorCode` };
  const oneOf = Object.entries(errorCatalogue).map(([name, { status, en }]) => ({
    const: name,
    description: `${status}: ${en}`,
  }));
  return {
    Refusal: { ...Refusal, properties: { ...Refusal?.properties, code } },
    ErrorCode: { type: 'string', oneOf },
  };
}

/** From the very schemas that validate requests and type the answers. */
export function openApiDocument(endpoints: Endpoint[], publicUrl: string): OpenApiDocument {
  const inputs = toJsonSchemas(
    Object.fromEntries(endpoints.map(({ name, input }) => [name, input])),
    'input',
  );
  const inJson = endpoints.filter(({ binary }) => binary !== 'response');
  const outputs = toJsonSchemas(
    Object.fromEntries(inJson.map(({ name, output }) => [name, output])),
    'output',
  );
  const paths: OpenApiDocument['paths'] = {};
  for (const endpoint of endpoints) {
    const { name, method, path } = endpoint;
    const input = inputs.converted[name] as JsonSchema;
    (paths[apiPrefix + path] ??= {})[method] = describe(endpoint, input, outputs.converted[name]);
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Giáp Lai API', version: '1', description },
    servers: [{ url: publicUrl }],
    security: [{ bearer: [] }],
    paths,
    webhooks: { contract: { post: webhook } },
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Refused: refused },
      schemas: { ...inputs.components, ...outputs.components, ...refusalSchemas() },
    },
  };
}
