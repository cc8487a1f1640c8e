import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { exitOnError, SetupError } from '@giaplai/server/setup-error';
import { chromium } from '@playwright/test';
import { startLocalChain } from '../../dev/chain/local-chain';
import { chromiumOptions, textAt } from '../../test/support/chromium';
import { startTestServer } from '../../test/support/server';
import { webAppUnderTest } from '../../test/support/web-app';
import { allShots } from './areas';
import { capture, type Picture } from './capture';
import { galleryPage } from './gallery';
import { writeReadmePictures } from './readme-pictures';
import { Studio } from './studio';

function oneOrAll<const Choice extends string>(choices: Choice[], chosen?: string): Choice[] {
  const kept = choices.filter((choice) => !chosen || choice === chosen);
  if (kept.length === 0) throw new SetupError(`"${chosen}" is not one of: ${choices.join(', ')}.`);
  return kept;
}

async function inStudio(
  largeText: boolean,
  work: (studio: Studio) => Promise<void>,
): Promise<void> {
  const browser = await chromium.launch(chromiumOptions(textAt(largeText ? 200 : 100)));
  const node = await startLocalChain({ blockMs: 500 });
  const server = await startTestServer({
    webApp: webAppUnderTest(),
    services: { chain: node.chain },
  });
  try {
    await work(await Studio.open(browser, server, 2));
  } finally {
    await browser.close();
    await server.stop();
    await node.stop();
  }
}

async function main(): Promise<void> {
  const { values: flags, positionals: wanted } = parseArgs({
    allowPositionals: true,
    options: {
      language: { type: 'string' },
      theme: { type: 'string' },
      size: { type: 'string' },
      axe: { type: 'boolean', default: false },
      'large-text': { type: 'boolean', default: false },
      readme: { type: 'boolean', default: false },
      out: { type: 'string', default: 'screenshots' },
    },
  });
  if (flags.readme) return inStudio(false, writeReadmePictures);
  const languages = oneOrAll(['vi', 'en'], flags.language);
  const themes = oneOrAll(['light', 'dark'], flags.theme);
  const sizes = oneOrAll(['phone', 'desk'], flags.size);
  const shots = allShots.filter(
    ({ name }) => wanted.length === 0 || wanted.some((part) => name.includes(part)),
  );
  if (shots.length === 0) throw new SetupError(`No shot is named like "${wanted.join('" or "')}".`);

  const pictures: Picture[] = [];
  const problems = new Set<string>();
  await inStudio(flags['large-text'], async (studio) => {
    for (const language of languages) {
      await studio.speak(language);
      const options = { ...flags, language, themes, sizes };
      for (const { name, shot } of shots) {
        console.log(name, language);
        try {
          pictures.push(...(await studio.show(shot, (page) => capture(page, name, options))));
        } catch (error) {
          problems.add(`${name}: ${String(error)}`);
        }
      }
    }
  });

  const gallery = join(flags.out, 'index.html');
  await mkdir(flags.out, { recursive: true });
  await writeFile(gallery, galleryPage(pictures));
  console.log(`${pictures.length} pictures: ${gallery}`);
  for (const { name, faults } of pictures)
    faults.forEach((fault) => problems.add(`${name}: ${fault}`));
  if (problems.size > 0) throw new SetupError([...problems].join('\n'));
}

main().catch(exitOnError);
