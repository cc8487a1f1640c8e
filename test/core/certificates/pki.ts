import {
  keyUsages,
  readCertificate,
  readCertificates,
} from '@giaplai/core/certificates/certificate';
import { assessCertificate, type Grounds } from '@giaplai/core/certificates/check';
import { readCrls } from '@giaplai/core/certificates/crl';
import { ocspRequestFor, readOcspResponses } from '@giaplai/core/certificates/ocsp';
import {
  extensions,
  makeCertificate,
  type CertificateSketch,
  type Credential,
} from '../../../dev/certificates/make-certificate';
import { makeCrl, makeOcspResponse } from '../../../dev/certificates/make-status';

export const now = new Date('2027-03-01T00:00Z');
export const inDays = (days: number) => new Date(now.getTime() + days * 86_400_000);
export const current = { thisUpdate: inDays(-1), nextUpdate: inDays(1) };

const issuing = extensions.usage(keyUsages.issuing | keyUsages.revoking);
export const caNamed = (
  name: string,
  sketch: Partial<CertificateSketch> = {},
  maxPathLength?: number,
) =>
  makeCertificate({
    name,
    ...sketch,
    extensions: [extensions.ca(maxPathLength), issuing, ...(sketch.extensions ?? [])],
  });

export const root = caNamed('Root');
export const ca = caNamed('CA', { issuer: root }, 0);
export const leafWith = (sketch: Partial<CertificateSketch> = {}) =>
  makeCertificate({ name: 'Nguyễn Thị Ánh', issuer: ca, ...sketch });

export const crlBy = (signer: Credential, ...rest) => makeCrl({ ...current, signer }, ...rest);
export const ocspOn = (leaf: Credential, standing, announcement = {}) =>
  makeOcspResponse(
    { ...current, signer: ca, ...announcement },
    ocspRequestFor(readCertificate(leaf.der), readCertificate(ca.der)),
    () => standing,
  );

interface Given extends Partial<Pick<Grounds, 'source' | 'at'>> {
  pool?: Credential[];
  trusted?: Credential;
  crls?: Uint8Array[];
  ocsp?: Uint8Array[];
}

/** "valid", or the status and its reason. */
export async function judged(leaf: Credential, given: Given = {}) {
  const {
    pool = [ca],
    trusted = root,
    crls = [trusted, ...pool].map((signer) => crlBy(signer)),
    ocsp = [],
    ...rest
  } = given;
  const found = await assessCertificate(readCertificate(leaf.der), {
    at: now,
    ...rest,
    subtle: crypto.subtle,
    roots: [readCertificate(trusted.der).sha256],
    pool: readCertificates([...pool, trusted].map(({ der }) => der)),
    crls: readCrls(crls),
    ocspResponses: readOcspResponses(ocsp),
  });
  if (found.status === 'valid' || found.status === found.fault.code) return found.status;
  return `${found.status}: ${found.fault.code}`;
}
