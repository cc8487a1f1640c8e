import type { Member } from '@giaplai/core/evidence/layout';
import type { SignedPdfSource } from '../pdf/signed-pdf';
import type { Report } from './report/report';

/** The heavy work. It is handed in, because the app does it in its document engine. */
export interface EvidenceTools {
  assembleSignedPdf(source: SignedPdfSource): Promise<Uint8Array>;
  typesetReport(report: Report): Promise<Uint8Array>;
  zip(members: Member[]): Promise<Uint8Array>;
  unzip(file: Uint8Array, limits: { bytes: number; members: number }): Promise<Member[]>;
}
