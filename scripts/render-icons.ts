import { readFile } from 'node:fs/promises';
import sharp from 'sharp';

const FOLDER = 'assets/icons';
const GROUND = '#111827';

const pages = await readFile(`${FOLDER}/pages.svg`, 'utf8');
const scaled = (scale: number, drawing = pages): string =>
  `<g transform="translate(512 512) scale(${scale}) translate(-512 -512)">${drawing}</g>`;
const ground = (corner: number): string =>
  `<rect width="1024" height="1024" rx="${corner}" fill="${GROUND}"/>`;
const stencil = pages.replace(/#C8102E|#111827|#CBD2DC/g, '#000');

const icons = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon', size: 1024, drawing: ground(0) + scaled(1), opaque: true },
  // Android may crop an adaptive icon to a circle of 66 parts in 108.
  { name: 'adaptive', size: 1024, drawing: scaled(0.66) },
  {
    name: 'monochrome',
    size: 1024,
    drawing: `<mask id="stencil">${scaled(0.66, stencil)}</mask><g mask="url(#stencil)">${ground(0)}</g>`,
  },
  { name: 'splash', size: 1024, drawing: ground(230) + scaled(1) },
  { name: 'mark', size: 256, drawing: ground(230) + scaled(1) },
  { name: 'favicon', size: 96, drawing: ground(200) + scaled(1.2) },
];

for (const { name, size, drawing, opaque } of icons) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${drawing}</svg>`;
  const picture = sharp(Buffer.from(svg)).resize(size);
  await (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(`${FOLDER}/${name}.png`);
}
