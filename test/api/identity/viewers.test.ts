import { createInviteLink, redeemInviteLink } from '@giaplai/client/contracts/invite-links';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { accessOf } from '@giaplai/core/contracts/readers';
import { expect, test } from 'vitest';
import { devIdentity, standInChecker } from '../../../dev/identity/stand-in-checker';
import { sendContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { apply } from './applicants';

const identity = devIdentity({ checker: standInChecker(0) });
const server = await serverForTests({ services: { identity } });

test('a viewer who must be verified gets no key until they are, even through a link', async () => {
  const [an, binh] = [await server.signUp(), await server.signUp()];
  const viewer = await server.signUp({ verified: false });
  const sent = await sendContract([an, binh], {
    viewers: [viewer],
    terms: { requireVerifiedViewers: true },
  });
  const secret = await createInviteLink(an, sent, viewer.user.email);
  const seen = () => fetchContract(viewer, sent.contract.id);
  const { links, wrappedKeys } = await seen();
  expect(links).toMatchObject([{ keys: [] }]);
  expect(wrappedKeys.filter(({ userId }) => userId === viewer.user.id)).toEqual([]);

  await apply(server, viewer);
  const opened = await redeemInviteLink(viewer, await seen(), secret);
  expect(accessOf(opened, viewer.user.id)).toBe('ready');
});
