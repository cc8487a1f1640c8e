import { isSameJson } from '@giaplai/core/crypto/canonical';
import { isRefusal, Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { lastPositionOf } from '../pdf/bytes';
import { decryptPdf } from '../pdf/decrypt';
import { savePdf } from '../pdf/load-pdf';
import { withPdf } from '../pdf/open-pdf';
import { pageTexts, textsOfPages } from '../pdf/page-texts';
import type { PdfjsOptions } from '../pdf/resources';
import { notesFrom, type ImportNote, type NoteCounts } from './notes';

export interface ImportedPdf {
  format: 'pdf';
  /** The file's exact bytes, unless `unlocked`: the original is then to be attached. */
  bytes: Uint8Array;
  unlocked: boolean;
  /** The text of each page. */
  pages: string[];
  notes: ImportNote[];
}

export interface ImportOptions {
  password?: string;
  pdfjs?: PdfjsOptions;
}

/** Readers open what they can of an interrupted download, without saying that the rest is missing. */
function isCutOff(bytes: Uint8Array): boolean {
  const lastObject = lastPositionOf(bytes, 'endobj');
  return ['startxref', '%%EOF'].every((ending) => lastPositionOf(bytes, ending) <= lastObject);
}

function read(
  bytes: Uint8Array,
  options?: PdfjsOptions,
): Promise<{ pages: string[]; counts: NoteCounts }> {
  return withPdf(bytes, options, async (pdf) => {
    const info = (await pdf.getMetadata()).info as Record<string, boolean>;
    const isDynamicForm = info.IsXFAPresent && !info.IsAcroFormPresent;
    refuseUnless(!isDynamicForm && !info.IsCollectionPresent, 'pdf_needs_acrobat');
    const pages = await textsOfPages(pdf);
    refuseUnless(pages.length > 0, 'pdf_damaged');
    const counts = {
      pdf_restricted: (await pdf.getPermissions()) !== null,
      pdf_signed: lastPositionOf(bytes, '/ByteRange') >= 0,
      pages_without_text: pages.filter((text) => !text.trim()).length,
    };
    return { pages, counts };
  });
}

/** One library decrypts and the other confirms that the copy says the same. */
async function unlock(
  locked: Uint8Array,
  { password, pdfjs }: ImportOptions,
): Promise<ImportedPdf> {
  const { pages, counts } = await read(locked, { ...pdfjs, password });
  let bytes: Uint8Array;
  try {
    bytes = await savePdf(await decryptPdf(locked, password), true);
    refuseUnless(isSameJson(await pageTexts(bytes, pdfjs), pages), 'pdf_damaged');
  } catch {
    throw new Refusal('pdf_protection_unsupported');
  }
  refuseUnless(bytes.length <= limits.fileBytes, 'file_too_large');
  const notes = notesFrom({ ...counts, pdf_unlocked: true, pdf_restricted: false });
  return { format: 'pdf', bytes, unlocked: true, pages, notes };
}

export async function importPdf(
  bytes: Uint8Array,
  { password, pdfjs }: ImportOptions,
): Promise<ImportedPdf> {
  refuseUnless(!isCutOff(bytes), 'pdf_damaged');
  try {
    const { pages, counts } = await read(bytes, pdfjs);
    return { format: 'pdf', bytes, unlocked: false, pages, notes: notesFrom(counts) };
  } catch (error) {
    if (!password || !isRefusal(error, 'pdf_password_needed')) throw error;
    return unlock(bytes, { password: password.normalize('NFC'), pdfjs });
  }
}
