const TIMEOUT_MS = 15_000;

/** The call was decided, moved or cancelled, or this person has joined from somewhere else. */
export class CallEnded extends Error {}

/**
 * @param {string} path
 * @param {string | Blob} [body]
 */
export async function ask(path, body) {
  const response = await fetch(`/api/v1/call/${path}`, {
    method: body ? 'PUT' : 'GET',
    headers: { Authorization: `Bearer ${location.hash.slice(1)}` },
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (response.status === 401 || response.status === 410) throw new CallEnded();
  if (!response.ok) throw new Error(`The server answered ${response.status}`);
  return response.json();
}
