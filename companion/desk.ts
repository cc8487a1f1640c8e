import { randomUUID } from 'node:crypto';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { isRefusal, parseOrRefuse, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { languageSchema } from '@giaplai/core/language';
import { callServer } from './call-server';
import { discoverDrivers } from './drivers/discover';
import { listCertificates } from './drivers/driver';
import {
  changePreferences,
  driverPathSchema,
  readPreferences,
  serverAddressSchema,
} from './preferences';
import { Signing } from './signing';

export interface DeskOptions {
  preferencesFile: string;
  driverFolders: string[];
}

export const actionNames = [
  'server',
  'driver',
  'language',
  'open',
  'scan',
  'choose',
  'sign',
  'decline',
  'finish',
] as const;
export type Action = (typeof actionNames)[number];

/** Why the last action did not work. */
export interface Setback {
  action: Action;
  refusal: Refusal;
  /** To put back in its field. Never a PIN. */
  typed: string;
}

/** All that the person at this computer can do. Each action is a form with at most one value. */
export class Desk {
  signing?: Signing;
  setback?: Setback;
  /** In every form, and good once, so that a double click or a resent form never tries a PIN again. */
  turn = randomUUID();
  #latest = Promise.resolve();

  constructor(readonly options: DeskOptions) {}

  /** A form from an earlier turn does nothing, and waits for what is under way. */
  act(action: Action, turn: string, value: string): Promise<void> {
    if (turn === this.turn) {
      this.turn = randomUUID();
      this.#latest = this.#attempt(action, value);
    }
    return this.#latest;
  }

  idle(): Promise<void> {
    return this.#latest;
  }

  async #attempt(action: Action, value: string): Promise<void> {
    this.setback = undefined;
    try {
      await this.#actions[action](value);
    } catch (error) {
      if (!isRefusal(error)) console.error(error);
      const refusal = isRefusal(error) ? error : new Refusal('server_error');
      this.setback = { action, refusal, typed: action === 'sign' ? '' : value };
      if (!isRefusal(error, 'unreachable', 'timed_out'))
        await this.signing?.refresh().catch(() => undefined);
    }
  }

  readonly #actions: Record<Action, (value: string) => unknown> = {
    server: async (typed) => {
      const server = parseOrRefuse(serverAddressSchema, typed);
      // Any public call would do: it shows a mistyped address now, and not when a code is running out.
      await callServer(server, certificateEndpoints.trustedRoots, {});
      await changePreferences(this.options.preferencesFile, { server });
      if (this.signing?.server !== server) this.signing = undefined;
    },
    driver: async (typed) => {
      const driver = parseOrRefuse(driverPathSchema, typed);
      if (driver) await listCertificates(driver);
      await changePreferences(this.options.preferencesFile, { driver });
      await this.#scan();
    },
    language: (chosen) =>
      changePreferences(this.options.preferencesFile, {
        language: parseOrRefuse(languageSchema, chosen),
      }),
    open: async (code) => {
      const { server } = await readPreferences(this.options.preferencesFile);
      refuseUnless(server, 'server_address_invalid');
      this.signing = await Signing.open(server, code);
      await this.#scan();
    },
    scan: () => this.#scan(),
    choose: (sha256) => this.signing?.choose(sha256),
    sign: (pin) => this.signing?.sign(pin),
    decline: () =>
      this.signing?.decline().catch(() => {
        // The phone cannot be told, but the request runs out by itself.
        this.signing = undefined;
      }),
    finish: () => (this.signing = undefined),
  };

  async #scan(): Promise<void> {
    const { signing } = this;
    if (signing?.stage !== 'awaiting_certificate') return;
    const { driver } = await readPreferences(this.options.preferencesFile);
    const installed = await discoverDrivers(this.options.driverFolders);
    await signing.scan([...new Set(driver ? [driver, ...installed] : installed)]);
  }
}
