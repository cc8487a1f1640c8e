import type { Standing } from '@giaplai/core/certificates/crl';
import { id_CRLReason, id_PKIX_OCSP_Basic, OCSPRequest } from 'pkijs';
import * as der from './der';
import { algorithmOf, extension, withSignature, type Credential } from './make-certificate';

export type Withdrawal = Exclude<Standing, 'good'>;

const reasons = { revoked: der.enumerated(1), suspended: der.enumerated(6) };

interface Announcement {
  signer: Credential;
  thisUpdate: Date;
  nextUpdate?: Date;
}

export function makeCrl(
  { signer, thisUpdate, nextUpdate }: Announcement,
  withdrawn: Iterable<[serial: string, Withdrawal]> = [],
  extensions: Uint8Array[] = [],
): Uint8Array {
  const ending = (reason: Uint8Array): Uint8Array =>
    Buffer.concat([der.time(thisUpdate), der.sequence(extension(id_CRLReason, reason))]);
  const endings = { revoked: ending(reasons.revoked), suspended: ending(reasons.suspended) };
  const entries = Array.from(withdrawn, ([serial, how]) =>
    der.sequence(der.integer(serial), endings[how]),
  );
  const content = der.sequence(
    der.integer('01'),
    algorithmOf(signer.privateKey),
    signer.name,
    der.time(thisUpdate),
    nextUpdate ? der.time(nextUpdate) : der.nothing,
    entries.length > 0 ? der.sequence(Buffer.concat(entries)) : der.nothing,
    extensions.length > 0 ? der.tagged(0, der.sequence(...extensions)) : der.nothing,
  );
  return der.sequence(withSignature(content, signer.privateKey));
}

export function makeOcspResponse(
  { signer, thisUpdate, nextUpdate }: Announcement,
  request: Uint8Array,
  standingOf: (serial: string) => Standing | 'unknown',
): Uint8Array {
  const now = der.generalizedTime(thisUpdate);
  const statuses = {
    good: der.value(0x80),
    revoked: der.tagged(1, now, der.tagged(0, reasons.revoked)),
    suspended: der.tagged(1, now, der.tagged(0, reasons.suspended)),
    unknown: der.value(0x82),
  };
  const { requestList } = OCSPRequest.fromBER(new Uint8Array(request)).tbsRequest;
  const answers = requestList.map(({ reqCert }) =>
    der.sequence(
      new Uint8Array(reqCert.toSchema().toBER()),
      statuses[
        standingOf(Buffer.from(reqCert.serialNumber.valueBlock.valueHexView).toString('hex'))
      ],
      now,
      nextUpdate ? der.tagged(0, der.generalizedTime(nextUpdate)) : der.nothing,
    ),
  );
  const content = der.sequence(der.tagged(1, signer.name), now, der.sequence(...answers));
  const basic = der.sequence(
    withSignature(content, signer.privateKey),
    der.tagged(0, der.sequence(signer.der)),
  );
  return der.sequence(
    der.enumerated(0),
    der.tagged(0, der.sequence(der.oid(id_PKIX_OCSP_Basic), der.octets(basic))),
  );
}
