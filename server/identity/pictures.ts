import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { pictureLimits } from '@giaplai/core/identity/capture';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

function refuseUnreadable(): never {
  throw new Refusal('picture_unreadable');
}

/** Judges the size from the header, so that a huge picture is refused without being decoded. */
export async function requireUsablePicture(bytes: Uint8Array): Promise<void> {
  refuseUnless(bytes.length <= pictureLimits.bytes, 'picture_too_large');
  // No decoder but JPEG's ever sees an upload.
  refuseUnless(JPEG_START.equals(bytes.subarray(0, JPEG_START.length)), 'picture_unreadable');
  const { default: sharp } = await import('sharp');
  const picture = sharp(bytes, { limitInputPixels: false });
  const { width, height } = await picture.metadata().catch(refuseUnreadable);
  refuseUnless(Math.max(width, height) <= pictureLimits.longSide, 'picture_too_large');
  refuseUnless(Math.min(width, height) >= pictureLimits.shortSide, 'picture_too_small');
  await picture.resize(16, 16, { fit: 'fill' }).raw().toBuffer().catch(refuseUnreadable);
}
