import type { Statement } from '../contracts/statements';
import type { Expectations, RecordedSignature } from './evidence';
import type { Finding } from './findings';

export interface CertificateSignature {
  statement: Statement;
  /** Its `signedAt` is anchored, and is the time at which the certificate is to be judged. */
  signature: RecordedSignature;
  /** The CMS signatures with their chain and revocation evidence, if they are at hand. */
  evidence: Uint8Array | undefined;
  expected: Expectations;
}

/** The signer's act is checked like any other. The CMS and its certificate are not judged here. */
export async function checkCertificate({ signature }: CertificateSignature): Promise<Finding[]> {
  return [{ code: 'certificate_unchecked', about: signature.signer.email }];
}
