import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import { signaturesOn, subjectIdOf } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import {
  attachmentName,
  packageLimits,
  pathOf,
  paths,
  recordFolder,
  type Members,
} from '@giaplai/core/evidence/layout';
import { membersFrom, type PackedRecord } from '@giaplai/core/evidence/record-members';
import {
  checkFiles,
  documentFilesOf,
  examineFiles,
  type FileSource,
} from '@giaplai/core/verification/files';
import { openPades } from '../certificates/evidence';
import type { Device } from '../device';
import { storedFilesOf } from '../verification/stored-files';

function rethrow(error: unknown): never {
  throw error;
}

/** Fetches and decrypts every file that an anchored record names. One that fails stops the export. */
export async function collectRecords(
  device: Device,
  state: ContractState,
  onProgress: (fraction: number) => void,
): Promise<{ records: PackedRecord[]; members: Members }> {
  const members: Members = new Map();
  let size = 0;
  function add(path: string, bytes: Uint8Array): void {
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
    const stored = storedFilesOf(device, state, anchor, rethrow);
    const keeping: FileSource = async (file) => {
      const { name, content } = await stored(file);
      const ending = file.role === 'attachment' ? attachmentName(name) : '';
      if (typeof content !== 'string')
        add(pathOf(folder, record.statement, file) + ending, content);
      if (file.role !== 'image') onProgress(++fetched / wanted);
      return { name, content };
    };
    const files = await examineFiles(record, keeping, device.crypto);
    refuseUnless(checkFiles(files, files).length === 0, 'content_altered');

    for (const [index, signature] of signaturesOn(state, subjectIdOf(anchor)).entries()) {
      if (signature.signing.method === 'certificate' && signature.signing.pdf)
        add(paths.pdfUpdate(folder, index), (await openPades(device, state, signature)).update);
    }
    const packed = { folder, record, anchor, files };
    for (const member of membersFrom(packed)) add(...member);
    records.push(packed);
  }
  return { records, members };
}
