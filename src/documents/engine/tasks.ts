import type { BasePdfSource } from '@giaplai/client/device';
import { unzip, zip } from '@giaplai/client/evidence/zip';
import type { exportDocx } from '@giaplai/client/export/docx';
import { importFile } from '@giaplai/client/import/import-file';
import { checkBasePdf } from '@giaplai/client/pdf/base/check';
import { makeBasePdf } from '@giaplai/client/pdf/base/make';
import type { SheetResources } from '@giaplai/client/pdf/base/sheets';
import { pageTexts } from '@giaplai/client/pdf/page-texts';
import { assembleSignedPdf, type SignedPdfSource } from '@giaplai/client/pdf/signed-pdf';
import { prepareNextUpdate } from '@giaplai/client/pdf/signing/next-update';
import { rehearseRecord } from '@giaplai/client/pdf/signing/rehearse';
import { preparePdfjs } from '../dom/assets';
import { loadFont, orUnreachable } from '../dom/load-asset';
import { readQrCodes } from '../dom/read-qr-codes';
import type { Typesetting } from './types';

const directTasks = {
  prepareToImport: async () => void (await preparePdfjs()),
  importFile: async (bytes: Uint8Array, { password }: { password?: string }) =>
    importFile({ bytes }, { password, pdfjs: (await preparePdfjs()).options }),
  pageTexts: async (bytes: Uint8Array) => pageTexts(bytes, (await preparePdfjs()).options),
  exportDocx: async (...args: Parameters<typeof exportDocx>) =>
    (await orUnreachable(import('@giaplai/client/export/docx'))).exportDocx(...args),
  prepareNextUpdate,
  rehearseRecord: (fullName: string) => rehearseRecord(fullName, { loadFont }),
  assembleSignedPdf: (source: SignedPdfSource) => assembleSignedPdf(source, { loadFont }),
  zip,
  unzip,
  readQrCodes,
} satisfies Record<string, (...args: never[]) => unknown>;

interface TypesetTasks extends Omit<Typesetting, 'typesetSheets'> {
  makeBasePdf(source: BasePdfSource, appUrl: string): Promise<Uint8Array>;
  checkBasePdf(source: BasePdfSource, pdf: Uint8Array, appUrl: string): Promise<void>;
}

/** All the heavy document work. Arguments and results are JSON and bytes. */
export function tasksWith({
  typesetSheets,
  ...typesetting
}: Typesetting): typeof directTasks & TypesetTasks {
  async function resourcesFor(appUrl: string): Promise<SheetResources> {
    return { appUrl, typesetSheets, pdfjs: (await preparePdfjs()).options };
  }
  return {
    ...directTasks,
    ...typesetting,
    makeBasePdf: async (source, appUrl) =>
      (await makeBasePdf(source, await resourcesFor(appUrl))).bytes,
    checkBasePdf: async (source, pdf, appUrl) =>
      checkBasePdf(source, pdf, await resourcesFor(appUrl)),
  };
}
