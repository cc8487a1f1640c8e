import { bytesToHex } from '@noble/hashes/utils.js';
import * as pki from 'pkijs';
import type { Certificate } from './certificate';
import { ifReadable, membersOf, type Span } from './der';
import { comparableName, comparablePlace } from './names';
import type { Signed } from './signature';

export type Standing = 'good' | 'suspended' | 'revoked';

export interface Crl {
  der: Uint8Array;
  issuer: string;
  thisUpdate: Date;
  nextUpdate: Date | undefined;
  signed: Signed;
  /** Null for a certificate that this list does not speak for. */
  standingOf(certificate: Certificate): Standing | null;
}

const tags = {
  boolean: 0x01,
  integer: 0x02,
  utcTime: 0x17,
  time: 0x18,
  sequence: 0x30,
  first: 0xa0,
};
const reasonOid = '551d15';
const CERTIFICATE_HOLD = 6;

export const standingFor = (reason: number | undefined): Standing =>
  reason === CERTIFICATE_HOLD ? 'suspended' : 'revoked';

function readEntries(der: Uint8Array, list: Span | undefined): Map<string, Standing> {
  const hexOf = ({ start, end }: Span): string => bytesToHex(der.subarray(start, end));
  const entries = new Map<string, Standing>();
  for (const entry of list ? membersOf(der, list) : []) {
    const [serial, , extensions] = membersOf(der, entry) as [Span, Span, Span?];
    let reason: number | undefined;
    for (const extension of extensions ? membersOf(der, extensions) : []) {
      const [id, flag] = membersOf(der, extension) as [Span, Span];
      if (hexOf(id) === reasonOid) reason = der[extension.end - 1];
      else if (flag.tag === tags.boolean && der[flag.start]) throw new Error('Critical extension');
    }
    entries.set(hexOf(serial), standingFor(reason));
  }
  return entries;
}

/** A delta, an indirect list or one for some reasons only cannot show that a certificate is good. */
function scopeOf(extensions: pki.Extension[]): (certificate: Certificate) => boolean {
  const scope = extensions.find(({ extnID }) => extnID === pki.id_IssuingDistributionPoint);
  const isUnhandled = (extension: pki.Extension): boolean =>
    extension.extnID === pki.id_BaseCRLNumber || (extension.critical && extension !== scope);
  if (extensions.some(isUnhandled)) return () => false;
  if (!scope) return () => true;

  const point = pki.IssuingDistributionPoint.fromBER(scope.extnValue.getValue());
  if (point.indirectCRL || point.onlyContainsAttributeCerts || point.onlySomeReasons !== undefined)
    return () => false;
  const names = point.distributionPoint;
  const places = Array.isArray(names) ? names.map(comparablePlace) : [];
  return ({ isCa, crlPlaces }) =>
    !(isCa ? point.onlyContainsUserCerts : point.onlyContainsCACerts) &&
    (!names || places.some((place) => crlPlaces.includes(place)));
}

function parse(der: Uint8Array): Crl {
  const copyOf = ({ at, end }: Span): BufferSource => new Uint8Array(der.subarray(at, end));
  const [whole] = membersOf(der, { start: 0, end: der.length }) as [Span];
  const [signed, , signature] = membersOf(der, whole) as [Span, Span, Span];
  const [algorithm, name, issued, ...optional] = membersOf(der, signed).filter(
    ({ tag }) => tag !== tags.integer,
  ) as [Span, Span, Span, ...Span[]];
  const next = optional.find(({ tag }) => tag === tags.utcTime || tag === tags.time);
  const list = optional.find(({ tag }) => tag === tags.sequence);
  const wrapped = optional.find(({ tag }) => tag === tags.first);
  const [extensions] = wrapped ? membersOf(der, wrapped) : [];

  const issuer = comparableName(pki.RelativeDistinguishedNames.fromBER(copyOf(name)));
  const covers = scopeOf(extensions ? pki.Extensions.fromBER(copyOf(extensions)).extensions : []);
  const entries = readEntries(der, list);
  return {
    der,
    issuer,
    thisUpdate: pki.Time.fromBER(copyOf(issued)).value,
    nextUpdate: next && pki.Time.fromBER(copyOf(next)).value,
    signed: {
      bytes: der.subarray(signed.at, signed.end),
      algorithm: pki.AlgorithmIdentifier.fromBER(copyOf(algorithm)),
      // A bit string opens with its count of unused bits.
      signature: der.subarray(signature.start + 1, signature.end),
    },
    standingOf: (certificate) =>
      certificate.issuer === issuer && covers(certificate)
        ? (entries.get(certificate.serial) ?? 'good')
        : null,
  };
}

/** Leaves out whatever cannot be read in full. */
export function readCrls(ders: Uint8Array[]): Crl[] {
  return ders.flatMap((der) => ifReadable(() => parse(der)) ?? []);
}
