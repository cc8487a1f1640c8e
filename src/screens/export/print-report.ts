import { reportHtml } from '@giaplai/client/evidence/report/html';
import type { Report } from '@giaplai/client/evidence/report/report';
import { Platform } from 'react-native';
import { printHtml } from '@/platform/files';

/** Phones have fonts for Chinese and Korean names. A desktop may not. */
const fontsPath = Platform.select({ web: '/document-assets/fonts' });

export function printReport(report: Report): Promise<void> {
  return printHtml(reportHtml(report, fontsPath), `${report.title} - ${report.subtitle}.pdf`);
}
