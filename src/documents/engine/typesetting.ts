import { typesetReport } from '@giaplai/client/evidence/report/typeset';
import { exportPdf } from '@giaplai/client/export/pdf';
import { typesetSheets } from '@giaplai/client/pdf/base/typeset-sheets';
import { loadFont } from '../dom/load-asset';
import type { Typesetting } from './types';

export const typesetting: Typesetting = {
  typesetSheets: (source) => typesetSheets(source, { loadFont }),
  typesetReport: (report) => typesetReport(report, { loadFont }),
  exportPdf: (body, title) => exportPdf(body, title, { loadFont }),
};
