import { publicAnchorSchema } from '../anchors/endpoints';
import { decodeEvidence } from '../certificates/evidence';
import { acts } from '../contracts/acts';
import { canonicalBytes } from '../crypto/canonical';
import type { RecordEvidence } from '../verification/evidence';
import { paths, signatureFolder, type Member } from './layout';
import { attestationMembers } from './manifest';

export interface PackedRecord extends Omit<RecordEvidence, 'reading'> {
  folder: string;
}

/** The files that follow from a record. An exporter writes them, and a verifier expects just these. */
export function membersFrom({ folder, record, anchor, files }: PackedRecord): Member[] {
  return [
    [paths.record(folder), canonicalBytes(record)],
    [
      paths.anchor(folder),
      canonicalBytes(publicAnchorSchema.parse({ ...anchor, previousHash: record.previousHash })),
    ],
    ...record.signatures.flatMap(({ signing, act }, index) =>
      attestationMembers(
        `${signatureFolder(folder, index)}/act`,
        acts.sign(record.statement, signing),
        act,
      ),
    ),
    ...files.flatMap(({ index, bytes }): Member[] => {
      const cades = bytes && decodeEvidence(bytes)?.cades;
      return cades ? [[`${signatureFolder(folder, index)}/body.p7s`, cades]] : [];
    }),
  ];
}
