import { findCertificates, signRemotely } from '@giaplai/client/certificates/signing';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { currentVersion } from '@giaplai/core/contracts/lookups';
import { expect, test } from 'vitest';
import { madeUpIdNumber } from '../../../dev/identity/made-up-holder';
import { partner, signerSecrets } from '../../../dev/providers/logins';
import { signerApp } from '../../../dev/providers/signer-app';
import { agreeContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { followSigning } from '../../support/follow-signing';

const server = await serverForTests();
const other = await server.signUp();
const { password, pin, otp } = signerSecrets;

test.concurrent.each(server.services.signingProviders)(
  '$id: a wrong signature is refused and a right one recorded',
  async ({ id: providerId, name }) => {
    const signer = await server.signUp();
    const account = madeUpIdNumber(signer.user.email);
    const state = await agreeContract([signer, other]);
    const target = { versionId: currentVersion(state).id };
    const offered = await findCertificates(signer, state, target, {
      providerId,
      account,
      password,
    });
    const good = offered.find(({ status }) => status === 'valid')!;
    const sign = async () =>
      followSigning(signer, state, await signRemotely(signer, state, target, good, { pin, otp }));

    signerApp.answers.set(account, 'wrong_signature');
    await expect(sign()).rejects.toMatchObject({ code: 'certificate_signature_wrong' });
    expect((await fetchContract(signer, state.contract.id)).signatures).toEqual([]);

    signerApp.answers.delete(account);
    expect((await sign()).signatures).toMatchObject([{ method: 'certificate', provider: name }]);
  },
);

test('no password or PIN was stored or logged', async () => {
  const kept = [await server.dump(), ...server.logs].join();
  for (const secret of [password, pin, partner.secret]) expect(kept).not.toContain(secret);
});
