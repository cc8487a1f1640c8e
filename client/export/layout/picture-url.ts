import { JpegEmbedder, PngEmbedder } from '@cantoo/pdf-lib';
import { Refusal } from '@giaplai/core/errors/refusal';
import { base64 } from '@scure/base';
import { pictureFile, type Images } from '../pictures';

/** Decodes the picture first, because pdfmake fails on a damaged one where nothing can catch it. */
export async function pictureUrl(images: Images, sha256: string): Promise<string> {
  const { type, data } = pictureFile(images, sha256);
  try {
    await (type === 'png' ? PngEmbedder : JpegEmbedder).for(new Uint8Array(data));
  } catch {
    throw new Refusal('image_damaged');
  }
  return `data:image/${type === 'png' ? 'png' : 'jpeg'};base64,${base64.encode(data)}`;
}
