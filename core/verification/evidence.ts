import type { PublicAnchor } from '../anchors/endpoints';
import type { ChainReading, Network } from '../anchors/network';
import type { TrustedRoots } from '../certificates/roots';
import type { AnchorRecord } from '../contracts/anchor-record';

export type RecordedSignature = AnchorRecord['signatures'][number];

/** A file that a record names by its hash, directly or through its body. */
export interface StatedFile {
  role: 'body' | 'base_pdf' | 'attachment' | 'image' | 'drawing' | 'certificate_evidence';
  /** Its place among the attachments or the images, or that of its signature. Otherwise 0. */
  index: number;
  sha256: string;
}

/**
 * Why a file's bytes are not at hand: a package lacks it, it fails to decrypt as what was signed,
 * or it cannot be fetched just now. Only the last says nothing against the record.
 */
export type FileFault = 'missing' | 'damaged' | 'unavailable';

export interface ExaminedFile extends StatedFile {
  name: string;
  /** The hash of the bytes that were found. */
  found: { sha256: string } | FileFault;
  /** Kept only for certificate evidence, whose content is checked too. */
  bytes?: Uint8Array;
}

export interface AnchoredRecord {
  record: AnchorRecord;
  anchor: PublicAnchor;
}

export interface RecordEvidence extends AnchoredRecord {
  files: ExaminedFile[];
  /** What a node said of the anchor's transaction; null if none could be asked. */
  reading: ChainReading | null;
}

export interface SignerKey {
  email: string;
  signingKey: string;
}

/** Plain data, whether it came from the server or from a package. None of it is trusted. */
export interface Evidence {
  /** From the contract's first anchor onwards, in order. */
  records: RecordEvidence[];
  /** The keys that the parties have confirmed for each address. */
  signerKeys: SignerKey[];
}

export type ExpectedChain = Omit<Network, 'name'>;

export interface CertificateTrust {
  roots: TrustedRoots;
  subtle: SubtleCrypto;
}

/** The verifier's own settings. Anyone can anchor anything, so these never come from the evidence. */
export interface Expectations {
  /** Null when the verifier has none; the chain then cannot be checked. */
  chain: ExpectedChain | null;
  /** Without it, certificate signatures cannot be checked. */
  certificates?: CertificateTrust | null;
}
