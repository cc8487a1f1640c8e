import type { BodyDocument } from '@giaplai/core/body/schema';
import type { VersionStatement } from '@giaplai/core/contracts/statements';
import type { Primitives } from '@giaplai/core/crypto/primitives';
import type { Api } from './api/api';
import type { AccountKeys } from './keys/account-keys';
import type { PdfTurn } from './pdf/signing/next-update';
import type { PadesUpdate } from './pdf/signing/pades';

/** The fingerprint last used for each address, on any contract. A `Map` will do. */
export interface KnownKeys {
  get(email: string): string | undefined;
  set(email: string, fingerprint: string): void;
}

/** A body with its bytes at hand. Images are keyed by hash. */
export type LoadedBody =
  | { format: 'written'; document: BodyDocument; images: Record<string, Uint8Array> }
  | { format: 'pdf'; bytes: Uint8Array };

export interface BasePdfSource {
  statement: Omit<VersionStatement, 'basePdfSha256'>;
  body: LoadedBody;
}

/** Handed in, because phones do this work in a web view. */
export interface BasePdfs {
  make(source: BasePdfSource): Promise<Uint8Array>;
  /** Rejects with a `Refusal` unless the PDF shows this body and these signers. */
  check(source: BasePdfSource, pdf: Uint8Array): Promise<void>;
  prepareSignature(turn: PdfTurn): Promise<PadesUpdate>;
}

/** A signed-in key holder: the app, a script or an integration. */
export interface Device {
  api: Api;
  crypto: Primitives;
  user: { id: string; email: string };
  keys: AccountKeys;
  knownKeys: KnownKeys;
  basePdfs?: BasePdfs;
}
