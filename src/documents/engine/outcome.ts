import { isRefusal, Refusal } from '@giaplai/core/errors/refusal';
import { failureOf, type Failure } from '@/lang/failure';

/** How a task ended, as data that can leave a web view or a worker. */
export type Outcome = { result?: unknown } | { refusal: Failure } | { fault: string };

export async function outcomeOf(
  task: (...args: never[]) => unknown,
  args: unknown[],
): Promise<Outcome> {
  try {
    return { result: await Reflect.apply(task, undefined, args) };
  } catch (error) {
    return isRefusal(error) ? { refusal: failureOf(error) } : { fault: String(error) };
  }
}

export function resultOf<Result>(outcome: Outcome): Result {
  if ('refusal' in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.details);
  if ('fault' in outcome) throw new Error(outcome.fault);
  return outcome.result as Result;
}
