import { z } from 'zod';
import { ProviderError } from '../provider';
import { readLimited } from '../read-limited';

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export interface Call {
  url: string;
  headers?: Record<string, string>;
  /** Posted as JSON or as a form. A call without one is a GET. */
  body?: object | URLSearchParams;
  /** The provider may hold its answer until the signer has confirmed. */
  waitsForSigner?: boolean;
  signal: AbortSignal;
}

export interface Reply {
  status: number;
  /** Undefined when it is not JSON. */
  body: unknown;
}

export type Wire = (call: Call) => Promise<Reply>;

export const maxReplyBytes = 1024 * 1024;

async function jsonOf(response: Response): Promise<unknown> {
  const bytes = await readLimited(response, maxReplyBytes);
  if (!bytes) throw new RangeError('The reply is too large');
  try {
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    return undefined;
  }
}

export function createWire(
  { timeoutSeconds, confirmSeconds }: { timeoutSeconds: number; confirmSeconds: number },
  send: Fetch,
): Wire {
  return async ({ url, headers, body, waitsForSigner, signal }) => {
    const isJson = body !== undefined && !(body instanceof URLSearchParams);
    // Not AbortSignal.timeout: inside AbortSignal.any, Node 20 may collect it before it fires.
    const deadline = new AbortController();
    const seconds = timeoutSeconds + (waitsForSigner ? confirmSeconds : 0);
    const timer = setTimeout(() => deadline.abort(), seconds * 1000);
    try {
      const response = await send(url, {
        method: body ? 'POST' : 'GET',
        headers: {
          Accept: 'application/json',
          ...(isJson && { 'Content-Type': 'application/json' }),
          ...headers,
        },
        body: isJson ? JSON.stringify(body) : body,
        // Following one would hand the passwords in the body to another address.
        redirect: 'error',
        signal: AbortSignal.any([signal, deadline.signal]),
      });
      return { status: response.status, body: await jsonOf(response) };
    } catch {
      // The cause is dropped, as it may quote the request.
      throw new ProviderError('unreachable');
    } finally {
      clearTimeout(timer);
    }
  };
}

export function read<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const result = schema.safeParse(body);
  if (!result.success) throw new ProviderError('unreachable');
  return result.data;
}

/** A provider that is overloaded or broken has not said no, so the call may be made again. */
export function failure(
  status: number,
  message: string | null,
  kind: 'login_refused' | 'rejected' = 'rejected',
): ProviderError {
  const isPassing = status === 408 || status === 429 || (status >= 500 && status < 600);
  return new ProviderError(isPassing ? 'unreachable' : kind, message);
}
