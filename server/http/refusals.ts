import { isRefusal, Refusal, wordRefusal } from '@giaplai/core/errors/refusal';
import type { Language } from '@giaplai/core/language';
import type { Context } from 'hono';
import { routePath } from 'hono/route';
import type { Logger } from 'pino';
import { apiHeaders } from './headers';

export function languageOf(context: Context): Language {
  return /^en\b/i.test(context.req.header('accept-language') ?? '') ? 'en' : 'vi';
}

/** A fault is logged, and the caller learns nothing of it. */
export function answerError(error: unknown, context: Context, log: Logger): Response {
  if (!isRefusal(error) && !context.req.raw.signal.aborted) {
    log.error({ err: error, route: routePath(context) }, 'request failed');
  }
  const { code, details, status } = isRefusal(error) ? error : new Refusal('server_error');
  if (details.retryAfter) context.header('Retry-After', String(details.retryAfter));
  if (status === 401) context.header('WWW-Authenticate', 'Bearer');
  return context.json(
    { code, message: wordRefusal(code, details, languageOf(context)), details },
    status,
    apiHeaders,
  );
}
