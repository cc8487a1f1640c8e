import { importPdf, type ImportedPdf, type ImportOptions } from './import-pdf';
import { importWord, type ImportedWord } from './import-word';
import { sniffFile } from './sniff';

export type Imported = ImportedPdf | ImportedWord;

/** Reads a PDF or a Word file as a body, or rejects with a `Refusal` that gives the reason. */
export async function importFile(
  file: { name?: string; bytes: Uint8Array },
  options: ImportOptions = {},
): Promise<Imported> {
  return sniffFile(file) === 'pdf' ? importPdf(file.bytes, options) : importWord(file.bytes);
}
