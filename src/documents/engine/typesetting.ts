import type { Report } from '@giaplai/client/evidence/report/report';
import { typesetReport } from '@giaplai/client/evidence/report/typeset';
import type { WrittenBody } from '@giaplai/client/export/layout/body';
import { exportPdf } from '@giaplai/client/export/pdf';
import { typesetSheets, type SheetsSource } from '@giaplai/client/pdf/base/typeset-sheets';
import { loadFont } from '../dom/load-asset';

/** All that pdfmake does. It holds its thread until a whole document is laid out. */
export const typesetting = {
  typesetSheets: (source: SheetsSource) => typesetSheets(source, { loadFont }),
  typesetReport: (report: Report) => typesetReport(report, { loadFont }),
  exportPdf: (body: WrittenBody, title: string) => exportPdf(body, title, { loadFont }),
};
