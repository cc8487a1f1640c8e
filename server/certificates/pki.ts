import type { Certificate } from '@giaplai/core/certificates/certificate';

/** An intermediate helps to build a path, and is not trusted for itself. */
export const trustRoles = ['root', 'intermediate', 'timestamp-root'] as const;
export type TrustRole = (typeof trustRoles)[number];

export interface TrustEntry {
  role: TrustRole;
  certificate: Certificate;
}

export interface PkiRequest {
  url: string;
  post?: { type: string; body: Uint8Array };
  maxBytes: number;
  timeoutMs: number;
}

/** Whom the server trusts, and how it reaches them. */
export interface Pki {
  trustList(): Promise<TrustEntry[]>;
  fetch(request: PkiRequest): Promise<Uint8Array>;
  timestampUrl?: string;
  /** Stops a server from starting with a fault that would first show after someone had signed. */
  demandReady?(): Promise<void>;
}
