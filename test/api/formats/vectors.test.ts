import { scryptSync } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { keysFromSeed } from '@giaplai/client/keys/account-keys';
import { unwrapKey } from '@giaplai/client/keys/wrapping';
import { openEnvelope } from '@giaplai/client/sealing/envelope';
import { decodeBody } from '@giaplai/core/body/encoding';
import { anchorRecordSchema } from '@giaplai/core/contracts/anchor-record';
import { canonicalHash } from '@giaplai/core/crypto/canonical';
import { expect, test } from 'vitest';
import { nodePrimitives } from '../../../dev/node-primitives';
import * as outsider from './outsider';

const { fromBase64, fromHex, H, JCS, UUID } = outsider;
const page = await readFile(new URL('../../../docs/formats.md', import.meta.url), 'utf8');
const vectors = JSON.parse(/```json\n(.*?)```/s.exec(page)![1]);
const { contractId, versionId, statement, signature, bodyFile } = vectors;

const account = outsider.accountFrom(fromHex(vectors.seed));
const manifestPlace = { contractId, recordId: versionId, purpose: 'manifest' };
const bodyPlace = { contractId, recordId: bodyFile.id, purpose: 'written-body' } as const;
const record = {
  format: 'giaplai-record-1',
  statement,
  signatures: [signature],
  previousHash: null,
  salt: vectors.recordSalt,
};

test('keys, ids, acts and the anchor come out as in the vectors', () => {
  const { publicKey, signingKey } = account;
  const fingerprint = outsider.fingerprint(account);
  const pin = { kind: 'pin', contractId, email: 'an@example.test', fingerprint, isReviewer: false };

  expect(vectors).toMatchObject({
    publicKey,
    signingKey,
    fingerprint,
    personalKey: account.personal.toString('hex'),
    contractId: UUID(H({ founderKey: signingKey, nonce: vectors.nonce })),
    lookUpCode: outsider.sha256(fromHex((contractId + versionId).replaceAll('-', ''))).slice(0, 32),
    proposeSignature: outsider.act(account, { kind: 'propose', statement }).signature,
    pinSignature: outsider.act(account, pin).signature,
    signature: {
      act: outsider.act(account, { kind: 'sign', statement, signing: signature.signing }),
    },
    subjectHash: H(record),
    inclusion: { root: outsider.rootOf(H(record), vectors.inclusion) },
  });
});

test('the password opens the seed', () => {
  const cost = { N: 65536, r: 8, p: 2, maxmem: 2 ** 28 };
  const m = scryptSync(vectors.password, fromBase64(vectors.passwordSalt), 64, cost);
  const place = { contractId: null, recordId: 'account', purpose: 'seed' };

  expect(m.toString('base64', 0, 32)).toBe(vectors.signInSecret);
  expect(outsider.open(m.subarray(32), place, fromBase64(vectors.seedUnderPassword))).toEqual(
    fromHex(vectors.seed),
  );
});

test('the key unwraps, and both kinds of envelope open and seal to the same bytes', async () => {
  const contentKey = await outsider.unwrap(account, manifestPlace, vectors.encryptedKey);
  expect(contentKey.toString('hex')).toBe(vectors.contentKey);

  const manifest = JCS({ body: bodyFile, images: [], attachments: [], basePdf: null });
  for (const [key, place, envelope, plaintext] of [
    [contentKey, manifestPlace, fromBase64(vectors.sealedManifest), manifest],
    [fromHex(bodyFile.key), bodyPlace, fromBase64(vectors.sealedBody), Buffer.from(vectors.body)],
  ]) {
    expect(outsider.open(key, place, envelope)).toEqual(plaintext);
    expect(outsider.seal(key, place, plaintext, envelope.subarray(1, 33))).toEqual(envelope);
  }
});

test("the project's own code still reads the vectors", async () => {
  const keys = keysFromSeed(fromHex(vectors.seed));
  const contentKey = await unwrapKey(vectors.encryptedKey, keys, manifestPlace);
  const envelope = new Uint8Array(fromBase64(vectors.sealedBody));
  const body = await openEnvelope(nodePrimitives, fromHex(bodyFile.key), bodyPlace, envelope);

  expect(Buffer.from(contentKey).toString('hex')).toBe(vectors.contentKey);
  expect(decodeBody(body)).toEqual(JSON.parse(vectors.body).document);
  expect(canonicalHash(anchorRecordSchema.parse(record))).toBe(vectors.subjectHash);
});
