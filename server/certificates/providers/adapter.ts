import type { SigningProvider } from '../provider';

/** What a protocol adds to the settings that every provider has. */
export type Adapter = Omit<SigningProvider, 'id' | 'name' | 'confirmSeconds'>;

export const algorithms = {
  sha256: '2.16.840.1.101.3.4.2.1',
  rsa: '1.2.840.113549.1.1.1',
  rsaPss: '1.2.840.113549.1.1.10',
  rsaWithSha256: '1.2.840.113549.1.1.11',
  ecKey: '1.2.840.10045.2.1',
  ecdsaWithSha256: '1.2.840.10045.4.3.2',
} as const;
