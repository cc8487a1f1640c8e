import { randomBytes, randomUUID } from 'node:crypto';
import { approveVersion } from '@giaplai/client/contracts/approve';
import { openComments, postComment } from '@giaplai/client/contracts/comments';
import { pinnedReaders } from '@giaplai/client/contracts/content-keys';
import { isFromConfirmedKey } from '@giaplai/client/contracts/events';
import { openVersion } from '@giaplai/client/contracts/open-version';
import { fetchContract, readersToConfirm, shareKeys } from '@giaplai/client/contracts/sharing';
import { attest, keysFromSeed } from '@giaplai/client/keys/account-keys';
import { prepareSignable } from '@giaplai/client/signing/signable';
import { acts } from '@giaplai/core/contracts/acts';
import { beforeAll, expect, test, vi } from 'vitest';
import {
  agreeContract,
  concludeContract,
  recordEvent,
  sendContract,
  signAll,
} from '../../dev/sample/steps';
import { serverForTests } from '../support/api-server';

const server = await serverForTests();
const forged = keysFromSeed(randomBytes(32));
const { publicKey, signingKey } = forged;
const altered = { code: 'content_altered' };
let an, binh, honest;

beforeAll(async () => {
  [an, binh] = await Promise.all([server.signUp(), server.signUp()]);
  const sent = await sendContract([an, binh]);
  honest = await postComment(binh, sent, { versionId: sent.versions[0].id, text: 'Đồng ý' });
});

function doctored(change) {
  const state = structuredClone(honest);
  change(state);
  return state;
}

async function expectNothingShared(device, state) {
  const call = vi.fn();
  await shareKeys({ ...device, api: { call } }, state);
  expect(call).not.toHaveBeenCalled();
}

test.each(['viewer', 'signer'])(
  'a %s whom only the server vouches for gets no key',
  async (role) => {
    const [id, email] = [randomUUID(), 'intruder@example.test'];
    const state = doctored(({ contract, people, parties, pins }) => {
      const pinned = { email, publicKey, signingKey, isReviewer: false };
      people.push({ ...people[0], ...pinned, id });
      parties.push({
        ...parties[0],
        id,
        userId: id,
        inviteEmail: email,
        role,
        admission: attest(forged, acts.admit(contract.id, email)),
      });
      pins.push({
        ...pins[0],
        ...pinned,
        id,
        userId: id,
        act: attest(forged, acts.pin(contract.id, pinned)),
      });
    });
    await expectNothingShared(an, state);
    expect(pinnedReaders(state).map((reader) => reader.id)).not.toContain(id);
    expect((await openVersion(an, state, state.versions[0].id)).parties).toHaveLength(2);
  },
);

test.each([
  ['beside the pin, on a new device', false],
  ['with the pin hidden, on a device that has seen it', true],
])('a swapped key is put to the user: %s', async (_, hidesPin) => {
  const state = doctored((copy) => {
    Object.assign(
      copy.people.find(({ id }) => id === binh.user.id),
      { publicKey, signingKey },
    );
    if (hidesPin) copy.pins = copy.pins.filter(({ userId }) => userId !== binh.user.id);
  });
  const device = hidesPin ? an : { ...an, knownKeys: new Map() };
  await expectNothingShared(device, state);
  expect(readersToConfirm(device, state)).toMatchObject([{ id: binh.user.id }]);
});

test.each([
  ['the founder’s key', ({ contract }) => (contract.founderKey = signingKey)],
  ['the signed value', ({ versions }) => (versions[0].statement.terms.valueVnd = 1)],
  ['the value on the screen', ({ contract }) => (contract.valueVnd = 1)],
  ['a signer’s company on the screen', ({ parties }) => (parties[0].organisation = 'Khác')],
  [
    'the proposer',
    ({ versions: [first] }) => (first.proposal = attest(forged, acts.propose(first.statement))),
  ],
])('nothing is approved once the server has changed %s', async (_, change) => {
  await expect(approveVersion(binh, doctored(change), honest.versions[0].id)).rejects.toMatchObject(
    altered,
  );
});

test('a comment given to another author does not open', async () => {
  expect(await openComments(an, honest)).toMatchObject([{ text: 'Đồng ý' }]);
  const state = doctored(({ comments }) => (comments[0].authorId = an.user.id));
  expect(await openComments(an, state)).toMatchObject([{ text: null }]);
});

test('nobody signs after a signature that no party made', async () => {
  const state = await signAll([an], await agreeContract([an, binh]));
  const [{ id: versionId, statement }] = state.versions;
  const signatures = state.signatures.map((signature) => ({
    ...signature,
    act: attest(forged, acts.sign(statement, signature.signing)),
  }));
  await expect(prepareSignable(binh, state, { versionId })).resolves.toMatchObject({ statement });
  await expect(
    prepareSignable(binh, { ...state, signatures }, { versionId }),
  ).rejects.toMatchObject(altered);
});

const givenTo = (signature, { user: { email } }) => ({
  ...signature,
  signer: { ...signature.signer, email },
});

test('nobody signs after a signature that was given to another signer, or is there twice', async () => {
  const chi = await server.signUp();
  const state = await signAll([an], await agreeContract([an, binh, chi]));
  const [ans] = state.signatures;
  for (const signatures of [[givenTo(ans, chi)], [ans, givenTo(ans, chi)], [ans, ans]])
    await expect(
      prepareSignable(binh, { ...state, signatures }, { versionId: ans.versionId }),
    ).rejects.toMatchObject(altered);
});

test('an event’s signature cannot be given to another signer either', async () => {
  const chi = await server.signUp();
  const { contract } = await recordEvent([an], await concludeContract([an, binh, chi]), {
    terms: { type: 'suspension' },
  });
  const state = await fetchContract(binh, contract.id);
  const [{ id: eventId, statement }] = state.events;
  const chis = givenTo(
    state.signatures.find((signature) => signature.eventId === eventId),
    chi,
  );
  await expect(prepareSignable(binh, state, { eventId })).resolves.toMatchObject({ statement });
  await expect(
    prepareSignable(binh, { ...state, signatures: [...state.signatures, chis] }, { eventId }),
  ).rejects.toMatchObject(altered);
  expect(isFromConfirmedKey(state, eventId)).toBe(true);
  expect(isFromConfirmedKey({ ...state, signatures: [chis] }, eventId)).toBe(false);
});
