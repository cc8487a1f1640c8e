import { apiPrefix, type Endpoint } from '@giaplai/core/api/endpoint';
import {
  hasJsonBody,
  pathFieldPattern,
  pathFieldsOf,
  refusalBodySchema,
} from '@giaplai/core/api/transport';
import { randomId } from '@giaplai/core/crypto/ids';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import { isErrorCode, type ErrorCode } from '@giaplai/core/errors/catalogue';
import { isRefusal, Refusal, wordRefusal } from '@giaplai/core/errors/refusal';
import type { Language } from '@giaplai/core/language';
import { limits } from '@giaplai/core/limits';
import axios, { type AxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Api } from './api';

interface HttpApiOptions {
  /** The server's address, such as https://example.vn. */
  baseUrl: string;
  crypto: Pick<Primitives, 'randomBytes'>;
  /** Asked at each call. Refusals are worded in it. */
  language?: () => Language;
  token?: string;
  transport?: Pick<AxiosRequestConfig, 'proxy' | 'httpsAgent' | 'timeout'>;
}

function requestFor(
  endpoint: Endpoint,
  input: Record<string, unknown>,
  bytes?: Uint8Array,
): AxiosRequestConfig {
  const inPath = pathFieldsOf(endpoint);
  const rest = Object.fromEntries(Object.entries(input).filter(([name]) => !inPath.includes(name)));
  return {
    method: endpoint.method,
    url: endpoint.path.replace(pathFieldPattern, (_, name) =>
      encodeURIComponent(String(input[name])),
    ),
    responseType: endpoint.binary === 'response' ? 'arraybuffer' : 'text',
    ...(hasJsonBody(endpoint) ? { data: rest } : { params: rest }),
    // A copy, because axios would send the whole buffer of which these bytes may be a slice.
    ...(bytes && {
      data: new Uint8Array(bytes).buffer,
      headers: { 'Content-Type': 'application/octet-stream' },
    }),
  };
}

function jsonOf({ data }: AxiosResponse): unknown {
  return JSON.parse(typeof data === 'string' ? data : new TextDecoder().decode(data));
}

/** Throws something other than a refusal when it was a proxy or a Wi-Fi portal that answered. */
function outputOf(response: AxiosResponse): unknown {
  const { status, headers, data } = response;
  if (status === 200) {
    return headers['content-type'] === 'application/octet-stream'
      ? new Uint8Array(data)
      : jsonOf(response);
  }
  const { code, details, message } = refusalBodySchema.parse(jsonOf(response));
  if (isErrorCode(code)) throw new Refusal(code, details, message);
  // A newer server may know codes that this app does not.
  throw new Refusal('forbidden', { serverMessage: message }, message);
}

export function createHttpApi(options: HttpApiOptions): Api {
  const { baseUrl, crypto, token, transport, language = (): Language => 'en' } = options;
  const http = axios.create({
    baseURL: baseUrl.replace(/\/+$/, '') + apiPrefix,
    timeout: limits.requestTimeoutMs,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    ...transport,
  });
  /** The last write, if its answer never came. Trying it again must not carry it out twice. */
  let unanswered: { call: string; key: string } | null = null;

  return {
    withToken: (next) => createHttpApi({ ...options, token: next }),

    async call(endpoint, input, { bytes, idempotencyKey, signal } = {}) {
      const describe = (): string => JSON.stringify([endpoint.name, input]);
      let key: string | undefined;
      if (endpoint.method !== 'get') {
        key =
          idempotencyKey ??
          (unanswered && unanswered.call === describe() ? unanswered.key : randomId(crypto));
        unanswered = null;
      }
      const request = requestFor(endpoint, input, bytes);
      const headers = { ...request.headers, 'Accept-Language': language(), 'Idempotency-Key': key };
      try {
        return outputOf(await http.request({ ...request, headers, signal })) as never;
      } catch (error) {
        if (isRefusal(error)) throw error;
        if (key && !bytes) unanswered = { call: describe(), key };
        const code: ErrorCode =
          (error as AxiosError).code === 'ETIMEDOUT' ? 'timed_out' : 'unreachable';
        throw new Refusal(code, {}, wordRefusal(code, {}, language()));
      }
    },
  };
}
