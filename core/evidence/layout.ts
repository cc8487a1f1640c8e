import type { Statement } from '../contracts/statements';
import { withoutMarks } from '../text/fold';
import type { StatedFile } from '../verification/evidence';

/** The files of a package, by path. */
export type Members = Map<string, Uint8Array>;
export type Member = [path: string, bytes: Uint8Array];

export const packageLimits = { bytes: 2 ** 30, members: 10_000, jsonBytes: 4 * 2 ** 20 } as const;

export const paths = {
  manifest: 'manifest',
  sums: 'SHA256SUMS',
  report: 'report.pdf',
  signedPdf: 'signed.pdf',
  keys: 'keys.json',
  history: 'history.json',
  record: (folder: string): string => `${folder}/record.json`,
  anchor: (folder: string): string => `${folder}/anchor.json`,
  pdfUpdate: (folder: string, index: number): string =>
    `${signatureFolder(folder, index)}/pdf-update.bin`,
} as const;

const numbered = (index: number, digits: number): string => String(index + 1).padStart(digits, '0');

export const recordFolder = (index: number): string => `records/${numbered(index, 4)}`;

export const signatureFolder = (folder: string, index: number): string =>
  `${folder}/signature-${numbered(index, 2)}`;

export function recordFoldersIn(members: Members): string[] {
  return [
    ...new Set([...members.keys()].flatMap((path) => /^records\/\d{4}(?=\/)/.exec(path) ?? [])),
  ].sort();
}

/** Plain ASCII, which every unzip program and shell leaves as it is. */
export function portableName(text: string): string {
  return withoutMarks(text)
    .replace(/[^A-Za-z0-9]+/g, '-')
    .slice(0, 48)
    .replace(/^-|-$/g, '');
}

/** An attachment's name is not signed, so its path is known only up to that name. */
export function pathOf(
  folder: string,
  statement: Statement,
  { role, index, sha256 }: StatedFile,
): string {
  const isPdf = statement.subject === 'version' && statement.bodyFormat === 'pdf';
  return {
    body: `${folder}/body.${isPdf ? 'pdf' : 'json'}`,
    base_pdf: `${folder}/base.pdf`,
    image: `${folder}/images/${sha256}`,
    attachment: `${folder}/attachments/${numbered(index, 2)}-`,
    drawing: `${signatureFolder(folder, index)}/drawing.json`,
    certificate_evidence: `${signatureFolder(folder, index)}/certificate.json`,
  }[role];
}

export function attachmentName(name: string): string {
  const extension = /\.[A-Za-z0-9]{1,8}$/.exec(name)?.[0] ?? '';
  return (portableName(name.slice(0, name.length - extension.length)) || 'file') + extension;
}

/** The reverse of adding `attachmentName` to a path. */
export const withoutAttachmentName = (path: string): string =>
  path.replace(/(\/attachments\/\d\d-)[\w.-]+$/, '$1');
