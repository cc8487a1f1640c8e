import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Runs a program, with a temporary file in place of the argument that is bytes. */
export function runOn(program: string, ...args: (string | Uint8Array)[]) {
  const folder = mkdtempSync(join(tmpdir(), 'giaplai-pdf-'));
  const asFile = (bytes: Uint8Array) => {
    writeFileSync(join(folder, 'file.pdf'), bytes);
    return 'file.pdf';
  };
  const { error, status, stdout, stderr } = spawnSync(
    program,
    args.map((argument) => (typeof argument === 'string' ? argument : asFile(argument))),
    { cwd: folder, maxBuffer: 2 ** 27 },
  );
  rmSync(folder, { recursive: true });
  if (error) throw error;
  return { status, bytes: stdout, text: String(stdout), complaints: String(stderr) };
}

/** The names of those whose signatures pdfsig finds valid. It is kept from checking revocation online. */
export function validSigners(pdf: Uint8Array): string[] {
  return runOn('pdfsig', '-nocert', pdf)
    .text.split('Signature #')
    .filter((report) => report.includes('Signature is Valid'))
    .map((report) => /Common Name: (.*)/.exec(report)![1]!);
}

export function qpdfComplaints(pdf: Uint8Array): string[] {
  return runOn('qpdf', '--check', pdf).complaints.split('\n').filter(Boolean);
}

/** The attachment of a cover PDF, or else as many of the first bytes as the original had. */
export function originalIn(signed: Uint8Array, size: number): Uint8Array {
  const { status, bytes } = runOn('qpdf', '--show-attachment=hop-dong.pdf', signed);
  return status === 0 ? bytes : signed.subarray(0, size);
}

export function pictureOfPage(pdf: Uint8Array, page: number): Uint8Array {
  return runOn('pdftoppm', '-gray', '-r', '30', '-cropbox', '-f', `${page}`, '-l', `${page}`, pdf)
    .bytes;
}
