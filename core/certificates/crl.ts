import { hex } from '@scure/base';
import * as pki from 'pkijs';
import type { Certificate } from './certificate';
import { ifReadable, membersOf, spanOf, type Span } from './der';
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
const reasonOid = hex.decode('551d15');
const CERTIFICATE_HOLD = 6;

export const standingFor = (reason: number | undefined): Standing =>
  reason === CERTIFICATE_HOLD ? 'suspended' : 'revoked';

function checksumOf(bytes: Uint8Array, start = 0, end = bytes.length): number {
  let sum = 0;
  for (let at = start; at < end; at++) sum = (Math.imul(sum, 257) + (bytes[at] ?? 0)) | 0;
  return sum;
}

/** A map of 100,000 serials in hex would hold the server up, so they stay in the list's bytes. */
function readEntries(der: Uint8Array, list: Span | undefined): (serial: Uint8Array) => Standing {
  const holds = ({ start, end }: Span, bytes: Uint8Array): boolean =>
    end - start === bytes.length && bytes.every((byte, at) => byte === der[start + at]);
  function readEntry(entry: Span): { serial: Span; reason: number | undefined } {
    const serial = spanOf(der, entry.start, entry.end);
    const date = spanOf(der, serial.end, entry.end);
    let reason: number | undefined;
    let at = date.end < entry.end ? spanOf(der, date.end, entry.end).start : entry.end;
    while (at < entry.end) {
      const extension = spanOf(der, at, entry.end);
      const id = spanOf(der, extension.start, extension.end);
      const flag = spanOf(der, id.end, extension.end);
      at = extension.end;
      if (holds(id, reasonOid)) reason = der[extension.end - 1];
      else if (flag.tag === tags.boolean && der[flag.start]) throw new Error('Critical extension');
    }
    return { serial, reason };
  }

  // Plain numbers: keeping an object for each entry costs more in collection than all the reading.
  const offsets: number[] = [];
  const sums: number[] = [];
  for (let at = list?.start ?? 0; list && at < list.end;) {
    const entry = spanOf(der, at, list.end);
    const { start, end } = readEntry(entry).serial;
    offsets.push(at);
    sums.push(checksumOf(der, start, end));
    at = entry.end;
  }
  const checksums = new Int32Array(sums);
  return (wanted) => {
    const checksum = checksumOf(wanted);
    let standing: Standing = 'good';
    for (let at = checksums.indexOf(checksum); at >= 0; at = checksums.indexOf(checksum, at + 1)) {
      const { serial, reason } = readEntry(spanOf(der, offsets[at]));
      if (holds(serial, wanted)) standing = standingFor(reason);
    }
    return standing;
  };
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
  const [signed, , signature] = membersOf(der, spanOf(der)) as [Span, Span, Span];
  const [algorithm, name, issued, ...optional] = membersOf(der, signed).filter(
    ({ tag }) => tag !== tags.integer,
  ) as [Span, Span, Span, ...Span[]];
  const next = optional.find(({ tag }) => tag === tags.utcTime || tag === tags.time);
  const list = optional.find(({ tag }) => tag === tags.sequence);
  const wrapped = optional.find(({ tag }) => tag === tags.first);
  const [extensions] = wrapped ? membersOf(der, wrapped) : [];

  const issuer = comparableName(pki.RelativeDistinguishedNames.fromBER(copyOf(name)));
  const covers = scopeOf(extensions ? pki.Extensions.fromBER(copyOf(extensions)).extensions : []);
  const lookUp = readEntries(der, list);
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
        ? lookUp(hex.decode(certificate.serial))
        : null,
  };
}

/** Leaves out whatever cannot be read in full. */
export function readCrls(ders: Uint8Array[]): Crl[] {
  return ders.flatMap((der) => ifReadable(() => parse(der)) ?? []);
}
