import type { User } from '@giaplai/core/accounts/user';
import type { Endpoint, OutputOf, ParsedInputOf } from '@giaplai/core/api/endpoint';
import type { Language } from '@giaplai/core/language';
import { authenticate } from '../accounts/authenticate';
import type { Services } from '../services';
import { answerOnce } from './idempotency';

/** A request whose input is valid, from a caller who is not known yet. */
export interface OpenCall<E extends Endpoint = Endpoint> {
  services: Services;
  input: ParsedInputOf<E>;
  /** The body of an endpoint that takes raw bytes; otherwise empty. */
  bytes: Uint8Array;
  language: Language;
  /** The caller's network address. */
  readonly address: string;
  /** Aborts when the caller hangs up or the server is stopping. */
  readonly signal: AbortSignal;
  token: string;
  idempotencyKey: string | undefined;
}

export interface Call<E extends Endpoint = Endpoint> extends OpenCall<E> {
  user: User;
  sessionId: string;
}

/** An answer that is JSON already, such as one that PostgreSQL built. */
export class JsonText {
  constructor(readonly text: string) {}

  toJSON(): unknown {
    return JSON.parse(this.text);
  }
}

export interface Route {
  endpoint: Endpoint;
  maxBodyBytes?: number;
  /**
   * The input is read on demand, so that a stranger is refused before their body is taken in.
   * Raw bytes can be read into a space that holds the largest body.
   */
  answer(
    services: Services,
    token: string,
    read: (space?: Uint8Array) => Promise<OpenCall>,
  ): Promise<unknown>;
}

export interface RouteOptions<C, Output> {
  maxBodyBytes?: number;
  /**
   * What a repeated idempotency key gets. By default, the first answer, which is kept encrypted.
   * With `run`, the handler runs again and nothing is kept: for writes that are harmless twice.
   * With a function, its answer: for those that are large, or that the caller may lose access to.
   */
  onRepeat?: 'run' | ((call: C) => Promise<Output>);
}

/** Admits the roles that the endpoint names. */
export function route<E extends Endpoint>(
  endpoint: E,
  handler: (call: Call<E>) => Promise<OutputOf<E> | JsonText>,
  { maxBodyBytes, onRepeat }: RouteOptions<Call<E>, OutputOf<E> | JsonText> = {},
): Route {
  return {
    endpoint,
    maxBodyBytes,
    async answer(services, token, read) {
      const caller = await authenticate(services, token, endpoint);
      const call = Object.assign((await read()) as OpenCall<E>, caller);
      return answerOnce({ endpoint, call, callerId: caller.user.id, handler, onRepeat });
    },
  };
}

/**
 * Checks no session. For public endpoints, and for a hot read that saves a round trip by putting
 * `callerIdSql` in its own query.
 */
export function openRoute<E extends Endpoint>(
  endpoint: E,
  handler: (call: OpenCall<E>) => Promise<OutputOf<E> | JsonText>,
  { maxBodyBytes, onRepeat }: RouteOptions<OpenCall<E>, OutputOf<E> | JsonText> = {},
): Route {
  return {
    endpoint,
    maxBodyBytes,
    async answer(_services, _token, read) {
      const call = (await read()) as OpenCall<E>;
      return answerOnce({ endpoint, call, callerId: '', handler, onRepeat });
    },
  };
}

/** The answer of a call that has nothing to tell. */
export const done = (): Record<string, never> => ({});
