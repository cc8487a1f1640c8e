import type { BasePdfs } from '@giaplai/client/device';
import { serverUrl } from '@/platform/server-url';
import { documentEngine } from './document-engine';

export const basePdfs: BasePdfs = {
  make: (source) => documentEngine.run('makeBasePdf', source, serverUrl()),
  check: (source, pdf) => documentEngine.run('checkBasePdf', source, pdf, serverUrl()),
  prepareSignature: (turn) => documentEngine.run('prepareNextUpdate', turn),
};
