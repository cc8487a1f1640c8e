import { sha256 } from '@noble/hashes/sha2.js';
import * as asn1 from 'asn1js';
import * as pki from 'pkijs';
import { assessCertificate, type Assessment, type Grounds } from './check';
import { derOf, ifReadable, octets } from './der';
import { openCms } from './read-cms';
import { isDigestOf } from './signature';

interface Timestamp {
  time: Date;
  nonce: bigint | undefined;
  /** Of the authority's certificate. */
  authority: Assessment;
}

/** RFC 3161, over a signature's value. */
export function timestampRequestFor(signature: Uint8Array, nonce: bigint): Uint8Array {
  const messageImprint = new pki.MessageImprint({
    hashAlgorithm: new pki.AlgorithmIdentifier({
      algorithmId: pki.id_sha256,
      algorithmParams: new asn1.Null(),
    }),
    hashedMessage: octets(sha256(signature)),
  });
  return derOf(
    new pki.TimeStampReq({
      version: 1,
      messageImprint,
      nonce: asn1.Integer.fromBigInt(nonce),
      certReq: true,
    }).toSchema(),
  );
}

export function timestampTokenIn(response: Uint8Array): Uint8Array | undefined {
  const token = ifReadable(() =>
    pki.TimeStampResp.fromBER(new Uint8Array(response)),
  )?.timeStampToken;
  return token && derOf(token.toSchema());
}

/** Null unless the token is whole, and is about this signature. */
export async function openTimestamp(
  token: Uint8Array,
  signature: Uint8Array,
  grounds: Grounds,
): Promise<Timestamp | null> {
  const cms = await openCms(grounds.subtle, token);
  if (cms?.contentType !== pki.id_eContentType_TSTInfo) return null;
  const { content, digest, hashOid, signer, certificates } = cms;
  if (!content || !isDigestOf(digest, hashOid, content)) return null;
  const info = ifReadable(() => pki.TSTInfo.fromBER(new Uint8Array(content)));
  const imprint = info?.messageImprint.hashedMessage.valueBlock.valueHexView;
  if (!info || !imprint || !isDigestOf(imprint, pki.id_sha256, signature)) return null;
  return {
    time: info.genTime,
    nonce: info.nonce?.toBigInt(),
    authority: await assessCertificate(signer, {
      ...grounds,
      pool: [...grounds.pool, ...certificates],
      purpose: 'timestamps',
    }),
  };
}
