import { isRefusal, refuseUnless } from '@giaplai/core/errors/refusal';
import pMap from 'p-map';
import type { TransferOptions } from './stored-file';

/** A round is two timeouts long, so this is a minute in which no part got through. */
const IDLE_ROUNDS = 2;

/** Fails as a request that was stopped does. */
export function demandNotStopped({ signal }: TransferOptions = {}): void {
  refuseUnless(!signal?.aborted, 'unreachable');
}

/** Three parts at a time; then one, because on a slow link three may each miss the timeout. */
async function round<Part>(
  remaining: () => Part[],
  move: (part: Part) => Promise<void>,
): Promise<void> {
  try {
    await pMap(remaining(), move, { concurrency: 3 });
  } catch (error) {
    if (!isRefusal(error, 'timed_out', 'unreachable')) throw error;
    await pMap(remaining(), move, { concurrency: 1 });
  }
}

export async function transferParts<Part>(
  remaining: () => Part[],
  move: (part: Part) => Promise<void>,
  options: TransferOptions,
): Promise<void> {
  let idleRounds = 0;
  while (remaining().length > 0) {
    demandNotStopped(options);
    const before = remaining().length;
    try {
      await round(remaining, move);
    } catch (error) {
      if (!options.waitOut || !isRefusal(error, 'timed_out', 'unreachable')) throw error;
      demandNotStopped(options);
      const isCut = error.code === 'unreachable';
      idleRounds = isCut || remaining().length < before ? 0 : idleRounds + 1;
      if (isCut) await options.waitOut('cut');
      else if (idleRounds >= IDLE_ROUNDS) await options.waitOut('stall');
    }
  }
}
