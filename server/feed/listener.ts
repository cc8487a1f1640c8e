import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Pool } from 'pg';
import { SECOND } from '../clock';
import type { Services } from '../services';
import { feedChannel } from './publish';

const bells = new WeakMap<Pool, EventEmitter>();

/** Emits a user's id whenever their feed may have moved. */
export function bellOf({ pool }: Services): EventEmitter {
  const bell = bells.get(pool) ?? new EventEmitter().setMaxListeners(0);
  bells.set(pool, bell);
  return bell;
}

async function listenUntilLost(services: Services, signal: AbortSignal): Promise<void> {
  const bell = bellOf(services);
  const client = await services.pool.connect();
  try {
    client.on('notification', ({ payload = '' }) => bell.emit(payload));
    await client.query(`listen ${feedChannel}`);
    // What was published while nobody listened rang no bell.
    for (const userId of bell.eventNames()) bell.emit(userId);
    await once(client, 'end', { signal });
  } finally {
    client.release(true);
  }
}

export async function startListening(services: Services): Promise<() => Promise<void>> {
  const stopping = new AbortController();
  const { signal } = stopping;
  const keepListening = async (): Promise<void> => {
    while (!signal.aborted) {
      await listenUntilLost(services, signal).catch(async (err: unknown) => {
        if (signal.aborted) return;
        services.log.warn({ err }, 'change feed lost its connection');
        await sleep(SECOND);
      });
    }
  };
  const listening = keepListening();
  return async () => {
    stopping.abort();
    await listening;
  };
}
