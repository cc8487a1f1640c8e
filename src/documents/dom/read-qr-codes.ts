import { base64 } from '@scure/base';
import type * as ZXing from 'zxing-wasm/reader';
import { loadAsset } from './load-asset';

let reader: typeof ZXing | undefined;

async function loadReader(): Promise<typeof ZXing> {
  const library = await import('zxing-wasm/reader');
  // Left alone, it would fetch this from a CDN.
  const wasmBinary = new Uint8Array(await loadAsset('zxing_reader.wasm')).buffer;
  await library.prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true });
  return library;
}

/** The text of each QR code in a JPEG. It runs in a web view because Hermes has no WebAssembly. */
export async function readQrCodes(jpegInBase64: string): Promise<string[]> {
  reader ??= await loadReader();
  const codes = await reader.readBarcodes(base64.decode(jpegInBase64), { formats: ['QRCode'] });
  return codes.filter(({ isValid }) => isValid).map(({ text }) => text);
}
