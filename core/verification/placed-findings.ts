import { verdictOf, type Finding } from './findings';
import { aspects, type Verdicts, type Verification } from './verify';

interface PlacedFinding {
  finding: Finding;
  /** The records in which it occurs. None for a finding on the evidence as a whole. */
  places: number[];
}

const findingsOf = (verdicts: Verdicts): Finding[] =>
  aspects.flatMap((aspect) => verdicts[aspect].findings);
const keyOf = ({ code, about }: Finding): string => `${code} ${about}`;

/** Each finding once. Differences come first. */
export function placedFindings(verification: Verification): PlacedFinding[] {
  const found = new Map<string, PlacedFinding>(
    findingsOf(verification).map((finding) => [keyOf(finding), { finding, places: [] }]),
  );
  for (const [place, record] of verification.records.entries()) {
    for (const key of new Set(findingsOf(record).map(keyOf))) found.get(key)?.places.push(place);
  }
  return ['differs', 'unchecked'].flatMap((verdict) =>
    [...found.values()].filter(({ finding }) => verdictOf(finding) === verdict),
  );
}
