import { findCertificates, signRemotely } from '@giaplai/client/certificates/signing';
import { fetchContract } from '@giaplai/client/contracts/sharing';
import { certificateEndpoints } from '@giaplai/core/certificates/endpoints';
import { ProviderError } from '@giaplai/server/certificates/provider';
import { MINUTE, SECOND } from '@giaplai/server/clock';
import { expect, onTestFinished, test, vi } from 'vitest';
import { testAuthority } from '../../../dev/certificates/authority';
import { agreeContract, approveAll, reviseContract } from '../../../dev/sample/steps';
import { serverForTests } from '../../support/api-server';
import { followSigning } from '../../support/follow-signing';
import { certificateOf, providerPassword, ScriptedProvider } from '../../support/scripted-provider';

const provider = new ScriptedProvider();
const server = await serverForTests({ services: { signingProviders: [provider] } });
const binh = await server.signUp();

async function scene(walletOf = (an) => [certificateOf(an)]) {
  const an = await server.signUp();
  const state = await agreeContract([an, binh]);
  const contractId = state.contract.id;
  const target = { versionId: state.versions[0].id };
  Object.assign(provider, { wallet: walletOf(an), orders: [], answer: 'wait' });
  const find = (password = providerPassword) =>
    findCertificates(an, state, target, {
      providerId: provider.id,
      account: '001090000000',
      password,
    });
  const start = async (secrets?) => signRemotely(an, state, target, (await find())[0], secrets);
  const latest = async () =>
    (await an.api.call(certificateEndpoints.latestRequest, { contractId })).request;
  const after = async (answer) => {
    provider.answer = answer;
    await server.advance(2 * SECOND);
    return latest();
  };
  const signatures = async () => (await fetchContract(binh, contractId)).signatures;
  return { an, state, contractId, target, find, start, latest, after, signatures };
}

test('only the providers that are set up are offered', async () => {
  expect(await binh.api.call(certificateEndpoints.methods, {})).toEqual({
    providers: [
      { id: 'scripted', name: 'Sông Hàn CA', accountKind: 'number', needsPassword: true },
    ],
    usbToken: true,
  });
});

test('the server waits for the signer through an outage, and keeps no password, PIN or token', async () => {
  const { an, start, after, signatures } = await scene();
  const request = await start({ pin: 'a signing PIN' });
  expect(request).toMatchObject({ stage: 'awaiting_signature', provider: 'Sông Hàn CA' });
  expect(provider.orders).toMatchObject([
    {
      checkCode: request.checkCode,
      title: `${an.user.fullName} - Hợp đồng mua bán cà phê`,
      pin: 'a signing PIN',
    },
  ]);
  expect(await after(new ProviderError('unreachable'))).toMatchObject({
    stage: 'awaiting_signature',
  });

  const kept = (await server.dump()) + server.logs.join();
  for (const secret of [providerPassword, 'a signing PIN', 'bearer token']) {
    expect(kept).not.toContain(secret);
    expect(kept).not.toContain(Buffer.from(secret).toString('hex'));
  }

  expect(await after('sign')).toMatchObject({ stage: 'signed' });
  expect(await signatures()).toMatchObject([
    { method: 'certificate', provider: 'Sông Hàn CA', certSerial: provider.wallet[0].serial },
  ]);
});

test('a provider whose call stays open does not hold up the app', async () => {
  const { an, state, start } = await scene();
  let confirm;
  const confirmed = new Promise((resolve) => (confirm = resolve));
  const blocking = vi
    .spyOn(provider, 'poll')
    .mockImplementationOnce((transaction) => confirmed.then(() => provider.poll(transaction)));
  onTestFinished(() => blocking.mockRestore());
  provider.answer = 'sign';
  const request = await start();
  expect(request.stage).toBe('awaiting_signature');
  confirm();
  expect((await followSigning(an, state, request)).signatures).toHaveLength(1);
});

