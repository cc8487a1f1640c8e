import { apiPrefix } from '@giaplai/core/api/endpoint';
import { pathFieldPattern, pathFieldsOf } from '@giaplai/core/api/transport';
import { Refusal } from '@giaplai/core/errors/refusal';
import type { Context, Hono } from 'hono';
import type { Services } from '../services';
import { apiHeaders } from './headers';
import { HttpCall, type CallOptions } from './http-call';
import { readInput } from './read-input';
import { answerError } from './refusals';
import { JsonText, type OpenCall, type Route } from './route';

/** The operation's name, never the address asked for: that holds ids and search words. */
export interface Answered {
  operation: string;
  status: number;
  ms: number;
}

export interface ApiOptions extends CallOptions {
  onAnswered?(answered: Answered): void;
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
    const call = new HttpCall(services, context, options);
    const read = async (space?: Uint8Array): Promise<OpenCall> =>
      Object.assign(call, await readInput(context, route, space));
    const response = await route
      .answer(services, call.token, read)
      .then(respond, (error) => answerError(error, context, services.log));
    call.release();
    const ms = Math.round(performance.now() - started);
    const answered = { operation: route.endpoint.name, status: response.status, ms };
    // The caller does not wait for the log.
    setImmediate(() => {
      services.log.info(answered, 'request');
      options.onAnswered?.(answered);
    });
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
