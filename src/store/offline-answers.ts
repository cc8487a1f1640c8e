import { isPlain } from '@reduxjs/toolkit';
import type { InfiniteData } from '@reduxjs/toolkit/query';

/** In characters of JSON. It bounds the time to start as well as the space used. */
export const OFFLINE_BUDGET = 4_000_000;

/** Of a list, however far it was scrolled. */
export const OFFLINE_PAGES = 25;

export interface Answer {
  endpointName?: string;
  status: string;
  data?: unknown;
  error?: { code?: string };
  fulfilledTimeStamp?: number;
}
export type Answers = Record<string, Answer>;

const sizes = new WeakMap<Answer, number>();

function withFirstPages(answer: Answer): Answer {
  const { pages, pageParams } = (answer.data ?? {}) as Partial<InfiniteData<unknown, unknown>>;
  if (!pages || !pageParams) return answer;
  return {
    ...answer,
    data: { pages: pages.slice(0, OFFLINE_PAGES), pageParams: pageParams.slice(0, OFFLINE_PAGES) },
  };
}

/** Without its list, nothing leads to a contract that is kept. */
const rankOf = ({ endpointName }: Answer): number =>
  endpointName === 'contractTab' || endpointName === 'contractOverview' ? 0 : 1;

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

/** The lists, then the newest answers that fit. One whose refresh has failed keeps its last data. */
export function answersToKeep(answers: Answers): Answers {
  const inOrder = Object.entries(answers)
    .filter(([, answer]) => isStillOurs(answer))
    .sort(
      ([, a], [, b]) =>
        rankOf(a) - rankOf(b) || (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0),
    );
  const kept: Answers = {};
  let room = OFFLINE_BUDGET;
  for (const [key, answer] of inOrder) {
    const size = sizes.get(answer) ?? measure(withFirstPages(answer));
    sizes.set(answer, size);
    if (size > room) continue;
    room -= size;
    kept[key] = { ...withFirstPages(answer), status: 'fulfilled', error: undefined };
  }
  return kept;
}
