import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { lastPositionOf, spellsAt } from '../pdf/bytes';

export function pictureTypeOf(bytes: Uint8Array): 'png' | 'jpg' | null {
  if (spellsAt(bytes, '\x89PNG\r\n')) return 'png';
  return spellsAt(bytes, '\xff\xd8\xff') ? 'jpg' : null;
}

/** Tells a file's kind by its first bytes, whatever it is named, or refuses it with the reason. */
export function sniffFile({ bytes }: { bytes: Uint8Array }): 'pdf' | 'docx' {
  refuseUnless(bytes.length > 0, 'file_empty');
  refuseUnless(bytes.length <= limits.fileBytes, 'file_too_large');
  const picture = pictureTypeOf(bytes);
  if (picture) throw new Refusal('file_is_picture', { type: picture.toUpperCase() });
  if (spellsAt(bytes, 'PK\x03\x04')) return 'docx';
  refuseUnless(
    !spellsAt(bytes, '\xd0\xcf\x11\xe0') && !spellsAt(bytes, '{\\rtf'),
    'word_old_or_locked',
  );
  // Readers accept a header anywhere in the first kilobyte.
  refuseUnless(lastPositionOf(bytes.subarray(0, 1029), '%PDF-') >= 0, 'file_not_document');
  return 'pdf';
}