test.each([
  [
    { state: 'refused', message: 'Người ký từ chối' },
    { stage: 'refused', failure: 'signing_refused', providerMessage: 'Người ký từ chối' },
  ],
  [
    { state: 'timed_out', message: null },
    { stage: 'timed_out', failure: 'signing_timed_out' },
  ],
  [
    { state: 'failed', message: 'Hết lượt\0 ký' },
    { stage: 'failed', failure: 'provider_rejected', providerMessage: 'Hết lượt ký' },
  ],
  [new ProviderError('rejected', '58011'), { stage: 'failed', providerMessage: '58011' }],
  [
    { state: 'signed', signatures: [new Uint8Array(256).fill(1)] },
    { stage: 'failed', failure: 'certificate_signature_wrong' },
  ],
  [
    { state: 'signed', signatures: [] },
    { stage: 'failed', failure: 'certificate_signature_wrong' },
  ],
])('answer %# ends the request with nothing signed', async (answer, ending) => {
  const { start, after, signatures } = await scene();
  await start();
  expect(await after(answer)).toMatchObject(ending);
  expect(await signatures()).toEqual([]);
});

test('a key holder is sent no more than ten unanswered requests an hour by one user', async () => {
  const { start } = await scene();
  for (let sent = 0; sent < 10; sent++) await start();
  await expect(start()).rejects.toMatchObject({ code: 'rate_limited' });
  expect(provider.orders).toHaveLength(10);
});

test('a confirmation after the deadline, or after giving up, signs nothing', async () => {
  const { an, contractId, start, after, signatures } = await scene();
  await start();
  await server.advance(3 * MINUTE);
  expect(await after('sign')).toMatchObject({ stage: 'timed_out' });

  provider.answer = 'wait';
  await an.api.call(certificateEndpoints.cancel, { contractId, requestId: (await start()).id });
  expect(await after('sign')).toMatchObject({ stage: 'cancelled' });
  expect(await signatures()).toEqual([]);
});

test('a certificate that is not valid is refused with the provider’s words, before its key is used', async () => {
  const standings = ['expired', 'revoked', 'suspended', 'not_yet_valid', 'good'];
  const { an, state, target, find } = await scene((an) =>
    standings.map((standing) => ({
      ...certificateOf(an, { standing }),
      objection: `CTS ${standing}`,
    })),
  );
  await expect(find('wrong')).rejects.toMatchObject({
    code: 'provider_login_refused',
    details: { providerMessage: 'Sai mật khẩu <b>(122)</b>' },
  });
  const found = await find();
  for (const [index, standing] of standings.entries()) {
    await expect(signRemotely(an, state, target, found[index])).rejects.toMatchObject({
      code: standing === 'good' ? 'provider_rejected' : `certificate_${standing}`,
      details: { providerMessage: `CTS ${standing}` },
    });
  }
  expect(provider.orders).toEqual([]);
});

test('a certificate that is revoked while the signer confirms is refused on receipt', async () => {
  const { start, after } = await scene();
  await start();
  testAuthority.withdraw(provider.wallet[0]);
  expect(await after('sign')).toMatchObject({ stage: 'failed', failure: 'certificate_revoked' });
});

test('someone else’s certificates are not shown, and a found key serves one user for a while', async () => {
  const { an, state, target, find } = await scene();
  const [own] = await find();
  await expect(signRemotely(binh, state, target, own)).rejects.toMatchObject({
    code: 'provider_login_expired',
  });
  await server.advance(16 * MINUTE);
  await expect(signRemotely(an, state, target, own)).rejects.toMatchObject({
    code: 'provider_login_expired',
  });

  provider.wallet = [certificateOf(binh)];
  for (let tries = 0; tries < 10; tries++)
    await expect(find()).rejects.toMatchObject({ code: 'certificate_not_yours' });
  await expect(find()).rejects.toMatchObject({ code: 'rate_limited' });
});

test('a version that changes during signing, in its value alone, gets no signature', async () => {
  const { an, state, start, after, signatures } = await scene();
  await start();
  await approveAll(
    [an, binh],
    await reviseContract(binh, state, { terms: { valueVnd: 9_000_000 } }),
  );
  expect(await after('sign')).toMatchObject({ stage: 'failed', failure: 'stale_version' });
  expect(await signatures()).toEqual([]);
});

test('another server finishes the request, with the app closed and the first server gone', async () => {
  const { an, contractId, start } = await scene();
  await start();
  const other = await server.startAnother();
  await server.stopServing();
  provider.answer = 'sign';
  await server.advance(2 * SECOND);
  const { signatures } = await fetchContract(
    { ...an, api: other.api.withToken(an.token) },
    contractId,
  );
  expect(signatures).toHaveLength(1);
});
