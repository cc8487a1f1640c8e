import type { z } from 'zod';
import type { Language } from '../language';
import { fillIn } from '../text/fill-in';
import { errorCatalogue, isErrorCode, type ErrorCode } from './catalogue';
import type { ErrorStatus } from './definition';

export type RefusalDetails = Record<string, string | number>;

export function wordRefusal(code: ErrorCode, details: RefusalDetails, language: Language): string {
  return fillIn(errorCatalogue[code][language], details);
}

/** An expected "no", with a stable code. Any other error is a fault. */
export class Refusal extends Error {
  readonly code: ErrorCode;
  readonly details: RefusalDetails;
  readonly status: ErrorStatus;

  constructor(code: ErrorCode, details: RefusalDetails = {}, message?: string) {
    super(message ?? wordRefusal(code, details, 'en'));
    this.name = 'Refusal';
    this.code = code;
    this.details = details;
    this.status = errorCatalogue[code].status;
  }
}

export function isRefusal(error: unknown, ...codes: ErrorCode[]): error is Refusal {
  return error instanceof Refusal && (codes.length === 0 || codes.includes(error.code));
}

/** The server or the session was at fault, so the same request is worth sending again. */
export function mayPassLater(error: unknown): boolean {
  return isRefusal(error) && (error.status >= 500 || error.status === 401 || error.status === 429);
}

export function refuseUnless(condition: unknown, code: ErrorCode): asserts condition {
  if (!condition) throw new Refusal(code);
}

export function refuseIf(obstacle: ErrorCode | null): void {
  if (obstacle) throw new Refusal(obstacle);
}

export function refusalFromIssues(issues: readonly z.core.$ZodIssue[]): Refusal {
  const issue = issues.find(({ message }) => isErrorCode(message)) ?? issues[0];
  const code = isErrorCode(issue?.message) ? issue.message : 'invalid_input';
  return new Refusal(code, { field: issue?.path.join('.') ?? '' });
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (!result.success) throw refusalFromIssues(result.error.issues);
  return result.data;
}
