import { X509Certificate } from 'node:crypto';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import { refuseUnless } from '@giaplai/core/errors/refusal';
import { findCertificates, type Found, type TokenCertificate } from './certificates';
import { CKA, CKG, CKM, CKO, CKU } from './constants';
import { layout } from './layout';
import { tolerating, type Handle, type Library } from './library';
import { encode, type Mechanism } from './session';

export interface TokenOrder {
  held: TokenCertificate;
  digests: Uint8Array[];
  pin: string;
}

const sha256DigestInfo = Buffer.from('3031300d060960864801650304020105000420', 'hex');

const mechanisms: Record<SignatureScheme, Mechanism> = {
  'rsa-pkcs1': { type: CKM.RSA_PKCS },
  'rsa-pss': {
    type: CKM.RSA_PKCS_PSS,
    parameter: encode(layout.pssParameters, {
      hash: CKM.SHA256,
      mask: CKG.MGF1_SHA256,
      saltLength: 32,
    }),
  },
  ecdsa: { type: CKM.ECDSA },
};

/** A key should share its certificate's id, but a renewal may have been stored under another. */
function keyOf({ session, object, held }: Found): Handle | undefined {
  const keysWith = (type: number, value: Uint8Array): Handle[] =>
    session.find({ [CKA.CLASS]: CKO.PRIVATE_KEY, [type]: value });
  const { n } = new X509Certificate(Buffer.from(held.certificate, 'base64')).publicKey.export({
    format: 'jwk',
  });
  const byModulus = n
    ? tolerating([], () => keysWith(CKA.MODULUS, Buffer.from(n, 'base64url')))
    : [];
  return byModulus?.[0] ?? keysWith(CKA.ID, session.read(object, CKA.ID))[0];
}

/** The PIN goes only to the very token that was chosen, and is never tried again once refused. */
export function signDigests(call: Library, order: TokenOrder): Uint8Array[] {
  const { token, certificate, scheme } = order.held;
  const found = findCertificates(call).find(
    ({ held }) => held.token.serial === token.serial && held.certificate === certificate,
  );
  refuseUnless(found, 'token_removed');
  const { session, held } = found;
  refuseUnless(!held.token.isLocked, 'pin_locked');
  const pin = held.token.hasKeypad ? null : order.pin;
  refuseUnless(pin !== '', 'required');

  // A driver that remembers another program's login would let any PIN through.
  session.logOut();
  session.logIn(CKU.USER, pin);
  try {
    const key = keyOf(found);
    refuseUnless(key !== undefined, 'token_key_missing');
    const [asksEachTime] = session.read(key, CKA.ALWAYS_AUTHENTICATE);
    return order.digests.map((digest) => {
      session.beginSigning(key, mechanisms[scheme]);
      if (asksEachTime) session.logIn(CKU.CONTEXT_SPECIFIC, pin);
      return session.sign(
        scheme === 'rsa-pkcs1' ? Buffer.concat([sha256DigestInfo, digest]) : digest,
      );
    });
  } finally {
    session.logOut();
  }
}
