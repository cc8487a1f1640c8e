import type { Language } from '../language';

export type ErrorStatus = 400 | 401 | 403 | 404 | 409 | 410 | 413 | 422 | 429 | 500 | 502 | 503;

/** A message may name the refusal's details as {placeholders}. */
export type ErrorDefinitions = Record<string, { status: ErrorStatus } & Record<Language, string>>;
