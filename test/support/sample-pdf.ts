import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import type { PlainFile } from '@giaplai/client/files/stored-file';

interface SamplePdf {
  /** The text of each page. */
  pages?: string[];
  /** Turns each page a quarter further than the one before. */
  rotated?: boolean;
  password?: string;
  padding?: number;
}

export async function samplePdf({
  pages = ['Sale of coffee'],
  rotated,
  password,
  padding = 0,
}: SamplePdf = {}): Promise<PlainFile> {
  const pdf = await PDFDocument.create();
  for (const [index, text] of pages.entries()) {
    const page = pdf.addPage();
    page.drawText(text, { x: 60, y: 780, size: 12, lineHeight: 16 });
    if (rotated) page.setRotation(degrees(90 * index));
  }
  pdf.context.register(pdf.context.stream(new Uint8Array(padding)));
  if (password) pdf.encrypt({ userPassword: password, ownerPassword: 'owner' });
  return {
    name: 'Hợp đồng.pdf',
    mediaType: 'application/pdf',
    bytes: await pdf.save({ useObjectStreams: false }),
  };
}

export async function pdfOfSize(size: number): Promise<PlainFile> {
  const { bytes } = await samplePdf({ padding: size });
  return samplePdf({ padding: 2 * size - bytes.length });
}
