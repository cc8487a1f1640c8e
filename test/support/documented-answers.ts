import type { Server, ServerResponse } from 'node:http';
import { pathFieldPattern } from '@giaplai/core/api/transport';
import { openApiDocument } from '@giaplai/server/open-api/document';
import { subjects } from '@giaplai/server/subjects';
import addFormats from 'ajv-formats';
import { Ajv2020 } from 'ajv/dist/2020.js';

const document = openApiDocument(
  subjects.flatMap(({ routes = [] }) => routes.map(({ endpoint }) => endpoint)),
  'http://127.0.0.1',
);
// The document leaves room for later fields. Here one that it does not name is a leak.
const closed = JSON.parse(JSON.stringify(document), (_, part) =>
  part?.type === 'object' ? { additionalProperties: false, ...part } : part,
);
const ajv = new Ajv2020({ strict: false, validateSchema: false, inlineRefs: false });
addFormats(ajv).addFormat('base64', true).addFormat('base64url', true).addSchema(closed, 'api');

const operations = Object.entries(document.paths)
  .sort(([first], [second]) => first.split('{').length - second.split('{').length)
  .flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, { operationId, responses }]) => ({
      operationId,
      pattern: new RegExp(`^${method} ${path.replace(pathFieldPattern, '[^/?]+')}(\\?|$)`, 'i'),
      isJson: 'application/json' in responses[200].content,
      pointer: `paths/${encodeURI(path.replaceAll('/', '~1'))}/${method}/responses/200`,
    })),
  );

/** How an answer departs from the OpenAPI document, or null if it does not. */
export function departureOf(request: string, status: number, body: unknown): string | null {
  const operation = operations.find(({ pattern }) => pattern.test(request));
  if (!operation || (status === 200 && !operation.isJson)) return null;
  const pointer = status === 200 ? operation.pointer : 'components/responses/Refused';
  return ajv.validate(`api#/${pointer}/content/application~1json/schema`, JSON.parse(String(body)))
    ? null
    : `${operation.operationId} ${status}: ${JSON.stringify(ajv.errors?.[0])}`;
}

/** Adds to `departures` each answer of this server that the document does not describe. */
export function checkAnswers(socket: Server, departures: Set<string>): void {
  socket.prependListener('request', ({ method, url }, response) => {
    const end = response.end.bind(response) as (body: unknown) => ServerResponse;
    response.end = (body?: unknown) => {
      const departure = body && departureOf(`${method} ${url}`, response.statusCode, body);
      if (typeof departure === 'string') departures.add(departure);
      return end(body);
    };
  });
}
