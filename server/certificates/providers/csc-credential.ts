import { oids } from '@giaplai/core/certificates/oids';
import type { SignatureScheme } from '@giaplai/core/certificates/scheme';
import { z } from 'zod';
import type { ProviderCertificate } from '../provider';
import { credentialFields, objectionTo } from './fields';
import { read } from './wire';

const factorSchema = z.object({
  type: z.string(),
  id: z.string(),
  generator: z.string().nullish(),
});
const credentialSchema = z.object({
  ...credentialFields,
  auth: z.object({ mode: z.string(), objects: z.array(factorSchema).default([]) }),
});

/** What a `keyId` holds. */
export interface CscKey {
  credentialID: string;
  algorithm: { signAlgo: string; signAlgoParams?: string };
  /** A factor with no secret is given to the provider directly, as in its app. */
  factors: { id: string; secret: 'pin' | 'otp' | null; needsChallenge: boolean }[];
}

/** RSASSA-PSS-params in DER: SHA-256, MGF1 with SHA-256, and a salt of 32 bytes. */
const pssParameters = 'MDSgDzANBglghkgBZQMEAgEFAKEcMBoGCSqGSIb3DQEBCDANBglghkgBZQMEAgEFAKIDAgEg';

const { rsa, sha256WithRsa, rsaPss, ecPublicKey, ecdsaWithSha256 } = oids;
const ways: [offered: string, SignatureScheme, CscKey['algorithm']][] = [
  [rsa, 'rsa-pkcs1', { signAlgo: rsa }],
  [sha256WithRsa, 'rsa-pkcs1', { signAlgo: sha256WithRsa }],
  [rsaPss, 'rsa-pss', { signAlgo: rsaPss, signAlgoParams: pssParameters }],
  [ecdsaWithSha256, 'ecdsa', { signAlgo: ecdsaWithSha256 }],
  [ecPublicKey, 'ecdsa', { signAlgo: ecdsaWithSha256 }],
];

function factorOf({
  type,
  id,
  generator,
}: z.output<typeof factorSchema>): CscKey['factors'][number] {
  if (type.endsWith('OOB')) return { id, secret: null, needsChallenge: false };
  const needsChallenge = type === 'ChallengeResponse';
  return {
    id,
    secret: needsChallenge || generator || /otp/i.test(id) ? 'otp' : 'pin',
    needsChallenge,
  };
}

/** Null for a key that cannot sign SHA-256, or that is authorised only on the provider's web page. */
export function offerCredential(
  credentialID: string,
  info: unknown,
  isSignersLogin: boolean,
): ProviderCertificate | null {
  const credential = read(credentialSchema, info);
  const way = ways.find(([offered]) => credential.key.algo.includes(offered));
  if (!way || credential.auth.mode === 'oauth2code') return null;

  const [, scheme, algorithm] = way;
  const [certificate, ...chain] = credential.cert.certificates;
  const factors = credential.auth.objects.map(factorOf);
  // Under our own login, a key that asks for nothing would sign for whoever typed its account's name.
  if (!isSignersLogin && factors.length === 0) return null;
  return {
    keyId: JSON.stringify({ credentialID, algorithm, factors } satisfies CscKey),
    certificate,
    chain,
    scheme,
    objection: objectionTo(credential),
    secrets: [...new Set(factors.flatMap(({ secret }) => secret ?? []))],
  };
}
