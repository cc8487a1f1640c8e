import { readFile, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { exportPdf } from '@giaplai/client/export/pdf';
import { importFile, type Imported } from '@giaplai/client/import/import-file';
import { wordNote } from '@giaplai/client/import/notes';
import { loadPdf } from '@giaplai/client/pdf/load-pdf';
import { plainText } from '@giaplai/core/body/plain-text';
import { nodeResources } from '../dev/documents/resources';
import { trialSignedPdf, trialSource } from '../dev/documents/trial-signing';

interface Report {
  ok: boolean;
  reason: string | null;
  pages: number | null;
  text: string;
  notes: string[];
}

const resources = nodeResources();

// pdf.js repairs a wrong index, but leaves the pages that it had asked for ahead unawaited.
process.on('unhandledRejection', (reason) => {
  if (!(reason instanceof Error && reason.name === 'XRefEntryException')) throw reason;
});

/** npm runs a script from the project's root, wherever the command was typed. */
const asTyped = (path: string): string => resolve(process.env.INIT_CWD ?? '', path);

/** A Word file has as many pages as the app lays it out on. */
async function contentOf(imported: Imported): Promise<Pick<Report, 'pages' | 'text'>> {
  if (imported.format === 'pdf')
    return { pages: imported.pages.length, text: imported.pages.join('\n\n').trim() };
  const laidOut = await loadPdf(await exportPdf(imported, '', resources));
  return { pages: laidOut.getPageCount(), text: plainText(imported.document) };
}

async function check(): Promise<Report> {
  const { values, positionals } = parseArgs({
    options: { password: { type: 'string' }, sign: { type: 'string' } },
    allowPositionals: true,
  });
  const [path, ...extra] = positionals;
  if (!path || extra.length)
    throw new Error('Usage: npm run check:import -- [--password P] [--sign OUT.pdf] FILE');
  const bytes = await readFile(asTyped(path));
  const imported = await importFile(
    { bytes },
    { password: values.password, pdfjs: resources.pdfjs },
  );
  if (values.sign)
    await writeFile(asTyped(values.sign), await trialSignedPdf(trialSource(imported)));
  const notes = imported.notes.map((note) => wordNote(note, 'en'));
  return { ok: true, reason: null, ...(await contentOf(imported)), notes };
}

const report = await check().catch((error: Error): Report => ({
  ok: false,
  reason: error.message,
  pages: null,
  text: '',
  notes: [],
}));
console.log(JSON.stringify(report));
process.exitCode = report.ok ? 0 : 1;
