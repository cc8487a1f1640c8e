import { isRefusal } from '@giaplai/core/errors/refusal';
import pMap from 'p-map';

/** Three parts at a time; then one, because on a slow link three may each miss the timeout. */
export async function transferParts<Part>(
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
