import { canonicalBytes } from '@giaplai/core/crypto/canonical';
import { fromPem } from '@giaplai/core/crypto/public-keys';
import { Refusal, refuseUnless } from '@giaplai/core/errors/refusal';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64 } from '@scure/base';
import type { AccountKeys } from './account-keys';

const FORMAT = 1;
/** On demand, because the sign-in page has no use for it. */
const loadSuite = () => import('./hpke-suite');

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
  const { suite } = await loadSuite();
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
  const { suite } = await loadSuite();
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
