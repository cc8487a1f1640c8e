import type { Statement, VersionStatement } from '@giaplai/core/contracts/statements';
import type { Authority } from '@giaplai/core/contracts/terms';
import { anchorStatus, nameContractType, role } from '@giaplai/core/contracts/vocabulary';
import type { Language } from '@giaplai/core/language';
import { eventTypeNames } from '@giaplai/core/notices/event-names';
import type { AnchoredRecord, RecordedSignature } from '@giaplai/core/verification/evidence';
import { dateIn, factsIn, fillIn, moneyIn, timeIn, type Facts } from './formats';
import type { Block } from './report';
import { reportWords as words } from './words';

export function recordName(statement: Statement, language: Language): string {
  return statement.subject === 'version'
    ? fillIn(words.contractRecord[language], statement.versionNumber)
    : eventTypeNames[statement.terms.type][language];
}

export function signedTerms(
  { contractId, terms }: Pick<VersionStatement, 'contractId' | 'terms'>,
  language: Language,
): Facts {
  return {
    contractTitle: terms.title,
    number: terms.number,
    type: nameContractType(terms.type, language),
    value: moneyIn(language, terms.valueVnd),
    startDate: dateIn(language, terms.startDate),
    endDate: dateIn(language, terms.endDate),
    contractId,
  };
}

function eventTerms(statement: Statement, language: Language): Facts {
  if (statement.subject === 'version') return {};
  const { terms, effectiveDate } = statement;
  return {
    effectiveDate: dateIn(language, effectiveDate),
    ...(terms.type === 'appendix' && {
      newValue: moneyIn(language, terms.newValueVnd),
      newEndDate: dateIn(language, terms.newEndDate),
    }),
    ...(terms.type === 'representative_change' && {
      outgoing: terms.outgoingEmail,
      successor: terms.successor.email,
    }),
  };
}

function wordAuthority(authority: Authority, language: Language): string {
  const basis = role[authority.basis][language];
  if (authority.basis === 'legal_representative') return basis;
  return `${basis} (${authority.reference}, ${dateIn(language, authority.issuedOn)})`;
}

function signatureFacts(
  { signers }: Statement,
  { signer, signedAt, certificate }: RecordedSignature,
  language: Language,
): Facts {
  const capacity = signers.find(({ email }) => email === signer.email);
  const listed = (...parts: (string | null | undefined)[]): string =>
    parts.filter(Boolean).join(', ');
  return {
    signer: `${signer.fullName} (${signer.email})`,
    side: capacity && listed(fillIn(role.side[language], capacity.side), capacity.organisation),
    taxCode: capacity?.taxCode,
    capacity: listed(
      capacity?.jobTitle,
      capacity?.authority && wordAuthority(capacity.authority, language),
    ),
    identity: signer.kycMethod && { ekyc: 'eKYC', video: 'Video KYC' }[signer.kycMethod],
    signedAt: timeIn(language, signedAt),
    method: certificate
      ? fillIn(words.certificate[language], certificate.issuer)
      : words.electronic[language],
    ...(certificate && {
      holder: certificate.subject,
      serial: certificate.serial,
      validity: `${timeIn(language, certificate.notBefore)} – ${timeIn(language, certificate.notAfter)}`,
      timestamp: timeIn(language, certificate.timestampedAt),
    }),
  };
}

/** One record as a print shows it: what was signed, by whom, and where it is anchored. */
export function recordBlocks(
  { record: { statement, signatures }, anchor }: AnchoredRecord,
  place: number,
  language: Language,
  content: Facts = {},
): Block[] {
  return [
    { heading: `${words.record[language]} ${place + 1}: ${recordName(statement, language)}` },
    factsIn(language, {
      ...eventTerms(statement, language),
      ...content,
      documentHash: statement.bodySha256,
      recordHash: anchor.subjectHash,
      chain: anchorStatus[anchor.status][language],
      chainId: anchor.inclusion?.chainId.toString(),
      sender: anchor.inclusion?.sender,
      txId: anchor.txId,
      blockNumber: anchor.inclusion?.blockNumber.toString(),
      blockTime: timeIn(language, anchor.blockTime),
    }),
    ...signatures.flatMap((signature) => [
      { heading: fillIn(words.signatureOf[language], signature.signer.fullName), isMinor: true },
      factsIn(language, signatureFacts(statement, signature, language)),
    ]),
  ];
}
