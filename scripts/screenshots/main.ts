import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { accountEndpoints } from '@giaplai/core/accounts/endpoints';
import { exitOnError, SetupError } from '@giaplai/server/setup-error';
import { chromium } from '@playwright/test';
import { startLocalChain } from '../../dev/chain/local-chain';
import { seed } from '../../dev/sample/seed';
import { chromiumOptions } from '../../test/support/chromium';
import { startTestServer } from '../../test/support/server';
import { webAppUnderTest } from '../../test/support/web-app';
import { shotsByArea } from './areas';
import { capture, type Picture } from './capture';
import { galleryPage } from './gallery';

function oneOrAll<const Choice extends string>(choices: Choice[], chosen?: string): Choice[] {
  const kept = choices.filter((choice) => !chosen || choice === chosen);
  if (kept.length === 0) throw new SetupError(`"${chosen}" is not one of: ${choices.join(', ')}.`);
  return kept;
}

async function main(): Promise<void> {
  const { values: flags, positionals: wanted } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      theme: { type: 'string' },
      size: { type: 'string' },
      axe: { type: 'boolean', default: false },
      out: { type: 'string', default: 'screenshots' },
    },
  });
  const languages = oneOrAll(['vi', 'en'], flags.language);
  const theme = oneOrAll(['light', 'dark'], flags.theme);
  const size = oneOrAll(['phone', 'desk'], flags.size);
  const shots = Object.entries(shotsByArea)
    .flatMap(([area, list]) =>
      Object.entries(list).map(([name, shot]) => ({ name: `${area}/${name}`, shot })),
    )
    .filter(({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part)));
  if (shots.length === 0) throw new SetupError(`No shot is named like "${wanted.join('" or "')}".`);

  const browser = await chromium.launch(chromiumOptions());
  const node = await startLocalChain({ blockMs: 200 });
  const server = await startTestServer({
    webApp: webAppUnderTest(),
    services: { chain: node.chain },
  });
  const pictures: Picture[] = [];
  const problems = new Set<string>();
  try {
    const sample = await seed(server);
    await server.runDueJobs();
    const studio = { ...flags, theme, size, browser, server, sample };
    for (const language of languages) {
      for (const { api } of Object.values(sample.people))
        await api.call(accountEndpoints.updateProfile, { language });
      for (const { name, shot } of shots) {
        console.log(name, language);
        try {
          pictures.push(...(await capture(studio, name, shot, language)));
        } catch (error) {
          problems.add(`${name}: ${String(error)}`);
        }
      }
    }
  } finally {
    await browser.close();
    await server.stop();
    await node.stop();
  }

  const gallery = join(flags.out, 'index.html');
  await mkdir(flags.out, { recursive: true });
  await writeFile(gallery, galleryPage(pictures));
  console.log(`${pictures.length} pictures: ${gallery}`);
  for (const { name, faults } of pictures)
    faults.forEach((fault) => problems.add(`${name}: ${fault}`));
  if (problems.size > 0) throw new SetupError([...problems].join('\n'));
}

main().catch(exitOnError);
