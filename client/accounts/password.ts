import { passwordSaltSchema, type PasswordRecord } from '@giaplai/core/accounts/credentials';
import { signInEndpoints } from '@giaplai/core/accounts/endpoints';
import { newPasswordSchema, passwordSchema } from '@giaplai/core/accounts/fields';
import type { Primitives, ScryptCost } from '@giaplai/core/crypto/primitives';
import { parseOrRefuse } from '@giaplai/core/errors/refusal';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import { sealSeed } from './sealed-seed';
import type { Visitor } from './session';

/** Fixed here and never taken from the server, which could otherwise ask for a cheap one. */
const cost: ScryptCost = { N: 2 ** 16, r: 8, p: 2 };

interface StretchedPassword {
  signInSecret: string;
  sealingKey: Uint8Array;
}

async function stretch(
  crypto: Primitives,
  password: string,
  salt: string,
): Promise<StretchedPassword> {
  const material = await crypto.scrypt(utf8ToBytes(password), base64.decode(salt), cost, 64);
  return { signInSecret: base64.encode(material.slice(0, 32)), sealingKey: material.slice(32) };
}

async function saltOf({ api }: Visitor, email: string): Promise<string> {
  const { passwordSalt } = await api.call(signInEndpoints.getSalt, { email });
  return passwordSaltSchema.parse(passwordSalt);
}

export async function stretchCurrentPassword(
  visitor: Visitor,
  email: string,
  typed: string,
): Promise<StretchedPassword> {
  const password = parseOrRefuse(passwordSchema, typed);
  return stretch(visitor.crypto, password, await saltOf(visitor, email));
}

/** Keeps the address's salt. Anyone can ask for it, so a new one would show that it has an account. */
export async function makePasswordRecord(
  visitor: Visitor,
  email: string,
  seed: Uint8Array,
  typed: string,
): Promise<PasswordRecord> {
  const { crypto } = visitor;
  const password = parseOrRefuse(newPasswordSchema, typed);
  const passwordSalt = await saltOf(visitor, email);
  const { signInSecret, sealingKey } = await stretch(crypto, password, passwordSalt);
  return {
    passwordSalt,
    signInSecret,
    seedUnderPassword: await sealSeed(crypto, sealingKey, seed),
  };
}
