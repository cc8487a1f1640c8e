// Prints, as JSON, what a phone's camera would see of a real signature page. Jest cannot load
// pdf.js, so this runs as a program of its own.
import { createBasePdfs } from '@giaplai/client/pdf/base-pdfs';
import { withPdf } from '@giaplai/client/pdf/open-pdf';
import { lookUpCode } from '@giaplai/core/anchors/look-up';
import { bodyOf } from '@giaplai/core/body/builders';
import { createHash } from 'node:crypto';
import QRCode from 'qrcode';
import sharp from 'sharp';
import { nodeResources } from '../../../dev/documents/resources';
import { trialSource } from '../../../dev/documents/trial-signing';

const [width, height] = [1200, 1600];
const background = '#6b5b4a';
const grain = createHash('shake128', { outputLength: width * height }).digest();

async function photograph(paper: Buffer, { turn = 3, lean = 0, blur = 0.6, light = 0.9, far = 1 }) {
  const placed = await sharp(paper)
    .rotate(turn, { background })
    .affine([1, lean, 0, 1 - lean], { background })
    .tiff({ compression: 'none' })
    .toBuffer();
  const [x, y] = [width, height].map((side) => Math.round((side * (1 - 1 / far)) / 2));
  const pixels = await sharp(placed)
    .resize(width - 2 * x, height - 2 * y, { fit: 'contain', background })
    .extend({ left: x, right: x, top: y, bottom: y, background })
    .blur(blur)
    .extractChannel('green')
    .raw()
    .toBuffer();
  // A shadow across the page, and the sensor's noise.
  const exposed = Uint8ClampedArray.from(
    pixels,
    (value, at) => 20 + value * light * (0.6 + (0.4 * (at % width)) / width) + (grain[at] % 13),
  );
  const jpeg = sharp(exposed, { raw: { width, height, channels: 1 } }).jpeg({ quality: 70 });
  return (await jpeg.toBuffer()).toString('base64');
}

const resources = nodeResources(process.argv[2]);
const source = trialSource({ format: 'written', document: bodyOf(['Giá.']), images: {} });
const id = '3f2b8c1e-7a54-4d09-9e61-0c5d2a7b4e83';
Object.assign(source.statement, { contractId: id, versionId: id });
const pdf = await createBasePdfs(resources).make(source);
const page = await withPdf(pdf, resources.pdfjs, async (opened) => {
  const last = await opened.getPage(opened.numPages);
  const viewport = last.getViewport({ scale: 3 });
  const { canvas } = opened.canvasFactory.create(viewport.width, viewport.height);
  await last.render({ canvas, viewport }).promise;
  return canvas.toBuffer('image/png');
});

const [wifi, unfocused, small, tilted, blurred, dim] = await Promise.all([
  photograph(await QRCode.toBuffer('WIFI:S:quan-ca-phe;;', { width: 600 }), { far: 2 }),
  photograph(page, { blur: 6 }),
  photograph(page, { far: 1.3 }),
  photograph(page, { turn: 160, lean: 0.2 }),
  photograph(page, { blur: 1.3 }),
  photograph(page, { light: 0.3 }),
]);
const readable = { small, tilted, blurred, dim };
console.log(JSON.stringify({ code: lookUpCode(source.statement), wifi, unfocused, readable }));
