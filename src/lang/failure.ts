import { isErrorCode, type ErrorCode } from '@giaplai/core/errors/catalogue';
import { refusalFromIssues, wordRefusal, type RefusalDetails } from '@giaplai/core/errors/refusal';
import type { Language } from '@giaplai/core/language';
import { ZodError } from 'zod';

/** A refusal as plain data, fit for the store. */
export interface Failure {
  code: ErrorCode;
  details: RefusalDetails;
}

/** Takes a thrown error, a query's error or a bare code. Anything unexpected is a fault. */
export function failureOf(error: unknown): Failure {
  if (isErrorCode(error)) return { code: error, details: {} };
  if (error instanceof ZodError) return failureOf(refusalFromIssues(error.issues));
  const { code, details = {} } = (error ?? {}) as Partial<Failure>;
  return isErrorCode(code) ? { code, details } : { code: 'server_error', details: {} };
}

export function wordError(error: unknown, language: Language): string {
  const { code, details } = failureOf(error);
  return String(details.serverMessage ?? wordRefusal(code, details, language));
}
