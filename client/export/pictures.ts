import { refuseUnless } from '@giaplai/core/errors/refusal';
import { base64 } from '@scure/base';
import { pictureTypeOf } from '../import/sniff';

/** A body's picture files by their hash. */
export type Images = Record<string, Uint8Array>;

export function pictureFile(
  images: Images,
  sha256: string,
): { type: 'png' | 'jpg'; data: Uint8Array } {
  const data = images[sha256];
  refuseUnless(data, 'file_incomplete');
  const type = pictureTypeOf(data);
  refuseUnless(type, 'image_damaged');
  return { type, data };
}

export function pictureUrl(images: Images, sha256: string): string {
  const { type, data } = pictureFile(images, sha256);
  return `data:image/${type === 'png' ? 'png' : 'jpeg'};base64,${base64.encode(data)}`;
}
