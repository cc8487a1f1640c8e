import { refuseUnless } from '@giaplai/core/errors/refusal';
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
