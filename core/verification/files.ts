import { decodeBody } from '../body/encoding';
import { imageHashesOf } from '../body/images';
import type { AnchorRecord } from '../contracts/anchor-record';
import type { Statement } from '../contracts/statements';
import { sha256Hex } from '../crypto/hex';
import type { Primitives } from '../crypto/primitives';
import { isRefusal } from '../errors/refusal';
import type { ExaminedFile, FileFault, RecordedSignature, StatedFile } from './evidence';
import type { Finding } from './findings';

/** Fetches a file's decrypted bytes from where the evidence is kept. The app's own texts have no name. */
export type FileSource = (
  file: StatedFile,
) => Promise<{ name: string; content: Uint8Array | FileFault }>;

const stated = (role: StatedFile['role'], hashes: (string | null)[]): StatedFile[] =>
  hashes.flatMap((sha256, index) => (sha256 ? { role, index, sha256 } : []));

export function documentFilesOf(statement: Statement): StatedFile[] {
  return [
    ...stated('body', [statement.bodySha256]),
    ...stated('base_pdf', statement.subject === 'version' ? [statement.basePdfSha256] : []),
    ...stated('attachment', statement.attachmentSha256s),
  ];
}

export function signatureFilesOf(signatures: RecordedSignature[]): StatedFile[] {
  return signatures.flatMap(({ signing, certificate }, index): StatedFile[] => {
    if (signing.method === 'electronic')
      return [{ role: 'drawing', index, sha256: signing.drawingSha256 }];
    return certificate
      ? [{ role: 'certificate_evidence', index, sha256: certificate.evidenceSha256 }]
      : [];
  });
}

/** A body that no device would display names no pictures. */
function imagesNamedIn(body: Uint8Array): StatedFile[] {
  try {
    return stated('image', imageHashesOf(decodeBody(body)));
  } catch (error) {
    if (isRefusal(error)) return [];
    throw error;
  }
}

/** Hashes every file that a record names, one at a time, so that only one is ever in memory. */
export async function examineFiles(
  { statement, signatures }: AnchorRecord,
  source: FileSource,
  crypto: Pick<Primitives, 'sha256'>,
): Promise<ExaminedFile[]> {
  const isWritten = statement.subject === 'version' && statement.bodyFormat === 'written';
  const wanted = [...documentFilesOf(statement), ...signatureFilesOf(signatures)];
  const examined: ExaminedFile[] = [];
  for (const file of wanted) {
    const { name, content } = await source(file);
    if (typeof content === 'string') {
      examined.push({ ...file, name, found: content });
      continue;
    }
    const found = { sha256: await sha256Hex(crypto, content) };
    const bytes = file.role === 'certificate_evidence' ? content : undefined;
    examined.push({ ...file, name, found, bytes });
    if (file.role === 'body' && isWritten) wanted.push(...imagesNamedIn(content));
  }
  return examined;
}

const faultFindings = {
  missing: 'file_missing',
  damaged: 'file_differs',
  unavailable: 'file_unavailable',
} as const;

export function checkFiles(wanted: StatedFile[], examined: ExaminedFile[]): Finding[] {
  return wanted.flatMap(({ role, index, sha256 }): Finding[] => {
    const file = examined.find((it) => it.role === role && it.index === index);
    if (!file) return [{ code: 'file_missing', about: sha256 }];
    const { found, name } = file;
    if (typeof found !== 'string' && found.sha256 === sha256) return [];
    const fault = typeof found === 'string' ? found : 'damaged';
    if (!name) return [{ code: fault === 'unavailable' ? 'text_unavailable' : 'text_differs' }];
    return [{ code: faultFindings[fault], about: name }];
  });
}
