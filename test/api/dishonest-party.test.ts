import { approveVersion } from '@giaplai/client/contracts/approve';
import { postComment } from '@giaplai/client/contracts/comments';
import { grantCourtAccess } from '@giaplai/client/contracts/court';
import { composeEvent } from '@giaplai/client/contracts/events';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract, shareAllOwedKeys, shareKeys } from '@giaplai/client/contracts/sharing';
import { admissionOf } from '@giaplai/client/contracts/viewers';
import { uploadFile } from '@giaplai/client/files/upload';
import { attest } from '@giaplai/client/keys/account-keys';
import { wrapKey } from '@giaplai/client/keys/wrapping';
import { prepareSignable } from '@giaplai/client/signing/signable';
import { keyRecordSchema } from '@giaplai/core/accounts/credentials';
import { dateInVietnam } from '@giaplai/core/calendar';
import { acts } from '@giaplai/core/contracts/acts';
import { commandEndpoints } from '@giaplai/core/contracts/endpoints';
import { toPem } from '@giaplai/core/crypto/public-keys';
import { Refusal } from '@giaplai/core/errors/refusal';
import { limits } from '@giaplai/core/limits';
import { expect, test } from 'vitest';
import {
  concludeContract,
  recordEvent,
  reviseContract,
  sendContract,
  signAll,
} from '../../dev/sample/steps';
import { serverForTests } from '../support/api-server';
import { intercepting, outcomeOf, textFile } from './contracts/helpers';

const server = await serverForTests();
const [an, binh, chi, reviewer] = await Promise.all([
  server.signUp(),
  server.signUp(),
  server.signUp(),
  server.signUp({ role: 'court' }),
]);
const claim = { terms: { type: 'breach_claim' } } as const;
const toCourt = { reviewerEmail: reviewer.user.email, caseNumber: '1/2027' };
const seat = ({ user }, role, side) => ({ email: user.email, role, side });
const neverSharing = (device) =>
  intercepting(device, 'shareKeys', () => Promise.reject(new Refusal('unreachable')));

async function reads(device, { contract }) {
  const state = await fetchContract(device, contract.id);
  return outcomeOf(openVersion(device, state, state.versions[0].id));
}

test('a link made to the other side’s own key takes nothing from that key', async () => {
  const state = await recordEvent([an], await concludeContract([an, binh]), claim);
  const contractId = state.contract.id;
  const link = { email: binh.user.email, signingKey: an.keys.signingKey };
  const act = attest(binh.keys, acts.link(contractId, link));
  await binh.api.call(commandEndpoints.createLink, { contractId, ...link, keys: [], act });
  await grantCourtAccess(an, contractId, toCourt);
  expect([await reads(an, state), await reads(reviewer, state)]).toEqual(['ok', 'ok']);
});

test.each([
  '00'.repeat(32),
  `01${'00'.repeat(30)}80`,
  ...['ec', 'ed', 'ee'].map((first) => `${first}${'ff'.repeat(30)}7f`),
  'e0eb7a7c3b41b8ae1656e3faf19fc46ada098deb9c32b1fd866205165f49b800',
  '5f9c95bca3508c24b1d0b1559c83ef5b04445cc4581c8e86d8224eddd09f1157',
])('no account takes a key to which nothing can be wrapped: %s', async (digits) => {
  const publicKey = toPem('x25519', Buffer.from(digits, 'hex'));
  const place = { contractId: '', recordId: '' };
  await expect(wrapKey(new Uint8Array(32), publicKey, place)).rejects.toThrow();
  expect(keyRecordSchema.shape.publicKey.safeParse(publicKey).success).toBe(false);
});

test('nobody approves or signs a version with an attachment that is not kept', async () => {
  const hiding = intercepting(an, 'propose', (send, { fileIds }) =>
    send({ fileIds: fileIds.slice(1) }),
  );
  const state = await sendContract([hiding, binh], { attachments: [textFile('Bảng giá')] });
  const versionId = state.versions[0].id;
  expect(await reads(binh, state)).toBe('ok');
  expect(await outcomeOf(approveVersion(binh, state, versionId))).toBe('content_altered');
  expect(await outcomeOf(prepareSignable(binh, state, { versionId }))).toBe('content_altered');
});

