import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import sharp from 'sharp';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { parseCardQr, type CardQr } from '../card/qr';
import { asGrey, type Grey } from './grey';

async function readOne({ pixels, width, height }: Grey): Promise<CardQr | undefined> {
  const portableGreymap = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const codes = await readBarcodes(portableGreymap, { formats: ['QRCode'], characterSet: 'UTF8' });
  return codes.flatMap(({ text }) => parseCardQr(text) ?? [])[0];
}

/** The code's squares are a quarter of a millimetre wide, and run together in a soft picture. */
function enlarge({ pixels, width, height }: Grey): Promise<Grey> {
  return asGrey(
    sharp(pixels, { raw: { width, height, channels: 1 } })
      .resize(2400, 2400, { fit: 'inside' })
      .sharpen({ sigma: 2.5, m1: 2, m2: 3, y2: 40, y3: 40 }),
  );
}

/** The reader looks at every side that it is given, since the code moved to the back in 2024. */
export async function loadQrReader(): Promise<(sides: Grey[]) => Promise<CardQr | null>> {
  const path = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
  const wasmBinary = new Uint8Array(await readFile(path)).buffer;
  await prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return async (sides) => {
    let code: CardQr | undefined;
    for (const side of sides) code ??= await readOne(side);
    for (const side of sides) code ??= await readOne(await enlarge(side));
    return code ?? null;
  };
}
