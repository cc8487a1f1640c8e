import type { Services } from '../services';

/**
 * Work that outlasts its request, but cannot be a job because a job's input is stored: some
 * providers take the signer's PIN in a call that stays open until the signer has confirmed.
 */
const running = new Set<{ services: Services; controller: AbortController; done: Promise<void> }>();

export function startErrand(
  services: Services,
  timeoutMs: number,
  work: (signal: AbortSignal) => Promise<void>,
): Promise<void> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  const done = work(controller.signal)
    .catch((err: unknown) => services.log.error({ err }, 'remote signing failed'))
    .finally(() => {
      clearTimeout(timer);
      running.delete(errand);
    });
  const errand = { services, controller, done };
  running.add(errand);
  return done;
}

export async function stopErrands(services: Services): Promise<void> {
  const own = [...running].filter((errand) => errand.services === services);
  for (const { controller } of own) controller.abort();
  await Promise.all(own.map(({ done }) => done));
}
