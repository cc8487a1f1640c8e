import type { RelativeDistinguishedNames } from 'pkijs';
import { taxCodeSchema } from '../contracts/terms';
import { tidyLine } from '../fields';
import type { Certificate } from './certificate';
import { attributesOf } from './names';
import { oids } from './oids';
import type { CertificateDescription } from './summary';

interface Holder {
  taxCodes: string[];
  /** Of an ID card or a passport. */
  personalNumbers: string[];
}

/** Read from the name's UID attributes alone: anyone can have "MST:…" put in a common name. */
export function holderOf({ fields }: Certificate): Holder {
  const numbersAfter = (prefix: RegExp): string[] =>
    attributesOf(fields.subject, oids.userId)
      .filter((id) => prefix.test(id))
      .map((id) => id.replace(prefix, '').trim());
  return {
    taxCodes: numbersAfter(/^\s*MST\s*:/i).map(
      (code) => taxCodeSchema.safeParse(code).data ?? code,
    ),
    personalNumbers: numbersAfter(/^\s*(CCCD|CMND|CMT|HC)\s*:/i),
  };
}

function shown(name: RelativeDistinguishedNames, oid: string): string | null {
  return tidyLine(attributesOf(name, oid).join(', ')) || null;
}

const shownName = (name: RelativeDistinguishedNames): string =>
  shown(name, oids.commonName) ?? shown(name, oids.organisation) ?? '';

export function describeCertificate(certificate: Certificate): CertificateDescription {
  const { fields, serial, notBefore, notAfter } = certificate;
  return {
    serial: serial.replace(/^00(?=.)/, ''),
    subject: shownName(fields.subject),
    organisation: shown(fields.subject, oids.organisation),
    taxCode: holderOf(certificate).taxCodes[0] ?? null,
    issuer: shownName(fields.issuer),
    notBefore: notBefore.toISOString(),
    notAfter: notAfter.toISOString(),
  };
}
