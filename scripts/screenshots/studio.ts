import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import type { Language } from '@giaplai/core/language';
import type { Browser, Page, ViewportSize } from '@playwright/test';
import { seed, type Sample } from '../../dev/sample/seed';
import { areas } from '../../src/lang/areas';
import { wordsIn } from '../../src/lang/words';
import { openProfile } from '../../test/support/profile';
import type { TestServer } from '../../test/support/server';
import { settle } from './settle';
import type { Shot } from './shot';

export const sizes = { phone: { width: 360, height: 780 }, desk: { width: 1280, height: 800 } };

/** Brings up shots of the sample. Each person keeps one page, which is far cheaper than a new one. */
export class Studio {
  private readonly pages = new Map<Shot['as'], Page>();
  private language: Language = 'vi';

  constructor(
    readonly browser: Browser,
    readonly server: TestServer,
    readonly sample: Sample,
    private readonly deviceScaleFactor = 1,
  ) {}

  static async open(browser: Browser, server: TestServer, scale?: number): Promise<Studio> {
    const sample = await seed(server);
    await server.runDueJobs();
    return new Studio(browser, server, sample, scale);
  }

  async speak(language: Language): Promise<void> {
    await this.closePages();
    this.language = language;
    for (const { api } of Object.values(this.sample.people))
      await api.call(accountEndpoints.updateProfile, { language });
  }

  /** Shows the shot for as long as `look` takes. Most are written to be prepared on a phone. */
  async show<Result>(
    shot: Shot,
    look: (page: Page) => Promise<Result>,
    viewport = sizes.phone,
  ): Promise<Result> {
    const { server, sample, language } = this;
    const page = await this.visit(shot, viewport);
    const press = (name: string): Promise<void> =>
      page.getByRole('button', { name, exact: true }).click();
    try {
      if (shot.prepare) {
        await settle(page);
        await shot.prepare({ page, server, sample, words: wordsIn(areas, language), press });
        await page.mouse.move(0, 0);
      }
      return await look(page);
    } finally {
      if (shot.spoilsPage) {
        this.pages.delete(shot.as);
        await page.context().close();
      }
    }
  }

  async closePages(): Promise<void> {
    for (const page of this.pages.values()) await page.context().close();
    this.pages.clear();
  }

  private async visit({ as, path: pattern }: Shot, viewport: ViewportSize): Promise<Page> {
    const { browser, server, sample, language, deviceScaleFactor } = this;
    const path = pattern.replace(
      /{(\w+)}/g,
      (_, deal: keyof Sample['contracts']) => sample.contracts[deal].contract.id,
    );
    const kept = this.pages.get(as);
    if (kept) {
      await kept.unrouteAll({ behavior: 'ignoreErrors' });
      await kept.setViewportSize(viewport);
      await kept.goto(path);
      return kept;
    }
    const page = await openProfile(browser, server, as && sample.people[as], {
      path,
      language,
      deviceScaleFactor,
      viewport,
      reducedMotion: 'reduce',
    });
    page.setDefaultTimeout(60_000);
    this.pages.set(as, page);
    return page;
  }
}
