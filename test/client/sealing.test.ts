import { createPublicKey, randomBytes, verify } from 'node:crypto';
import { attest, keysFromSeed } from '@giaplai/client/keys/account-keys';
import { unwrapKey, wrapKey } from '@giaplai/client/keys/wrapping';
import { openEnvelope, sealEnvelope } from '@giaplai/client/sealing/envelope';
import { webPrimitives } from '@giaplai/client/web-primitives';
import { encryptedKeySchema } from '@giaplai/core/contracts/records/access';
import { attestationSchema, attestedBytes, isAttested } from '@giaplai/core/crypto/attestation';
import { publicKeysSchema } from '@giaplai/core/crypto/public-keys';
import { envelopeOverheadBytes } from '@giaplai/core/limits';
import { describe, expect, test } from 'vitest';

const primitives = webPrimitives(crypto);
const key = new Uint8Array(32).fill(7);
const altered = { code: 'content_altered' };

describe.each(['written-body', 'file'])('an envelope for a %s', (purpose) => {
  const place = { contractId: 'c', recordId: 'r', purpose, part: 1, parts: 3 };

  test.each([0, 1, 15, 16, 17, 70_001])('opens to the same %i bytes', async (size) => {
    const plaintext = randomBytes(size + 3).subarray(3);
    const envelope = await sealEnvelope(primitives, key, place, plaintext);
    expect(envelope.length).toBeLessThanOrEqual(size + envelopeOverheadBytes);
    expect(plaintext.equals(await openEnvelope(primitives, key, place, envelope))).toBe(true);
  });

  test('is refused when any byte changes', async () => {
    const envelope = await sealEnvelope(primitives, key, place, randomBytes(20));
    for (const index of envelope.keys()) {
      const opening = openEnvelope(
        primitives,
        key,
        place,
        envelope.with(index, envelope[index] ^ 2),
      );
      await expect(opening).rejects.toMatchObject(
        index === 0 ? { code: 'format_unknown' } : altered,
      );
    }
  });

  test.each([
    { contractId: 'x' },
    { recordId: 'x' },
    { purpose: 'comment' },
    { part: 2 },
    { parts: 2 },
  ])('does not open at %o', async (elsewhere) => {
    const envelope = await sealEnvelope(primitives, key, place, randomBytes(20));
    await expect(
      openEnvelope(primitives, key, { ...place, ...elsewhere }, envelope),
    ).rejects.toMatchObject(altered);
  });
});

test('a wrapped key opens for its reader and its record only', async () => {
  const [reader, other] = [keysFromSeed(randomBytes(32)), keysFromSeed(randomBytes(32))];
  const place = { contractId: 'c', recordId: 'r' };
  const wrapped = encryptedKeySchema.parse(await wrapKey(key, reader.publicKey, place));
  expect(await unwrapKey(wrapped, reader, place)).toEqual(key);
  await expect(unwrapKey(wrapped, other, place)).rejects.toMatchObject(altered);
  await expect(unwrapKey(wrapped, reader, { ...place, recordId: 'x' })).rejects.toMatchObject(
    altered,
  );
});

test('OpenSSL reads the public keys and accepts an act', () => {
  const keys = keysFromSeed(key);
  const { publicKey, signingKey } = publicKeysSchema.parse(keys);
  const act = attestationSchema.parse(attest(keys, { kind: 'approve' }));
  expect(createPublicKey(publicKey).asymmetricKeyType).toBe('x25519');
  expect(
    verify(
      null,
      attestedBytes({ kind: 'approve' }, signingKey),
      signingKey,
      Buffer.from(act.signature, 'base64'),
    ),
  ).toBe(true);
  expect(isAttested({ kind: 'sign' }, act)).toBe(false);
});
