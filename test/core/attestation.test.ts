import { isAttestedOnce } from '@giaplai/client/contracts/checked-acts';
import { attest, keysFromSeed } from '@giaplai/client/keys/account-keys';
import { isAttested } from '@giaplai/core/crypto/attestation';
import { toPem } from '@giaplai/core/crypto/public-keys';
import { isAttested as onServer } from '@giaplai/server/attestation';
import { describe, expect, test } from 'vitest';

const [keys, otherKeys] = [1, 2].map((byte) => keysFromSeed(new Uint8Array(32).fill(byte)));
const claim = { kind: 'approve', price: 1 };

describe.each(Object.entries({ isAttested, isAttestedOnce, onServer }))('%s', (_, check) => {
  test('passes an act, and afterwards still refuses its claim, key or signature changed', () => {
    const act = attest(keys, claim);
    expect([check(claim, act), check(claim, act)]).toEqual([true, true]);
    expect(check({ ...claim, price: 2 }, act)).toBe(false);
    expect(check(claim, { ...act, signingKey: otherKeys.signingKey })).toBe(false);
    expect(check(claim, { ...act, signature: attest(otherKeys, claim).signature })).toBe(false);
  });

  test.each([`01${'00'.repeat(31)}`, `ee${'ff'.repeat(30)}7f`, `02${'00'.repeat(31)}`])(
    'refuses the weak or malformed key %s',
    (point) => {
      const signingKey = toPem('ed25519', Buffer.from(point, 'hex'));
      const signature = Buffer.from(`01${'00'.repeat(63)}`, 'hex').toString('base64');
      expect(check(claim, { signingKey, signature })).toBe(false);
    },
  );
});
