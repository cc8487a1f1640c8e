import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { fromPem } from '@giaplai/core/crypto/public-keys';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { concatBytes } from '@noble/hashes/utils.js';
import { AEAD_AES_256_GCM, KDF_HKDF_SHA256, KEM_DHKEM_X25519_HKDF_SHA256 } from '@panva/hpke-noble';
import { base64 } from '@scure/base';
import { CipherSuite } from 'hpke';
import type { AccountKeys } from './account-keys';

const FORMAT = 1;
const suite = new CipherSuite(KEM_DHKEM_X25519_HKDF_SHA256, KDF_HKDF_SHA256, AEAD_AES_256_GCM);

/** The version, event or draft that a content key opens. */
export interface KeyPlace {
  contractId: string;
  recordId: string;
}

const infoFor = ({ contractId, recordId }: KeyPlace): Uint8Array =>
  canonicalBytes({ contractId, recordId, purpose: 'content-key' });

export async function wrapKey(
  contentKey: Uint8Array,
  publicKey: string,
  place: KeyPlace,
): Promise<string> {
  const recipient = await suite.DeserializePublicKey(fromPem(publicKey));
  const sealed = await suite.Seal(recipient, contentKey, { info: infoFor(place) });
  return base64.encode(
    concatBytes(Uint8Array.of(FORMAT), sealed.encapsulatedSecret, sealed.ciphertext),
  );
}

export async function unwrapKey(
  encryptedKey: string,
  keys: AccountKeys,
  place: KeyPlace,
): Promise<Uint8Array> {
  const bytes = base64.decode(encryptedKey);
  refuseUnless(bytes[0] === FORMAT, 'format_unknown');
  const pair = {
    privateKey: await suite.DeserializePrivateKey(keys.unwrappingSecret),
    publicKey: await suite.DeserializePublicKey(fromPem(keys.publicKey)),
  };
  const split = 1 + suite.KEM.Nenc;
  try {
    return await suite.Open(pair, bytes.slice(1, split), bytes.slice(split), {
      info: infoFor(place),
    });
  } catch {
    throw new Refusal('content_altered');
  }
}
