import type { z } from 'zod';
import type { Role } from '../accounts/user';

/**
 * One API call, described once: the server validates and documents it from this, and the client
 * is typed by it. Input fields named in the path go there; the rest travel as the JSON body, or
 * as the query of a GET, a DELETE or an upload.
 */
export interface Endpoint<
  Input extends z.ZodObject = z.ZodObject,
  Output extends z.ZodType = z.ZodType,
> {
  /** Unique; the OpenAPI operation id. */
  name: string;
  method: 'get' | 'post' | 'put' | 'delete';
  /** Below the API's prefix, with {fields} of the input. */
  path: string;
  summary: string;
  /** `locked` also admits a session that has not yet proved the account key. */
  access: 'public' | 'locked' | readonly Role[];
  /** It needs no session, but a call's ticket as its bearer token. */
  byTicket?: true;
  input: Input;
  output: Output;
  /** Which way raw bytes travel in place of JSON. */
  binary?: 'request' | 'response';
}

export type InputOf<E extends Endpoint> = z.input<E['input']>;
export type ParsedInputOf<E extends Endpoint> = z.output<E['input']>;
export type OutputOf<E extends Endpoint> = z.output<E['output']>;

export const apiPrefix = '/api/v1';

export function defineEndpoint<Input extends z.ZodObject, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return endpoint;
}
