import type { Endpoint, InputOf, OutputOf } from '@giaplai/core/api/endpoint';

export interface CallOptions {
  /** The body of an endpoint that takes raw bytes. */
  bytes?: Uint8Array;
  /** A repeat with the same key gets the first answer. Made afresh when left out. */
  idempotencyKey?: string;
  signal?: AbortSignal;
}

/** The server as a device sees it. A call that fails rejects with a `Refusal`. */
export interface Api {
  call<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    options?: CallOptions,
  ): Promise<OutputOf<E>>;
  /** The same server, called with a session token or an API key. */
  withToken(token: string): Api;
}
