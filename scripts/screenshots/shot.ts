import type { Page } from '@playwright/test';
import type { Sample } from '../../dev/sample/seed';
import type { DevServer } from '../../dev/start-server';
import type { areas } from '../../src/lang/areas';
import type { Translated } from '../../src/lang/words';

export interface Scene {
  page: Page;
  server: DevServer;
  sample: Sample;
  /** The app's texts in the language being shot. */
  words: Translated<typeof areas>;
  press(button: string): Promise<void>;
}

/** All shots share one sample, so `prepare` must not change a contract. */
export interface Shot {
  /** Nobody is signed in when left out. */
  as?: keyof Sample['people'];
  /** `{inForce}` stands for the id of that sample contract. */
  path: string;
  prepare?(scene: Scene): Promise<unknown>;
  /** `prepare` takes a permission or the network away, so the next shot needs a new page. */
  spoilsPage?: boolean;
}

export type Shots = Record<string, Shot>;
