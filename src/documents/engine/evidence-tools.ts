import type { EvidenceTools } from '@giaplai/client/evidence/tools';
import { unzip, zip } from './archiver';
import { documentEngine } from './document-engine';

export const evidenceTools: EvidenceTools = {
  assembleSignedPdf: (source) => documentEngine.run('assembleSignedPdf', source),
  typesetReport: (report) => documentEngine.run('typesetReport', report),
  zip,
  unzip,
};
