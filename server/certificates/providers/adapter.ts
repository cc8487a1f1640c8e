import type { SigningProvider } from '../provider';

/** What a protocol adds to the settings that every provider has. */
export type Adapter = Omit<SigningProvider, 'id' | 'name' | 'confirmSeconds'>;

export const sha256Oid = '2.16.840.1.101.3.4.2.1';
