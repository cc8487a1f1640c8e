import { canonicalHash } from '../crypto/canonical';
import { checkAnchor } from './check-anchor';
import { checkSignatures } from './check-signatures';
import type { Evidence, Expectations, RecordEvidence } from './evidence';
import { checkFiles, documentFilesOf } from './files';
import { unless, verdictOf, worstOf, type Finding, type Verdict } from './findings';

export const aspects = ['document', 'signatures', 'chain'] as const;
export type Aspect = (typeof aspects)[number];

/** Valid exactly when there is no finding. */
export interface Judgement {
  verdict: Verdict;
  findings: Finding[];
}

export type Verdicts = Record<Aspect, Judgement> & { verdict: Verdict };

/** The verdicts on the whole contract, and on each of its records in the evidence's order. */
export type Verification = Verdicts & { records: Verdicts[] };

export function judge(findings: Finding[]): Judgement {
  return { verdict: worstOf(findings.map(verdictOf)), findings };
}

export function verdictsFrom(findingsOn: (aspect: Aspect) => Finding[]): Verdicts {
  return {
    verdict: judge(aspects.flatMap(findingsOn)).verdict,
    document: judge(findingsOn('document')),
    signatures: judge(findingsOn('signatures')),
    chain: judge(findingsOn('chain')),
  };
}

function checkDocument({ record, files }: RecordEvidence, first: RecordEvidence): Finding[] {
  const { statement } = record;
  const images = files.filter(({ role }) => role === 'image');
  return [
    ...unless(statement.contractId === first.record.statement.contractId, 'other_contract'),
    ...checkFiles([...documentFilesOf(statement), ...images], files),
  ];
}

/** Recomputes everything from the files' hashes up to the root. It fetches nothing. */
export async function verify(
  { records, signerKeys }: Evidence,
  expected: Expectations,
): Promise<Verification> {
  const [first] = records;
  if (!first) return { ...verdictsFrom(() => [{ code: 'no_records' }]), records: [] };
  const judged: Verdicts[] = [];
  for (const [index, evidence] of records.entries()) {
    const { record, reading } = evidence;
    // The link that counts is the one inside the hashed record.
    const anchor = { ...evidence.anchor, previousHash: record.previousHash };
    const findings = {
      document: checkDocument(evidence, first),
      signatures: await checkSignatures(evidence, signerKeys, expected),
      chain: [
        ...unless(canonicalHash(record) === anchor.subjectHash, 'record_differs'),
        ...checkAnchor(anchor, records[index - 1]?.anchor, reading, expected.chain),
      ],
    };
    judged.push(verdictsFrom((aspect) => findings[aspect]));
  }
  return {
    ...verdictsFrom((aspect) => judged.flatMap((record) => record[aspect].findings)),
    records: judged,
  };
}
