import { publicAnchorSchema } from '../anchors/endpoints';
import { anchorRecordSchema } from '../contracts/anchor-record';
import type { Primitives } from '../crypto/primitives';
import { refuseUnless } from '../errors/refusal';
import { examineFiles, type FileSource } from '../verification/files';
import {
  packageLimits,
  pathOf,
  paths,
  recordFoldersIn,
  withoutAttachmentName,
  type Members,
} from './layout';
import type { PackageReader } from './package-reader';
import { membersFrom, type PackedRecord } from './record-members';

/** Each has at least four files, so no true package holds more. It bounds the work of checking. */
const mostSignatures = packageLimits.members / 4;

/** In order, with null for a record that cannot be read. */
export async function readRecords(
  reader: PackageReader,
  members: Members,
  crypto: Pick<Primitives, 'sha256'>,
): Promise<(PackedRecord | null)[]> {
  const fullPaths = new Map([...members.keys()].map((path) => [withoutAttachmentName(path), path]));
  let signatures = 0;

  async function readRecord(folder: string): Promise<PackedRecord | null> {
    const record = reader.json(paths.record(folder), anchorRecordSchema);
    const anchor = reader.json(paths.anchor(folder), publicAnchorSchema);
    if (!record || !anchor) return null;
    signatures += record.signatures.length;
    refuseUnless(signatures <= mostSignatures, 'package_too_large');
    const source: FileSource = async (file) => {
      const path = pathOf(folder, record.statement, file);
      const name = fullPaths.get(path) ?? path;
      return { name, content: reader.bytes(name) ?? 'missing' };
    };
    const packed = { folder, record, anchor, files: await examineFiles(record, source, crypto) };
    reader.expect(membersFrom(packed));
    return packed;
  }

  const records = [];
  for (const folder of recordFoldersIn(members)) records.push(await readRecord(folder));
  return records;
}
