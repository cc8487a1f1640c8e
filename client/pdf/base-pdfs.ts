import type { BasePdfs } from '../device';
import { checkBasePdf } from './base/check';
import { makeBasePdf } from './base/make';
import type { SheetResources } from './base/sheets';
import { typesetSheets } from './base/typeset-sheets';
import type { DocumentResources } from './resources';
import { prepareNextUpdate } from './signing/next-update';

export function withTypesetting(resources: DocumentResources): SheetResources {
  return { ...resources, typesetSheets: (source) => typesetSheets(source, resources) };
}

/** For a script or an integration, which does the work in its own process. */
export function createBasePdfs(documentResources: DocumentResources): BasePdfs {
  const resources = withTypesetting(documentResources);
  return {
    make: async (source) => (await makeBasePdf(source, resources)).bytes,
    check: (source, pdf) => checkBasePdf(source, pdf, resources),
    prepareSignature: prepareNextUpdate,
  };
}
