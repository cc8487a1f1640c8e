import { anchorRecordOf } from '@giaplai/core/contracts/anchor-record';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import type { ContractState } from '@giaplai/core/contracts/state';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import type { Language } from '@giaplai/core/language';
import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
import { wordFinding } from '@giaplai/core/verification/findings';
import { placedFindings } from '@giaplai/core/verification/placed-findings';
import { aspects, type Verification } from '@giaplai/core/verification/verify';
import type { CheckedPackage } from '../verify-package';
import { conversionMark, type Conversion } from './conversion';
import { factsIn, timeIn } from './formats';
import { recordBlocks, signedTerms } from './record-blocks';
import type { Report, Section } from './report';
import { reportWords as words } from './words';

function verdictSection(verification: Verification, language: Language): Section {
  const verdicts = aspects.map((aspect) => {
    const { verdict } = verification[aspect];
    return { text: `${words[aspect][language]}: ${words[verdict][language]}`, verdict };
  });
  const findings = placedFindings(verification).map(({ finding, places }) => {
    const where = places.length
      ? `${words.record[language]} ${places.map((place) => place + 1).join(', ')}: `
      : '';
    return { text: where + wordFinding(finding, language) };
  });
  return { title: words.result[language], blocks: [...verdicts, ...findings] };
}

function factSections(
  contract: VersionStatement | null,
  records: AnchoredRecord[],
  language: Language,
): Section[] {
  return [
    {
      title: words.contract[language],
      blocks: contract ? [factsIn(language, signedTerms(contract, language))] : [],
    },
    {
      title: words.records[language],
      blocks: records.flatMap((record, place) => recordBlocks(record, place, language)),
    },
    {
      title: words.notes[language],
      blocks: [{ text: words.laterEvents[language] }, { text: words.limits[language] }],
    },
  ].filter(({ blocks }) => blocks.length > 0);
}

/** It gives verdicts only if this device has just checked. */
export function proofReport(
  state: ContractState,
  conversion: Conversion,
  verification: Verification | null,
  language: Language,
): Report {
  const records = state.anchors.map((anchor) => ({
    anchor,
    record: anchorRecordOf(state, anchor),
  }));
  return {
    language,
    title: words.title[language],
    subtitle: state.contract.title,
    ...conversionMark(conversion),
    sections: [
      ...(verification ? [verdictSection(verification, language)] : []),
      ...factSections(currentVersion(state).statement, records, language),
    ],
  };
}

export interface PackageCheck extends CheckedPackage {
  file: { name: string; sha256: string };
  checkedAt: string;
}

export function checkReport(
  { file, checkedAt, verification, contract, records }: PackageCheck,
  language: Language,
): Report {
  return {
    language,
    title: words.packageCheck[language],
    subtitle: contract?.terms.title ?? file.name,
    mark: [
      file.name,
      `SHA-256: ${file.sha256}`,
      `${words.checkedAt[language]}: ${timeIn(language, checkedAt)}`,
    ],
    footer: 'Giáp Lai',
    sections: [
      verdictSection(verification, language),
      ...factSections(contract, records, language),
    ],
  };
}