test('nobody counter-signs an event whose attachment is not the one that it names', async () => {
  const signed = await concludeContract([an, binh]);
  const shown = await uploadFile(an, signed.contract.id, textFile('Bảng giá'));
  const state = await recordEvent([an], signed, {
    terms: { type: 'appendix' },
    attachments: [{ ...shown, sha256: 'a'.repeat(64) }],
  });
  const eventId = state.events[0].id;
  expect(await outcomeOf(prepareSignable(binh, state, { eventId }))).toBe('content_altered');
});

test('a side with no allowance left still claims, goes to court and ends the contract', async () => {
  let state = await concludeContract([an, binh]);
  const contractId = state.contract.id;
  const used = () =>
    server.db
      .selectFrom('allowances')
      .select('usedBytes')
      .where('contractId', '=', contractId)
      .orderBy('side')
      .execute();
  const viewer = admissionOf(binh, contractId, { email: chi.user.email, side: 'B' });
  const [ours, theirs] = await used();
  await shareKeys(an, await binh.api.call(commandEndpoints.addViewer, { contractId, ...viewer }));
  expect(await reads(chi, state)).toBe('ok');
  expect(await used()).toEqual([ours, expect.not.objectContaining(theirs)]);

  await server.db
    .updateTable('allowances')
    .set({ usedBytes: limits.recordBytesPerSide })
    .where('contractId', '=', contractId)
    .execute();
  const comment = { versionId: state.versions[0].id, text: 'Ý kiến' };
  expect(await outcomeOf(postComment(an, state, comment))).toBe('allowance_used');
  await recordEvent([an], await fetchContract(an, contractId), claim);
  state = await grantCourtAccess(an, contractId, toCourt);
  expect(await reads(reviewer, state)).toBe('ok');
  state = await recordEvent([an], state, { terms: { type: 'unilateral_termination' } });
  expect(state.contract.baseStatus).toBe('terminated');
});

test('an owner who sits as a viewer on the other side cannot take its court access', async () => {
  const parties = [seat(an, 'signer', 'A'), seat(binh, 'signer', 'B'), seat(chi, 'viewer', 'B')];
  let state = await sendContract([chi], { parties });
  for (const signer of [an, binh])
    state = await approveVersion(signer, state, state.versions[0].id);
  state = await recordEvent([binh], state, claim);
  const contractId = state.contract.id;
  const withoutBinh = [parties[0], { ...parties[1], email: 'puppet@example.test' }];
  expect(await outcomeOf(reviseContract(chi, state, { parties: withoutBinh }))).toBe(
    'signers_fixed_by_dispute',
  );

  const spoiling = intercepting(chi, 'shareKeys', (send, { keys }) =>
    send({ keys: keys.map((key) => ({ ...key, encryptedKey: 'A'.repeat(108) })) }),
  );
  await shareKeys(spoiling, await grantCourtAccess(neverSharing(an), contractId, toCourt));
  expect(await reads(reviewer, state)).not.toBe('ok');
  await grantCourtAccess(binh, contractId, toCourt);
  expect(await reads(reviewer, state)).toBe('ok');
});

test('a contract that does not load holds up the keys of no other', async () => {
  const state = await sendContract([neverSharing(an), binh]);
  const swollen = await sendContract([neverSharing(an), binh]);
  await shareAllOwedKeys(
    intercepting(an, 'getContract', (send, { contractId }) =>
      contractId === swollen.contract.id ? Promise.reject(new Refusal('timed_out')) : send(),
    ),
  );
  expect(await reads(binh, state)).toBe('ok');
});

test('changing a representative fends off no notice, though it voids a proposal', async () => {
  const signed = await concludeContract([an, binh]);
  const [proposal, notice] = ['termination', 'unilateral_termination'].map((type) =>
    composeEvent(an, signed, {
      terms: { type },
      effectiveDate: dateInVietnam(server.clock.now()),
      reason: 'Chậm giao hàng.',
    }),
  );
  await recordEvent([binh], signed, {
    terms: {
      type: 'representative_change',
      outgoingEmail: binh.user.email,
      successor: { email: chi.user.email },
    },
  });
  const state = await fetchContract(an, signed.contract.id);
  expect(await outcomeOf(signAll([an], state, { newEvent: proposal }))).toBe('stale_version');
  expect((await signAll([an], state, { newEvent: notice })).contract.status).toBe('terminated');
});
