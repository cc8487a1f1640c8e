import { acts } from '../contracts/acts';
import type { AnchorRecord } from '../contracts/anchor-record';
import { eventKinds } from '../contracts/event-kinds';
import { setsTerms, type Statement } from '../contracts/statements';
import { isAttested } from '../crypto/attestation';
import { checkCertificate } from './check-certificate';
import type { Expectations, RecordedSignature, RecordEvidence, SignerKey } from './evidence';
import { checkFiles, signatureFilesOf } from './files';
import { unless, type Finding } from './findings';

function checkAllSigned({ statement, signatures }: AnchorRecord): Finding[] {
  const isOneSided = statement.subject === 'event' && eventKinds[statement.terms.type].oneSided;
  const signed = new Set(signatures.map(({ signer }) => signer.email));
  return [
    ...unless(signed.size > 0, 'unsigned'),
    ...(isOneSided ? [] : statement.signers).flatMap(({ email }) =>
      unless(signed.has(email), 'signer_missing', email),
    ),
  ];
}

function checkEntitled(statement: Statement, { signer, signing }: RecordedSignature): Finding[] {
  const capacity = statement.signers.find(({ email }) => email === signer.email);
  // An organisation's administrator, who is no signer, may replace its representative.
  const isHandOver =
    statement.subject === 'event' && statement.terms.type === 'representative_change';
  const needsCertificate = capacity?.requireCertificate && setsTerms(statement);
  return [
    ...unless(!!capacity || isHandOver, 'signer_unexpected', signer.email),
    ...unless(
      !needsCertificate || signing.method === 'certificate',
      'certificate_required',
      signer.email,
    ),
  ];
}

/** An act does not name its author, so only the confirmed keys tell whose it is. */
function checkKey({ signer, act }: RecordedSignature, signerKeys: SignerKey[]): Finding[] {
  const holders = signerKeys.filter(({ signingKey }) => signingKey === act.signingKey);
  return unless(
    holders.some(({ email }) => email === signer.email),
    holders.length > 0 ? 'signature_swapped' : 'key_unconfirmed',
    signer.email,
  );
}

export async function checkSignatures(
  { record, files }: RecordEvidence,
  signerKeys: SignerKey[],
  expected: Expectations,
): Promise<Finding[]> {
  const { statement, signatures } = record;
  const findings = [...checkAllSigned(record), ...checkFiles(signatureFilesOf(signatures), files)];
  for (const [index, signature] of signatures.entries()) {
    const { signer, signing, act } = signature;
    const first = signatures.findIndex(
      (other) => other.signer.email === signer.email || other.act.signingKey === act.signingKey,
    );
    findings.push(
      ...unless(first === index, 'signature_repeated', signer.email),
      ...unless(isAttested(acts.sign(statement, signing), act), 'signature_differs', signer.email),
      ...checkEntitled(statement, signature),
      ...checkKey(signature, signerKeys),
    );
    if (signing.method !== 'certificate') continue;
    const evidence = files.find(
      (file) => file.role === 'certificate_evidence' && file.index === index,
    )?.bytes;
    findings.push(...(await checkCertificate({ statement, signature, evidence, expected })));
  }
  return findings;
}
