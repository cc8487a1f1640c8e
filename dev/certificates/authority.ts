import { createPublicKey, type KeyObject } from 'node:crypto';
import { keyUsages } from '@giaplai/core/certificates/certificate';
import type { Standing } from '@giaplai/core/certificates/crl';
import { oids } from '@giaplai/core/certificates/oids';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import { DAY } from '@giaplai/server/clock';
import { ecKeyFor, sha256, sharedRsaKey, signDigest } from './keys';
import { extensions, makeCertificate, type Credential } from './make-certificate';
import { makeCrl, makeOcspResponse, type Withdrawal } from './make-status';
import { makeTimestamp } from './make-timestamp';

/** A serial number opens with its certificate's standing, so any process can answer for it. */
const serialPrefixes = {
  good: '50',
  expired: '51',
  not_yet_valid: '52',
  suspended: '53',
  revoked: '54',
};
export type TestStanding = keyof typeof serialPrefixes;

export interface Applicant {
  name: string;
  organisation?: string;
  idNumber?: string;
  taxCode?: string;
  standing?: TestStanding;
  /** All `rsa` certificates of a process share one key. */
  key?: 'rsa' | 'ec' | KeyObject;
  notAfter?: Date;
}

export interface TestCertificate extends Credential {
  /** The CA, then the root. */
  chain: Uint8Array[];
  standing: TestStanding;
  signDigest(digest: Uint8Array, scheme?: SignatureScheme): Uint8Array;
}

type Hierarchy = Record<'root' | 'ca' | 'responder' | 'timestampRoot' | 'timestamper', Credential>;

function makeHierarchy(url: string): Hierarchy {
  const { ca: asCa, usage, onlyFor, crlAt } = extensions;
  const issuing = usage(keyUsages.issuing | keyUsages.revoking);
  const signing = usage(keyUsages.signing);
  const make = (name: string, issuer: Credential | undefined, ...rest: Uint8Array[]): Credential =>
    makeCertificate({ name: `Giáp Lai ${name} (thử nghiệm)`, issuer, extensions: rest });
  const root = make('Root CA', undefined, asCa(), issuing);
  const ca = make('CA', root, asCa(0), issuing, crlAt(`${url}/root.crl`));
  const timestampRoot = make('TSA Root', undefined, asCa(), issuing);
  return {
    root,
    ca,
    responder: make('OCSP', ca, signing, onlyFor(oids.ocspSigning)),
    timestampRoot,
    timestamper: make(
      'TSA',
      timestampRoot,
      signing,
      onlyFor(oids.timeStamping),
      crlAt(`${url}/tsa.crl`),
    ),
  };
}

/** A CA with OCSP, CRLs and timestamps, whose keys anyone can work out. It makes nothing until used. */
export class TestAuthority {
  readonly url: string;
  readonly #withdrawn = new Map<string, Withdrawal>();
  #made: Hierarchy | undefined;

  constructor(url: string) {
    this.url = url;
  }

  get #hierarchy(): Hierarchy {
    return (this.#made ??= makeHierarchy(this.url));
  }

  get root(): Uint8Array {
    return this.#hierarchy.root.der;
  }

  get ca(): Uint8Array {
    return this.#hierarchy.ca.der;
  }

  get timestampRoot(): Uint8Array {
    return this.#hierarchy.timestampRoot.der;
  }

  issue({ key = 'rsa', standing = 'good', ...applicant }: Applicant): TestCertificate {
    const { name, organisation, idNumber, taxCode, notAfter } = applicant;
    const label = JSON.stringify([applicant, standing]);
    const privateKey = key === 'ec' ? ecKeyFor(label) : key === 'rsa' ? sharedRsaKey() : key;
    const publicKey = createPublicKey(privateKey).export({ type: 'spki', format: 'der' });
    const yearsAgo = standing === 'expired' ? 4 : standing === 'not_yet_valid' ? -2 : 1;
    const firstYear = new Date().getUTCFullYear() - yearsAgo;
    const credential = makeCertificate({
      name,
      organisation,
      userIds: [...(taxCode ? [`MST:${taxCode}`] : []), ...(idNumber ? [`CCCD:${idNumber}`] : [])],
      issuer: this.#hierarchy.ca,
      privateKey,
      serial:
        serialPrefixes[standing] + sha256(Buffer.from(label), publicKey).toString('hex', 0, 15),
      notBefore: new Date(Date.UTC(firstYear, 0)),
      notAfter: notAfter ?? new Date(Date.UTC(firstYear + 3, 0)),
      extensions: [
        extensions.usage(keyUsages.signing),
        extensions.ocspAt(`${this.url}/ocsp`),
        extensions.crlAt(`${this.url}/ca.crl`),
      ],
    });
    if (standing === 'revoked' || standing === 'suspended') this.withdraw(credential, standing);
    return {
      ...credential,
      chain: [this.ca, this.root],
      standing,
      signDigest: (digest, scheme) => signDigest(privateKey, digest, scheme),
    };
  }

  withdraw({ serial }: Pick<Credential, 'serial'>, how: Withdrawal = 'revoked'): void {
    this.#withdrawn.set(serial, how);
  }

  #standingOf(serial: string): Standing {
    const fromIssue = (['revoked', 'suspended'] as const).find((how) =>
      serial.startsWith(serialPrefixes[how]),
    );
    return this.#withdrawn.get(serial) ?? fromIssue ?? 'good';
  }

  /** What its server would send back from this address. */
  answer(url: string, request: Uint8Array, now: Date): Uint8Array {
    const { root, ca, responder, timestampRoot, timestamper } = this.#hierarchy;
    const period = { thisUpdate: now, nextUpdate: new Date(now.getTime() + DAY) };
    switch (url.replace(this.url, '')) {
      case '/root.crl':
        return makeCrl({ ...period, signer: root });
      case '/tsa.crl':
        return makeCrl({ ...period, signer: timestampRoot });
      case '/ca.crl':
        return makeCrl({ ...period, signer: ca }, this.#withdrawn);
      case '/ocsp':
        return makeOcspResponse({ ...period, signer: responder }, request, (serial) =>
          this.#standingOf(serial),
        );
      case '/tsa':
        return makeTimestamp(timestamper, request, now);
      default:
        throw new Error(`The test authority has nothing at ${url}`);
    }
  }
}

export const testAuthority = new TestAuthority('http://ca.giaplai.test');
