import { isSelfIssued, keyUsages, type Certificate } from './certificate';
import type { CertificateFault } from './faults';
import { hasStrongHash, isSignedBy, isStrongKey } from './signature';

/** From the certificate in question up to a root. */
export type Path = [Certificate, ...Certificate[]];

export interface Fault {
  code: CertificateFault;
  certificate: Certificate;
}

export interface Trust {
  /** SHA-256 fingerprints. */
  roots: readonly string[];
  /** The roots themselves, and whatever else may help to reach one. */
  pool: readonly Certificate[];
}

/** Far more than a real hierarchy needs. Certificates that all sign each other would never end. */
const MAX_SIGNATURE_CHECKS = 100;

/** Every chain of good signatures to a root. CAs reuse names and keys, so there may be several. */
export async function pathsFrom(
  subtle: SubtleCrypto,
  certificate: Certificate,
  { roots, pool }: Trust,
): Promise<Path[]> {
  const candidates = [...new Map(pool.map((issuer) => [issuer.sha256, issuer])).values()];
  const found: Path[] = [];
  const begun: Path[] = [[certificate]];
  let checksLeft = MAX_SIGNATURE_CHECKS;
  for (const path of begun) {
    const last = path.at(-1) as Certificate;
    for (const issuer of candidates) {
      if (issuer.subject !== last.issuer) continue;
      if (path.some(({ sha256 }) => sha256 === issuer.sha256)) continue;
      if (checksLeft-- === 0) return found;
      if (await isSignedBy(subtle, last.signed, issuer.key))
        (roots.includes(issuer.sha256) ? found : begun).push([...path, issuer]);
    }
  }
  return found;
}

/** Dates come before strength, so that an old certificate is called expired and not weak. */
export function faultInPath(path: Path, at: Date): Fault | null {
  const casBelow = (depth: number): number =>
    path.slice(1, depth).filter((ca) => !isSelfIssued(ca)).length;
  const rules: [CertificateFault, (certificate: Certificate, depth: number) => boolean][] = [
    ['not_a_ca', ({ isCa, usage }, depth) => depth > 0 && !(isCa && usage & keyUsages.issuing)],
    ['path_too_long', ({ maxPathLength }, depth) => casBelow(depth) > maxPathLength],
    ['unhandled_extension', ({ hasUnhandledExtension }) => hasUnhandledExtension],
    ['expired', ({ notAfter }) => at > notAfter],
    ['not_yet_valid', ({ notBefore }) => at < notBefore],
    ['weak_key', ({ key }) => !isStrongKey(key)],
    // A root is trusted by its fingerprint, whatever it signed itself with.
    ['weak_hash', ({ signed }, depth) => depth < path.length - 1 && !hasStrongHash(signed)],
  ];
  for (const [code, isBroken] of rules) {
    const certificate = path.find(isBroken);
    if (certificate) return { code, certificate };
  }
  return null;
}
