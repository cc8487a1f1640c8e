import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import { signaturesOn, subjectIdOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { isRefusal, refuseUnless } from '@giaplai/core/errors/refusal';
import {
  attachmentName,
  packageLimits,
  pathOf,
  paths,
  recordFolder,
  type Members,
} from '@giaplai/core/evidence/layout';
import { membersFrom, type PackedRecord } from '@giaplai/core/evidence/record-members';
import type { FileFault } from '@giaplai/core/verification/evidence';
import { documentFilesOf, examineFiles, type FileSource } from '@giaplai/core/verification/files';
import { openPades } from '../certificates/evidence';
import type { Device } from '../device';
import { storedFilesOf } from '../verification/stored-files';

/** A party can upload a file that never opens. That must not keep the others from their evidence. */
function ifDamaged(error: unknown): 'damaged' {
  if (isRefusal(error, 'content_altered', 'format_unknown', 'not_found')) return 'damaged';
  throw error;
}

/** Fetches and decrypts every file that an anchored record names. */
export async function collectRecords(
  device: Device,
  state: ContractState,
  onProgress: (fraction: number) => void,
): Promise<{ records: PackedRecord[]; members: Members; leftOut: string[] }> {
  const members: Members = new Map();
  let size = 0;
  const leftOut: string[] = [];
  function add(path: string, bytes: Uint8Array | FileFault): void {
    if (typeof bytes === 'string') return void leftOut.push(path);
    size += bytes.length;
    refuseUnless(size <= packageLimits.bytes, 'package_too_large');
    members.set(path, bytes);
  }

  const anchored = state.anchors.map((anchor) => ({
    anchor,
    record: anchorRecordOf(state, anchor),
  }));
  const wanted = anchored.flatMap(({ record }) => [
    ...documentFilesOf(record.statement),
    ...record.signatures,
  ]).length;
  let fetched = 0;
  const records: PackedRecord[] = [];
  for (const { anchor, record } of anchored) {
    const folder = recordFolder(records.length);
    const stored = storedFilesOf(device, state, anchor, ifDamaged);
    const keeping: FileSource = async (file) => {
      const { name, content } = await stored(file);
      const ending = file.role === 'attachment' ? attachmentName(name) : '';
      add(pathOf(folder, record.statement, file) + ending, content);
      if (file.role !== 'image') onProgress(++fetched / wanted);
      return { name, content };
    };
    const files = await examineFiles(record, keeping, device.crypto);

    for (const [index, signature] of signaturesOn(state, subjectIdOf(anchor)).entries()) {
      if (signature.signing.method === 'certificate' && signature.signing.pdf)
        add(
          paths.pdfUpdate(folder, index),
          await openPades(device, state, signature).then(({ update }) => update, ifDamaged),
        );
    }
    const packed = { folder, record, anchor, files };
    for (const member of membersFrom(packed)) add(...member);
    records.push(packed);
  }
  return { records, members, leftOut };
}
