import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import type { OpenCall, Route } from '../http/route';

const BODIES_AT_ONCE = 12;
const SLOW_LINK_MS = 100;

/**
 * Takes in only a few bodies at a time and leaves the rest waiting in the network, so that a burst
 * of uploads costs little memory. A body that is slow to arrive gives up its turn and carries on.
 */
export function paced(route: Route): Route {
  const inTurn = pLimit(BODIES_AT_ONCE);
  return {
    ...route,
    answer(services, token, read) {
      async function holdTurn(handOver: (reading: Promise<OpenCall>) => void): Promise<void> {
        const reading = read();
        handOver(reading);
        const hasArrived = await Promise.race([Promise.allSettled([reading]), sleep(SLOW_LINK_MS)]);
        if (hasArrived) await Promise.allSettled([answer]);
      }
      const answer = route.answer(
        services,
        token,
        () => new Promise((resolve) => inTurn(holdTurn, resolve)),
      );
      return answer;
    },
  };
}
