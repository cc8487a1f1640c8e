import type { BasePdfs } from '../device';
import { checkBasePdf } from './base/check';
import { makeBasePdf } from './base/make';
import type { DocumentResources } from './resources';
import { prepareNextUpdate } from './signing/next-update';

export function createBasePdfs(resources: DocumentResources): BasePdfs {
  return {
    make: async (source) => (await makeBasePdf(source, resources)).bytes,
    check: (source, pdf) => checkBasePdf(source, pdf, resources),
    prepareSignature: prepareNextUpdate,
  };
}
