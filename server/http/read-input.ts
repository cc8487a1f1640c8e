import { finished } from 'node:stream/promises';
import type { Endpoint } from '@giaplai/core/api/endpoint';
import { hasJsonBody } from '@giaplai/core/api/transport';
import { parseOrRefuse, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { envelopeOverheadBytes, limits } from '@giaplai/core/limits';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type { OpenCall, Route } from './route';

const JSON_BYTES = 1024 * 1024;
export const PART_BYTES = limits.partBytes + envelopeOverheadBytes;
const NO_BYTES = new Uint8Array();

/** Lets go of each chunk at once, where `arrayBuffer()` holds them all and copies them twice. */
async function fill(body: Uint8Array, { incoming }: HttpBindings): Promise<Uint8Array> {
  let filled = 0;
  await finished(incoming.on('data', (chunk: Buffer) => (filled += chunk.copy(body, filled))));
  return body.subarray(0, filled);
}

async function readBody(
  context: Context,
  maxSize: number,
  space?: Uint8Array,
): Promise<Uint8Array> {
  const cutOff = (): never => {
    // The rest of the body is left unread, so the connection cannot be used again.
    context.header('Connection', 'close');
    throw new Refusal('request_too_large');
  };
  const length = context.req.header('content-length');
  if (length) refuseUnless(Number(length) <= maxSize, 'request_too_large');
  else await bodyLimit({ maxSize, onError: cutOff })(context, async () => undefined);
  if (length && space) return fill(space, context.env);
  return new Uint8Array(await context.req.arrayBuffer());
}

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
function storable<Value>(field: string, value: Value): Value {
  if (typeof value === 'string' && (value.includes('\0') || /\p{Cs}/u.test(value))) {
    throw new Refusal('invalid_input', { field });
  }
  return value;
}

function parseJson(bytes: Uint8Array): object {
  try {
    return bytes.length > 0
      ? JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
      : {};
  } catch {
    throw new Refusal('body_not_json');
  }
}

function validate(endpoint: Endpoint, fields: object): OpenCall['input'] {
  const input = parseOrRefuse(endpoint.input, fields);
  JSON.stringify(input, storable);
  return input;
}

export async function readInput(
  context: Context,
  { endpoint, maxBodyBytes }: Route,
  space?: Uint8Array,
): Promise<Pick<OpenCall, 'input' | 'bytes'>> {
  if (hasJsonBody(endpoint)) {
    const body = parseJson(await readBody(context, maxBodyBytes ?? JSON_BYTES));
    refuseUnless(typeof body === 'object' && body && !Array.isArray(body), 'body_not_json');
    return { input: validate(endpoint, { ...body, ...context.req.param() }), bytes: NO_BYTES };
  }
  const input = validate(endpoint, { ...context.req.query(), ...context.req.param() });
  const bytes =
    endpoint.binary === 'request'
      ? await readBody(context, maxBodyBytes ?? PART_BYTES, space)
      : NO_BYTES;
  return { input, bytes };
}
