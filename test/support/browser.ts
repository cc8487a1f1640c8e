import type { Session } from '@giaplai/client/accounts/session';
import type { Services } from '@giaplai/server/services';
import { test as base, expect, type Page } from '@playwright/test';
import { startLocalChain } from '../../dev/chain/local-chain';
import { openProfile, type ProfileOptions } from './profile';
import { startTestServer, type TestServer } from './server';
import { webAppUnderTest } from './web-app';

interface Fixtures {
  /** Runs a local EVM node. Without one, anchors stay pending. */
  withChain: boolean;
  /** Handed in over the usual stand-ins. */
  services: Partial<Services>;
  /** The test's own, so that it may move the clock or break the mail. */
  server: TestServer;
  open(person?: Session | null, options?: ProfileOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  withChain: [false, { option: true }],
  services: [{}, { option: true }],

  async server({ withChain, services }, use) {
    const node = withChain ? await startLocalChain({ blockMs: 500 }) : null;
    const server = await startTestServer({
      realScrypt: true,
      webApp: webAppUnderTest(),
      services: { ...(node && { chain: node.chain }), ...services },
    });
    await use(server);
    await server.stop();
    await node?.stop();
  },

  async open({ browser, server }, use) {
    const pages: Page[] = [];
    await use(async (person, options) => {
      pages.push(await openProfile(browser, server, person, options));
      return pages.at(-1)!;
    });
    const crashes = await Promise.all(
      pages.map((page) => (page.isClosed() ? [] : page.pageErrors())),
    );
    await Promise.all(pages.map((page) => page.context().close()));
    expect(crashes.flat(), 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
