import type { Report } from '@giaplai/client/evidence/report/report';
import type { WrittenBody } from '@giaplai/client/export/layout/body';
import type { SheetsSource } from '@giaplai/client/pdf/base/typeset-sheets';
import type { Outcome } from './outcome';
import type { tasksWith } from './tasks';

/** All that pdfmake does. It holds its thread until a whole document is laid out. */
export interface Typesetting {
  typesetSheets(source: SheetsSource): Promise<Uint8Array>;
  typesetReport(report: Report): Promise<Uint8Array>;
  exportPdf(body: WrittenBody, title: string): Promise<Uint8Array>;
}

export type Tasks = ReturnType<typeof tasksWith>;
export type TaskName = keyof Tasks;

/** Runs in a web view on phones, where Hermes would be too slow, and in the page in a browser. */
export interface DocumentEngine {
  run<Name extends TaskName>(
    name: Name,
    ...args: Parameters<Tasks[Name]>
  ): Promise<Awaited<ReturnType<Tasks[Name]>>>;
}

export interface Job {
  id: number;
  name: TaskName;
  args: unknown[];
}

export type JobOutcome = Pick<Job, 'id'> & Outcome;
