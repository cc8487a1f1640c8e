import { equalBytes } from '@noble/curves/utils.js';

/** DER files that let a signature be checked after its certificate has expired. */
export interface ValidationData {
  certificates: Uint8Array[];
  /** Whole OCSPResponse messages. */
  ocspResponses: Uint8Array[];
  crls: Uint8Array[];
}

export function joinValidationData(parts: Partial<ValidationData>[]): ValidationData {
  const distinct = (kind: keyof ValidationData): Uint8Array[] =>
    parts
      .flatMap((part) => part[kind] ?? [])
      .filter((file, index, all) => !all.slice(0, index).some((other) => equalBytes(other, file)));
  return {
    certificates: distinct('certificates'),
    ocspResponses: distinct('ocspResponses'),
    crls: distinct('crls'),
  };
}
