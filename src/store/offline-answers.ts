import { isPlain } from '@reduxjs/toolkit';

/** In characters of JSON. It bounds the time to start as well as the space used. */
export const OFFLINE_BUDGET = 4_000_000;

export interface Answer {
  status: string;
  data?: unknown;
  error?: { code?: string };
  fulfilledTimeStamp?: number;
}
export type Answers = Record<string, Answer>;

const sizes = new WeakMap<Answer, number>();

/** Infinite for what JSON would not give back as it was, such as bytes or a Map. */
function measure(answer: Answer): number {
  try {
    return JSON.stringify(answer, function (this: Record<string, unknown>, key, value: unknown) {
      if (!isPlain(this[key])) throw new TypeError('Not plain data');
      return value;
    }).length;
  } catch {
    return Infinity;
  }
}

function isStillOurs({ data, error }: Answer): boolean {
  return data !== undefined && error?.code !== 'not_found' && error?.code !== 'forbidden';
}

/** The newest answers that fit. One whose refresh is under way or has failed keeps its last data. */
export function answersToKeep(answers: Answers): Answers {
  const newestFirst = Object.entries(answers)
    .filter(([, answer]) => isStillOurs(answer))
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0));
  const kept: Answers = {};
  let room = OFFLINE_BUDGET;
  for (const [key, answer] of newestFirst) {
    const size = sizes.get(answer) ?? measure(answer);
    sizes.set(answer, size);
    if (size > room) continue;
    room -= size;
    kept[key] = { ...answer, status: 'fulfilled', error: undefined };
  }
  return kept;
}
