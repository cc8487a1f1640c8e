import type { SignatureScheme } from '@giaplai/core/certificates/scheme';

/** What the signer typed. Only `account` may be kept or logged. */
export interface ProviderLogin {
  account: string;
  password?: string;
  /** A second factor, after a `ProviderError` of the kind `code_needed`. */
  code?: string;
}

export interface ProviderCertificate {
  /** Whatever the adapter needs to name this key again. */
  keyId: string;
  /** DER. */
  certificate: Uint8Array;
  /** Any issuers that came with it. They help to build a path, and are never trusted. */
  chain: Uint8Array[];
  scheme: SignatureScheme;
  /** The provider's own words, when it says that this certificate cannot be used. */
  objection: string | null;
  /** What the signer has to type for each signature, where no app of the provider asks them. */
  secrets: ('pin' | 'otp')[];
}

export interface ProviderAccount {
  /**
   * Whatever later calls need, such as the account and a token, but never a password.
   * The server keeps it encrypted, for a few minutes.
   */
  session: string;
  certificates: ProviderCertificate[];
}

export interface SigningOrder {
  /** A UUID that is never used again. */
  id: string;
  session: string;
  keyId: string;
  scheme: SignatureScheme;
  /** SHA-256 digests, all to be signed under one confirmation. */
  digests: Uint8Array[];
  /** Who asks, by their verified name, and the contract's title. It is the user's own text. */
  title: string;
  /** Four digits that our screen shows. The provider's app should show them too. */
  checkCode: string;
  pin?: string;
  otp?: string;
}

export type SigningProgress =
  /** `transaction` is whatever `poll` needs. The server keeps it encrypted. */
  | { state: 'waiting'; transaction: string }
  /** Bare signatures, in the order of the digests. The server verifies them. */
  | { state: 'signed'; signatures: Uint8Array[] }
  | { state: 'refused' | 'timed_out' | 'failed'; message: string | null };

/** A remote-signing service. An adapter keeps no state: any server process may make the next call. */
export interface SigningProvider {
  id: string;
  name: string;
  /** Whether the signer is named by an ID number or tax code, or by a user name. */
  accountKind: 'number' | 'name';
  needsPassword: boolean;
  /** How long the signer has to confirm. */
  confirmSeconds: number;
  listCertificates(login: ProviderLogin, signal: AbortSignal): Promise<ProviderAccount>;
  /** Has the provider send the code for a key whose `secrets` include `otp`. */
  sendOtp?(key: Pick<SigningOrder, 'session' | 'keyId'>, signal: AbortSignal): Promise<void>;
  /** May block until the signer has answered: the server does not make the app wait for it. */
  start(order: SigningOrder, signal: AbortSignal): Promise<SigningProgress>;
  poll(transaction: string, signal: AbortSignal): Promise<SigningProgress>;
}

/** `unreachable` covers an answer that cannot be read, and is the only kind after which polling goes on. */
export type ProviderFault = 'login_refused' | 'code_needed' | 'rejected' | 'unreachable';

/** All that an adapter throws. It holds nothing of the request, so it is safe to log. */
export class ProviderError extends Error {
  readonly kind: ProviderFault;
  /** Shown to the signer as it is. */
  readonly providerMessage: string | null;

  constructor(kind: ProviderFault, providerMessage: string | null = null) {
    super(`Signing provider: ${kind}`);
    this.name = 'ProviderError';
    this.kind = kind;
    this.providerMessage = providerMessage;
  }
}
