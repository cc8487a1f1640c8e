import type { BasePdfSource } from '@giaplai/client/device';
import type { Report } from '@giaplai/client/evidence/report/report';
import { typesetReport } from '@giaplai/client/evidence/report/typeset';
import { unzip, zip } from '@giaplai/client/evidence/zip';
import { exportDocx } from '@giaplai/client/export/docx';
import { exportPdf } from '@giaplai/client/export/pdf';
import { importFile } from '@giaplai/client/import/import-file';
import { createBasePdfs } from '@giaplai/client/pdf/base-pdfs';
import { pageTexts } from '@giaplai/client/pdf/page-texts';
import type { DocumentResources } from '@giaplai/client/pdf/resources';
import { assembleSignedPdf, type SignedPdfSource } from '@giaplai/client/pdf/signed-pdf';
import { prepareNextUpdate } from '@giaplai/client/pdf/signing/next-update';
import { loadAsset, preparePdfjs } from '../dom/assets';
import { readQrCodes } from '../dom/read-qr-codes';

const loadFont = (name: string): Promise<Uint8Array> => loadAsset(`fonts/${name}.ttf`);

async function resourcesFor(appUrl: string): Promise<DocumentResources> {
  return { appUrl, loadFont, pdfjs: (await preparePdfjs()).options };
}

/** All the heavy document work. Arguments and results are JSON and bytes. */
export const tasks = {
  importFile: async (bytes: Uint8Array, { password }: { password?: string }) =>
    importFile({ bytes }, { password, pdfjs: (await preparePdfjs()).options }),
  pageTexts: async (bytes: Uint8Array) => pageTexts(bytes, (await preparePdfjs()).options),
  exportDocx,
  exportPdf: async (body: Parameters<typeof exportPdf>[0], title: string, appUrl: string) =>
    exportPdf(body, title, await resourcesFor(appUrl)),
  makeBasePdf: async (source: BasePdfSource, appUrl: string) =>
    createBasePdfs(await resourcesFor(appUrl)).make(source),
  checkBasePdf: async (source: BasePdfSource, pdf: Uint8Array, appUrl: string) =>
    createBasePdfs(await resourcesFor(appUrl)).check(source, pdf),
  prepareNextUpdate,
  assembleSignedPdf: async (source: SignedPdfSource, appUrl: string) =>
    assembleSignedPdf(source, await resourcesFor(appUrl)),
  typesetReport: (report: Report) => typesetReport(report, { loadFont }),
  zip,
  unzip,
  readQrCodes,
} satisfies Record<string, (...args: never[]) => unknown>;
