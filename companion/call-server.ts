import { apiPrefix, type Endpoint, type InputOf, type OutputOf } from '@giaplai/core/api/endpoint';
import { hasJsonBody, refusalBodySchema } from '@giaplai/core/api/transport';
import { isErrorCode } from '@giaplai/core/errors/catalogue';
import { isRefusal, Refusal } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';

/** The companion's only way out of the computer. */
export async function callServer<E extends Endpoint>(
  server: string,
  endpoint: E,
  input: InputOf<E>,
): Promise<OutputOf<E>> {
  try {
    const response = await fetch(server + apiPrefix + endpoint.path, {
      method: endpoint.method,
      ...(hasJsonBody(endpoint) && {
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(input),
      }),
      redirect: 'error',
      signal: AbortSignal.timeout(limits.requestTimeoutMs),
    });
    const body: unknown = await response.json();
    if (response.ok) return endpoint.output.parse(body) as OutputOf<E>;
    const { code, details } = refusalBodySchema.parse(body);
    throw new Refusal(isErrorCode(code) ? code : 'server_error', details);
  } catch (error) {
    if (isRefusal(error)) throw error;
    throw new Refusal((error as Error).name === 'TimeoutError' ? 'timed_out' : 'unreachable');
  }
}
