import type { DocumentResources } from '../pdf/resources';
import { assembleSignedPdf } from '../pdf/signed-pdf';
import { typesetReport } from './report/typeset';
import type { EvidenceTools } from './tools';
import { unzip, zip } from './zip';

/** For a script or an integration, which does the work in its own process. */
export function createEvidenceTools(resources: Pick<DocumentResources, 'loadFont'>): EvidenceTools {
  return {
    assembleSignedPdf: (source) => assembleSignedPdf(source, resources),
    typesetReport: (report) => typesetReport(report, resources),
    zip,
    unzip,
  };
}
