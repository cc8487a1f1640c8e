import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Language } from '@giaplai/core/language';
import sharp from 'sharp';
import { allShots } from './areas';
import { restyle, type Size, type Theme } from './capture';
import { sizes, type Studio } from './studio';

type View = [shot: string, Language, Theme];

const folder = join(import.meta.dirname, '../../docs/images');

const phones: View[] = [
  ['contracts/list-beside', 'vi', 'light'],
  ['contracts/detail-signing', 'en', 'dark'],
  ['drafting/compare', 'vi', 'light'],
  ['contracts/sign', 'vi', 'dark'],
  ['proof/verified', 'en', 'light'],
];
const desk: View[] = [['drafting/negotiation', 'en', 'light']];

const frames = {
  phone: 'width: 300px; border: 6px solid #111827; border-radius: 30px',
  desk: 'width: 1280px; border: 1px solid #dadce3; border-radius: 16px',
};

async function take(studio: Studio, size: Size, [name, language, theme]: View): Promise<Buffer> {
  const shot = allShots.find((other) => other.name === name)?.shot;
  if (!shot) throw new Error(`No shot is named ${name}`);
  await studio.speak(language);
  return studio.show(
    shot,
    (page) => restyle(page, size, theme).then(() => page.screenshot()),
    sizes[size],
  );
}

async function writeRow(studio: Studio, file: string, size: Size, views: View[]): Promise<void> {
  let images = '';
  for (const view of views) {
    const png = (await take(studio, size, view)).toString('base64');
    images += `<img style="${frames[size]}" src="data:image/png;base64,${png}">`;
  }
  const page = await studio.browser.newPage({ deviceScaleFactor: 1.5 });
  await page.setContent(
    `<main style="display: flex; gap: 24px; width: max-content; padding: 32px; background: #eef2f7">${images}</main>`,
  );
  const row = await page.locator('main').screenshot();
  await page.close();
  await sharp(row).png({ palette: true }).toFile(join(folder, file));
  console.log(join(folder, file));
}

export async function writeReadmePictures(studio: Studio): Promise<void> {
  await mkdir(folder, { recursive: true });
  await writeRow(studio, 'screens.png', 'phone', phones);
  await writeRow(studio, 'desk.png', 'desk', desk);
}
