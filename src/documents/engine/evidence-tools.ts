import type { EvidenceTools } from '@giaplai/client/evidence/tools';
import { serverUrl } from '@/platform/server-url';
import { unzip, zip } from './archiver';
import { documentEngine } from './document-engine';

export const evidenceTools: EvidenceTools = {
  assembleSignedPdf: (source) => documentEngine.run('assembleSignedPdf', source, serverUrl()),
  typesetReport: (report) => documentEngine.run('typesetReport', report),
  zip,
  unzip,
};
