import { X509Certificate } from 'node:crypto';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import { CKA, CKC, CKF, CKM, CKO, CKR } from './constants';
import { listOf, tolerating, type Handle, type Library } from './library';
import { Session } from './session';

export interface Token {
  label: string;
  serial: string;
  hasKeypad: boolean;
  isLastTry: boolean;
  isLocked: boolean;
}

export interface TokenCertificate {
  token: Token;
  /** DER, in base64. */
  certificate: string;
  isCa: boolean;
  expiresAt: number;
  scheme: SignatureScheme;
}

export interface Found {
  held: TokenCertificate;
  session: Session;
  object: Handle;
}

function tokenIn(call: Library, slot: Handle): Token {
  const info = { label: new Uint8Array(), serial: new Uint8Array(), flags: 0 };
  call('C_GetTokenInfo', slot, info);
  const text = (padded: Uint8Array): string =>
    Buffer.from(padded).toString().replaceAll('\0', '').trim();
  const has = (flag: number): boolean => (Number(info.flags) & flag) !== 0;
  return {
    label: text(info.label),
    serial: text(info.serial),
    hasKeypad: has(CKF.PROTECTED_AUTHENTICATION_PATH),
    isLastTry: has(CKF.USER_PIN_FINAL_TRY),
    isLocked: has(CKF.USER_PIN_LOCKED),
  };
}

function parse(
  der: Uint8Array,
): (Omit<TokenCertificate, 'token' | 'scheme'> & { isEc: boolean }) | null {
  try {
    // `raw` leaves out the zeros with which some tokens pad a certificate.
    const { raw, ca, validTo, publicKey } = new X509Certificate(der);
    return {
      certificate: raw.toString('base64'),
      isCa: ca,
      expiresAt: Date.parse(validTo),
      isEc: publicKey.asymmetricKeyType === 'ec',
    };
  } catch {
    return null;
  }
}

function certificatesIn(call: Library, slot: Handle): Found[] {
  const token = tokenIn(call, slot);
  const session = new Session(call, slot);
  const mechanisms = listOf((items, count) => call('C_GetMechanismList', slot, items, count));
  const isPssOnly = mechanisms.includes(CKM.RSA_PKCS_PSS) && !mechanisms.includes(CKM.RSA_PKCS);
  return session
    .find({ [CKA.CLASS]: CKO.CERTIFICATE, [CKA.CERTIFICATE_TYPE]: CKC.X_509 })
    .flatMap((object): Found[] => {
      const parsed = parse(session.read(object, CKA.VALUE));
      if (!parsed) return [];
      const { isEc, ...facts } = parsed;
      const scheme = isEc ? 'ecdsa' : isPssOnly ? 'rsa-pss' : 'rsa-pkcs1';
      return [{ held: { ...facts, token, scheme }, session, object }];
    });
}

/** On every token that the driver serves. Certificates are public, so this needs no PIN. */
export function findCertificates(call: Library): Found[] {
  const noToken = [CKR.TOKEN_NOT_PRESENT, CKR.TOKEN_NOT_RECOGNIZED, CKR.DEVICE_REMOVED];
  return listOf((items, count) => call('C_GetSlotList', 1, items, count)).flatMap(
    (slot) => tolerating(noToken, () => certificatesIn(call, slot)) ?? [],
  );
}
