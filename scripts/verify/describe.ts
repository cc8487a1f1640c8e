import { timeIn } from '@giaplai/client/evidence/report/formats';
import { recordName } from '@giaplai/client/evidence/report/record-blocks';
import { reportWords } from '@giaplai/client/evidence/report/words';
import type { CheckedPackage } from '@giaplai/client/evidence/verify-package';
import { lookUpCode } from '@giaplai/core/anchors/look-up';
import type { AnchoredRecord } from '@giaplai/core/verification/evidence';
import { wordFinding } from '@giaplai/core/verification/findings';
import { placedFindings } from '@giaplai/core/verification/placed-findings';
import { aspects } from '@giaplai/core/verification/verify';
import type { Options } from './options';

function recordLines({ record, anchor }: AnchoredRecord, place: number): string[] {
  return [
    `${place + 1}. ${recordName(record.statement, 'en')}`,
    ...record.signatures.map(({ signer, signedAt, certificate }) => {
      const method = certificate ? `certificate from ${certificate.issuer}` : 'electronic, by OTP';
      return `   ${signer.fullName} <${signer.email}>, ${timeIn('en', signedAt)}, ${method}`;
    }),
    ...(anchor.blockTime
      ? [`   Anchored ${timeIn('en', anchor.blockTime)} in ${anchor.txId}`]
      : []),
  ];
}

export function describeCheck(
  { verification, records, contract, manifest }: CheckedPackage,
  { rpc }: Options,
): string {
  const findings = placedFindings(verification);
  const lacksRoot = findings.some(({ finding }) =>
    ['certificate_root_unknown', 'timestamp_unchecked'].includes(finding.code),
  );
  const paragraphs = [
    aspects.map(
      (aspect) =>
        `${reportWords[aspect].en}:`.padEnd(12) + reportWords[verification[aspect].verdict].en,
    ),
    findings.map(({ finding, places }) => {
      const where = places.length ? `Record ${places.map((place) => place + 1).join(', ')}: ` : '';
      return `- ${where}${wordFinding(finding, 'en')}`;
    }),
    rpc ? [] : ['To check the blockchain, give --rpc URL --sender ADDRESS.'],
    lacksRoot ? ['If you trust that authority, give its root with --trust FILE.'] : [],
    [
      'The package says:',
      ...(contract ? [contract.terms.title, `Look-up code ${lookUpCode(contract)}`] : []),
      ...records.flatMap(recordLines),
      ...(manifest
        ? [`Exported by ${manifest.exporter.email}, ${timeIn('en', manifest.exportedAt)}`]
        : []),
    ],
    [
      reportWords.laterEvents.en,
      'The report, the history and attachments’ names are signed by the exporter alone.',
    ],
  ];
  // A package's text must not be able to move the cursor and rewrite a verdict.
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.map((line) => line.replace(/[\p{Cc}\p{Cf}]/gu, '?')).join('\n'))
    .join('\n\n');
}
