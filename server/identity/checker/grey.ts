import type { Sharp } from 'sharp';

export interface Grey {
  pixels: Uint8Array;
  width: number;
  height: number;
}

export async function asGrey(picture: Sharp): Promise<Grey> {
  const { data, info } = await picture.greyscale().raw().toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
