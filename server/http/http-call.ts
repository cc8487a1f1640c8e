import { addAbortListener } from 'node:events';
import type { Language } from '@giaplai/core/language';
import type { Context } from 'hono';
import type { Services } from '../services';
import { clientAddress } from './client-address';
import { languageOf } from './refusals';
import type { OpenCall } from './route';

export interface CallOptions {
  proxyHops: number;
  stopping: AbortSignal;
}

interface Ending {
  signal: AbortSignal;
  release(): void;
}

/** Not `AbortSignal.any`, which on Node 20 leaves something on the server's signal for ever. */
function firstOf(...signals: AbortSignal[]): Ending {
  const first = new AbortController();
  const listeners = signals.map((signal) => addAbortListener(signal, () => first.abort()));
  return {
    signal: first.signal,
    release: () => listeners.forEach((listener) => listener[Symbol.dispose]()),
  };
}

/** A request, less its input. What few handlers ask for is worked out only when they do. */
export class HttpCall implements Omit<OpenCall, 'input' | 'bytes'> {
  readonly token: string;
  readonly idempotencyKey: string | undefined;
  private ending: Ending | undefined;

  constructor(
    readonly services: Services,
    private readonly context: Context,
    private readonly options: CallOptions,
  ) {
    this.token = /^Bearer +(\S+)$/i.exec(context.req.header('authorization') ?? '')?.[1] ?? '';
    this.idempotencyKey = context.req.header('idempotency-key');
  }

  get language(): Language {
    return languageOf(this.context);
  }

  get address(): string {
    return clientAddress(this.context, this.options.proxyHops);
  }

  get signal(): AbortSignal {
    return (this.ending ??= firstOf(this.context.req.raw.signal, this.options.stopping)).signal;
  }

  release(): void {
    this.ending?.release();
  }
}
