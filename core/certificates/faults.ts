import type { CertificateStatus } from './summary';

/** Every reason for which a certificate is not valid, from the most telling to the least. */
export const certificateFaults = {
  revoked: { status: 'revoked', words: 'has been revoked' },
  suspended: { status: 'suspended', words: 'is suspended' },
  wrong_usage: { status: 'untrusted', words: 'is not meant for signing' },
  no_revocation_data: { status: 'unknown', words: 'has no current, authentic CRL or OCSP answer' },
  weak_key: { status: 'untrusted', words: 'has a key that is too weak, or of an unknown kind' },
  weak_hash: { status: 'untrusted', words: 'is signed with SHA-1' },
  not_yet_valid: { status: 'not_yet_valid', words: 'is not valid yet' },
  expired: { status: 'expired', words: 'has expired' },
  unhandled_extension: { status: 'untrusted', words: 'has an extension that cannot be honoured' },
  path_too_long: { status: 'untrusted', words: 'allows fewer CAs below it' },
  not_a_ca: { status: 'untrusted', words: 'may not issue certificates' },
  no_path: { status: 'untrusted', words: 'has no chain of valid signatures to a trusted root' },
} as const satisfies Record<string, { status: CertificateStatus; words: string }>;

export type CertificateFault = keyof typeof certificateFaults;
