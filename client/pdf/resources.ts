import type { DocumentInitParameters } from 'pdfjs-dist/types/src/display/api';
import type { FontName } from './font-files';

/** Chiefly where pdf.js finds its character maps, standard fonts and image decoders. */
export type PdfjsOptions = Omit<DocumentInitParameters, 'data' | 'url'>;

/** What document work needs from the place where it runs. */
export interface DocumentResources {
  /** Where the QR code on a signature page leads. */
  appUrl: string;
  /** The two large East Asian fonts are asked for only when a text needs them. */
  loadFont(name: FontName): Promise<Uint8Array>;
  pdfjs?: PdfjsOptions;
}
