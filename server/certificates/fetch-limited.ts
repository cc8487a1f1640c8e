import type { PkiRequest } from './pki';
import { readLimited } from './read-limited';

const MAX_REDIRECTS = 2;

async function respond(url: URL, init: RequestInit, redirectsLeft: number): Promise<Response> {
  const response = await fetch(url, { ...init, redirect: 'manual' });
  if (response.ok) return response;
  await response.body?.cancel();
  const location = response.headers.get('location');
  const next = location ? new URL(location, url) : null;
  // Most CAs serve plain HTTP, where anyone on the way could send us to another host.
  if (next?.hostname !== url.hostname || redirectsLeft === 0)
    throw new Error(`${url.host} answered with status ${response.status}`);
  return respond(next, init, redirectsLeft - 1);
}

export async function fetchLimited(request: PkiRequest): Promise<Uint8Array> {
  const { post, maxBytes, timeoutMs } = request;
  const { username, password, origin, pathname, search } = new URL(request.url);
  const headers = new Headers(post && { 'Content-Type': post.type });
  if (username) {
    const login = Buffer.from(decodeURIComponent(`${username}:${password}`));
    headers.set('Authorization', `Basic ${login.toString('base64')}`);
  }
  const init = {
    method: post ? 'POST' : 'GET',
    body: post?.body as BodyInit | undefined,
    headers,
    signal: AbortSignal.timeout(timeoutMs),
  };
  const response = await respond(new URL(origin + pathname + search), init, MAX_REDIRECTS);
  const bytes = await readLimited(response, maxBytes);
  if (!bytes) throw new Error(`${origin} sent more than ${maxBytes} bytes`);
  return bytes;
}
