import type { Changes, feedEndpoints } from '@giaplai/core/feed/endpoints';
import { SECOND } from '../clock';
import type { Call } from '../http/route';
import { bellOf } from './listener';
import { changesSince, presentCursor } from './read-changes';

/** Holds no database connection while it waits. */
export async function waitForChanges({
  services,
  user,
  signal,
  input: { cursor, waitSeconds, limit },
}: Call<typeof feedEndpoints.changes>): Promise<Changes> {
  if (cursor === undefined) return presentCursor(services.db, user.id);

  let isOver = waitSeconds === 0 || signal.aborted;
  let wake = (): void => {};
  const ring = (): void => wake();
  const end = (): void => {
    isOver = true;
    wake();
  };
  const timer = setTimeout(end, waitSeconds * SECOND);
  signal.addEventListener('abort', end);
  bellOf(services).on(user.id, ring);
  try {
    for (;;) {
      // Set before reading, so that a change committed during the read still wakes it.
      const woken = new Promise<void>((resolve) => (wake = resolve));
      const changes = await changesSince(services.db, user.id, Number(cursor), limit);
      if (changes.cursor !== cursor || isOver) return changes;
      await woken;
      if (isOver) return changes;
    }
  } finally {
    clearTimeout(timer);
    signal.removeEventListener('abort', end);
    bellOf(services).off(user.id, ring);
  }
}
