import { addAbortListener } from 'node:events';
import { apiPrefix } from '@giaplai/core/api/endpoint';
import { pathFieldPattern, pathFieldsOf } from '@giaplai/core/api/transport';
import { Refusal } from '@giaplai/core/errors/refusal';
import type { Context, Hono } from 'hono';
import type { Services } from '../services';
import { clientAddress } from './client-address';
import { apiHeaders } from './headers';
import { readInput } from './read-input';
import { answerError, languageOf } from './refusals';
import { JsonText, type OpenCall, type Route } from './route';

/** The operation's name, never the address asked for: that holds ids and search words. */
export interface Answered {
  operation: string;
  status: number;
  ms: number;
}

export interface ApiOptions {
  proxyHops: number;
  stopping: AbortSignal;
  onAnswered?(answered: Answered): void;
}

interface Ending {
  signal: AbortSignal;
  release(): void;
}

/** Not `AbortSignal.any`, which on Node 20 leaves something on the server's signal for ever. */
function firstOf(...signals: AbortSignal[]): Ending {
  const first = new AbortController();
  const listeners = signals.map((signal) => addAbortListener(signal, () => first.abort()));
  return {
    signal: first.signal,
    release: () => listeners.forEach((listener) => listener[Symbol.dispose]()),
  };
}

function respond(output: unknown): Response {
  const isBytes = output instanceof Uint8Array;
  const body = isBytes ? output : output instanceof JsonText ? output.text : JSON.stringify(output);
  return new Response(body as BodyInit, {
    headers: {
      'Content-Type': isBytes ? 'application/octet-stream' : 'application/json',
      ...apiHeaders,
    },
  });
}

export function serveApi(
  app: Hono,
  services: Services,
  routes: Route[],
  options: ApiOptions,
): void {
  async function answer(context: Context, route: Route): Promise<Response> {
    const started = performance.now();
    const token = /^Bearer +(\S+)$/i.exec(context.req.header('authorization') ?? '')?.[1] ?? '';
    let ending: Ending | undefined;
    const read = async (space?: Uint8Array): Promise<OpenCall> => ({
      ...(await readInput(context, route, space)),
      services,
      token,
      language: languageOf(context),
      idempotencyKey: context.req.header('idempotency-key'),
      get address() {
        return clientAddress(context, options.proxyHops);
      },
      get signal() {
        return (ending ??= firstOf(context.req.raw.signal, options.stopping)).signal;
      },
    });
    const response = await route
      .answer(services, token, read)
      .then(respond, (error) => answerError(error, context, services.log));
    ending?.release();
    const ms = Math.round(performance.now() - started);
    const answered = { operation: route.endpoint.name, status: response.status, ms };
    services.log.info(answered, 'request');
    options.onAnswered?.(answered);
    return response;
  }

  // Fixed paths first, so that no {field} swallows one.
  const fieldCount = ({ endpoint }: Route): number => pathFieldsOf(endpoint).length;
  for (const route of routes.toSorted((first, second) => fieldCount(first) - fieldCount(second))) {
    const { method, path } = route.endpoint;
    app.on(method, apiPrefix + path.replace(pathFieldPattern, ':$1'), (context) =>
      answer(context, route),
    );
  }
  app.notFound((context) => answerError(new Refusal('not_found'), context, services.log));
  app.onError((error, context) => answerError(error, context, services.log));
}
