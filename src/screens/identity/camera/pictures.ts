import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { pictureLimits } from '@giaplai/core/identity/capture';
import { base64 } from '@scure/base';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';
import { discard } from './discard';

interface Framing {
  longSide: number;
  /** Crops to the middle of the picture, which is the part that the viewfinder showed. */
  aspectRatio?: number;
}

export const framings = {
  card: { longSide: 1600, aspectRatio: 4 / 3 },
  face: { longSide: 720, aspectRatio: 1 },
} satisfies Record<string, Framing>;

async function frame(uri: string, { longSide, aspectRatio }: Framing): Promise<ImageRef> {
  const picture = ImageManipulator.manipulate(uri);
  const whole = await picture.renderAsync();
  const ratio = aspectRatio ?? whole.width / whole.height;
  const width = Math.min(whole.width, Math.round(whole.height * ratio));
  const height = Math.min(whole.height, Math.round(whole.width / ratio));
  const [originX, originY] = [(whole.width - width) >> 1, (whole.height - height) >> 1];
  whole.release();
  picture.crop({ originX, originY, width, height });
  if (Math.max(width, height) > longSide)
    picture.resize(ratio < 1 ? { height: longSide } : { width: longSide });
  return picture.renderAsync().finally(() => picture.release());
}

/** Turns a temporary picture into a JPEG that fits one request, and leaves no file behind. */
export async function scaleDown(uri: string, framing: Framing): Promise<Uint8Array> {
  const picture = await frame(uri, framing).catch(() => null);
  discard(uri);
  refuseUnless(picture, 'picture_unreadable');
  for (const compress of [0.85, 0.7, 0.5, 0.3]) {
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    discard(saved.uri);
    const bytes = base64.decode(saved.base64 ?? '');
    if (bytes.length <= pictureLimits.bytes) return bytes;
  }
  throw new Refusal('picture_too_large');
}

/** For a lens that will not focus on a card: a phone's own camera app, or a file at a desk. */
export async function pickCardPicture(): Promise<Uint8Array | null> {
  const launch = Platform.OS === 'web' ? launchImageLibraryAsync : launchCameraAsync;
  const result = await launch({ mediaTypes: 'images' }).catch(() => null);
  refuseUnless(result, 'picture_unreadable');
  const picked = result.assets?.[0];
  return picked ? scaleDown(picked.uri, { longSide: framings.card.longSide }) : null;
}
