import { setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { PART_BYTES } from '../http/read-input';
import type { OpenCall, Route } from '../http/route';

const BODIES_AT_ONCE = 12;
const SLOW_LINK_MS = 100;

/**
 * Takes in only a few bodies at a time and leaves the rest waiting in the network, so that a burst
 * of uploads costs little memory. A body that is slow to arrive gives up its turn and carries on.
 *
 * The handler must not keep its bytes, since their space goes to a later body. A request that has
 * waited is old to the collector, which would leave a body of its own lying long after the answer.
 */
export function paced(route: Route): Route {
  const inTurn = pLimit(BODIES_AT_ONCE);
  const spare: Uint8Array[] = [];
  return {
    ...route,
    answer(services, token, read) {
      async function holdTurn(handOver: (reading: Promise<OpenCall>) => void): Promise<void> {
        const space = spare.pop() ?? new Uint8Array(route.maxBodyBytes ?? PART_BYTES);
        const reading = read(space);
        handOver(reading);
        const answered = Promise.allSettled([answer]).then(() => {
          if (spare.length < BODIES_AT_ONCE) spare.push(space);
        });
        const hasArrived = await Promise.race([Promise.allSettled([reading]), sleep(SLOW_LINK_MS)]);
        if (hasArrived) await answered;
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
