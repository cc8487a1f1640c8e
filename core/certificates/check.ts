import { keyUsages, type Certificate } from './certificate';
import { certificateFaults } from './faults';
import { oids } from './oids';
import { faultInPath, pathsFrom, type Fault, type Path, type Trust } from './path';
import { reportOn, type RevocationData } from './revocation';
import type { CertificateStatus } from './summary';
import { joinValidationData, type ValidationData } from './validation-data';

const machineUsages: string[] = [
  oids.serverAuth,
  oids.codeSigning,
  oids.timeStamping,
  oids.ocspSigning,
];

const isFitFor = {
  // Vietnamese CAs name uses such as e-mail, and seldom document signing, so that is not demanded.
  documents: ({ usage, extendedUsages: named }: Certificate) =>
    usage & keyUsages.signing &&
    (!named.length || named.some((use) => !machineUsages.includes(use))),
  timestamps: ({ usage, extendedUsages }: Certificate) =>
    usage & keyUsages.signing && extendedUsages.includes(oids.timeStamping),
  crls: ({ usage }: Certificate) => usage & keyUsages.revoking,
};

export interface Grounds extends Trust, RevocationData {
  subtle: SubtleCrypto;
  at: Date;
  /** What the key is to sign. By default, documents. */
  purpose?: keyof typeof isFitFor;
}

export type Assessment =
  | { status: 'valid'; path: Path; proof: ValidationData }
  | { status: Exclude<CertificateStatus, 'valid'>; fault: Fault };

/** `inQuestion` holds the certificates whose own standing waits for this answer. */
async function proofAlong(
  path: Path,
  grounds: Grounds,
  inQuestion: string[],
): Promise<ValidationData | Fault> {
  const roots = path.slice(-1).map(({ sha256 }) => sha256);
  const proofs: Partial<ValidationData>[] = [{ certificates: path.map(({ der }) => der) }];
  let unanswered: Fault | undefined;
  // From the top, so that no address named by a revoked CA is ever called.
  for (let depth = path.length - 2; depth >= 0; depth--) {
    const [certificate, issuer] = path.slice(depth) as [Certificate, Certificate];
    const vouchFor = async (signer: Certificate): Promise<ValidationData | null> => {
      const asked = [...inQuestion, certificate.sha256];
      const found = await assess(signer, { ...grounds, roots, purpose: 'crls' }, asked);
      return found.status === 'valid' ? found.proof : null;
    };
    const report = inQuestion.includes(certificate.sha256)
      ? undefined
      : await reportOn({ ...grounds, certificate, issuer, vouchFor });
    if (!report) unanswered = { code: 'no_revocation_data', certificate };
    else if (report.standing === 'good') proofs.push(report.proof);
    else return { code: report.standing, certificate };
  }
  return unanswered ?? joinValidationData(proofs);
}

async function assess(
  certificate: Certificate,
  grounds: Grounds,
  inQuestion: string[],
): Promise<Assessment> {
  const { subtle, at, purpose = 'documents' } = grounds;
  const faults: [Fault, ...Fault[]] = [{ code: 'no_path', certificate }];
  for (const path of await pathsFrom(subtle, certificate, grounds)) {
    const outcome = faultInPath(path, at) ?? (await proofAlong(path, grounds, inQuestion));
    if ('code' in outcome) faults.push(outcome);
    else if (isFitFor[purpose](certificate)) return { status: 'valid', path, proof: outcome };
    else faults.push({ code: 'wrong_usage', certificate });
  }
  const rank = ({ code }: Fault): number => Object.keys(certificateFaults).indexOf(code);
  const [fault] = faults.sort((first, second) => rank(first) - rank(second));
  return { status: certificateFaults[fault.code].status, fault };
}

/**
 * Judges a certificate at one moment: its path, dates, strength, revocation and key usage.
 * Revocation data is fetched only for a path that is otherwise sound.
 */
export function assessCertificate(certificate: Certificate, grounds: Grounds): Promise<Assessment> {
  return assess(certificate, grounds, []);
}
